import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormInput } from '../../../components/form/FormInput';
import { Chip } from '../../../components/ui';
import { useAppSelector } from '../../../store/hooks';
import { theme } from '../../../theme/theme';
import type { LogEventFormHandle } from '../logEventSchema';
import { selectRecentChemicals } from '../selectRecentChemicals';

export function TreatmentFields({ form }: { form: LogEventFormHandle }) {
  const { control } = form;
  const recentChemicals = useAppSelector(selectRecentChemicals);
  const selectedChemical = useWatch({ control, name: 'chemical' });

  return (
    <>
      <View style={styles.chemical}>
        <FormInput
          control={control}
          name="chemical"
          label="Chemical"
          autoCorrect={false}
          onNext={() => form.setFocus('dosage')}
        />
        {recentChemicals.length > 0 && (
          <View style={styles.chips}>
            {recentChemicals.map((chemical) => (
              <Chip
                key={chemical}
                label={chemical}
                isSelected={chemical === selectedChemical}
                onPress={() =>
                  form.setValue('chemical', chemical, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </View>
        )}
      </View>
      <FormInput
        control={control}
        name="dosage"
        label="Dosage (optional)"
        placeholder="Amount and unit"
        autoCapitalize="none"
        onNext={() => form.setFocus('note')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chemical: { gap: theme.space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
});
