import { screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { createTaggedNet, pullNet } from '../../../../tests/support/taggedNets';
import {
  chooseOption,
  openFromMore,
  presentTag,
  pressButton,
} from '../../../../tests/support/userActions';
import type { NetStatus, Role } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

/** Scans one net of each of `statuses` from the warehouse, numbered from N-001. */
async function scanNetsAs(role: Role, statuses: NetStatus[]) {
  const farm = await createFarm();
  const locationId = farm.locationIds.warehouse;
  const nets = await Promise.all(
    statuses.map((status, index) => createTaggedNet(farm, index + 1, { status, locationId })),
  );
  const phone = await renderAppAs(farm, role);
  await openFromMore('Scan many');
  for (const { tagUid } of nets) await presentTag(phone, tagUid);
  const pullNets = () => Promise.all(nets.map((net) => pullNet(farm, net)));
  return { farm, phone, pullNets };
}

it('moves the nets to the chosen location', async () => {
  const { farm, pullNets } = await scanNetsAs('logistics', ['clean', 'in_repair']);

  await pressButton('Move');
  await pressButton(/^Move to:/);
  await chooseOption(/^Wash bay/);
  await pressButton('Move 2 nets');

  const expected = { locationId: farm.locationIds.washingStation };
  await waitFor(async () => expect(await pullNets()).toMatchObject([expected, expected]));
});

it('takes the nets out with the chosen status', async () => {
  const { pullNets } = await scanNetsAs('logistics', ['storage', 'storage']);

  await pressButton('Take out');
  await chooseOption('Dirty');
  await pressButton('Take out 2 nets');

  const expected = { status: 'dirty' };
  await waitFor(async () => expect(await pullNets()).toMatchObject([expected, expected]));
});

it('never assumes that nets come out clean', async () => {
  await scanNetsAs('logistics', ['storage']);

  await pressButton('Take out');

  expect(screen.getByRole('button', { name: 'Take out 1 net' })).toBeDisabled();
});

it('washes a dirty net and leaves one in repair as it is', async () => {
  const { pullNets } = await scanNetsAs('workshop', ['dirty', 'in_repair']);

  await pressButton('Wash');
  await pressButton('Wash 1 net');

  const expected = [{ status: 'clean' }, { status: 'in_repair' }];
  await waitFor(async () => expect(await pullNets()).toMatchObject(expected));
});

it('keeps only the excluded nets selected', async () => {
  await scanNetsAs('workshop', ['dirty', 'in_repair']);

  await pressButton('Wash');
  await pressButton('Wash 1 net');

  expect(await screen.findByText('1 net selected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove N-002' })).toBeOnTheScreen();
});

it("offers only the role's actions", async () => {
  await scanNetsAs('workshop', ['dirty']);

  expect(screen.getByRole('button', { name: 'Wash' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Move|Store|Take out)$/ })).toBeNull();
});

it('cannot be confirmed when no net can take the action', async () => {
  await scanNetsAs('workshop', ['clean']);

  await pressButton('Wash');

  expect(screen.getByRole('button', { name: 'Wash 0 nets' })).toBeDisabled();
});

it('asks for no status when no net can be taken out', async () => {
  await scanNetsAs('logistics', ['clean']);

  await pressButton('Take out');

  expect(screen.getByText('Not in storage.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('names the nets in the order of their codes', async () => {
  await scanNetsAs('workshop', ['dirty', 'dirty']);

  await pressButton('Wash');

  expect(screen.getByText('N-001, N-002')).toBeOnTheScreen();
});

it('keeps the selection when the action cannot be stored', async () => {
  const { phone } = await scanNetsAs('workshop', ['dirty', 'dirty']);
  await pressButton('Wash');
  phone.storage.isFull = true;

  await pressButton('Wash 2 nets');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wash 2 nets' })).toBeEnabled();
});

it('names every excluded net of a long list in a sheet of its own', async () => {
  await scanNetsAs('workshop', new Array<NetStatus>(31).fill('clean'));
  await pressButton('Wash');

  await pressButton('Show all 31 nets');

  expect(screen.getByRole('heading', { name: 'Already clean.' })).toBeOnTheScreen();
});
