import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import type { TestFarm } from './testFarm';
import { toCalendarDate } from '../../src/domain/calendarDates';
import type { CalendarDate, Task, TaskCreatePayload } from '../../src/generated/zod.gen';

export function getDateInDays(dayCount: number): CalendarDate {
  return toCalendarDate(addDays(new Date(), dayCount));
}

/** By default the diver's inspection, due in a week. Returns the task's id. */
export async function createFarmTask(
  farm: TestFarm,
  fields: Partial<TaskCreatePayload> & { netId: string },
): Promise<string> {
  const payload: TaskCreatePayload = {
    id: randomUUID(),
    type: 'inspection',
    assigneeId: farm.members.diver.id,
    dueDate: getDateInDays(7),
    ...fields,
  };
  await farm.sendOperations('manager', [{ op: 'task.create', payload }]);
  return payload.id;
}

export async function pullTasks(farm: TestFarm): Promise<Task[]> {
  return [...(await farm.pullRecords()).tasks.values()];
}

/** Waits until the server has exactly one task, which matches `expected`. */
export async function expectServerTask(farm: TestFarm, expected: Partial<Task>): Promise<void> {
  await waitFor(async () => expect(await pullTasks(farm)).toMatchObject([expected]));
}
