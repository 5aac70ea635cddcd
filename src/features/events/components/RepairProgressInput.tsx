import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { InputGroup, OptionRow, TwoColumnGrid, type Option } from '../../../components/ui';
import type { LogEventFormHandle } from '../logEventSchema';

const PROGRESS_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'Started' },
  { value: true, label: 'Finished' },
];

export function RepairProgressInput({ form }: { form: LogEventFormHandle }) {
  const { field } = useController({ control: form.control, name: 'repairFinished' });
  return (
    <InputGroup label="Progress">
      <View role="radiogroup">
        <TwoColumnGrid>
          {PROGRESS_OPTIONS.map((option) => (
            <OptionRow
              key={option.label}
              option={option}
              isSelected={option.value === field.value}
              onPress={() => field.onChange(option.value)}
            />
          ))}
        </TwoColumnGrid>
      </View>
    </InputGroup>
  );
}
