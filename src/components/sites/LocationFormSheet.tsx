import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';

import { LocationKindInput } from './LocationKindInput';
import { selectNetCounts } from './selectNetCounts';
import { SiteInput } from './SiteInput';
import { createTextField } from '../../domain/fieldSchemas';
import { isNameTaken } from '../../domain/siteContents';
import {
  zLocationKind,
  zName,
  type LocationKind,
  type SiteLocation,
} from '../../generated/zod.gen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enqueueOperation } from '../../store/outbox/outboxThunks';
import { selectLocations, selectSites } from '../../store/selectors';
import { FormInput } from '../form/FormInput';
import { FormSheet } from '../form/FormSheet';
import { pickEditedValues } from '../form/pickEditedValues';
import { useConfirmSaved } from '../hooks/useConfirmSaved';
import { useServices } from '../hooks/useServices';

interface LocationFormSheetProps {
  /** The location to edit. Without it, the sheet creates one. */
  location?: SiteLocation;
  /** Preselected for a new location. */
  initialSiteId?: string;
  /** The only kind on offer for a new location. */
  requiredKind?: LocationKind;
  /** Shown below the fields, inside the form's context. */
  children?: ReactNode;
  /** Called before `onClose`. */
  onSaved?: (locationId: string) => void;
  onClose: () => void;
}

function createLocationSchema(otherLocations: readonly SiteLocation[]) {
  return z
    .object({
      siteId: z.string().min(1, 'Choose a site.'),
      name: createTextField(zName, 'Enter a name.'),
      kind: zLocationKind,
    })
    .refine(
      ({ siteId, name }) =>
        !isNameTaken(
          name,
          otherLocations.filter((other) => other.siteId === siteId),
        ),
      { path: ['name'], error: 'This site already has a location with this name.' },
    );
}

export function LocationFormSheet({
  location,
  initialSiteId,
  requiredKind,
  children,
  onSaved,
  onClose,
}: LocationFormSheetProps) {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const confirmSaved = useConfirmSaved();
  const sites = useAppSelector(selectSites);
  const otherLocations = useAppSelector(selectLocations).filter(({ id }) => id !== location?.id);
  const hasNets = useAppSelector((state) => location && selectNetCounts(state).has(location.id));
  const onlySite = sites.length === 1 ? sites[0] : undefined;
  const form = useForm({
    resolver: zodResolver(createLocationSchema(otherLocations)),
    defaultValues: {
      siteId: location?.siteId ?? initialSiteId ?? onlySite?.id ?? '',
      name: location?.name ?? '',
      kind: location?.kind ?? requiredKind ?? 'cage',
    },
  });

  async function saveLocation(values: z.output<ReturnType<typeof createLocationSchema>>) {
    const { name, kind } = values;
    const id = location?.id ?? createId();
    await dispatch(
      enqueueOperation(
        location
          ? { op: 'location.update', payload: { id, ...pickEditedValues(form, { name, kind }) } }
          : { op: 'location.create', payload: { id, ...values } },
      ),
    );
    confirmSaved(location ? `${name} saved` : `${name} added`);
    onSaved?.(id);
  }

  return (
    <FormSheet
      title={location ? 'Edit location' : 'New location'}
      form={form}
      saveLabel="Save location"
      onSave={saveLocation}
      onClose={onClose}
    >
      {!location && !onlySite && (
        <Controller
          control={form.control}
          name="siteId"
          render={({ field, fieldState }) => (
            <SiteInput
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormInput control={form.control} name="name" label="Location name" />
      <Controller
        control={form.control}
        name="kind"
        render={({ field, fieldState }) => (
          <LocationKindInput
            value={field.value}
            fixedKind={hasNets ? location?.kind : requiredKind}
            hint={hasNets ? 'The type cannot change while this location has nets.' : undefined}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormProvider {...form}>{children}</FormProvider>
    </FormSheet>
  );
}
