import { ActionLog } from './ActionLog';
import { BufferedRandom } from './BufferedRandom';
import { FaultInjector, type FaultKind } from './FaultInjector';
import { Scheduler } from './Scheduler';
import { ListenerSet } from '../../dev/fakes/ListenerSet';

export const OUTCOME_KINDS = [
  'confirmedAction',
  'failedAction',
  'conflict',
  'rejection',
  'retry',
  'discard',
  'notSentAfterConflict',
  'notSentAfter500',
  'historyOnlyEvent',
  'deployedFailedNet',
] as const;

export type CounterName = FaultKind | (typeof OUTCOME_KINDS)[number];

/** What the parts of one simulation share. */
export class Environment {
  readonly random: BufferedRandom;
  readonly faults: FaultInjector;
  readonly scheduler = new Scheduler();
  readonly actionLog = new ActionLog();
  /** Called after each request that can have changed the server's records. */
  readonly changeListeners = new ListenerSet();
  readonly counts = new Map<CounterName, number>();

  constructor(
    seed: number,
    private readonly onLog?: (line: string) => void,
  ) {
    this.random = new BufferedRandom(seed);
    this.faults = new FaultInjector(this.random, (kind) => this.addCount(kind));
  }

  addCount(name: CounterName, count = 1): void {
    if (count === 0) return;
    this.counts.set(name, (this.counts.get(name) ?? 0) + count);
    this.writeLog(name);
  }

  writeLog(message: string, details: object = {}): void {
    this.onLog?.(
      `${new Date(this.scheduler.getTime()).toISOString()} ${message} ${JSON.stringify(details)}`,
    );
  }
}
