import { InputGroup, OptionTile, TwoColumnGrid } from '../../../components/ui';
import type { TaskType } from '../../../generated/zod.gen';
import { TASK_TYPE_OPTIONS } from '../taskOptions';

interface TaskTypeInputProps {
  value: TaskType;
  onChange: (type: TaskType) => void;
}

export function TaskTypeInput({ value, onChange }: TaskTypeInputProps) {
  return (
    <InputGroup label="Type">
      <TwoColumnGrid>
        {TASK_TYPE_OPTIONS.map((option) => (
          <OptionTile
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </TwoColumnGrid>
    </InputGroup>
  );
}
