import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useNetLocation } from '../../../components/nets/useNetLocation';
import { CreatableLocationInput } from '../../../components/sites/CreatableLocationInput';
import { SiteInput } from '../../../components/sites/SiteInput';
import { InputGroup, OptionInput, ThemedText } from '../../../components/ui';
import { isLocationKindAllowed } from '../../../domain/transitions';
import type { Net, NetStatus } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectLocationsById, selectSites } from '../../../store/selectors';
import type { NetFormHandle } from '../netFormSchema';
import { STATUS_OPTIONS } from '../statusOptions';

function DeployedLocation({ net }: { net: Net }) {
  return (
    <InputGroup label="Location" hint="Recover this net before moving it.">
      <ThemedText>{useNetLocation(net).locationText}</ThemedText>
    </InputGroup>
  );
}

interface NetLocationFieldsProps {
  form: NetFormHandle;
  /** The net being edited. Only a new net takes a status. */
  net: Net | undefined;
}

/** The status, site and location. A status or site that rules out the location clears it. */
export function NetLocationFields({ form: { control, setValue }, net }: NetLocationFieldsProps) {
  const statusField = useController({ control, name: 'status' }).field;
  const { field: locationField, fieldState } = useController({ control, name: 'locationId' });
  const sites = useAppSelector(selectSites);
  const location = useAppSelector((state) => selectLocationsById(state).get(locationField.value));
  const [chosenSiteId, setChosenSiteId] = useState(sites.length === 1 ? sites[0]?.id : undefined);
  const status = net?.status ?? statusField.value;
  // The site is not sent: it follows from the location.
  const siteId = location?.siteId ?? chosenSiteId;

  function clearLocation(newSiteId: string | undefined) {
    setChosenSiteId(newSiteId);
    setValue('locationId', '', { shouldDirty: true });
  }

  function changeStatus(newStatus: NetStatus) {
    statusField.onChange(newStatus);
    if (location && !isLocationKindAllowed(newStatus, location.kind)) clearLocation(siteId);
  }

  function changeSite(newSiteId: string) {
    if (newSiteId !== siteId) clearLocation(newSiteId);
  }

  // A changed location stays editable if another member deploys the net, so its error is visible.
  if (net?.status === 'deployed' && !fieldState.isDirty) return <DeployedLocation net={net} />;
  return (
    <>
      {!net && (
        <OptionInput
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={changeStatus}
        />
      )}
      <SiteInput value={siteId} onChange={changeSite} />
      <CreatableLocationInput
        label="Location"
        status={status}
        currentSiteId={siteId}
        value={locationField.value}
        errorMessage={fieldState.error?.message}
        onChange={locationField.onChange}
      />
    </>
  );
}
