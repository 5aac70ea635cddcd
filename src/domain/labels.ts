import type { DueStatus, MaintenanceKind, NetFlag } from './dueDates';
import { formatCount } from './format';
import type { QuickAction } from './transitions';
import type { EventType, LocationKind, NetStatus, Role } from '../generated/zod.gen';

// The users' words for the API's values, shared by screens, reports and exports.

export const STATUS_LABELS: Record<NetStatus, string> = {
  deployed: 'Deployed',
  clean: 'Clean',
  dirty: 'Dirty',
  in_repair: 'In repair',
  storage: 'Storage',
};

export const ROLE_LABELS: Record<Role, string> = {
  manager: 'Site manager',
  diver: 'Diver',
  workshop: 'Workshop staff',
  logistics: 'Logistics',
};

export const LOCATION_KIND_LABELS: Record<LocationKind, string> = {
  cage: 'Cage',
  warehouse: 'Warehouse',
  washing_station: 'Washing station',
};

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  wash: 'Wash',
  treatment: 'Chemical treatment',
  repair: 'Repair',
  inspection: 'Inspection',
  strength_test: 'Strength test',
  move: 'Move',
  status_change: 'Status change',
  scan: 'Scan',
};

export const QUICK_ACTION_LABELS: Record<QuickAction, string> = {
  deploy: 'Deploy',
  recover: 'Recover',
  wash: 'Wash',
  repair: 'Repair',
  finish_repair: 'Finish repair',
  mark_dirty: 'Mark dirty',
  move_to_storage: 'Store',
  retrieve_clean: 'Take out clean',
  retrieve_dirty: 'Take out dirty',
};

export const NET_FLAG_LABELS: Record<NetFlag, string> = {
  failed: 'Failed test',
  overdue: 'Overdue',
  due_soon: 'Due soon',
};

/** Such as "Test due in 5 days". Undefined while nothing is due. */
export function describeDueStatus(kind: MaintenanceKind, status: DueStatus): string | undefined {
  const subject = kind === 'test' ? 'Test' : 'Treatment';
  const dayCount = formatCount(Math.abs(status.daysUntilDue ?? 0), 'day');
  switch (status.state) {
    case 'never_done':
      return `Due now · never ${kind === 'test' ? 'tested' : 'treated'}`;
    case 'overdue':
      return `${subject} ${dayCount} overdue`;
    case 'due_soon':
      return status.daysUntilDue === 0 ? `${subject} due today` : `${subject} due in ${dayCount}`;
    case 'ok':
    case 'not_required':
      return undefined;
  }
}

/** A result that was compared with no minimum is never called "Passed". */
export function describeTestOutcome(passed: boolean | undefined, minimumStrengthKg = 0): string {
  if (passed === false) return 'Failed';
  return minimumStrengthKg === 0 ? 'No minimum set' : 'Passed';
}
