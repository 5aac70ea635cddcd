import { screen, waitFor } from '@testing-library/react-native';

import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { openFromMore, pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openSites() {
  const farm = await createFarm();
  await renderAppAs(farm, 'manager');
  await openFromMore('Sites & locations');
  return farm;
}

async function openSiteForm() {
  await pressButton(/^Frøya/);
  await pressButton('Edit site');
}

it("counts a site's locations and nets", async () => {
  const farm = await openSites();

  await farm.createNet();

  expect(await screen.findByText('4 locations · 1 net')).toBeOnTheScreen();
});

it('opens a new site, which asks for its first location', async () => {
  await openSites();
  await pressButton('Add site');
  await typeText('Site name', 'Hitra');

  await pressButton('Save site');

  expect(await screen.findByRole('heading', { name: 'Hitra' })).toBeOnTheScreen();
  expect(screen.getByText('No locations yet')).toBeOnTheScreen();
});

it("refuses another site's name in any case", async () => {
  await openSites();
  await pressButton('Add site');
  await typeText('Site name', ' FRØYA ');

  await pressButton('Save site');

  expect(await screen.findByText('Another site already has this name.')).toBeOnTheScreen();
});

it('saves a licence number', async () => {
  const farm = await openSites();
  await openSiteForm();
  await typeText(/^Licence number/, '31204');

  await pressButton('Save site');

  await waitFor(async () => {
    const { sites } = await farm.pullRecords();
    expect(sites.get(farm.siteId)).toMatchObject({ name: 'Frøya', licenceNumber: '31204' });
  });
});

it("keeps another phone's rename when only the licence number is edited", async () => {
  const farm = await openSites();
  await openSiteForm();
  await typeText(/^Licence number/, '31204');
  await farm.sendOperations('manager', [
    { op: 'site.update', payload: { id: farm.siteId, name: 'Hitra' } },
  ]);
  await screen.findByRole('heading', { name: 'Hitra' });

  await pressButton('Save site');

  await waitFor(async () => {
    const { sites } = await farm.pullRecords();
    expect(sites.get(farm.siteId)).toMatchObject({ name: 'Hitra', licenceNumber: '31204' });
  });
});

it('deletes a site that has no nets', async () => {
  await openSites();
  await openSiteForm();
  await pressButton('Delete site');

  await pressButton('Delete');

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

it('says why a site with nets cannot be deleted', async () => {
  const farm = await openSites();
  await farm.createNet();

  await openSiteForm();

  expect(await screen.findByText('To delete this site, first move its 1 net.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete site' })).toBeNull();
});

it('says so when the open site is deleted on another phone', async () => {
  const farm = await openSites();
  await pressButton(/^Frøya/);

  await farm.sendOperations('manager', [{ op: 'site.delete', payload: { id: farm.siteId } }]);

  expect(await screen.findByText('This site has been deleted')).toBeOnTheScreen();
});
