import { screen } from '@testing-library/react-native';
import { AxiosError, type AxiosAdapter } from 'axios';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { storeTokens } from '../../../../dev/fakes/storeTokens';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createPhone, renderApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);
let phone: FakeServices;

beforeEach(async () => {
  const farm = await createFarm();
  phone = createPhone(farm.server);
  // Without the backoff timer, only "Try again" starts another attempt.
  phone.clock.setTimeout = () => () => undefined;
  await storeTokens(phone, farm.members.diver.tokens);
});

const respondUnavailable: AxiosAdapter = (config) => {
  const data = { errorCode: 'service_unavailable', message: 'database is unreachable' };
  const response = { status: 503, statusText: '', headers: {}, config, data };
  return Promise.reject(new AxiosError('status=503', undefined, config, undefined, response));
};

it('counts the records while the download is running', async () => {
  const { transport } = phone.network;
  phone.network.transport = jest
    .fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>()
    .mockImplementationOnce((config) => transport({ ...config, params: { limit: 1 } }))
    .mockImplementation(() => new Promise(() => undefined));

  renderApp(phone);

  // The first revision holds the organisation, its manager and its site.
  const actual = await screen.findByRole('progressbar', { name: '3 records downloaded' });
  expect(actual).toBeOnTheScreen();
});

it('continues by itself when the connection returns', async () => {
  phone.network.setOffline(true);
  renderApp(phone);
  await screen.findByText('No connection');

  phone.network.setOffline(false);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens Home on Try again after a server failure', async () => {
  const { transport } = phone.network;
  phone.network.transport = respondUnavailable;
  renderApp(phone);
  await screen.findByText('Server not available');
  phone.network.transport = transport;

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens Home on Try again after storage was freed', async () => {
  phone.storage.isFull = true;
  renderApp(phone);
  await screen.findByText('Phone storage is full');
  phone.storage.isFull = false;

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('lets the member sign out when the download fails', async () => {
  phone.network.transport = respondUnavailable;
  renderApp(phone);
  await screen.findByText('Server not available');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
