import { isDeepStrictEqual } from 'node:util';

import { getActionKey, type ActionLog } from './ActionLog';
import type { SimulatedPhone } from './SimulatedPhone';
import { findVersionedNet } from '../../src/domain/operations/versions';
import type { FarmRecords } from '../../src/domain/records/farmRecords';
import { compareEvents, getNetEvents } from '../../src/domain/records/queries';
import { listRows } from '../../src/domain/records/recordChanges';
import type { NetEvent } from '../../src/generated/zod.gen';
import { selectPendingCount, selectRejectedEntries } from '../../src/store/outbox/outboxSlice';
import { selectRecords } from '../../src/store/selectors';

// Each check yields one line per violation.

function indexRows(records: FarmRecords): Map<string, unknown> {
  const rows = Object.values(listRows(records)).flat();
  return new Map(rows.map((row) => [row.id, JSON.parse(JSON.stringify(row))]));
}

export function listNotSentEntries(phones: SimulatedPhone[]) {
  return phones.flatMap(({ account, app }) =>
    selectRejectedEntries(app.store.getState()).map(({ operation, errorCode }) => ({
      key: getActionKey(account.id, operation),
      errorCode,
    })),
  );
}

/** Every confirmed action was accepted once, is under "Not sent", or was discarded by its user. */
export function* checkActions(actionLog: ActionLog, phones: SimulatedPhone[]) {
  const acceptedKeys = [...actionLog.acceptancesById.values()].map(({ memberId, operation }) =>
    getActionKey(memberId, operation),
  );
  const allEntries = listNotSentEntries(phones);
  // Equal actions, such as two scans of one net, share a key, so the check compares counts.
  for (const key of new Set([...actionLog.actions.map((action) => action.key), ...acceptedKeys])) {
    const actions = actionLog.actions.filter((action) => action.key === key);
    const entries = allEntries.filter((entry) => entry.key === key);
    const acceptedCount = acceptedKeys.filter((other) => other === key).length;
    const discardedCount = actionLog.discardedKeys.filter((other) => other === key).length;
    const confirmedCount = actions.filter(({ status }) => status === 'confirmed').length;
    const maxCount = actions.filter(({ status }) => status !== 'cancelled').length;
    // After a 500, the app cannot know whether the server has the operation.
    const refusedCount = entries.filter(({ errorCode }) => errorCode !== 'internal_error').length;

    if (acceptedCount + entries.length + discardedCount < confirmedCount) {
      yield `lost action: ${key}`;
    }
    if (acceptedCount > maxCount) yield `duplicate action: ${key}`;
    else if (acceptedCount + refusedCount > maxCount) yield `surplus "Not sent" entry: ${key}`;
  }
}

/** The server's records show the effect of each accepted operation exactly once. */
export function* checkEffects(actionLog: ActionLog, records: FarmRecords) {
  const operations = [...actionLog.acceptancesById.values()].map(({ operation }) => operation);
  const rowsById = indexRows(records);
  for (const { op, payload } of operations) {
    if (!rowsById.has(payload.id)) yield `missing record: op=${op} id=${payload.id}`;
  }
  const changedNetIds = operations.map((operation) => findVersionedNet(records, operation)?.id);
  for (const { id, code, version } of records.nets.values()) {
    const expectedVersion = 1 + changedNetIds.filter((netId) => netId === id).length;
    if (version !== expectedVersion) {
      yield `wrong number of changes: code=${code} version=${version} expected=${expectedVersion}`;
    }
  }
}

/** Whether the net's latest test was a failure when the server applied `deployment`. */
function isAfterFailedTest(deployment: NetEvent, events: readonly NetEvent[]): boolean {
  const latestTest = events
    .filter(({ type, isHistoryOnly }) => type === 'strength_test' && !isHistoryOnly)
    .filter(({ netVersion = 0 }) => netVersion < (deployment.netVersion ?? 0))
    // The records do not say whether a void arrived before or after the deployment.
    .filter(({ passed, voidedAt }) => passed === true || voidedAt === undefined)
    .sort(compareEvents)
    .at(-1);
  return latestTest?.passed === false;
}

/** No failed net is deployed without an override, and managers hear of what the rules cannot stop. */
export function* checkFailedNets(records: FarmRecords) {
  for (const { id, code } of records.nets.values()) {
    const events = getNetEvents(records, id);
    const appliedEvents = events.filter(({ isHistoryOnly }) => !isHistoryOnly);
    for (const event of appliedEvents.filter(({ statusAction }) => statusAction === 'deploy')) {
      if (!event.isFailedTestOverride && isAfterFailedTest(event, events)) {
        yield `failed net deployed without an override: code=${code} eventId=${event.id}`;
      }
    }

    const expectedCountsByKind = {
      test_failed: appliedEvents.filter(({ passed }) => passed === false).length,
      event_not_applied: events.length - appliedEvents.length,
    };
    for (const [kind, expectedCount] of Object.entries(expectedCountsByKind)) {
      const alerts = [...records.alerts.values()].filter(
        (alert) => alert.kind === kind && alert.text.includes(code),
      );
      if (alerts.length !== expectedCount) {
        yield `wrong alert count: code=${code} kind=${kind} count=${alerts.length} expected=${expectedCount}`;
      }
    }
  }
}

/** The phone has nothing left to send, and its screens show exactly `serverRecords`. */
export function* checkPhone({ account, app }: SimulatedPhone, serverRecords: FarmRecords) {
  const state = app.store.getState();
  const unsentCount = selectPendingCount(state) + state.outbox.unreadableCount;
  if (unsentCount > 0) yield `unsent operations: member=${account.name} count=${unsentCount}`;

  const actualRows = indexRows(selectRecords(state));
  const expectedRows = indexRows(serverRecords);
  const differingIds = [...new Set([...actualRows.keys(), ...expectedRows.keys()])].filter(
    (id) => !isDeepStrictEqual(actualRows.get(id), expectedRows.get(id)),
  );
  if (differingIds.length > 0) {
    yield `records differ from the server's: member=${account.name} ids=${differingIds.join()}`;
  }
}
