import { addDays, isSameDay, setHours, startOfDay, subDays } from 'date-fns';

import { toCalendarDate } from './calendarDates';
import { getDayNumber } from './dueDates';
import { forecastDueSummaries, receivesDueSummary } from './dueSummaries';
import type { FarmRecords } from './records/farmRecords';
import type { AlertRecord, Role } from '../generated/zod.gen';

const MAX_ALERT_AGE_DAYS = 7;
const SUMMARY_HOUR = 7;
const SUMMARY_DAY_COUNT = 30;

interface PlannedSummary {
  identifier: string;
  at: Date;
  /** Null for a day that needs no summary. */
  text: string | null;
}

// The server's summary for a day replaces the local one through this identifier.
function getSummaryIdentifier(day: Date | string): string {
  return `due-summary-${toCalendarDate(day)}`;
}

export function getAlertIdentifier(alert: AlertRecord): string {
  return alert.kind === 'due_summary' ? getSummaryIdentifier(alert.at) : alert.id;
}

/** Today's due summary, and every other alert of the last 7 days. */
export function listCurrentAlerts(alerts: FarmRecords['alerts'], now: Date): AlertRecord[] {
  const oldestMs = subDays(now, MAX_ALERT_AGE_DAYS).getTime();
  return [...alerts.values()].filter(
    ({ at, kind }) => Date.parse(at) >= oldestMs && (kind !== 'due_summary' || isSameDay(at, now)),
  );
}

/** The next 30 mornings' summaries. The server cannot wake a closed app, so the app schedules them. */
export function planDueSummaries(
  nets: FarmRecords['nets'],
  role: Role,
  now: Date,
  hasServerSummaryToday: boolean,
): PlannedSummary[] {
  const thisMorning = setHours(startOfDay(now), SUMMARY_HOUR);
  const firstMorning =
    now < thisMorning && !hasServerSummaryToday ? thisMorning : addDays(thisMorning, 1);
  const summarisedNets = receivesDueSummary(role) ? nets.values() : [];
  return forecastDueSummaries(summarisedNets, getDayNumber(firstMorning), SUMMARY_DAY_COUNT).map(
    (text, dayIndex) => {
      const at = addDays(firstMorning, dayIndex);
      return { identifier: getSummaryIdentifier(at), at, text: text ?? null };
    },
  );
}
