import { StyleSheet, View } from 'react-native';

import { LOCATION_KIND_LABELS } from '../../domain/labels';
import { zLocationKind, type LocationKind } from '../../generated/zod.gen';
import { theme } from '../../theme/theme';
import { LOCATION_KIND_ICONS } from '../icons';
import { InputGroup, OptionRow } from '../ui';

interface LocationKindInputProps {
  value: LocationKind;
  /** The only kind on offer. */
  fixedKind?: LocationKind;
  hint?: string;
  errorMessage?: string;
  onChange: (kind: LocationKind) => void;
}

export function LocationKindInput({
  value,
  fixedKind,
  hint,
  errorMessage,
  onChange,
}: LocationKindInputProps) {
  const kinds = fixedKind ? [fixedKind] : zLocationKind.options;
  return (
    <InputGroup label="Type" hint={hint} errorMessage={errorMessage}>
      <View role="radiogroup" style={styles.options}>
        {kinds.map((kind) => (
          <OptionRow
            key={kind}
            option={{
              value: kind,
              label: LOCATION_KIND_LABELS[kind],
              icon: LOCATION_KIND_ICONS[kind],
            }}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  options: { gap: theme.space.sm },
});
