import * as z from 'zod';

import { createAlerts } from './alerts';
import { ApiError, parseBody } from './ApiError';
import { closeInvitations } from './invitations';
import { filterVisibleRecords } from './pull';
import {
  authenticateMember,
  type ApiRequest,
  type ApiResponse,
  type Caller,
  type ServerState,
} from './state';
import { applyOperation } from '../../src/domain/operations/applyOperation';
import { isOperationPermitted } from '../../src/domain/operations/permissions';
import { RuleError } from '../../src/domain/operations/RuleError';
import { validateOperation } from '../../src/domain/operations/validateOperation';
import { findVersionedNet } from '../../src/domain/operations/versions';
import {
  zId,
  type ErrorResponse,
  type Member,
  type Net,
  type Operation,
} from '../../src/generated/zod.gen';

const MAX_BATCH_SIZE = 500;

// Each operation of a batch is validated separately, so that an invalid one fails alone.
const zBatchEnvelope = z.strictObject({ operations: z.array(z.unknown()).max(MAX_BATCH_SIZE) });
const zOperationEnvelope = z.object({ id: zId });

interface Outcome {
  status: number;
  error?: ErrorResponse;
}

function toOutcome(error: ApiError | undefined): Outcome {
  return error ? { status: error.status, error: error.body } : { status: 200 };
}

function findConflictingNet(
  { switches }: ServerState,
  { farm }: Caller,
  operation: Operation,
): Net | undefined {
  const net = findVersionedNet(farm.records, operation);
  if (!net || operation.version === undefined) return undefined;
  const isConflict = switches.isConflictForced || operation.version !== net.version;
  switches.isConflictForced = false;
  return isConflict ? net : undefined;
}

function revokeFormerManagersInvitations(state: ServerState, changedMembers: Member[] = []) {
  return closeInvitations(state, ({ sender }) =>
    changedMembers.some(
      ({ id, role, active }) => id === sender.id && (role !== 'manager' || !active),
    ),
  );
}

function commitOperation(state: ServerState, { farm, member }: Caller, operation: Operation): void {
  const { records } = farm;
  // The app's rules compare an event's id only with the events of the same net.
  if (
    operation.op === 'event.create' &&
    records.nets.has(operation.payload.netId) &&
    farm.eventIds.has(operation.payload.id)
  ) {
    throw new RuleError('duplicate_id', 'id');
  }
  const now = new Date().toISOString();
  const result = applyOperation(records, operation, { memberId: member.id, now });
  if (!result.isAccepted) throw result.error;
  farm.commitChanges({
    ...result.changes,
    invitations: revokeFormerManagersInvitations(state, result.changes.members),
    alerts: createAlerts(records, result.changes, now),
  });
}

function processOperation(state: ServerState, caller: Caller, input: unknown): Outcome {
  const envelope = zOperationEnvelope.safeParse(input);
  if (!envelope.success) return toOutcome(new ApiError('validation_failed', 'id'));

  // The stored outcome precedes the version check: a retry after a lost response carries the
  // version that its own first attempt incremented.
  const outcomeKey = `${caller.member.id}/${envelope.data.id}`;
  const storedOutcome = caller.farm.outcomes.get(outcomeKey);
  if (storedOutcome) return toOutcome(storedOutcome.error);

  // An earlier operation of the same batch can have changed the sender. A deactivation is not
  // stored as an outcome, because the app sends the operation again after a reactivation.
  const sender = caller.farm.records.members.get(caller.member.id);
  if (!sender?.active) return toOutcome(new ApiError('member_deactivated'));

  let error: ApiError | undefined;
  try {
    const operation = validateOperation(input);
    if (!isOperationPermitted(caller.farm.records, sender, operation)) {
      throw new RuleError('forbidden');
    }
    const net = findConflictingNet(state, caller, operation);
    if (net) return { status: 409, error: { ...new ApiError('version_conflict').body, net } };
    commitOperation(state, caller, operation);
  } catch (cause) {
    if (!(cause instanceof RuleError)) throw cause;
    error = new ApiError(cause.errorCode, cause.fieldName);
  }
  caller.farm.outcomes.set(outcomeKey, { error });
  return toOutcome(error);
}

export function applySingleOperation(state: ServerState, request: ApiRequest): ApiResponse {
  const caller = authenticateMember(state, request.accessToken);
  const { farm, member } = caller;
  const previousRevision = farm.revision;
  const { status, error } = processOperation(state, caller, request.body);
  if (farm.revision === previousRevision) return { status, body: error ?? {} };
  const records = filterVisibleRecords(farm.readChanges(previousRevision, farm.revision), member);
  // Alerts and revoked invitations arrive only through a pull.
  return { status, body: { records: { ...records, alerts: [], invitations: [] } } };
}

export function applyOperationBatch(state: ServerState, request: ApiRequest): ApiResponse {
  const caller = authenticateMember(state, request.accessToken);
  const results = [];
  for (const input of parseBody(zBatchEnvelope, request.body).operations) {
    const { status, error } = processOperation(state, caller, input);
    results.push({ status, ...error });
    if (status === 409) break;
  }
  return { status: 200, body: { results } };
}
