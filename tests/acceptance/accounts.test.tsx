import { screen } from '@testing-library/react-native';

import { ApiCaller } from '../../dev/seed/ApiCaller';
import {
  requestCode,
  submitInvitation,
  submitInvitationCode,
  submitRegistration,
  submitSignIn,
} from '../support/accountActions';
import { setUpFarmFactory, setUpServer } from '../support/farmFixture';
import { updateMember } from '../support/farmMembers';
import { createPhone, renderApp, renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';
import { createAccountFields, createTestFarm } from '../support/testFarm';
import { openFromMore, openTab, pressButton, typeText } from '../support/userActions';

const getServer = setUpServer(startGoServer);

it('check 1: a new account sets up its organisation, sees "No nets yet" and is a manager', async () => {
  renderApp(createPhone(getServer()));
  await submitRegistration(getServer(), createAccountFields('manager'));

  await typeText('Organisation name', 'Fjord Salmon');
  await typeText('First site name', 'Frøya');
  await pressButton('Create organisation');

  expect(await screen.findByText('No nets yet')).toBeOnTheScreen();
  await openTab('More');
  expect(await screen.findByText('Maren Holm · Site manager')).toBeOnTheScreen();
});

it.each(['bjørn@example.no', 'a&b@example.no'])(
  "takes an invitation for %s from the People screen to the new member's Home",
  async (email) => {
    const farm = await createTestFarm(getServer());
    await renderAppAs(farm, 'manager');
    await openFromMore('People');
    await submitInvitation(email, 'Workshop staff');
    await screen.findByText('Invitation sent');
    await screen.unmountAsync();
    renderApp(createPhone(getServer()));

    const account = { email, name: 'Bjørn Aas', password: 'blåskjell' };
    await submitInvitationCode(account, await getServer().readVerificationCode(email));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    const actualMembers = [...(await farm.pullRecords()).members.values()];
    expect(actualMembers).toContainEqual(
      expect.objectContaining({ email, name: 'Bjørn Aas', role: 'workshop' }),
    );
  },
);

it('takes a password reset from Sign-in to Home, and the new password works', async () => {
  const { email } = (await createTestFarm(getServer())).members.diver;
  const password = 'a new password';
  renderApp(createPhone(getServer()));

  await requestCode('Forgot password?', email);
  await typeText('Code', await getServer().readVerificationCode(email));
  await typeText('New password', password);
  await pressButton('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  const caller = new ApiCaller(getServer().baseUrl);
  const actual = await caller.sendRequest('POST', '/auth/login', { email, password });
  expect(actual.status).toBe(200);
});

it('signs a deactivated member out without a touch', async () => {
  const farm = await createTestFarm(getServer());
  await renderAppAs(farm, 'diver');

  await updateMember(farm, 'diver', { active: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it("refuses a deactivated member's sign-in with an inline message", async () => {
  const farm = await createTestFarm(getServer());
  await updateMember(farm, 'diver', { active: false });
  renderApp(createPhone(getServer()));

  await submitSignIn(farm.members.diver);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This account has been deactivated. Ask your site manager.',
  );
});

describe('on a server that takes one organisation', () => {
  const createFarm = setUpFarmFactory(() =>
    startGoServer({ env: { ALLOW_NEW_ORGANISATIONS: 'false' } }),
  );

  it('tells a second new account to ask for an invitation', async () => {
    const farm = await createFarm();
    renderApp(createPhone(farm.server));

    await submitRegistration(farm.server, createAccountFields('diver'));

    expect(await screen.findByText(/^New accounts are by invitation only/)).toBeOnTheScreen();
  });
});
