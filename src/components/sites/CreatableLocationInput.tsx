import { useState, type ComponentProps } from 'react';

import { LocationFormSheet } from './LocationFormSheet';
import { REQUIRED_LOCATION_KINDS } from '../../domain/transitions';
import { useSession } from '../../store/hooks';
import { LocationInput } from '../form/LocationInput';
import type { ButtonAction } from '../ui';

type CreatableLocationInputProps = Omit<ComponentProps<typeof LocationInput>, 'footerAction'>;

/** A LocationInput in which a manager can also create a location, which is then selected. */
export function CreatableLocationInput(inputProps: CreatableLocationInputProps) {
  const { isManager } = useSession();
  const [isCreating, setIsCreating] = useState(false);
  const createAction: ButtonAction = {
    label: 'New location',
    icon: 'add',
    onPress: () => setIsCreating(true),
  };
  return (
    <>
      <LocationInput {...inputProps} footerAction={isManager ? createAction : undefined} />
      {isCreating && (
        <LocationFormSheet
          initialSiteId={inputProps.currentSiteId}
          requiredKind={REQUIRED_LOCATION_KINDS[inputProps.status]}
          onSaved={inputProps.onChange}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
