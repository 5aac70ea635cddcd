import type { FarmRecords, RecordChanges } from './farmRecords';
import type { NetEvent } from '../../generated/zod.gen';

export function countRows(changes: RecordChanges): number {
  return Object.values(changes).reduce((rowCount, rows) => rowCount + rows.length, 0);
}

export function listRowsWithoutEvents(records: FarmRecords): RecordChanges {
  return {
    organisations: [...records.organisations.values()],
    members: [...records.members.values()],
    invitations: [...records.invitations.values()],
    sites: [...records.sites.values()],
    locations: [...records.locations.values()],
    nets: [...records.nets.values()],
    tasks: [...records.tasks.values()],
    shifts: [...records.shifts.values()],
    alerts: [...records.alerts.values()],
  };
}

export function listAllEvents(records: FarmRecords): NetEvent[] {
  return [...records.eventsByNetId.values()].flat();
}

export function listRows(records: FarmRecords): RecordChanges {
  return { ...listRowsWithoutEvents(records), events: listAllEvents(records) };
}
