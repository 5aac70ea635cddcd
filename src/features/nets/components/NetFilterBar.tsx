import { memo } from 'react';

import { LOCATION_KIND_ICONS } from '../../../components/icons';
import { Chip, FilterBar, FilterChip, type Option } from '../../../components/ui';
import type { NetFlag } from '../../../domain/dueDates';
import { NET_FLAG_LABELS } from '../../../domain/labels';
import type { NetFilter } from '../../../domain/netFilter';
import { useAppSelector } from '../../../store/hooks';
import { selectLocations, selectSites } from '../../../store/selectors';
import { STATUS_OPTIONS } from '../statusOptions';

const FLAG_OPTIONS: Option<NetFlag>[] = [
  { value: 'failed', label: NET_FLAG_LABELS.failed, icon: 'alert-circle-outline' },
  { value: 'overdue', label: NET_FLAG_LABELS.overdue, icon: 'alarm-outline' },
  { value: 'due_soon', label: NET_FLAG_LABELS.due_soon, icon: 'time-outline' },
];

interface NetFilterBarProps {
  filter: NetFilter;
  hasArchivedChip: boolean;
  onChange: (filter: NetFilter) => void;
}

export const NetFilterBar = memo(function NetFilterBar({
  filter,
  hasArchivedChip,
  onChange,
}: NetFilterBarProps) {
  const sites = useAppSelector(selectSites);
  const locations = useAppSelector(selectLocations);
  const locationOptions = sites
    .filter((site) => filter.siteId === undefined || site.id === filter.siteId)
    .flatMap((site) =>
      locations
        .filter(({ siteId }) => siteId === site.id)
        .map(({ id, name, kind }) => ({
          value: id,
          label: name,
          description: site.name,
          icon: LOCATION_KIND_ICONS[kind],
        })),
    );

  function changeSite(siteId: string | undefined) {
    // A location at another site would match no net.
    const location = locations.find(({ id }) => id === filter.locationId);
    onChange({
      ...filter,
      siteId,
      locationId: location?.siteId === siteId ? location?.id : undefined,
    });
  }

  return (
    <FilterBar>
      <FilterChip
        label="Status"
        allLabel="All statuses"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterChip
        label="Flag"
        allLabel="All nets"
        options={FLAG_OPTIONS}
        value={filter.flag}
        onChange={(flag) => onChange({ ...filter, flag })}
      />
      <FilterChip
        label="Site"
        allLabel="All sites"
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.siteId}
        onChange={changeSite}
      />
      <FilterChip
        label="Location"
        allLabel="All locations"
        options={locationOptions}
        value={filter.locationId}
        onChange={(locationId) => onChange({ ...filter, locationId })}
      />
      {hasArchivedChip && (
        <Chip
          label="Archived"
          isSelected={filter.isArchived}
          onPress={() => onChange({ ...filter, isArchived: !filter.isArchived })}
        />
      )}
    </FilterBar>
  );
});
