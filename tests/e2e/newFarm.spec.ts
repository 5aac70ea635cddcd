import { expect, type Page } from '@playwright/test';

import { pressPanelButton } from './support/devPanel';
import { test } from './support/fixtures';
import { getButton, openFromMore, openTab, pressButton, typeText } from './support/pageActions';
import type { TestServer } from '../support/servers';

const MANAGER_EMAIL = 'maren@fjord.example';
const DIVER_EMAIL = 'bjorn@fjord.example';
const PASSWORD = 'test-password';
const REGISTER_TEXT =
  'Code;Status;Site;Location\nK-1;Clean;Frøya;Cage 1\nK-2;Dirty;Frøya;Wash bay\n';

async function setUpOrganisation(page: Page, server: TestServer): Promise<void> {
  await pressButton(page, 'Create account');
  await typeText(page, 'Email', MANAGER_EMAIL);
  await pressButton(page, 'Send code');
  await typeText(page, 'Code', await server.readVerificationCode(MANAGER_EMAIL));
  await typeText(page, 'Your name', 'Maren Holm');
  await typeText(page, 'Choose a password', PASSWORD);
  await pressButton(page, 'Create account');
  await typeText(page, 'Organisation name', 'Fjord Salmon');
  await typeText(page, 'First site name', 'Frøya');
  await pressButton(page, 'Create organisation');
}

async function importRegister(page: Page): Promise<void> {
  await pressButton(page, 'Import a spreadsheet');
  const fileChooserOpened = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const fileChooser = await fileChooserOpened;
  const buffer = Buffer.from(REGISTER_TEXT);
  await fileChooser.setFiles({ name: 'nets.csv', mimeType: 'text/csv', buffer });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 2 nets');
  await pressButton(page, 'Confirm import');
  await pressButton(page, 'View nets');
}

async function tagFirstNet(page: Page): Promise<void> {
  await openFromMore(page, 'Tag nets');
  await pressPanelButton(page, 'Spare tag A');
  await page.getByText('1 net left to tag').waitFor();
  await pressButton(page, 'Back');
}

async function inviteDiver(page: Page): Promise<void> {
  await openFromMore(page, 'People');
  await pressButton(page, 'Invite someone');
  await typeText(page, 'Email', DIVER_EMAIL);
  await page.getByRole('radio', { name: /^Diver/ }).click();
  await pressButton(page, 'Send invitation');
}

async function acceptInvitation(page: Page, server: TestServer): Promise<void> {
  await pressButton(page, 'Join with an invitation');
  await typeText(page, 'Invitation code', await server.readVerificationCode(DIVER_EMAIL));
  await typeText(page, 'Email', DIVER_EMAIL);
  await typeText(page, 'Your name', 'Bjørn Aas');
  await typeText(page, 'Choose a password', PASSWORD);
  await pressButton(page, 'Join');
}

test('an invited diver scans a net that a new farm has imported and tagged', async ({
  openPhone,
  server,
}) => {
  const managerPage = await openPhone();
  await setUpOrganisation(managerPage, server);
  await importRegister(managerPage);
  await tagFirstNet(managerPage);
  await inviteDiver(managerPage);
  const diverPage = await openPhone();
  await acceptInvitation(diverPage, server);

  await openTab(diverPage, 'Scan');
  await pressPanelButton(diverPage, 'Spare tag A');

  await expect(diverPage.getByRole('heading', { name: 'K-1' })).toBeVisible();
  await expect(getButton(diverPage, 'Deploy')).toBeVisible();
});
