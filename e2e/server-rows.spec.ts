// The rows of a list that only the server has.
import { limits } from '@docflow/domain';
import type { Page } from '@playwright/test';
import { many } from '../server/test/support/many';
import { createOffice, draft, route, toDepartment, toUser } from '../server/test/support/office';
import { openDocument, ROW, row, shown, tab } from './support/documents';
import { expect, test } from './support/fixtures';
import { letterWithManager } from './support/letter';
import { loseSignal, regainSignal } from './support/offline';

async function search(page: Page, text: string) {
  const answered = page.waitForResponse(new RegExp(`q=${text}`));
  await page.getByRole('searchbox').fill(text);
  await (await answered).finished();
}

const hangSearches = (page: Page) => page.route(/[?&]q=/, () => undefined);

async function sentInError(url: string) {
  const { clerk, manager, letter } = await letterWithManager(url, 'Sent in error');
  const [step] = (await clerk.get(`/documents/${letter.id}/timeline`)).items;
  const recall = () => clerk.post(`/documents/${letter.id}/recall`, { stepId: step.id });
  return { clerk, manager, letter, recall };
}

/** It waits in the manager's department until a colleague passes it on. The manager may still read it then. */
async function withFinance(url: string) {
  const { clerk, manager, staff, finance } = await createOffice(url);
  const letter = await draft(clerk, { title: 'Handled by a colleague' });
  await route(clerk, letter, [toDepartment(finance)]);
  return { manager, letter, passOn: () => route(staff, letter, [toUser(clerk)]) };
}

test('a search finds what is not on the device, and opening it keeps it there', async ({
  server,
  openAs,
}) => {
  const { manager, letter, passOn } = await withFinance(server.url);
  await passOn();
  const page = await openAs(manager);
  await page.getByRole('searchbox').fill('colleague');
  const marked = page.waitForResponse(
    (response) => response.request().postData()?.includes('/read') ?? false,
  );
  await openDocument(page, letter.refNo);
  await marked;
  await page.goto('/app/sync');
  await expect(shown(page, /^1 document ·/)).toBeVisible();
});

test('a recalled letter leaves a search whose tab is out of view', async ({ server, openAs }) => {
  const { manager, letter, recall } = await sentInError(server.url);
  const page = await openAs(manager);
  await search(page, 'error');
  await tab(page, 'Sent').click();
  await expect(tab(page, 'Documents')).toHaveAccessibleName('Documents, 1');

  await recall();
  await expect(tab(page, 'Documents')).toHaveAccessibleName('Documents');
  await hangSearches(page);
  await tab(page, 'Documents').click();

  expect(await row(page, letter.refNo).count()).toBe(0);
});

test('a recalled letter does not come back with an earlier answer, while a search waits for its own', async ({
  server,
  openAs,
}) => {
  const { clerk, manager, letter, recall } = await sentInError(server.url);
  const page = await openAs(manager);
  await search(page, 'error');
  await hangSearches(page);
  const asked = page.waitForRequest(/q=sent/);
  await page.getByRole('searchbox').fill('sent');
  await asked;
  const other = await route(clerk, await draft(clerk, { title: 'Sent on purpose' }), [toUser(manager)]);
  await expect(row(page, other.refNo)).toBeVisible();

  await recall();

  await expect(tab(page, 'Documents')).toHaveAccessibleName('Documents, 1');
  await expect(row(page, letter.refNo)).toHaveCount(0);
});

test('a search waits for the server when its only match leaves the device', async ({ server, openAs }) => {
  const { manager, letter, passOn } = await withFinance(server.url);
  const page = await openAs(manager);
  await search(page, 'colleague');
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route(/q=colleague/, (call) => held.then(() => call.continue()));

  await passOn();
  await expect(page.getByRole('progressbar')).toBeVisible();
  release();

  await expect(row(page, letter.refNo)).toBeVisible();
});

test('rows that the server cannot confirm again stay, with a note until it can', async ({
  server,
  openAs,
}) => {
  const { manager, letter, passOn } = await withFinance(server.url);
  await passOn();
  const page = await openAs(manager);
  const note = shown(page, /^This list may be out of date/);
  await search(page, 'colleague');
  await tab(page, 'Sent').click();

  await loseSignal(page);
  await tab(page, 'Documents').click();
  await expect(note).toBeVisible();
  await expect(row(page, letter.refNo)).toBeVisible();

  await regainSignal(page);
  await expect(note).toHaveCount(0);
  await expect(row(page, letter.refNo)).toBeVisible();
});

test('a search that fails while sync works is not asked over and over', async ({ server, openAs }) => {
  const { manager, letter } = await sentInError(server.url);
  const page = await openAs(manager);
  await expect(row(page, letter.refNo)).toBeVisible();
  let asked = 0;
  await page.route(/q=error/, (call) => call.abort().then(() => asked++));

  await page.getByRole('searchbox').fill('error');
  await expect(shown(page, /^Only what is on this device/)).toBeVisible();
  await page.waitForTimeout(2_000);

  expect(asked).toBeLessThan(5);
  await expect(row(page, letter.refNo)).toBeVisible();
});

test('Sent goes on past what the device keeps, also after a failed page, and stays there behind another tab', async ({
  server,
  openAs,
}) => {
  const { clerk, staff } = await createOffice(server.url);
  test.slow();
  const send = async () => route(clerk, await draft(clerk), [toUser(staff)]);
  const oldest = await send();
  await many(2 * limits.pageMax + 20, send);
  const page = await openAs(clerk);
  // The second page is the first with rows that the device lacks, and the third fails once.
  let laterPages = 0;
  await page.route(/tab=sent.*cursor=/, (call) => (++laterPages === 2 ? call.abort() : call.continue()));
  await tab(page, 'Sent').click();
  await page.locator(ROW).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(row(page, oldest.refNo)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await tab(page, 'Documents').click();
  await expect(row(page, (await draft(clerk)).refNo)).toBeVisible();
  const reloaded = page.waitForResponse(/tab=sent.*cursor=/);
  await tab(page, 'Sent').click();
  await reloaded;
  await expect(row(page, oldest.refNo)).toBeAttached();
  await openDocument(page, oldest.refNo);
});
