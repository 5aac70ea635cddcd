import { expect } from '@playwright/test';

import { presentNetTag, pressPanelButton, togglePanelSwitch } from './support/devPanel';
import { test } from './support/fixtures';
import { getButton, openTab, pressButton } from './support/pageActions';

test("a diver's offline Deploy survives a restart and reaches a manager's open app", async ({
  openPhone,
}) => {
  const managerPage = await openPhone('manager');
  await openTab(managerPage, 'Nets');
  const diverPage = await openPhone('diver');

  await togglePanelSwitch(diverPage, 'Airplane mode');
  await openTab(diverPage, 'Scan');
  await presentNetTag(diverPage, 'N-001');
  await pressButton(diverPage, 'Deploy');
  await pressButton(diverPage, 'Confirm');
  await expect(getButton(diverPage, 'Recover')).toBeVisible();

  await pressPanelButton(diverPage, 'Restart app');
  // One operation is the scan.
  await expect(diverPage.getByText('Pending 2')).toBeVisible();
  await expect(getButton(managerPage, /^N-001,/)).toContainText('Clean');

  await togglePanelSwitch(diverPage, 'Airplane mode');
  await expect(getButton(managerPage, /^N-001,/)).toContainText('Deployed');
  await expect(diverPage.getByText(/^Pending/)).toBeHidden();
});
