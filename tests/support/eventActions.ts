import { waitFor } from '@testing-library/react-native';

import type { TestFarm } from './testFarm';
import { chooseOption, openTab, pressButton } from './userActions';
import type { EventType, NetEvent } from '../../src/generated/zod.gen';

/** Opens the profile of N-001 from the Net list. */
export async function openDefaultNet(): Promise<void> {
  await openTab('Nets');
  await pressButton(/^N-001,/);
}

/** From a net's profile, opens Log event and chooses the tile with `typeLabel`. */
export async function startEvent(typeLabel: string): Promise<void> {
  await pressButton('Log event');
  await chooseOption(typeLabel);
}

/** Waits until the server has an event of `type`, and returns it. */
export async function findStoredEvent(farm: TestFarm, type: EventType): Promise<NetEvent> {
  return waitFor(async () => {
    const { eventsByNetId } = await farm.pullRecords();
    const event = [...eventsByNetId.values()].flat().find((candidate) => candidate.type === type);
    if (!event) throw new Error(`server has no event with type=${type}`);
    return event;
  });
}
