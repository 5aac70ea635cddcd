import type { Locator, Page } from '@playwright/test';

async function openPanel(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Open dev panel' }).click();
  return page.getByTestId('dev-panel');
}

/** For a button that closes the panel: a test login, a spare tag or "Restart app". */
export async function pressPanelButton(page: Page, name: string): Promise<void> {
  const panel = await openPanel(page);
  await panel.getByRole('button', { name }).click();
  await panel.waitFor({ state: 'detached' });
}

export async function togglePanelSwitch(page: Page, name: string): Promise<void> {
  const panel = await openPanel(page);
  await panel.getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Close dev panel' }).click();
}

export async function presentNetTag(page: Page, netCode: string): Promise<void> {
  const panel = await openPanel(page);
  await panel.getByLabel('Tag on net').fill(netCode);
  await panel.getByRole('button', { name: 'Present tag' }).click();
  await panel.waitFor({ state: 'detached' });
}
