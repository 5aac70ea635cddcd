import type { OperationDraft } from '../../src/domain/operations/drafts';
import type { Operation } from '../../src/generated/zod.gen';

/** The fields of an event that the app adds to what the user entered. */
const GENERATED_EVENT_FIELDS = ['id', 'at', 'isHistoryOnly'];

export interface UserAction {
  key: string;
  /** A confirmed action must arrive, and a cancelled one must not. An unconfirmed one may. */
  status: 'unconfirmed' | 'confirmed' | 'cancelled';
}

/** Identifies an action by what the user entered, because a retry can change the operation's id. */
export function getActionKey(memberId: string, { op, payload }: OperationDraft): string {
  const fieldNames = Object.keys(payload)
    .filter((name) => op !== 'event.create' || !GENERATED_EVENT_FIELDS.includes(name))
    .sort();
  return `${memberId} ${op} ${JSON.stringify(payload, fieldNames)}`;
}

/** What the users did and what the server accepted, recorded outside the code under test. */
export class ActionLog {
  readonly actions: UserAction[] = [];
  readonly discardedKeys: string[] = [];
  readonly unexpectedErrors: unknown[] = [];
  /** Each operation as the server first accepted it. */
  readonly acceptancesById = new Map<string, { memberId: string; operation: Operation }>();

  recordAction(memberId: string, draft: OperationDraft): UserAction {
    const action: UserAction = { key: getActionKey(memberId, draft), status: 'unconfirmed' };
    this.actions.push(action);
    return action;
  }

  recordDiscard(memberId: string, operation: Operation): void {
    this.discardedKeys.push(getActionKey(memberId, operation));
  }

  recordAcceptance(memberId: string, operation: Operation): void {
    if (!this.acceptancesById.has(operation.id)) {
      this.acceptancesById.set(operation.id, { memberId, operation });
    }
  }
}
