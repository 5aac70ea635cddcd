import { getDueStatus, hasFailedTest, type MaintenanceKind } from '../../domain/dueDates';
import { describeDueStatus, NET_FLAG_LABELS } from '../../domain/labels';
import type { Net, SiteLocation } from '../../generated/zod.gen';
import type { BadgeProps } from '../ui';

export function getDueBadge(
  net: Net,
  kind: MaintenanceKind,
  todayNumber: number,
): BadgeProps | undefined {
  const status = getDueStatus(net, kind, todayNumber);
  const label = describeDueStatus(kind, status);
  if (label === undefined) return undefined;
  return { label, tone: status.state === 'overdue' ? 'danger' : 'warning', icon: 'time-outline' };
}

/** A failed net at a cage can still be holding fish, so the label says where it is. */
export function describeFailedTest(location: SiteLocation | undefined): string {
  return location?.kind === 'cage'
    ? `${NET_FLAG_LABELS.failed}, still at ${location.name}`
    : NET_FLAG_LABELS.failed;
}

/** Everything about the net that needs attention. */
export function listFlagBadges(
  net: Net,
  location: SiteLocation | undefined,
  todayNumber: number,
): BadgeProps[] {
  const failedBadge: BadgeProps | undefined = hasFailedTest(net)
    ? { label: describeFailedTest(location), tone: 'danger', icon: 'alert-circle-outline' }
    : undefined;
  return [
    failedBadge,
    getDueBadge(net, 'test', todayNumber),
    getDueBadge(net, 'treatment', todayNumber),
  ].filter((badge) => badge !== undefined);
}
