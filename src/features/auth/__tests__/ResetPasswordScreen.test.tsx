import { screen } from '@testing-library/react-native';

import { requestCode } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { createPhone, renderApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

async function requestResetCode() {
  const { server, members } = await createFarm();
  const { email } = members.diver;
  const phone = createPhone(server);
  renderApp(phone);
  await requestCode('Forgot password?', email);
  await screen.findByLabelText('Code');
  return { server, phone, email, code: await server.readVerificationCode(email) };
}

async function submitCode(code: string): Promise<void> {
  await typeText('Code', code);
  await typeText('New password', 'a new password');
  await pressButton('Save and sign in');
}

it('accepts a pasted code with spaces', async () => {
  const { code } = await requestResetCode();

  await submitCode(` ${code.slice(0, 4)} ${code.slice(4)} `);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('keeps the new password after a wrong code', async () => {
  const { code } = await requestResetCode();

  await submitCode(code === '00000000' ? '11111111' : '00000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

it('accepts a resent code', async () => {
  const { server, email } = await requestResetCode();

  await pressButton('Resend code');
  await submitCode(await server.readVerificationCode(email));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('says when a code cannot be resent', async () => {
  const { phone } = await requestResetCode();
  phone.network.setOffline(true);

  await pressButton('Resend code');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

it('accepts the code after the app was closed', async () => {
  const { phone, email, code } = await requestResetCode();
  await screen.unmountAsync();
  renderApp(phone);

  await pressButton('Forgot password?');
  await typeText('Email', email);
  await pressButton('I already have a code');
  await submitCode(code);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
