import { EventEmitter } from 'node:events';

import type { ApiError } from './ApiError';
import {
  EMPTY_RECORDS,
  type FarmRecords,
  type RecordChanges,
} from '../../src/domain/records/farmRecords';
import { RecordsBuilder } from '../../src/domain/records/RecordsBuilder';
import type { Records } from '../../src/generated/zod.gen';

/** One organisation's records, with the changes of each revision. Emits `change` on every commit. */
export class FarmStore extends EventEmitter {
  /** Keyed by `<memberId>/<operationId>`. An accepted operation has no error. */
  readonly outcomes = new Map<string, { error?: ApiError }>();
  readonly eventIds = new Set<string>();
  private readonly builder = new RecordsBuilder(EMPTY_RECORDS);
  private readonly commits: RecordChanges[] = [];

  constructor() {
    super();
    // Every connected client adds one listener.
    this.setMaxListeners(Infinity);
  }

  /** Later commits modify the returned tables in place. */
  get records(): FarmRecords {
    return this.builder.records;
  }

  get revision(): number {
    return this.commits.length;
  }

  commitChanges(changes: RecordChanges): void {
    this.builder.upsert(changes);
    this.commits.push(changes);
    for (const event of changes.events ?? []) this.eventIds.add(event.id);
    this.emit('change');
  }

  /** The records whose latest change has `sinceRevision < revision <= maxRevision`. */
  readChanges(sinceRevision: number, maxRevision: number): Records {
    const listRows = <Row extends { id: string }>(
      getRows: (changes: RecordChanges) => Row[] | undefined,
    ): Row[] => {
      const rowsById = new Map<string, Row>();
      for (const changes of this.commits.slice(sinceRevision, maxRevision)) {
        for (const row of getRows(changes) ?? []) rowsById.set(row.id, row);
      }
      for (const changes of this.commits.slice(maxRevision)) {
        for (const row of getRows(changes) ?? []) rowsById.delete(row.id);
      }
      return [...rowsById.values()];
    };
    return {
      organisations: listRows((changes) => changes.organisations),
      members: listRows((changes) => changes.members),
      invitations: listRows((changes) => changes.invitations),
      sites: listRows((changes) => changes.sites),
      locations: listRows((changes) => changes.locations),
      nets: listRows((changes) => changes.nets),
      events: listRows((changes) => changes.events),
      tasks: listRows((changes) => changes.tasks),
      shifts: listRows((changes) => changes.shifts),
      alerts: listRows((changes) => changes.alerts),
    };
  }
}
