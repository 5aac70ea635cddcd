import { PersonFilterChips } from '../../../components/PersonFilterChips';
import { FilterBar, FilterChip } from '../../../components/ui';
import { UNASSIGNED_ID, type TaskFilter } from '../../../domain/taskFilter';
import { UNASSIGNED_LABEL } from '../../../domain/tasks';
import { useAppSelector } from '../../../store/hooks';
import { selectSites } from '../../../store/selectors';
import { TASK_TYPE_OPTIONS } from '../taskOptions';

interface TaskFilterBarProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export function TaskFilterBar({ filter, onChange }: TaskFilterBarProps) {
  const sites = useAppSelector(selectSites);
  return (
    <FilterBar>
      <PersonFilterChips
        ownLabel="My tasks"
        extraOptions={[{ value: UNASSIGNED_ID, label: UNASSIGNED_LABEL }]}
        value={filter.assigneeId}
        onChange={(assigneeId) => onChange({ ...filter, assigneeId })}
      />
      <FilterChip
        label="Type"
        allLabel="All types"
        options={TASK_TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      {sites.length > 1 && (
        <FilterChip
          label="Site"
          allLabel="All sites"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.siteId}
          onChange={(siteId) => onChange({ ...filter, siteId })}
        />
      )}
    </FilterBar>
  );
}
