import { addDays, startOfDay } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { Net } from '../generated/zod.gen';

export type MaintenanceKind = 'test' | 'treatment';

/** `never_done` is due now: the net has an interval and no last date. */
type DueState = 'not_required' | 'ok' | 'due_soon' | 'never_done' | 'overdue';

export type NetFlag = 'failed' | 'overdue' | 'due_soon';

export interface DueStatus {
  state: DueState;
  /** Calendar days from today to the due day; negative when overdue. Absent with no due day. */
  daysUntilDue?: number;
}

const DUE_SOON_DAYS = 7;

/** Days since 1970-01-01 on the phone's calendar. Compute it once for a whole list. */
export function getDayNumber(instant: Date): number {
  return Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / millisecondsInDay;
}

function getSchedule(net: Net, kind: MaintenanceKind) {
  return kind === 'test'
    ? { lastAt: net.lastTestAt, intervalDays: net.testIntervalDays }
    : { lastAt: net.lastTreatmentAt, intervalDays: net.treatmentIntervalDays };
}

/** The start of the due day, or undefined when the work is not required or was never done. */
export function getNextDueDate(net: Net, kind: MaintenanceKind): Date | undefined {
  const { lastAt, intervalDays } = getSchedule(net, kind);
  if (lastAt === undefined || intervalDays === null) return undefined;
  return startOfDay(addDays(new Date(lastAt), intervalDays));
}

export function getDueStatus(net: Net, kind: MaintenanceKind, todayNumber: number): DueStatus {
  const { lastAt, intervalDays } = getSchedule(net, kind);
  if (net.archived || intervalDays === null) return { state: 'not_required' };
  if (lastAt === undefined) return { state: 'never_done' };

  const daysUntilDue = getDayNumber(new Date(lastAt)) + intervalDays - todayNumber;
  if (daysUntilDue < 0) return { state: 'overdue', daysUntilDue };
  return { state: daysUntilDue <= DUE_SOON_DAYS ? 'due_soon' : 'ok', daysUntilDue };
}

/** The day numbers from which a net is flagged; Infinity for never, and -Infinity for always. */
interface FlagDays {
  dueSoonFrom: number;
  overdueFrom: number;
}

// Home counts every net after each change, and parsing all their dates again would take a frame.
const flagDaysByNet = new WeakMap<Net, FlagDays>();

function computeFlagDays(net: Net): FlagDays {
  const test = getDueStatus(net, 'test', 0);
  const treatment = getDueStatus(net, 'treatment', 0);
  const dueDay = Math.min(test.daysUntilDue ?? Infinity, treatment.daysUntilDue ?? Infinity);
  const isDueNow = test.state === 'never_done' || treatment.state === 'never_done';
  return { dueSoonFrom: isDueNow ? -Infinity : dueDay - DUE_SOON_DAYS, overdueFrom: dueDay + 1 };
}

export function getFlagDays(net: Net): FlagDays {
  let flagDays = flagDaysByNet.get(net);
  if (!flagDays) {
    flagDays = computeFlagDays(net);
    flagDaysByNet.set(net, flagDays);
  }
  return flagDays;
}

/** The more urgent of the net's test and treatment: a net is overdue or due soon, never both. */
export function getDueFlag(net: Net, todayNumber: number): 'overdue' | 'due_soon' | undefined {
  const { dueSoonFrom, overdueFrom } = getFlagDays(net);
  if (todayNumber >= overdueFrom) return 'overdue';
  return todayNumber >= dueSoonFrom ? 'due_soon' : undefined;
}

export function hasFailedTest(net: Net): boolean {
  return net.testPassed === false;
}

export function hasFlag(net: Net, flag: NetFlag, todayNumber: number): boolean {
  return flag === 'failed' ? hasFailedTest(net) : getDueFlag(net, todayNumber) === flag;
}
