import type {
  AlertRecord,
  Invitation,
  Member,
  Net,
  NetEvent,
  Organisation,
  Records,
  Shift,
  Site,
  SiteLocation,
  Task,
} from '../../generated/zod.gen';

/**
 * One organisation's records, keyed by id. Deleted sites and locations stay, so that history keeps
 * their names. A table keeps its identity until one of its records changes.
 */
export interface FarmRecords {
  organisations: ReadonlyMap<string, Organisation>;
  members: ReadonlyMap<string, Member>;
  invitations: ReadonlyMap<string, Invitation>;
  sites: ReadonlyMap<string, Site>;
  locations: ReadonlyMap<string, SiteLocation>;
  nets: ReadonlyMap<string, Net>;
  tasks: ReadonlyMap<string, Task>;
  shifts: ReadonlyMap<string, Shift>;
  alerts: ReadonlyMap<string, AlertRecord>;
  /**
   * Each net's events, oldest first by `compareEvents`. Grouping keeps an update independent of
   * history size, and the order lets the activity log find the latest events without a full sort.
   */
  eventsByNetId: ReadonlyMap<string, readonly NetEvent[]>;
  /** Keyed by `normalizeNetCode`. */
  netIdsByCode: ReadonlyMap<string, string>;
  netIdsByTagUid: ReadonlyMap<string, string>;
  taskIdsByNetId: ReadonlyMap<string, readonly string[]>;
  /** The few entries of `tasks` that are open or started. */
  openTasks: ReadonlyMap<string, Task>;
}

/** Records to insert or replace: a sync page, or the effect of an operation. */
export type RecordChanges = Partial<Records>;

export const EMPTY_RECORDS: FarmRecords = {
  organisations: new Map(),
  members: new Map(),
  invitations: new Map(),
  sites: new Map(),
  locations: new Map(),
  nets: new Map(),
  tasks: new Map(),
  shifts: new Map(),
  alerts: new Map(),
  eventsByNetId: new Map(),
  netIdsByCode: new Map(),
  netIdsByTagUid: new Map(),
  taskIdsByNetId: new Map(),
  openTasks: new Map(),
};
