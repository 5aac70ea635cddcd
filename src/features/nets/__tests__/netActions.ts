import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderAppAs } from '../../../../tests/support/renderApp';
import type { TestFarm } from '../../../../tests/support/testFarm';
import { chooseOption, openTab, pressButton } from '../../../../tests/support/userActions';
import { findNetByCode } from '../../../domain/records/queries';
import type { Net, NetEvent, Role } from '../../../generated/zod.gen';
import { OutboxStorage } from '../../../store/outbox/OutboxStorage';

export async function openNetListAs(farm: TestFarm, role: Role): Promise<FakeServices> {
  const phone = await renderAppAs(farm, role);
  await openTab('Nets');
  return phone;
}

/** Opens the profile of N-001. */
export async function openNetProfileAs(farm: TestFarm, role: Role): Promise<FakeServices> {
  const phone = await openNetListAs(farm, role);
  await pressButton(/^N-001,/);
  await screen.findByRole('tab', { name: 'Details' });
  return phone;
}

/** Opens the picker or filter chip named `label`, and chooses `optionLabel`. */
export async function pickOption(label: string, optionLabel: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await chooseOption(new RegExp(`^${optionLabel}`));
}

/** Waits until the server's N-001 has `version`. */
export async function waitForServerNet(farm: TestFarm, version: number): Promise<Net | undefined> {
  return waitFor(async () => {
    const net = findNetByCode(await farm.pullRecords(), 'N-001');
    expect(net?.version).toBe(version);
    return net;
  });
}

/** Waits until the server has an event, and returns all that it has. */
export async function waitForServerEvents(farm: TestFarm): Promise<NetEvent[]> {
  return waitFor(async () => {
    const events = [...(await farm.pullRecords()).eventsByNetId.values()].flat();
    expect(events).not.toEqual([]);
    return events;
  });
}

/** The operations in the phone's storage. They stay there only while the phone is offline. */
export async function readStoredOperations(phone: FakeServices, memberId: string) {
  const keys = await phone.storage.getAllKeys();
  const { entries } = await new OutboxStorage(phone.storage, memberId).load(keys);
  return entries.map(({ operation }) => operation);
}
