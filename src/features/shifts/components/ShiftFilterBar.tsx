import { DateRangeChip } from '../../../components/DateRangeChip';
import { PersonFilterChips } from '../../../components/PersonFilterChips';
import { FilterBar, FilterChip } from '../../../components/ui';
import { SHIFT_FLAG_LABELS, SHIFT_FLAGS } from '../../../domain/shiftFlags';
import type { ShiftFilter } from '../../../domain/shiftList';
import { useSession } from '../../../store/hooks';

const FLAG_OPTIONS = SHIFT_FLAGS.map((flag) => ({ value: flag, label: SHIFT_FLAG_LABELS[flag] }));

interface ShiftFilterBarProps {
  filter: ShiftFilter;
  onChange: (filter: ShiftFilter) => void;
}

export function ShiftFilterBar({ filter, onChange }: ShiftFilterBarProps) {
  const { isManager } = useSession();
  return (
    <FilterBar>
      {isManager && (
        <PersonFilterChips
          ownLabel="My shifts"
          value={filter.memberId}
          onChange={(memberId) => onChange({ ...filter, memberId })}
        />
      )}
      <DateRangeChip value={filter.range} onChange={(range) => onChange({ ...filter, range })} />
      <FilterChip
        label="Flag"
        allLabel="All shifts"
        options={FLAG_OPTIONS}
        value={filter.flag}
        onChange={(flag) => onChange({ ...filter, flag })}
      />
    </FilterBar>
  );
}
