import { createSelector } from '@reduxjs/toolkit';

import { EVENT_TYPE_ICONS } from '../../components/icons';
import type { Option } from '../../components/ui';
import { formatCount } from '../../domain/format';
import { EVENT_TYPE_LABELS, ROLE_LABELS, STATUS_LABELS } from '../../domain/labels';
import { canBeAssigned } from '../../domain/operations/taskRules';
import { zTaskType, type TaskType } from '../../generated/zod.gen';
import type { RootState } from '../../store/rootReducer';
import {
  selectLocationsById,
  selectMembers,
  selectNets,
  selectSitesById,
} from '../../store/selectors';
import { selectOpenTasks } from '../../store/taskSelectors';

export const TASK_TYPE_OPTIONS: Option<TaskType>[] = zTaskType.options.map((type) => ({
  value: type,
  label: EVENT_TYPE_LABELS[type],
  icon: EVENT_TYPE_ICONS[type],
}));

export const selectNetOptions = createSelector(
  selectNets,
  selectLocationsById,
  selectSitesById,
  (nets, locations, sites): Option<string>[] =>
    nets.map(({ id, code, name, status, locationId, siteId }) => ({
      value: id,
      label: code,
      description: [
        name,
        STATUS_LABELS[status],
        locations.get(locationId)?.name,
        sites.get(siteId)?.name,
      ]
        .filter(Boolean)
        .join(' · '),
    })),
);

/** The members who can log a task of `type`, with their workload. Crew come before managers. */
export const selectAssigneeOptions = createSelector(
  selectMembers,
  selectOpenTasks,
  (_state: RootState, type: TaskType) => type,
  (members, openTasks, type): Option<string>[] =>
    members
      .filter((member) => canBeAssigned(member, type))
      .sort((left, right) => Number(left.role === 'manager') - Number(right.role === 'manager'))
      .map(({ id, name, role }) => {
        const taskCount = openTasks.filter(({ assigneeId }) => assigneeId === id).length;
        const description = `${ROLE_LABELS[role]} · ${formatCount(taskCount, 'open task')}`;
        return { value: id, label: name, description };
      }),
);
