import { screen } from '@testing-library/react-native';

import { submitInvitation, submitInvitationCode } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { updateMember } from '../../../../tests/support/farmMembers';
import { createPhone, renderApp, renderAppAs } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { createAccountFields } from '../../../../tests/support/testFarm';
import { chooseOption, openFromMore, pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openPeople() {
  const farm = await createFarm();
  const phone = await renderAppAs(farm, 'manager');
  await openFromMore('People');
  return { farm, phone };
}

async function openPendingInvitation() {
  const { farm, phone } = await openPeople();
  const account = createAccountFields('diver');
  await submitInvitation(account.email);
  await screen.findByText('Invitation sent');
  await pressButton(new RegExp(`^${account.email}`));
  return { farm, phone, account, code: await farm.server.readVerificationCode(account.email) };
}

it('lists each member with their role and state', async () => {
  const { farm } = await openPeople();

  await updateMember(farm, 'logistics', { active: false });

  await screen.findByRole('button', { name: 'Lars Moen, Logistics, Deactivated' });
  expect(screen.getByRole('button', { name: 'Maren Holm (you), Site manager' })).toBeOnTheScreen();
  expect(screen.getByText('3 active members')).toBeOnTheScreen();
});

it('explains each role when inviting', async () => {
  await openPeople();

  await pressButton('Invite someone');

  expect(await screen.findAllByRole('radio')).toHaveLength(4);
  expect(screen.getByRole('radio', { name: 'Logistics, Moves and stores nets' })).toBeOnTheScreen();
});

it('names the chosen role below the email field', async () => {
  await openPeople();
  await pressButton('Invite someone');

  await chooseOption(/^Logistics/);

  expect(await screen.findByText(/to join as Logistics/)).toBeOnTheScreen();
});

it('lists a sent invitation with its role and expiry', async () => {
  await openPeople();

  await submitInvitation('kari@example.no', 'Logistics');

  const expectedName = /^kari@example.no, Logistics, Expires \d+ \w+ \d{4}$/;
  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('refuses to invite a member', async () => {
  const { farm } = await openPeople();

  await submitInvitation(farm.members.diver.email);

  expect(await screen.findByText('This email already belongs to a member.')).toBeOnTheScreen();
});

it('keeps the address when an invitation cannot be sent', async () => {
  const { phone } = await openPeople();
  phone.network.setOffline(true);

  await submitInvitation('kari@example.no');

  expect(await screen.findByText(/^No connection. Try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('kari@example.no');
});

it('says that invitations need a connection while there is none', async () => {
  const { phone } = await openPeople();

  phone.network.setOffline(true);

  expect(await screen.findByText('Invitations need a connection')).toBeOnTheScreen();
});

it('resends an invitation without listing it twice', async () => {
  const { farm, account } = await openPendingInvitation();

  await pressButton('Resend');

  await screen.findByText('Invitation sent again');
  expect(await farm.server.readVerificationCode(account.email)).toHaveLength(8);
  expect(screen.getAllByRole('button', { name: /Expires/ })).toHaveLength(1);
});

it('removes a revoked invitation from the list', async () => {
  await openPendingInvitation();

  await pressButton('Revoke');

  await screen.findByText('Invitation revoked');
  expect(screen.queryByRole('button', { name: /Expires/ })).toBeNull();
});

it('tells the holder of a revoked invitation that its code does not work', async () => {
  const { farm, account, code } = await openPendingInvitation();
  await pressButton('Revoke');
  await screen.findByText('Invitation revoked');
  await screen.unmountAsync();
  renderApp(createPhone(farm.server));

  await submitInvitationCode(account, code);

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

it.each(['Resend', 'Revoke'])('says when %s fails without a connection', async (buttonName) => {
  const { phone } = await openPendingInvitation();
  phone.network.setOffline(true);

  await pressButton(buttonName);

  expect(await screen.findByText(/^No connection. Try again/)).toBeOnTheScreen();
});
