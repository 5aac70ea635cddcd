import { findLastLoggedTest } from './operations/lastMaintenance';
import type { Net, NetEvent } from '../generated/zod.gen';

/** The minimum that the last test was judged by. An initial result follows the current minimum. */
export function getLastTestMinimumKg(net: Net, events: readonly NetEvent[]): number {
  return findLastLoggedTest(net, events)?.minimumStrengthKg ?? net.minimumStrengthKg;
}

/** Whether the last test passed, but the minimum has since been raised above its result. */
export function isBelowRaisedMinimum({
  testPassed,
  testResultKg,
  minimumStrengthKg,
}: Net): boolean {
  return testPassed === true && testResultKg !== undefined && testResultKg < minimumStrengthKg;
}
