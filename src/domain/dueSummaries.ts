import { getFlagDays } from './dueDates';
import type { Net, Role } from '../generated/zod.gen';

export function receivesDueSummary(role: Role): boolean {
  return role === 'manager' || role === 'workshop';
}

/** The same sentence as the server's, so that one summary can replace the other unnoticed. */
function describeDueCounts(overdueCount: number, dueSoonCount: number): string | undefined {
  const getSubject = (count: number) => `${count} ${count === 1 ? 'net is' : 'nets are'}`;
  if (overdueCount === 0)
    return dueSoonCount === 0 ? undefined : `${getSubject(dueSoonCount)} due soon.`;
  if (dueSoonCount === 0) return `${getSubject(overdueCount)} overdue.`;
  return `${getSubject(overdueCount)} overdue and ${dueSoonCount} ${dueSoonCount === 1 ? 'is' : 'are'} due soon.`;
}

/**
 * The summary for each of `dayCount` days from `firstDayNumber`, if no work is done meanwhile. A
 * day on which nothing is due has none.
 */
export function forecastDueSummaries(
  nets: Iterable<Net>,
  firstDayNumber: number,
  dayCount: number,
): (string | undefined)[] {
  const days = Array.from({ length: dayCount }, () => ({ newlyDueCount: 0, newlyOverdueCount: 0 }));
  for (const net of nets) {
    const { dueSoonFrom, overdueFrom } = getFlagDays(net);
    if (dueSoonFrom >= firstDayNumber + dayCount) continue;
    const dueDay = days[Math.max(dueSoonFrom - firstDayNumber, 0)];
    const overdueDay = days[Math.max(overdueFrom - firstDayNumber, 0)];
    if (dueDay) dueDay.newlyDueCount += 1;
    if (overdueDay) overdueDay.newlyOverdueCount += 1;
  }

  let dueCount = 0;
  let overdueCount = 0;
  return days.map(({ newlyDueCount, newlyOverdueCount }) => {
    dueCount += newlyDueCount;
    overdueCount += newlyOverdueCount;
    return describeDueCounts(overdueCount, dueCount - overdueCount);
  });
}
