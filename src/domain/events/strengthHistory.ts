import type { Net, NetEvent } from '../../generated/zod.gen';
import { formatCount, formatDate } from '../format';
import { isPassingResult } from '../operations/lastMaintenance';
import { isEffectiveEvent } from '../records/queries';
import { compareTimestamps } from '../timestamps';

export interface StrengthResult {
  at: string;
  strengthKg: number;
  /** Against the minimum that applied to the test, which can differ from today's. */
  isFailure: boolean;
}

function listInitialResults(net: Net): StrengthResult[] {
  const { initialTestAt: at, initialTestResultKg: strengthKg } = net;
  if (at === undefined || strengthKg === undefined) return [];
  return [{ at, strengthKg, isFailure: !isPassingResult(strengthKg, net.minimumStrengthKg) }];
}

/** The net's initial result and its effective tests, oldest first. */
export function listStrengthResults(net: Net, events: readonly NetEvent[]): StrengthResult[] {
  const loggedResults = events
    .filter((event) => event.type === 'strength_test' && isEffectiveEvent(event))
    .map(({ at, breakingStrengthKg = 0, passed }) => ({
      at,
      strengthKg: breakingStrengthKg,
      isFailure: passed === false,
    }));
  return [...listInitialResults(net), ...loggedResults].sort((left, right) =>
    compareTimestamps(left.at, right.at),
  );
}

export function describeMinimumStrength(minimumStrengthKg: number): string {
  return minimumStrengthKg > 0 ? `Minimum ${minimumStrengthKg} kg` : 'No minimum set';
}

function describeResult({ at, strengthKg, isFailure }: StrengthResult): string {
  return `${strengthKg} kg on ${formatDate(at)}${isFailure ? ', failed' : ''}`;
}

/** The strength chart in words. `results` is oldest first. */
export function summariseStrengthResults(
  results: readonly StrengthResult[],
  minimumStrengthKg: number,
): string {
  const first = results.length > 1 ? results[0] : undefined;
  const latest = results.at(-1);
  const failureCount = results.filter(({ isFailure }) => isFailure).length;
  return [
    `${formatCount(results.length, 'strength test')}, ${failureCount} failed.`,
    first && `First: ${describeResult(first)}.`,
    latest && `Latest: ${describeResult(latest)}.`,
    `${describeMinimumStrength(minimumStrengthKg)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
