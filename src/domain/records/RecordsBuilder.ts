import type { Net, NetEvent, Task } from '../../generated/zod.gen';
import { findPartitionIndex } from '../findPartitionIndex';
import { normalizeNetCode } from '../netCodes';
import type { FarmRecords, RecordChanges } from './farmRecords';
import { compareEvents, getNetEvents, isOpenTask } from './queries';

type NetIndex = ReadonlyMap<string, string>;

/**
 * Upserts records with copy-on-write: `base` is never modified, and each table is copied at most
 * once however many changes follow. Stop calling `upsert` once `records` has been handed on.
 */
export class RecordsBuilder {
  readonly records: FarmRecords;
  private readonly copiedTables = new Set<ReadonlyMap<string, unknown>>();
  private readonly copiedEventsByNetId = new Map<string, NetEvent[]>();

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
    records.shifts = this.upsertRows(records.shifts, changes.shifts);
    records.alerts = this.upsertRows(records.alerts, changes.alerts);
    for (const net of changes.nets ?? []) this.upsertNet(net);
    this.upsertTasks(changes.tasks);
    for (const event of changes.events ?? []) {
      upsertEvent(this.getWritableEvents(event.netId), event);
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

  private upsertTasks(changedTasks: readonly Task[] | undefined): void {
    if (!changedTasks?.length) return;
    const { records } = this;
    const tasks = this.getWritableTable(records.tasks);
    const openTasks = this.getWritableTable(records.openTasks);
    let taskIdsByNetId: Map<string, readonly string[]> | undefined;
    for (const task of changedTasks) {
      if (!tasks.has(task.id)) {
        taskIdsByNetId ??= this.getWritableTable(records.taskIdsByNetId);
        taskIdsByNetId.set(task.netId, [...(taskIdsByNetId.get(task.netId) ?? []), task.id]);
      }
      tasks.set(task.id, task);
      if (isOpenTask(task)) openTasks.set(task.id, task);
      else openTasks.delete(task.id);
    }
    records.tasks = tasks;
    records.openTasks = openTasks;
    records.taskIdsByNetId = taskIdsByNetId ?? records.taskIdsByNetId;
  }

  private getWritableEvents(netId: string): NetEvent[] {
    const { records } = this;
    let events = this.copiedEventsByNetId.get(netId);
    if (!events) {
      events = [...getNetEvents(records, netId)];
      this.copiedEventsByNetId.set(netId, events);
      records.eventsByNetId = this.getWritableTable(records.eventsByNetId).set(netId, events);
    }
    return events;
  }
}

function upsertEvent(sortedEvents: NetEvent[], event: NetEvent): void {
  const lastEvent = sortedEvents.at(-1);
  // An event's `at` and `netVersion` never change, so one that sorts after all the others is new.
  if (!lastEvent || compareEvents(lastEvent, event) < 0) {
    sortedEvents.push(event);
    return;
  }
  const existingIndex = sortedEvents.findIndex(({ id }) => id === event.id);
  if (existingIndex === -1) {
    const index = findPartitionIndex(sortedEvents, (other) => compareEvents(other, event) <= 0);
    sortedEvents.splice(index, 0, event);
  } else {
    sortedEvents[existingIndex] = event;
  }
}

export function mergeRecords(base: FarmRecords, changes: RecordChanges): FarmRecords {
  const builder = new RecordsBuilder(base);
  builder.upsert(changes);
  return builder.records;
}
