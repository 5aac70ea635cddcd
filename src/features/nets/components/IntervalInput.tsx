import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon, LabeledInput, ThemedText, TouchTarget } from '../../../components/ui';
import { NET_DEFAULTS } from '../../../domain/operations/netRules';
import { theme } from '../../../theme/theme';
import type { NetFormHandle } from '../netFormSchema';

interface IntervalInputProps {
  control: NetFormHandle['control'];
  name: 'testIntervalDays' | 'treatmentIntervalDays';
  label: string;
}

/** A number of days, or null for "Not required". */
export function IntervalInput({ control, name, label }: IntervalInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [previousText, setPreviousText] = useState(String(NET_DEFAULTS[name]));
  const isRequired = value !== null;

  function toggleRequired() {
    if (isRequired) setPreviousText(value);
    onChange(isRequired ? null : previousText);
  }

  return (
    <View>
      <LabeledInput
        ref={ref}
        label={label}
        unit={isRequired ? 'days' : undefined}
        placeholder={isRequired ? undefined : 'Never due'}
        inputMode="numeric"
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        errorMessage={fieldState.error?.message}
      />
      <TouchTarget
        role="checkbox"
        label={`${label}: Not required`}
        aria-checked={!isRequired}
        onPress={toggleRequired}
        style={styles.checkbox}
      >
        <Icon name={isRequired ? 'square-outline' : 'checkbox'} color={theme.color.accent} />
        <ThemedText>Not required</ThemedText>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: theme.space.sm,
  },
});
