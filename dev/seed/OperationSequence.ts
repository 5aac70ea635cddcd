import { set, subDays } from 'date-fns';

import type { ApiCaller } from './ApiCaller';
import { SeededRandom } from './SeededRandom';
import type { OperationInput } from '../../src/domain/operations/types';
import type { Operation } from '../../src/generated/zod.gen';

/** Backdated operations by several members, which must reach the server in this order. */
export class OperationSequence {
  readonly entries: { memberId: string; operation: Operation }[] = [];
  readonly random: SeededRandom;

  constructor(seed: string) {
    this.random = new SeededRandom(seed);
  }

  /** A time within `hours` o'clock on a past day, by default during working hours. */
  getTimestamp(daysAgo: number, hours = this.random.getInteger(8, 14)): string {
    const minutes = this.random.getInteger(0, 59);
    const time = { hours, minutes, seconds: 0, milliseconds: 0 };
    return set(subDays(new Date(), daysAgo), time).toISOString();
  }

  addOperation(memberId: string, createdAt: string, input: OperationInput): void {
    this.entries.push({ memberId, operation: { ...input, id: this.random.createId(), createdAt } });
  }

  /** Removes and returns the operations that precede the first one by another member. */
  takeLeadingOperations(memberId: string): Operation[] {
    const otherIndex = this.entries.findIndex((entry) => entry.memberId !== memberId);
    const count = otherIndex === -1 ? this.entries.length : otherIndex;
    return this.entries.splice(0, count).map(({ operation }) => operation);
  }
}

/** A batch has one sender, so the members take turns, each advancing every sequence at once. */
export async function sendSequences(
  sequences: OperationSequence[],
  callersByMemberId: ReadonlyMap<string, ApiCaller>,
): Promise<void> {
  while (sequences.some(({ entries }) => entries.length > 0)) {
    for (const [memberId, caller] of callersByMemberId) {
      await caller.sendOperations(
        sequences.flatMap((sequence) => sequence.takeLeadingOperations(memberId)),
      );
    }
  }
}
