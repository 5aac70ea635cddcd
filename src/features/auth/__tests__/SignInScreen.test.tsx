import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { submitSignIn } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { updateMember } from '../../../../tests/support/farmMembers';
import { createPhone, renderApp, renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openSignIn() {
  const farm = await createFarm();
  const phone = createPhone(farm.server);
  renderApp(phone);
  await screen.findByRole('button', { name: 'Sign in' });
  return { farm, phone, diver: farm.members.diver };
}

it('opens Home for an email typed with capitals and a trailing space', async () => {
  const { diver } = await openSignIn();

  await submitSignIn({ ...diver, email: `${diver.email.toUpperCase()} ` });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('marks empty fields without sending a request', async () => {
  const { phone } = await openSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter an email address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(phone.network.sentRequests).toEqual([]);
});

it('keeps the email after a wrong password', async () => {
  const { diver } = await openSignIn();

  await submitSignIn({ ...diver, password: 'not the password' });

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(diver.email);
});

it('says when there is no connection', async () => {
  const { phone, diver } = await openSignIn();
  phone.network.setOffline(true);

  await submitSignIn(diver);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

it('tells a deactivated member why they cannot sign in', async () => {
  const { farm, diver } = await openSignIn();
  await updateMember(farm, 'diver', { active: false });

  await submitSignIn(diver);

  expect(await screen.findByText(/^This account has been deactivated/)).toBeOnTheScreen();
});

it('tells a member who is deactivated while signed in why the session ended', async () => {
  const farm = await createFarm();
  await renderAppAs(farm, 'diver');

  await updateMember(farm, 'diver', { active: false });

  expect(await screen.findByText(/^This account has been deactivated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('says that unsent work is kept when the session expires', async () => {
  const farm = await createFarm();
  await renderAppAs(farm, 'diver');

  farm.server.expireAllTokens();

  expect(await screen.findByText(/^Your session has expired/)).toBeOnTheScreen();
  expect(screen.getByText('Any unsent work is kept on this phone.')).toBeOnTheScreen();
});

it.each([
  ['Forgot password?', 'Reset password'],
  ['Join with an invitation', 'Join with an invitation'],
  ['Create account', 'Create account'],
])('passes the typed email on to "%s"', async (buttonName, title) => {
  await openSignIn();
  await typeText('Email', 'dag@example.no');

  await pressButton(buttonName);

  await screen.findByRole('heading', { name: title });
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dag@example.no');
});

it("gives the logo's space to the form while the keyboard is open", async () => {
  await openSignIn();
  const brand = screen.getByRole('heading', { name: 'Netloft' });

  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 };
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));

  expect(brand).not.toBeOnTheScreen();
});
