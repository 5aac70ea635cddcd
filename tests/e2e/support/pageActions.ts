import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

/** The last match is the one on top, when a sheet or a pushed screen covers another. */
export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return getButton(page, name).click();
}

/** A tab in the tab bar, or a segment. */
export function openTab(page: Page, name: Name): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function typeText(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export async function openFromMore(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
}
