// A large cache starts with the top of the Inbox alone, and the rest is read after the first frame.
import type { Page } from '@playwright/test';
import { many } from '../server/test/support/many';
import { createOffice, draft, link, route, toOrg, toUser } from '../server/test/support/office';
import { button, heading } from './support/admin';
import { openDocument, ROW, row, shown, tab } from './support/documents';
import { expect, test } from './support/fixtures';
import { installed, loseSignal, offlineBanner } from './support/offline';
import { rewriteStored } from './support/stored';

const DOCUMENTS = 210;

async function busyManager(url: string) {
  const { clerk, manager } = await createOffice(url);
  await many(DOCUMENTS, async () => route(clerk, await draft(clerk), [toUser(manager)]));
  const documents: any[] = await manager.all('/inbox?limit=200');
  return { manager, documents };
}

const expectUnread = (page: Page, count: number) =>
  expect(tab(page, 'Documents')).toHaveAttribute('aria-label', `Documents, ${count}`);

/** Waits until all is stored. With `spoil`, the stored top rows then get titles that cannot be drawn. */
async function stored(opening: Promise<Page>, { spoil = false } = {}) {
  const page = await opening;
  await rewriteStored(page, /\/front$/, /"title":"[^"]*"/g, spoil ? '"title":{}' : '$&');
  return page;
}

/** From the next start on, the app never hears of its first frame. */
const holdBackTheRest = (page: Page) =>
  page.addInitScript(() => void (window.requestAnimationFrame = () => 0));

test('offline, the top rows come in their true order, and a link past them opens', async ({
  server,
  openAs,
}) => {
  const { manager, documents } = await busyManager(server.url);
  const [first, second, third] = documents;
  const page = await stored(openAs(manager));
  await installed(page);
  await loseSignal(page);
  await openDocument(page, first.refNo);
  await expectUnread(page, 209);

  await page.goto(`/app/documents/${documents.at(-1).id}`);
  await expect(heading(page, documents.at(-1).refNo)).toBeVisible();
  await expectUnread(page, 208);

  await holdBackTheRest(page);
  await page.goto('/app/');
  await expect(page.locator(ROW).first()).toContainText(second.refNo);
  await expect(tab(page, 'Documents')).toHaveAttribute('aria-label', 'Documents');
  await expect(row(page, first.refNo)).toHaveCount(0);

  await openDocument(page, third.refNo);
  await expectUnread(page, 207);
  await expect(page.locator(ROW).nth(1)).toContainText(third.refNo);
  await expect(offlineBanner(page)).toBeVisible();
});

test("a reply's Route form finds its recipient in a letter that is past the top", async ({
  server,
  openAs,
}) => {
  const [home, partner] = [await createOffice(server.url), await createOffice(server.url)];
  await link(home, partner);
  const letter = await route(partner.clerk, await draft(partner.clerk), [toOrg(home)]);
  await home.clerk.post(`/documents/${letter.id}/read`);
  await many(DOCUMENTS, () => draft(home.clerk));
  const reply = await draft(home.clerk, { replyToId: letter.id });
  const page = await stored(openAs(home.clerk));

  await page.goto(`/app/documents/${reply.id}/route`);

  await expect(shown(page, `This goes to ${partner.name}`)).toBeVisible();
});

test('top rows that cannot be drawn give way to the whole cache', async ({ server, openAs }) => {
  const { manager, documents } = await busyManager(server.url);
  const page = await stored(openAs(manager), { spoil: true });

  const synced = page.waitForResponse('**/sync');
  await page.reload();
  await synced;
  await button(page, 'Retry').click();

  await expect(row(page, documents[0].refNo)).toContainText(documents[0].title);
});
