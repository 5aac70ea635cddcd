import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormInput } from '../../../components/form/FormInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { OptionInput, type InputGroupProps } from '../../../components/ui';
import { createTextField } from '../../../domain/fieldSchemas';
import { getNameKey } from '../../../domain/import/locationIndex';
import { zName } from '../../../generated/zod.gen';

interface NameInputProps extends InputGroupProps {
  /** Such as "New site". */
  newLabel: string;
  /** Of names that differ only in case or spacing, the first is offered. */
  names: readonly (string | undefined)[];
  value: string | undefined;
  onChange: (name: string) => void;
}

interface NewNameSheetProps {
  title: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

const nameSchema = z.object({ name: createTextField(zName, 'Enter a name.') });

function NewNameSheet({ title, onSave, onClose }: NewNameSheetProps) {
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: '' } });
  return (
    <FormSheet
      title={title}
      message="It is created when you confirm the import."
      form={form}
      saveLabel="Use this name"
      onSave={({ name }) => {
        onSave(name);
        return Promise.resolve();
      }}
      onClose={onClose}
    >
      <FormInput control={form.control} name="name" label="Name" autoFocus />
    </FormSheet>
  );
}

/** Chooses a site or a location by name, since it may not exist before the import. */
export function NameInput({ newLabel, names, value, onChange, ...groupProps }: NameInputProps) {
  const [isAdding, setIsAdding] = useState(false);
  const namesByKey = new Map<string, string>();
  for (const name of new Set([...names, value])) {
    if (name && !namesByKey.has(getNameKey(name))) namesByKey.set(getNameKey(name), name);
  }
  return (
    <>
      <OptionInput
        {...groupProps}
        options={[...namesByKey.values()].map((name) => ({ value: name, label: name }))}
        value={value && namesByKey.get(getNameKey(value))}
        footerAction={{ label: newLabel, icon: 'add', onPress: () => setIsAdding(true) }}
        onChange={onChange}
      />
      {isAdding && (
        <NewNameSheet title={newLabel} onSave={onChange} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
