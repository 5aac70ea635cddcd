import type { Net, Role } from '../../generated/zod.gen';
import { isEarlier } from '../timestamps';
import { canLogEvent, LOGGED_EVENT_RULES, type LoggedEventType } from '../transitions';

function isAllowedByStatus(net: Net, type: LoggedEventType): boolean {
  return LOGGED_EVENT_RULES[type].fromStatuses.includes(net.status);
}

/** `at` is undefined for an event that happens now, which is never before `limit`. */
export function isDatedBefore(at: string | undefined, limit: string | undefined): boolean {
  return at !== undefined && isEarlier(at, limit);
}

/**
 * The work that the net's status forbids now, but that `role` can log with a date before that
 * status began. A move is left out, because such a move would not be applied.
 */
export function listBackdatedOnlyTypes(net: Net, role: Role): LoggedEventType[] {
  if (net.archived || net.statusChangedAt === undefined) return [];
  return (['wash', 'repair'] as const).filter(
    (type) => canLogEvent(role, type) && !isAllowedByStatus(net, type),
  );
}

export function isEarlierDateRequired(
  net: Net,
  type: LoggedEventType,
  at: string | undefined,
): boolean {
  return !isAllowedByStatus(net, type) && !isDatedBefore(at, net.statusChangedAt);
}
