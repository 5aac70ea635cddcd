import type { Net, NetEvent } from '../../generated/zod.gen';
import { findPartitionIndex } from '../findPartitionIndex';
import { normalizeNetCode } from '../netCodes';
import type { FarmRecords, RecordChanges } from './farmRecords';
import { compareEvents } from './queries';

type NetIndex = ReadonlyMap<string, string>;

/**
 * Upserts records with copy-on-write: `base` is never modified, and each table is copied at most
 * once however many changes follow. Stop calling `upsert` once `records` has been handed on.
 */
export class RecordsBuilder {
  readonly records: FarmRecords;
  private readonly copiedTables = new Set<ReadonlyMap<string, unknown>>();

  constructor(base: FarmRecords) {
    this.records = { ...base };
  }

  upsert(changes: RecordChanges): void {
    const { records } = this;
    records.organisations = this.upsertRows(records.organisations, changes.organisations);
    records.members = this.upsertRows(records.members, changes.members);
    records.invitations = this.upsertRows(records.invitations, changes.invitations);
    records.sites = this.upsertRows(records.sites, changes.sites);
    records.locations = this.upsertRows(records.locations, changes.locations);
    records.tasks = this.upsertRows(records.tasks, changes.tasks);
    records.shifts = this.upsertRows(records.shifts, changes.shifts);
    records.alerts = this.upsertRows(records.alerts, changes.alerts);
    for (const net of changes.nets ?? []) this.upsertNet(net);
    for (const [netId, eventsById] of groupEventsByNet(changes.events ?? [])) {
      this.upsertNetEvents(netId, eventsById);
    }
  }

  private getWritableTable<Value>(table: ReadonlyMap<string, Value>): Map<string, Value> {
    if (this.copiedTables.has(table)) return table as Map<string, Value>;
    const copy = new Map(table);
    this.copiedTables.add(copy);
    return copy;
  }

  private upsertRows<Row extends { id: string }>(
    table: ReadonlyMap<string, Row>,
    rows: readonly Row[] | undefined,
  ): ReadonlyMap<string, Row> {
    if (!rows?.length) return table;
    const writableTable = this.getWritableTable(table);
    for (const row of rows) writableTable.set(row.id, row);
    return writableTable;
  }

  private upsertNet(net: Net): void {
    const { records } = this;
    const previous = records.nets.get(net.id);
    records.nets = this.getWritableTable(records.nets).set(net.id, net);
    records.netIdsByCode = this.updateIndex(
      records.netIdsByCode,
      net.id,
      previous && normalizeNetCode(previous.code),
      normalizeNetCode(net.code),
    );
    records.netIdsByTagUid = this.updateIndex(
      records.netIdsByTagUid,
      net.id,
      previous?.tagUid,
      net.tagUid,
    );
  }

  private updateIndex(index: NetIndex, netId: string, oldKey?: string, newKey?: string): NetIndex {
    if (oldKey === newKey) return index;
    const writableIndex = this.getWritableTable(index);
    // Another net in the same page can have taken over oldKey already.
    if (oldKey !== undefined && index.get(oldKey) === netId) writableIndex.delete(oldKey);
    if (newKey !== undefined) writableIndex.set(newKey, netId);
    return writableIndex;
  }

  private upsertNetEvents(netId: string, eventsById: Map<string, NetEvent>): void {
    const table = this.getWritableTable(this.records.eventsByNetId);
    const events = (table.get(netId) ?? []).filter((event) => !eventsById.has(event.id));
    for (const event of eventsById.values()) insertEvent(events, event);
    this.records.eventsByNetId = table.set(netId, events);
  }
}

function insertEvent(sortedEvents: NetEvent[], event: NetEvent): void {
  const isBefore = (other: NetEvent) => compareEvents(other, event) <= 0;
  const lastEvent = sortedEvents.at(-1);
  // Most events arrive in order, and each comparison parses two timestamps.
  if (!lastEvent || isBefore(lastEvent)) sortedEvents.push(event);
  else sortedEvents.splice(findPartitionIndex(sortedEvents, isBefore), 0, event);
}

function groupEventsByNet(events: readonly NetEvent[]): Map<string, Map<string, NetEvent>> {
  const groups = new Map<string, Map<string, NetEvent>>();
  for (const event of events) {
    const group = groups.get(event.netId) ?? new Map<string, NetEvent>();
    groups.set(event.netId, group.set(event.id, event));
  }
  return groups;
}

export function mergeRecords(base: FarmRecords, changes: RecordChanges): FarmRecords {
  const builder = new RecordsBuilder(base);
  builder.upsert(changes);
  return builder.records;
}
