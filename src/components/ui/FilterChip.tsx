import { useState } from 'react';

import { Chip } from './Chip';
import type { Option } from './OptionRow';
import { OptionSheet } from './OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  /** The option that clears the filter, such as "All sites". */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = value && options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? allLabel}`}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | undefined>
          title={label}
          options={[{ value: undefined, label: allLabel }, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
