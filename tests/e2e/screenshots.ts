import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, openFromMore, openTab, pressButton } from './support/pageActions';
import { PROJECT_ROOT } from '../../dev/backend/projectRoot';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'docs/images');

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    style: '[aria-label="Open dev panel"] { display: none !important }',
  });
}

test('saves the screenshots that the README shows', async ({ openPhone }) => {
  const page = await openPhone('manager', { deviceScaleFactor: 1.5 });
  await saveScreenshot(page, 'home');

  await openTab(page, 'Scan');
  await page.getByText('Ready to scan').waitFor();
  await saveScreenshot(page, 'scan');

  await openTab(page, 'Nets');
  await pressButton(page, /^N-007,/);
  await openTab(page, 'Timeline');
  await getButton(page, /Scanned/).waitFor();
  await saveScreenshot(page, 'net-profile');
  await pressButton(page, 'Back');

  await openFromMore(page, 'Reports');
  await pressButton(page, /^Preview/);
  await page
    .getByText(/^Exceptions/)
    .first()
    .waitFor();
  await saveScreenshot(page, 'report');
});
