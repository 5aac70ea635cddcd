import { screen, waitFor } from '@testing-library/react-native';

import { chooseFile, createLongRegister, openImport, REGISTER_TEXT } from './importActions';
import { setUpFarmFactory } from '../../../../tests/support/farmFixture';
import { startMemoryServer } from '../../../../tests/support/servers';
import { pressButton } from '../../../../tests/support/userActions';

const createFarm = setUpFarmFactory(startMemoryServer);

it('shares the template', async () => {
  const { fileGateway } = await openImport(await createFarm());

  await pressButton('Share the template');

  await waitFor(() => expect(fileGateway.sharedFiles[0]?.text).toContain('Code,Name,Status'));
});

it.each([
  ['in Windows-1252', /pick the type “CSV UTF-8”/, Buffer.from(REGISTER_TEXT, 'latin1')],
  ['over 5 MB', /is over 5 MB/, new Uint8Array(5 * 1024 * 1024 + 1)],
  ['of 10,001 rows', /more than 10,000 rows/, createLongRegister(10_001)],
  ['with headings only', /This file has no nets/, 'Code,Site'],
])('refuses a file %s, saying %s', async (_description, expected, content) => {
  const phone = await openImport(await createFarm());

  await chooseFile(phone, content);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('accepts another file after a refusal', async () => {
  const phone = await openImport(await createFarm());
  await chooseFile(phone, '');
  phone.fileGateway.offerFile('nets.csv', REGISTER_TEXT);

  await pressButton('Choose another file');

  expect(await screen.findByRole('heading', { name: 'Check the columns' })).toBeOnTheScreen();
});
