import { waitFor } from '@testing-library/react-native';

import type { TestFarm } from './testFarm';
import { chooseOption, pressButton, typeText } from './userActions';
import { listAllEvents } from '../../src/domain/records/recordChanges';
import type { EventType, NetEvent } from '../../src/generated/zod.gen';

/** From a net's profile, opens Log event and chooses the tile with `typeLabel`. */
export async function startEvent(typeLabel: string): Promise<void> {
  await pressButton('Log event');
  await chooseOption(typeLabel);
}

/** From a net's profile, enters a strength test and presses Save. */
export async function submitStrengthTest(resultText: string): Promise<void> {
  await startEvent('Strength test');
  await typeText('Breaking strength', resultText);
  await pressButton('Save');
}

/** The workshop member's strength test, sent straight to the server. Returns the event's id. */
export function createFarmStrengthTest(
  farm: TestFarm,
  netId: string,
  breakingStrengthKg: number,
  at?: string,
): Promise<string> {
  return farm.createEvent('workshop', { netId, type: 'strength_test', breakingStrengthKg, at });
}

/** Waits until the server has an event of `type`, and returns it. */
export async function waitForServerEvent(farm: TestFarm, type: EventType): Promise<NetEvent> {
  return waitFor(async () => {
    const events = listAllEvents(await farm.pullRecords());
    const event = events.find((candidate) => candidate.type === type);
    if (!event) throw new Error(`server has no event with type=${type}`);
    return event;
  });
}
