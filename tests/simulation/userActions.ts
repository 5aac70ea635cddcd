import type { Environment } from './Environment';
import { createRandomDrafts } from './randomDrafts';
import type { SimulatedPhone } from './SimulatedPhone';
import { RuleError } from '../../src/domain/operations/RuleError';
import { selectRejectedEntries } from '../../src/store/outbox/outboxSlice';
import { discardEntry, enqueueOperations, retryEntries } from '../../src/store/outbox/outboxThunks';
import { selectRecords } from '../../src/store/selectors';
import { signOut } from '../../src/store/session/sessionThunks';
import { StorageError } from '../../src/store/StorageError';

async function recordWork(environment: Environment, phone: SimulatedPhone): Promise<void> {
  const { actionLog, random } = environment;
  const { account, app, failedActions } = phone;
  const records = selectRecords(app.store.getState());
  const drafts = createRandomDrafts(random, records, account.id, random.pickItem([1, 1, 1, 4]));
  if (drafts.length === 0) return;
  environment.writeLog('tap', { member: account.name, drafts });
  const actions = drafts.map((draft) => actionLog.recordAction(account.id, draft));
  try {
    await app.store.dispatch(enqueueOperations(drafts));
  } catch (error) {
    environment.addCount('failedAction', actions.length);
    failedActions.push(...actions);
    throw error;
  }
  environment.addCount('confirmedAction', actions.length);
  for (const action of actions) action.status = 'confirmed';
  // This action can be the user's repeat of a failed one, which would then be a duplicate.
  for (const action of failedActions.splice(0)) action.status = 'cancelled';
}

async function reviewNotSent(environment: Environment, phone: SimulatedPhone): Promise<void> {
  const { actionLog, random } = environment;
  const { store } = phone.app;
  const entries = selectRejectedEntries(store.getState());
  const entry = random.pickItem(entries);
  if (random.getBoolean(15)) {
    environment.addCount('discard');
    actionLog.recordDiscard(phone.account.id, entry.operation);
    await store.dispatch(discardEntry(entry));
  } else {
    environment.addCount('retry');
    await store.dispatch(retryEntries(random.getBoolean(50) ? entries : [entry]));
  }
}

function isExpectedError(error: unknown): boolean {
  const isSessionClosed = error instanceof Error && error.message === 'no member session is active';
  return isSessionClosed || error instanceof RuleError || error instanceof StorageError;
}

/** Never settles when the app is killed first. */
export async function runUserAction(
  environment: Environment,
  phone: SimulatedPhone,
): Promise<void> {
  const { faults, random } = environment;
  const hasRejectedEntry = selectRejectedEntries(phone.app.store.getState()).length > 0;
  try {
    if (faults.shouldInject('signOut')) await phone.app.store.dispatch(signOut());
    else if (hasRejectedEntry && random.getBoolean(30)) await reviewNotSent(environment, phone);
    else await recordWork(environment, phone);
  } catch (error) {
    if (!isExpectedError(error)) environment.actionLog.unexpectedErrors.push(error);
  }
}
