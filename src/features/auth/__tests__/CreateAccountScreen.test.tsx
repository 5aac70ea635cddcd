import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { requestCode, submitRegistration } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createPhone, renderApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { createAccountFields, type TestFarm } from '../../../../tests/support/testFarm';
import { pressButton, typeText } from '../../../../tests/support/userActions';
import { ApiError } from '../../../api/errors';

const createFarm = setUpFarmFactory(startMemoryServer);
let farm: TestFarm;
let phone: FakeServices;

beforeEach(async () => {
  farm = await createFarm();
  phone = createPhone(farm.server);
  renderApp(phone);
});

/** The in-memory server never closes registration by itself. */
function closeRegistration(): void {
  const { transport } = phone.network;
  const error = new ApiError(403, {
    errorCode: 'registration_closed',
    message: 'registration is closed',
  });
  phone.network.transport = (config) =>
    config.url === '/auth/register' ? Promise.reject(error) : transport(config);
}

it('leads a new account to Organisation setup', async () => {
  await submitRegistration(farm.server, createAccountFields('manager'));

  expect(await screen.findByRole('heading', { name: 'Organisation setup' })).toBeOnTheScreen();
});

it('marks an incomplete email address', async () => {
  await requestCode('Create account', 'maren@example');

  expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
});

it('marks a short password', async () => {
  await submitRegistration(farm.server, { ...createAccountFields('manager'), password: 'short' });

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('says when the email already has an account', async () => {
  await submitRegistration(farm.server, farm.members.diver);

  expect(await screen.findByText(/^This email already has an account/)).toBeOnTheScreen();
});

it('keeps the typed name when the email is corrected', async () => {
  await requestCode('Create account', 'mraen@example.no');
  await typeText('Your name', 'Maren Holm');

  await pressButton('Change email');
  await typeText('Email', 'maren@example.no');
  await pressButton('Send code');

  expect(await screen.findByText(/code sent to maren@example.no/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maren Holm');
});

it('passes the typed email on when an invited person chooses to join instead', async () => {
  await pressButton('Create account');
  await typeText('Email', 'dag@example.no');

  await pressButton('I have an invitation');

  await screen.findByLabelText('Invitation code');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dag@example.no');
});

it('leads from a closed registration to the invitation form, with the email filled in', async () => {
  const account = createAccountFields('diver');
  closeRegistration();
  await submitRegistration(farm.server, account);

  await pressButton('I have an invitation');

  await screen.findByLabelText('Invitation code');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
});
