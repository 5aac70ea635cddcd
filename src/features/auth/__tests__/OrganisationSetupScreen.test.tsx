import { screen } from '@testing-library/react-native';

import { storeTokens } from '../../../../dev/fakes/storeTokens';
import { createOrganisation, registerAccount } from '../../../../dev/seed/accountFlows';
import { ApiCaller } from '../../../../dev/seed/ApiCaller';
import { submitInvitationCode } from '../../../../tests/support/accountActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { TEST_ORGANISATION } from '../../../../tests/support/records';
import { createPhone, renderApp } from '../../../../tests/support/renderApp';
import { startMemoryServer } from '../../../../tests/support/servers';
import { createAccountFields } from '../../../../tests/support/testFarm';
import { pressButton, typeText } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

async function openOrganisationSetup() {
  const farm = await createFarm();
  const account = createAccountFields('diver');
  const tokens = await registerAccount(farm.server, account);
  const phone = createPhone(farm.server);
  await storeTokens(phone, tokens);
  renderApp(phone);
  return { farm, account, tokens };
}

it('asks for both names', async () => {
  await openOrganisationSetup();
  await typeText('Organisation name', '  ');

  await pressButton('Create organisation');

  expect(await screen.findByText("Enter your organisation's name.")).toBeOnTheScreen();
  expect(screen.getByText('Enter a name for your first site.')).toBeOnTheScreen();
});

it('opens Home when an earlier attempt succeeded and its response was lost', async () => {
  const { farm, tokens } = await openOrganisationSetup();
  await createOrganisation(
    new ApiCaller(farm.server.baseUrl, tokens.accessToken),
    TEST_ORGANISATION,
  );

  await typeText('Organisation name', TEST_ORGANISATION.name);
  await typeText('First site name', TEST_ORGANISATION.siteName);
  await pressButton('Create organisation');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('lets someone who meant to join sign out and accept their invitation', async () => {
  const { farm, account } = await openOrganisationSetup();
  const { email } = account;
  await farm.getCaller('manager').callRoute('POST', '/invitations', { email, role: 'diver' });

  await pressButton('Sign out');
  await submitInvitationCode(account, await farm.server.readVerificationCode(email));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
