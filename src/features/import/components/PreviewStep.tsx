import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { StepHeading, type StepProps } from './StepHeading';
import { DetailScreenLayout } from '../../../components/DetailScreenLayout';
import { Button, ConfirmationSheet, OptionSheet } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { planImport, type ImportPlan, type NewLocation } from '../../../domain/import/planImport';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';
import { theme } from '../../../theme/theme';
import { LOCATION_KIND_OPTIONS } from '../options';
import type { ImportChoices } from '../useImportChoices';

interface PreviewStepProps extends StepProps {
  choices: ImportChoices;
  onConfirm: (plan: ImportPlan) => void;
  onRestart: () => void;
}

export function PreviewStep(props: PreviewStepProps) {
  const { fileName, stepText, choices, onConfirm, onRestart } = props;
  const { register, defaults, kindsByLocationKey } = choices;
  const records = useAppSelector(selectRecords);
  const [openLocation, setOpenLocation] = useState<NewLocation>();
  const [isConfirming, setIsConfirming] = useState(false);
  const plan = useMemo(
    () => planImport(register, records, { defaults, kindsByLocationKey }),
    [register, records, defaults, kindsByLocationKey],
  );

  const importLabel = `Import ${formatCount(plan.nets.length, 'net')}`;
  const footer =
    plan.nets.length === 0 ? (
      <Button label="Start again" isLarge onPress={onRestart} />
    ) : (
      <Button label={importLabel} isLarge onPress={() => setIsConfirming(true)} />
    );
  const header = (
    <View style={styles.header}>
      <StepHeading stepText={stepText} title="Preview" message="Nothing has been saved yet." />
      <PreviewSummary plan={plan} ignoredRowCount={register.ignoredRows.length} />
    </View>
  );

  return (
    <DetailScreenLayout
      title="Import nets"
      subtitle={fileName}
      footer={footer}
      isScrollable={false}
    >
      <PreviewList
        plan={plan}
        ignoredRows={register.ignoredRows}
        header={header}
        onLocationPress={setOpenLocation}
      />
      {openLocation && (
        <OptionSheet
          title={`What is ${openLocation.name}?`}
          options={LOCATION_KIND_OPTIONS}
          selectedValue={openLocation.kind}
          onSelect={(kind) => choices.changeLocationKind(openLocation.key, kind)}
          onClose={() => setOpenLocation(undefined)}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={`${importLabel}?`}
          message="Afterwards, a net can be edited or archived, but not deleted."
          confirmLabel="Confirm import"
          onConfirm={() => onConfirm(plan)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: theme.space.md, paddingTop: theme.space.lg, paddingBottom: theme.space.sm },
});
