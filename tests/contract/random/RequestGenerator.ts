import { PAYLOAD_FACTORIES } from './payloads';
import { RandomValues } from './RandomValues';
import { isOperationPermitted } from '../../../src/domain/operations/permissions';
import { replayOperations } from '../../../src/domain/operations/replayOperations';
import type { OperationInput } from '../../../src/domain/operations/types';
import { findVersionedNet } from '../../../src/domain/operations/versions';
import type { FarmRecords } from '../../../src/domain/records/farmRecords';
import { zOperation, zRole, type Operation, type Role } from '../../../src/generated/zod.gen';
import { TEST_IDS } from '../../support/records';

export const OPERATION_NAMES = Object.keys(PAYLOAD_FACTORIES) as Operation['op'][];

// Every other operation has weight 1.
const WEIGHTS: Partial<Record<Operation['op'], number>> = {
  'event.create': 16,
  'event.void': 4,
  'net.update': 3,
  'net.restore': 3,
  'task.create': 3,
  'location.create': 2,
};
const WEIGHTED_OPERATION_NAMES = OPERATION_NAMES.flatMap((op) =>
  Array.from({ length: WEIGHTS[op] ?? 1 }, () => op),
);

// Each is invalid for most fields and valid for some.
// prettier-ignore
const SUBSTITUTE_VALUES = [
  undefined, null, true, [], {}, -1, 0, 1.5, 1e10, '', ' ', 'a\u0000b', 'x'.repeat(101),
  'x'.repeat(2001), '2024-02-30', '2101-01-01', '0000-01-01T00:00:00+01:00', '2024-03-25T08:00:00',
];

export interface GeneratedRequest {
  /** The key in `TestFarm.members`. That member's current role can differ. */
  sender: Role;
  operations: Operation[];
}

/** Makes operations that mostly suit the records, with a share of every kind of fault. */
export class RequestGenerator {
  private readonly values: RandomValues;
  private readonly earlierRequests: GeneratedRequest[] = [];

  constructor(seed: number) {
    this.values = new RandomValues(seed);
  }

  createRequest(records: FarmRecords): GeneratedRequest {
    const { values, earlierRequests } = this;
    if (earlierRequests.length > 0 && values.getBoolean(5)) return values.pickItem(earlierRequests);

    const sender = values.getBoolean(40) ? 'manager' : values.pickItem(zRole.options);
    const senderId = TEST_IDS[sender];
    const operationCount = values.getBoolean(40) ? 1 : values.getInteger(2, 12);
    const operations: Operation[] = [];
    while (operations.length < operationCount) {
      // As in the app's outbox, each operation builds on the effects of those before it.
      const pendingRecords = replayOperations(records, operations, senderId);
      operations.push(this.createOperation(pendingRecords, senderId));
    }
    const request = {
      sender,
      operations: operations.map((operation) =>
        values.getBoolean(8) ? this.corruptOperation(operation) : operation,
      ),
    };
    earlierRequests.push(request);
    return request;
  }

  private createInput(records: FarmRecords, senderId: string): OperationInput {
    const { values } = this;
    const op = values.pickItem(WEIGHTED_OPERATION_NAMES);
    const payload = PAYLOAD_FACTORIES[op]({ values, records });
    const input = { op, payload } as OperationInput;
    const sender = records.members.get(senderId);
    const isPermitted = sender !== undefined && isOperationPermitted(records, sender, input);
    return isPermitted || values.getBoolean(4) ? input : this.createInput(records, senderId);
  }

  private createOperation(records: FarmRecords, senderId: string): Operation {
    const { values } = this;
    const createdAt = values.advanceClock();
    const input = this.createInput(records, senderId);
    const currentVersion = findVersionedNet(records, input)?.version ?? 1;
    const version = values.getBoolean(8)
      ? values.getInteger(1, currentVersion + 1)
      : currentVersion;
    return { ...input, id: values.createId(), createdAt, ...values.pickFields({ version }, 70) };
  }

  /** Replaces one payload field, or adds an unknown one. */
  private corruptOperation(operation: Operation): Operation {
    // With two invalid fields, each server is free to name either.
    if (!zOperation.safeParse(operation).success) return operation;
    const fieldName = this.values.pickItem([...Object.keys(operation.payload), 'unknownField']);
    const payload = { ...operation.payload, [fieldName]: this.values.pickItem(SUBSTITUTE_VALUES) };
    return { ...operation, payload } as Operation;
  }
}
