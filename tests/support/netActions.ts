import { screen, waitFor } from '@testing-library/react-native';

import { renderAppAs } from './renderApp';
import type { TestFarm } from './testFarm';
import { chooseOption, openTab, pressButton } from './userActions';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { findNetByCode } from '../../src/domain/records/queries';
import type { Net, Role } from '../../src/generated/zod.gen';
import { OutboxStorage } from '../../src/store/outbox/OutboxStorage';

export type NetFields = Parameters<TestFarm['createNet']>[0];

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

/** Returns a function that creates a farm with the net N-001, and opens its profile as `role`. */
export function createProfileOpener(createFarm: () => Promise<TestFarm>) {
  return async (role: Role, fields?: NetFields) => {
    const farm = await createFarm();
    const { cage, warehouse } = farm.locationIds;
    const locationId = fields?.status === 'storage' ? warehouse : cage;
    const net = await farm.createNet({ locationId, ...fields });
    return { farm, net, phone: await openNetProfileAs(farm, role) };
  };
}

/** Opens the picker or filter chip named `label`, and chooses `optionLabel`. */
export async function pickOption(label: string, optionLabel: string): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await chooseOption(new RegExp(`^${optionLabel}`));
}

export function archiveFarmNet(farm: TestFarm, { id }: Net): Promise<void> {
  return farm.sendOperations('manager', [{ op: 'net.archive', payload: { id } }]);
}

/** Waits until the server's N-001 has `version`. */
export async function waitForServerNet(farm: TestFarm, version: number): Promise<Net | undefined> {
  return waitFor(async () => {
    const net = findNetByCode(await farm.pullRecords(), 'N-001');
    expect(net?.version).toBe(version);
    return net;
  });
}

/** The operations in the phone's storage. They stay there only while the phone is offline. */
export async function readStoredOperations(phone: FakeServices, memberId: string) {
  const keys = await phone.storage.getAllKeys();
  const { entries } = await new OutboxStorage(phone.storage, memberId).load(keys);
  return entries.map(({ operation }) => operation);
}
