import { useMemo, useState } from 'react';

import { DateRangeChip } from '../../../components/DateRangeChip';
import { EVENT_TYPE_ICONS } from '../../../components/icons';
import { Chip, FilterBar, FilterChip } from '../../../components/ui';
import type { ActivityFilter } from '../../../domain/events/activityLog';
import { EVENT_TYPE_LABELS, ROLE_LABELS } from '../../../domain/labels';
import { zEventType } from '../../../generated/zod.gen';
import { useAppSelector } from '../../../store/hooks';
import { selectAllNets, selectMembers } from '../../../store/selectors';

const TYPE_OPTIONS = zEventType.options.map((type) => ({
  value: type,
  label: EVENT_TYPE_LABELS[type],
  icon: EVENT_TYPE_ICONS[type],
}));

interface ActivityFilterBarProps {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

export function ActivityFilterBar({ filter, onChange }: ActivityFilterBarProps) {
  const nets = useAppSelector(selectAllNets);
  const netOptions = useMemo(
    () => nets.map(({ id, code, name }) => ({ value: id, label: code, description: name })),
    [nets],
  );
  const memberOptions = useAppSelector(selectMembers).map(({ id, name, role, active }) => ({
    value: id,
    label: name,
    description: active ? ROLE_LABELS[role] : 'Deactivated',
  }));
  // An alert opens the log with this chip selected, and the end of the bar is off screen.
  const [isNotAppliedChipFirst] = useState(filter.isNotAppliedOnly);
  const notAppliedChip = (
    <Chip
      label="Not applied"
      accessibilityLabel="Only entries that were not applied"
      isSelected={filter.isNotAppliedOnly}
      onPress={() => onChange({ ...filter, isNotAppliedOnly: !filter.isNotAppliedOnly })}
    />
  );

  return (
    <FilterBar>
      {isNotAppliedChipFirst && notAppliedChip}
      <FilterChip
        label="Person"
        allLabel="Everyone"
        options={memberOptions}
        value={filter.memberId}
        onChange={(memberId) => onChange({ ...filter, memberId })}
      />
      <FilterChip
        label="Net"
        allLabel="All nets"
        options={netOptions}
        value={filter.netId}
        onChange={(netId) => onChange({ ...filter, netId })}
      />
      <DateRangeChip
        value={filter.dateRange}
        onChange={(dateRange) => onChange({ ...filter, dateRange })}
      />
      <FilterChip
        label="Type"
        allLabel="All types"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      {!isNotAppliedChipFirst && notAppliedChip}
    </FilterBar>
  );
}
