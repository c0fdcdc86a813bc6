import { randomBytes } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Page | Locator, label: string) =>
  scope.getByRole('textbox', { name: label, exact: true });
export const dialog = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export async function choose(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await dialog(page, label).getByRole('radio', { name: option }).click();
}

/** The one-time link that an open sheet shows. */
export async function shownLink(page: Page) {
  const link = await page
    .getByRole('dialog')
    .getByText(/\?code=/)
    .innerText();
  await button(page, 'Done').click();
  return link;
}

export const newPerson = (displayName: string) => ({
  displayName,
  email: `${displayName.toLowerCase().replaceAll(' ', '.')}.${randomBytes(3).toString('hex')}@example.org`,
  password: 'a long enough password',
});
