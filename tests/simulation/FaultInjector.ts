import type { SeededRandom } from '../../dev/seed/SeededRandom';

/** Each fault's highest probability, in percent of its opportunities. */
const MAX_PERCENTS = {
  // Per request.
  lostRequest: 10,
  lostResponse: 20,
  delayedRequest: 10,
  delayedResponse: 15,
  duplicateRequest: 15,
  captivePortal: 5,
  status503: 5,
  status500: 10,
  status500AfterCommit: 5,
  // Per operation: every request that holds it gets a 500.
  unprocessableOperation: 5,
  // Per change notification.
  lostNotification: 50,
  // Per storage key.
  failedRead: 5,
  failedWrite: 10,
  killAtWrite: 4,
  // Per step.
  kill: 4,
  offline: 15,
  daysOffline: 10,
  wrongClock: 6,
  accessTokenExpiry: 6,
  refreshTokenExpiry: 3,
  signOut: 3,
  roleChange: 8,
  deactivation: 2,
};

export type FaultKind = keyof typeof MAX_PERCENTS;

export const FAULT_KINDS = Object.keys(MAX_PERCENTS) as FaultKind[];

/** Each seed has its own mix: with every fault frequent, little work would get far enough to conflict. */
export class FaultInjector {
  isEnabled = false;
  private readonly percents: Map<FaultKind, number>;

  constructor(
    private readonly random: SeededRandom,
    private readonly onFault: (kind: FaultKind) => void,
  ) {
    this.percents = new Map(
      FAULT_KINDS.map((kind) => [
        kind,
        random.getBoolean(70) ? random.getInteger(1, MAX_PERCENTS[kind]) : 0,
      ]),
    );
  }

  /** When this returns true, the fault is counted and the caller must cause it. */
  shouldInject(kind: FaultKind): boolean {
    const isInjected = this.isEnabled && this.random.getBoolean(this.percents.get(kind) ?? 0);
    if (isInjected) this.onFault(kind);
    return isInjected;
  }
}
