import { useState } from 'react';

import { Button, type ButtonAction } from './Button';
import type { InputGroupProps } from './InputGroup';
import type { Option } from './OptionRow';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

export interface OptionInputProps<Value> extends InputGroupProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  emptyMessage?: string;
  /** A button below the options, such as "New location". It closes the sheet. */
  footerAction?: ButtonAction;
}

export function OptionInput<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  emptyMessage,
  footerAction,
  ...groupProps
}: OptionInputProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const footer = footerAction && (
    <Button
      {...footerAction}
      variant="secondary"
      onPress={() => {
        setIsOpen(false);
        footerAction.onPress();
      }}
    />
  );
  return (
    <>
      <PickerButton
        {...groupProps}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={groupProps.label}
          options={options}
          selectedValue={value}
          emptyMessage={emptyMessage}
          footer={footer}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
