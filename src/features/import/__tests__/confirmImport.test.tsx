import { act, screen } from '@testing-library/react-native';

import {
  chooseFile,
  confirmImport,
  createLongRegister,
  finishImport,
  openRegister,
  REGISTER_TEXT,
} from './importActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';
import { findNetByCode } from '../../../domain/records/queries';

const createFarm = setUpFarmFactory(startMemoryServer);

it('creates a net at its new site and location', async () => {
  const farm = await createFarm();
  await openRegister(farm, REGISTER_TEXT);

  const records = await finishImport(farm);

  const { siteId = '', locationId = '' } = findNetByCode(records, 'K-1') ?? {};
  expect(records.sites.get(siteId)?.name).toBe('Værøy');
  expect(records.locations.get(locationId)).toMatchObject({ name: 'Pen 1', kind: 'cage' });
});

it('imports more nets than one slice holds', async () => {
  const farm = await createFarm();
  await openRegister(farm, createLongRegister(300));

  expect((await finishImport(farm)).nets.size).toBe(300);
});

it('leads on to tagging the imported nets', async () => {
  const farm = await createFarm();
  await openRegister(farm, REGISTER_TEXT);
  await finishImport(farm);

  await pressButton('Tag nets');

  expect(await screen.findByText('2 nets left to tag')).toBeOnTheScreen();
});

it('lists every code as existing when the same file is chosen again', async () => {
  const farm = await createFarm();
  const phone = await openRegister(farm, REGISTER_TEXT);
  await finishImport(farm);
  await pressButton('View nets');
  await pressButton('Import');

  await chooseFile(phone, REGISTER_TEXT);
  await pressButton('Continue');

  expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Already in Netloft' })).toBeOnTheScreen();
});

describe('with no connection', () => {
  async function importOffline() {
    const farm = await createFarm();
    const phone = await openRegister(farm, REGISTER_TEXT);
    act(() => phone.network.setOffline(true));
    await confirmImport();
    await screen.findByText(/They are sent when the server can be reached/);
    return { farm, phone };
  }

  it('sends the saved nets once the connection returns', async () => {
    const { phone } = await importOffline();

    act(() => phone.network.setOffline(false));

    const name = 'Sent to your team: 2 of 2';
    expect(await screen.findByRole('progressbar', { name })).toBeOnTheScreen();
  });

  it('reports a net whose code someone else registered meanwhile', async () => {
    const { farm, phone } = await importOffline();
    await act(() => farm.createNet({ code: 'K-1' }));

    act(() => phone.network.setOffline(false));

    expect(await screen.findByText('The server refused 1 net.')).toBeOnTheScreen();
    expect(await screen.findByText('Refused nets are kept under Not sent.')).toBeOnTheScreen();
  });
});

it('finishes on a second try after the storage was full', async () => {
  const phone = await openRegister(await createFarm(), REGISTER_TEXT);
  phone.storage.isFull = true;
  await confirmImport();
  await screen.findByRole('heading', { name: 'The import stopped' });
  phone.storage.isFull = false;

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: '2 nets imported' })).toBeOnTheScreen();
});

describe('Back during an import', () => {
  async function pressBackWhileSaving() {
    const phone = await openRegister(await createFarm(), REGISTER_TEXT);
    phone.storage.setItems = () => new Promise(() => undefined);
    await confirmImport();
    await pressButton('Back');
  }

  it('asks first', async () => {
    await pressBackWhileSaving();

    expect(await screen.findByRole('heading', { name: 'Stop the import?' })).toBeOnTheScreen();
  });

  it('leaves the screen after Stop', async () => {
    await pressBackWhileSaving();

    await pressButton('Stop');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
