import type { EventType, LocationKind, NetStatus, Role, StatusAction } from '../generated/zod.gen';

export type QuickAction = StatusAction | 'wash' | 'repair' | 'finish_repair';
export type LoggedEventType = Exclude<EventType, 'status_change' | 'scan'>;

interface Permission {
  /** The crew role that may do this. A manager may do everything. */
  role: Role;
  fromStatuses: readonly NetStatus[];
}

interface Transition extends Permission {
  toStatus: NetStatus;
  takesLocation?: true;
}

// prettier-ignore
export const QUICK_ACTION_RULES: Record<QuickAction, Transition> = {
  deploy:          { role: 'diver',     fromStatuses: ['clean'],          toStatus: 'deployed', takesLocation: true },
  recover:         { role: 'diver',     fromStatuses: ['deployed'],       toStatus: 'dirty',    takesLocation: true },
  wash:            { role: 'workshop',  fromStatuses: ['dirty'],          toStatus: 'clean' },
  repair:          { role: 'workshop',  fromStatuses: ['dirty'],          toStatus: 'in_repair' },
  finish_repair:   { role: 'workshop',  fromStatuses: ['in_repair'],      toStatus: 'clean' },
  mark_dirty:      { role: 'workshop',  fromStatuses: ['in_repair'],      toStatus: 'dirty' },
  move_to_storage: { role: 'logistics', fromStatuses: ['clean', 'dirty'], toStatus: 'storage',  takesLocation: true },
  retrieve_clean:  { role: 'logistics', fromStatuses: ['storage'],        toStatus: 'clean' },
  retrieve_dirty:  { role: 'logistics', fromStatuses: ['storage'],        toStatus: 'dirty' },
};

const NOT_DEPLOYED: readonly NetStatus[] = ['clean', 'dirty', 'in_repair', 'storage'];
const ANY_STATUS: readonly NetStatus[] = [...NOT_DEPLOYED, 'deployed'];

export const LOGGED_EVENT_RULES: Record<LoggedEventType, Permission> = {
  wash: { role: 'workshop', fromStatuses: NOT_DEPLOYED },
  treatment: { role: 'workshop', fromStatuses: ANY_STATUS },
  repair: { role: 'workshop', fromStatuses: NOT_DEPLOYED },
  inspection: { role: 'diver', fromStatuses: ANY_STATUS },
  strength_test: { role: 'workshop', fromStatuses: ANY_STATUS },
  move: { role: 'logistics', fromStatuses: NOT_DEPLOYED },
};

export const REQUIRED_LOCATION_KINDS: Partial<Record<NetStatus, LocationKind>> = {
  deployed: 'cage',
  storage: 'warehouse',
};

export function hasPermission(role: Role, permission: Permission): boolean {
  return role === 'manager' || role === permission.role;
}

export function canLogEvent(role: Role, type: LoggedEventType): boolean {
  return hasPermission(role, LOGGED_EVENT_RULES[type]);
}

export function isLocationKindAllowed(status: NetStatus, kind: LocationKind): boolean {
  const requiredKind = REQUIRED_LOCATION_KINDS[status];
  return requiredKind === undefined || requiredKind === kind;
}

interface NetState {
  status: NetStatus;
  archived: boolean;
}

function listPermittedRuleKeys<Key extends string>(
  rules: Record<Key, Permission>,
  net: NetState,
  role: Role,
): Key[] {
  if (net.archived) return [];
  return (Object.keys(rules) as Key[]).filter(
    (key) => hasPermission(role, rules[key]) && rules[key].fromStatuses.includes(net.status),
  );
}

export function listQuickActions(net: NetState, role: Role): QuickAction[] {
  return listPermittedRuleKeys(QUICK_ACTION_RULES, net, role);
}

export function listLoggableEventTypes(net: NetState, role: Role): LoggedEventType[] {
  return listPermittedRuleKeys(LOGGED_EVENT_RULES, net, role);
}
