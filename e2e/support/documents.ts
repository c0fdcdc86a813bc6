import { expect, type Page } from '@playwright/test';
import { button, dialog, field, heading } from './admin';

/** 200 characters, half of them one word. */
export const LONGEST_TITLE = `${'Đề nghị '.repeat(12)}cấp ${'W'.repeat(100)}`;

export const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });

/** The rows of the tab in view. */
export const ROW = '[role=button][aria-current]:not([aria-hidden] *)';

/** The element that scrolls them. */
export const scroller = (page: Page) =>
  page.evaluateHandle((selector) => {
    let list = document.querySelector(selector) as HTMLElement;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement as HTMLElement;
    return list;
  }, ROW);

/** A document's row in the Inbox. */
export const row = (page: Page, refNo: string) => button(page, new RegExp(`^(Unread )?${refNo}`));

/** The open document's title and badges. */
export const summary = (page: Page) => page.getByRole('region', { name: 'Summary' });

/** Text on the screen in front; those behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export async function openDocument(page: Page, refNo: string) {
  await row(page, refNo).click();
  await expect(heading(page, refNo)).toBeVisible();
}

/** Turns the wheel, and goes to Settings before the list's timer has told it that the scroll is over. */
export async function leaveWhileScrolling(page: Page, by: number) {
  await tab(page, 'Settings').evaluate((settings: HTMLElement) =>
    addEventListener('scroll', () => setTimeout(() => settings.click()), { capture: true, once: true }),
  );
  await page.mouse.wheel(0, by);
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.waitForTimeout(500);
}

/** Saves the open form, and returns the number that the draft was given. */
export async function saveDraft(page: Page) {
  await button(page, 'Save draft').click();
  await expect(summary(page)).toContainText('Draft');
  return page.getByRole('heading', { name: /^\w+-\d{4}-\d{5}$/ }).innerText();
}

export async function fromMenu(page: Page, action: string) {
  await button(page, 'More actions').click();
  await button(dialog(page, 'Actions'), new RegExp(`^${action}`)).click();
}

/** Approve, Return, Complete, Archive or Acknowledge the open document. */
export async function act(page: Page, action: string, note?: string) {
  await fromMenu(page, action);
  const sheet = dialog(page, action);
  if (note) await sheet.getByRole('textbox').fill(note);
  await button(sheet, action).click();
  await expect(sheet).toBeHidden();
}

export async function openPicker(page: Page) {
  await button(page, 'Add recipients').click();
  return dialog(page, 'Choose recipients');
}

export async function chooseRecipients(page: Page, names: string[]) {
  const picker = await openPicker(page);
  for (const name of names) {
    await picker.getByRole('searchbox').fill(name);
    await picker
      .getByRole('checkbox', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }
  await button(picker, 'Done').click();
}

export async function startRoute(page: Page) {
  await button(page, 'Route').click();
  await expect(heading(page, 'Route document')).toBeVisible();
}

export async function confirmRoute(page: Page) {
  await button(page, 'Route').click();
  await expect(heading(page, 'Route document')).toBeHidden();
}

export async function routeTo(page: Page, names: string[], { note = '', deadline = '' } = {}) {
  await startRoute(page);
  await chooseRecipients(page, names);
  await field(page, 'Instruction note').fill(note);
  await page.getByLabel('Deadline', { exact: true }).fill(deadline);
  await confirmRoute(page);
}
