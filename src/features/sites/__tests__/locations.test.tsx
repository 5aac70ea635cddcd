import { screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { archiveFarmNet } from '../../../../tests/support/netActions';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import type { TestFarm } from '../../../../tests/support/testFarm';
import {
  chooseOption,
  openFromMore,
  pressButton,
  typeText,
} from '../../../../tests/support/userActions';
import type { SiteLocation } from '../../../generated/zod.gen';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openSite() {
  const farm = await createFarm();
  await renderAppAs(farm, 'manager');
  await openFromMore('Sites & locations');
  await pressButton(/^Frøya/);
  return farm;
}

async function expectStoredLocation(
  farm: TestFarm,
  expected: Partial<SiteLocation>,
): Promise<void> {
  return waitFor(async () => {
    const { locations } = await farm.pullRecords();
    expect([...locations.values()]).toContainEqual(expect.objectContaining(expected));
  });
}

it('adds a location of the chosen kind', async () => {
  const farm = await openSite();
  await pressButton('Add location');
  await typeText('Location name', 'Store B');
  await chooseOption('Warehouse');

  await pressButton('Save location');

  await expectStoredLocation(farm, { siteId: farm.siteId, name: 'Store B', kind: 'warehouse' });
});

it('refuses the name of another location at the site', async () => {
  await openSite();
  await pressButton('Add location');
  await typeText('Location name', 'cage 1');

  await pressButton('Save location');

  expect(
    await screen.findByText('This site already has a location with this name.'),
  ).toBeOnTheScreen();
});

it("accepts the name of another site's location", async () => {
  await renderAppAs(await createFarm(), 'manager');
  await openFromMore('Sites & locations');
  await pressButton('Add site');
  await typeText('Site name', 'Hitra');
  await pressButton('Save site');
  await pressButton('Add location');
  await typeText('Location name', 'Cage 1');

  await pressButton('Save location');

  expect(await screen.findByRole('button', { name: 'Cage 1, No nets' })).toBeOnTheScreen();
});

it('changes the kind of a location that has no nets', async () => {
  const farm = await openSite();
  await pressButton(/^Wash bay/);
  await chooseOption('Warehouse');

  await pressButton('Save location');

  await expectStoredLocation(farm, { name: 'Wash bay', kind: 'warehouse' });
});

it('deletes a location that has no nets', async () => {
  const farm = await openSite();
  await pressButton(/^Cage 2/);
  await pressButton('Delete location');

  await pressButton('Delete');

  await expectStoredLocation(farm, { name: 'Cage 2', deleted: true });
});

describe('a location with a net', () => {
  async function openOccupiedLocation() {
    const farm = await openSite();
    const net = await farm.createNet();
    await pressButton('Cage 1, 1 net');
    return { farm, net };
  }

  it('can be renamed', async () => {
    const { farm } = await openOccupiedLocation();
    await typeText('Location name', 'North cage');

    await pressButton('Save location');

    await expectStoredLocation(farm, { id: farm.locationIds.cage, name: 'North cage' });
  });

  it('says why its kind cannot change', async () => {
    await openOccupiedLocation();

    expect(await screen.findByText(/^The type cannot change/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Warehouse' })).toBeNull();
  });

  it('says that an archived net prevents a delete', async () => {
    const { farm, net } = await openOccupiedLocation();

    await archiveFarmNet(farm, net);

    expect(
      await screen.findByText(/^To delete this location, first move its 1 archived net/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete location' })).toBeNull();
  });

  it('hides the link to its nets, which would discard a typed name', async () => {
    await openOccupiedLocation();
    await screen.findByRole('button', { name: 'Show nets' });

    await typeText('Location name', 'Cage 9');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Show nets' })).toBeNull());
  });

  it('links to its nets', async () => {
    await openOccupiedLocation();

    await pressButton('Show nets');

    expect(await screen.findByRole('button', { name: 'Location: Cage 1' })).toBeOnTheScreen();
  });
});
