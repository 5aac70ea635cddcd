import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, openFromMore, openTab, pressButton } from './support/pageActions';

const MINIMUM_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'textbox'] as const;
const TAB_NAMES = ['Home', 'Scan', 'Tasks', 'More', 'Nets'];
const MORE_TITLES = [
  'Activity log',
  'Time clock',
  'Reports',
  'Inventory',
  'Scan many',
  'Stock-take',
  'Tag nets',
  'People',
  'Sites & locations',
  'Settings',
];

/** Fails the test, without ending it, for each control that has no label or is too small. */
async function checkControls(page: Page, screenName: string): Promise<void> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  await controls.first().waitFor();
  const measurements = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      label: ariaLabel,
      size: Math.min(offsetWidth, offsetHeight),
    })),
  );
  const actual = measurements
    .filter(({ label }) => label !== 'Open dev panel')
    .filter(({ label, size }) => !label || size < MINIMUM_TARGET_SIZE);
  expect.soft(actual, screenName).toEqual([]);
}

test('every control has a label and a 48 dp target on a 320 dp phone', async ({ openPhone }) => {
  const page = await openPhone('manager', { viewport: { width: 320, height: 568 } });

  for (const title of MORE_TITLES) {
    await openFromMore(page, title);
    await page.getByRole('heading', { name: title, exact: true }).waitFor();
    await checkControls(page, title);
    await pressButton(page, 'Back');
  }
  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await checkControls(page, tabName);
  }
  await pressButton(page, /^N-001,/);
  await page.getByRole('tab', { name: 'Timeline' }).waitFor();
  await checkControls(page, 'Net profile');
  await pressButton(page, 'Log event');
  await page.getByRole('radio', { name: 'Repair' }).waitFor();
  await checkControls(page, 'Log event');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox').first().waitFor();
  await checkControls(page, 'Net form');
});

test('a double tap on a quick action leaves its confirmation open', async ({ openPhone }) => {
  const page = await openPhone('diver');
  await openTab(page, 'Nets');
  await pressButton(page, /^N-001,/);

  await getButton(page, 'Deploy').dblclick();

  await expect(getButton(page, 'Confirm')).toBeVisible();
});
