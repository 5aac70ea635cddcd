import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormInput } from '../../../components/form/FormInput';
import { FormSheet } from '../../../components/form/FormSheet';
import { pickEditedValues } from '../../../components/form/pickEditedValues';
import { useConfirmSaved } from '../../../components/hooks/useConfirmSaved';
import { useServices } from '../../../components/hooks/useServices';
import { createOptionalTextField, createTextField } from '../../../domain/fieldSchemas';
import { isNameTaken } from '../../../domain/siteContents';
import { zName, zOptionalText, type Site } from '../../../generated/zod.gen';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { enqueueOperation } from '../../../store/outbox/outboxThunks';
import { selectSites } from '../../../store/selectors';

interface SiteFormSheetProps {
  /** The site to edit. Without it, the sheet creates one. */
  site?: Site;
  /** Shown below the fields, inside the form's context. */
  children?: ReactNode;
  onSaved?: (siteId: string) => void;
  onClose: () => void;
}

function createSiteSchema(otherSites: readonly Site[]) {
  return z.object({
    name: createTextField(zName, 'Enter a name.').refine(
      (name) => !isNameTaken(name, otherSites),
      'Another site already has this name.',
    ),
    licenceNumber: createOptionalTextField(zOptionalText),
  });
}

export function SiteFormSheet({ site, children, onSaved, onClose }: SiteFormSheetProps) {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const confirmSaved = useConfirmSaved();
  const otherSites = useAppSelector(selectSites).filter(({ id }) => id !== site?.id);
  const form = useForm({
    resolver: zodResolver(createSiteSchema(otherSites)),
    defaultValues: { name: site?.name ?? '', licenceNumber: site?.licenceNumber ?? '' },
  });

  async function saveSite(values: z.output<ReturnType<typeof createSiteSchema>>) {
    const id = site?.id ?? createId();
    await dispatch(
      enqueueOperation(
        site
          ? { op: 'site.update', payload: { id, ...pickEditedValues(form, values) } }
          : { op: 'site.create', payload: { id, ...values } },
      ),
    );
    confirmSaved(site ? `${values.name} saved` : `${values.name} added`);
    onSaved?.(id);
  }

  return (
    <FormSheet
      title={site ? 'Edit site' : 'New site'}
      form={form}
      saveLabel="Save site"
      onSave={saveSite}
      onClose={onClose}
    >
      <FormInput
        control={form.control}
        name="name"
        label="Site name"
        autoCapitalize="words"
        onNext={() => form.setFocus('licenceNumber')}
      />
      <FormInput
        control={form.control}
        name="licenceNumber"
        label="Licence number (optional)"
        hint="Printed on this site's reports."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormProvider {...form}>{children}</FormProvider>
    </FormSheet>
  );
}
