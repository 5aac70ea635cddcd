import type { Net, NetEvent } from '../../generated/zod.gen';
import { findLatestEvent } from '../records/queries';
import { isEarlier } from '../timestamps';
import { updateFields } from './updateFields';

/** A value equal to the minimum passes. */
export function isPassingResult(resultKg: number, minimumStrengthKg: number): boolean {
  return resultKg >= minimumStrengthKg;
}

/** The latest test among `events`, unless the net's initial test is later. */
export function findLastLoggedTest(net: Net, events: readonly NetEvent[]): NetEvent | undefined {
  const test = findLatestEvent(events, ({ type }) => type === 'strength_test');
  return test && !isEarlier(test.at, net.initialTestAt) ? test : undefined;
}

function getLastTestFields(net: Net, events: readonly NetEvent[]) {
  const test = findLastLoggedTest(net, events);
  if (test) {
    return { lastTestAt: test.at, testResultKg: test.breakingStrengthKg, testPassed: test.passed };
  }
  const resultKg = net.initialTestResultKg ?? null;
  return {
    lastTestAt: net.initialTestAt ?? null,
    testResultKg: resultKg,
    testPassed: resultKg === null ? null : isPassingResult(resultKg, net.minimumStrengthKg),
  };
}

function getLastTreatmentAt(net: Net, events: readonly NetEvent[]): string | null {
  const treatment = findLatestEvent(events, ({ type }) => type === 'treatment');
  if (treatment && !isEarlier(treatment.at, net.initialTreatmentAt)) return treatment.at;
  return net.initialTreatmentAt ?? null;
}

/** Derives the net's last test and last treatment from its initial values and `events`. */
export function recomputeLastMaintenance(net: Net, events: readonly NetEvent[]): Net {
  return updateFields(net, {
    ...getLastTestFields(net, events),
    lastTreatmentAt: getLastTreatmentAt(net, events),
  });
}
