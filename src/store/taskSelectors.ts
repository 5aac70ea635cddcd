import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from './rootReducer';
import { selectCurrentMember, selectRecords } from './selectors';
import { isOpenTask } from '../domain/records/queries';
import { compareTasks, isOpenTaskOf } from '../domain/tasks';

export const selectTasksById = (state: RootState) => selectRecords(state).tasks;

/** Everyone's open and started tasks, the earliest due date first. */
export const selectOpenTasks = createSelector(
  (state: RootState) => selectRecords(state).openTasks,
  (openTasks) => [...openTasks.values()].sort(compareTasks),
);

export const selectMyOpenTasks = createSelector(
  selectOpenTasks,
  selectCurrentMember,
  (tasks, member) => tasks.filter((task) => member !== undefined && isOpenTaskOf(task, member)),
);

/** Everyone's done and cancelled tasks, the latest due date first. */
export const selectFinishedTasks = createSelector(selectTasksById, (tasks) =>
  [...tasks.values()]
    .filter((task) => !isOpenTask(task))
    .sort((left, right) => compareTasks(right, left)),
);
