import type { Member, Operation } from '../../generated/zod.gen';
import type { FarmRecords } from '../records/farmRecords';

type ToInput<Variant> = Variant extends Operation ? Pick<Variant, 'op' | 'payload'> : never;

/** An operation before the outbox gives it an id, a creation time and the net's version. */
export type OperationInput = ToInput<Operation>;

export interface RuleContext {
  records: FarmRecords;
  /** The operation's author. */
  member: Member;
  operationId: string;
  /** When the user made the operation, clamped to `now`. */
  createdAt: string;
  now: string;
}
