import { randomUUID } from 'node:crypto';

import type { EventInput } from '../../../../dev/seed/ApiCaller';
import { createTestNet, createTestRecords, TEST_IDS } from '../../../../tests/support/records';
import type { ErrorCode, Net, NetEvent, Role, StatusAction } from '../../../generated/zod.gen';
import type { FarmRecords, RecordChanges } from '../../records/farmRecords';
import { findEvent } from '../../records/queries';
import { mergeRecords } from '../../records/RecordsBuilder';
import { applyOperation } from '../applyOperation';
import { RuleError } from '../RuleError';
import type { OperationInput } from '../types';

/** A timestamp on `day` of June 2026. */
export function getJuneTimestamp(day: number): string {
  return new Date(Date.UTC(2026, 5, day, 10)).toISOString();
}

export const NOW = getJuneTimestamp(30);
export const UNUSED_ID = '00000000-0000-4000-8000-0000000000ff';

export function createStatusChange(statusAction: StatusAction, toLocationId?: string) {
  return { type: 'status_change', statusAction, toLocationId } as const;
}

export function expectRuleError(action: () => unknown, errorCode: ErrorCode, fieldName?: string) {
  expect(action).toThrow(new RuleError(errorCode, fieldName));
}

/** The test records with one net, to which a test applies operations in sequence, all at NOW. */
export class RuleFixture {
  records: FarmRecords;

  constructor(netFields: Partial<Net> = {}, changes: RecordChanges = {}) {
    this.records = mergeRecords(createTestRecords({ nets: [createTestNet(netFields)] }), changes);
  }

  get net(): Net | undefined {
    return this.records.nets.get(TEST_IDS.net);
  }

  /** Returns the operation's id, or throws the RuleError that refuses it. */
  applyInput(input: OperationInput, role: Role = 'manager', createdAt = NOW): string {
    const operation = { ...input, id: randomUUID(), createdAt };
    const result = applyOperation(this.records, operation, { memberId: TEST_IDS[role], now: NOW });
    if (!result.isAccepted) throw result.error;
    this.records = mergeRecords(this.records, result.changes);
    return operation.id;
  }

  logEvent(
    input: EventInput & Partial<Pick<NetEvent, 'id' | 'netId' | 'at'>>,
    role: Role = 'manager',
  ): NetEvent {
    const payload = { id: randomUUID(), netId: TEST_IDS.net, at: NOW, ...input };
    this.applyInput({ op: 'event.create', payload }, role);
    const event = findEvent(this.records, payload.id);
    if (!event) throw new Error(`accepted event id=${payload.id} was not stored`);
    return event;
  }

  logTest(breakingStrengthKg: number, at = NOW): NetEvent {
    return this.logEvent({ type: 'strength_test', breakingStrengthKg, at }, 'workshop');
  }

  voidEvent({ id }: { id: string }): void {
    this.applyInput({ op: 'event.void', payload: { id, voidReason: 'Wrong net' } });
  }
}
