import type { Page } from '@playwright/test';
import { comment, createOffice, draft, route, toUser } from '../server/test/support/office';
import { button, field, heading } from './support/admin';
import { PHONE } from './support/devices';
import {
  leaveWhileScrolling,
  LONGEST_TITLE,
  openDocument,
  ROW,
  row,
  scroller,
  shown,
  tab,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { letterWithManager } from './support/letter';

/** A clerk with drafts of two heights, in the Inbox's order. */
async function fillInbox(url: string, count: number) {
  const { clerk, manager } = await createOffice(url);
  for (let at = 0; at < count; at++) await draft(clerk, { title: at % 3 ? `Letter ${at}` : LONGEST_TITLE });
  const documents: any[] = await clerk.all('/inbox');
  return { clerk, manager, documents };
}

/** The numbers of the rows in view after the next frame. Fails if they overlap or leave a gap. */
async function rowsInView(page: Page, scrollTo?: number) {
  return page.evaluate(
    async ([list, selector, top]) => {
      if (top !== undefined) list.scrollTo(0, top);
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      const view = list.getBoundingClientRect();
      let covered = view.top;
      const drawn = [...list.querySelectorAll(selector)].map((each) => ({
        each,
        box: each.getBoundingClientRect(),
      }));
      drawn.sort((one, other) => one.box.top - other.box.top);
      const numbers = drawn.flatMap(({ each, box }) => {
        if (box.bottom <= view.top || box.top >= view.bottom) return [];
        if (Math.abs(Math.max(box.top, view.top) - covered) > 1) throw new Error(`Misplaced at ${covered}`);
        covered = box.bottom;
        return /\w+-\d{4}-\d{5}/.exec(each.textContent ?? '')?.[0] ?? [];
      });
      if (covered < view.bottom - 1) throw new Error(`Blank from ${covered}`);
      return numbers;
    },
    [await scroller(page), ROW, scrollTo] as const,
  );
}

/** The rows above are measured as they come, which may move the list once more. */
async function rowsAtRest(page: Page, scrollTo: number) {
  await rowsInView(page, scrollTo);
  await page.waitForTimeout(500);
  return rowsInView(page);
}

test('a long Inbox fills its view after a jump, and starts from the top for a search', async ({
  server,
  openAs,
}) => {
  const { clerk, documents } = await fillInbox(server.url, 60);
  const page = await openAs(clerk);
  await expect(row(page, documents[0].refNo)).toBeVisible();
  const order = documents.map(({ refNo }) => refNo).join();

  for (const top of [0, 4_000, 3_700, 900, 5_000])
    expect(order).toContain((await rowsInView(page, top)).join());
  expect(await page.locator(ROW).count()).toBeLessThan(30);

  await page.getByRole('searchbox').fill('letter');
  const found = documents.filter(({ title }) => title.startsWith('Letter')).map(({ refNo }) => refNo);
  expect((await rowsInView(page)).slice(0, 4)).toEqual(found.slice(0, 4));
});

test('a long scroll reuses its elements, and leaves them in order for the keyboard', async ({
  server,
  openAs,
}) => {
  const { clerk, documents } = await fillInbox(server.url, 100);
  const page = await openAs(clerk);
  const order = documents.map(({ refNo }) => refNo).join();
  await openDocument(page, documents[0].refNo);

  const elements = await (
    await scroller(page)
  ).evaluate(async (list, selector) => {
    const seen = new Set<Element>();
    while (list.scrollTop < 9_000) {
      list.scrollBy(0, 130);
      await new Promise(requestAnimationFrame);
      list.querySelectorAll(selector).forEach((each) => seen.add(each));
    }
    return seen.size;
  }, ROW);
  expect(elements).toBeLessThan(70);

  const inView = await rowsInView(page);
  expect(order).toContain(inView.join());
  // Neither the focus nor the selection has passed to another document.
  await expect(page.locator(`${ROW}:is(:focus, [aria-current=true])`)).toHaveCount(0);
  await expect(async () => {
    const drawn = (await page.locator(ROW).allInnerTexts()).join().match(/\w+-\d{4}-\d{5}/g);
    expect(order).toContain(drawn?.join());
  }).toPass({ timeout: 20_000 });
  await openDocument(page, inView[2] as string);
});

test('the keyboard walks through rows that were not drawn yet, and opens one', async ({ server, openAs }) => {
  const { clerk, documents } = await fillInbox(server.url, 30);
  const page = await openAs(clerk);
  await row(page, documents[0].refNo).focus();

  for (const { refNo } of documents.slice(1)) {
    await expect(row(page, refNo)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(page, refNo)).toBeFocused();
  }
  await page.keyboard.press('Enter');

  await expect(heading(page, documents.at(-1).refNo)).toBeVisible();
  await expect(row(page, documents.at(-1).refNo)).toBeFocused();
  await tab(page, 'Sent').press('Space');
  await expect(tab(page, 'Sent')).toHaveAttribute('aria-selected', 'true');
});

test('on a phone the Inbox is where it was left, after a document', async ({ server, openAs }) => {
  const { clerk, documents } = await fillInbox(server.url, 40);
  const page = await openAs(clerk, { viewport: PHONE });
  await expect(row(page, documents[0].refNo)).toBeVisible();
  const before = await rowsAtRest(page, 2_500);

  await openDocument(page, before[1] as string);
  await button(page, 'Back').click();

  await expect(heading(page, 'Inbox')).toBeVisible();
  expect(await rowsInView(page)).toEqual(before);
});

test('an Inbox that is left in the middle of a scroll has its rows on return', async ({ server, openAs }) => {
  const { clerk, documents } = await fillInbox(server.url, 40);
  const page = await openAs(clerk);
  await row(page, documents[0].refNo).hover();

  await leaveWhileScrolling(page, 3_000);
  await tab(page, 'Inbox').click();

  await expect(heading(page, 'Inbox')).toBeVisible();
  expect(await rowsInView(page)).not.toContain(documents[0].refNo);
});

test('a tab is where it was left, and has what changed while it was out of view', async ({
  server,
  openAs,
}) => {
  const { clerk, manager, documents } = await fillInbox(server.url, 40);
  const page = await openAs(clerk);
  await expect(row(page, documents[0].refNo)).toBeVisible();
  const before = await rowsAtRest(page, 2_500);

  const sent = await route(clerk, documents.at(-1), [toUser(manager)]);
  await tab(page, 'Sent').click();
  await expect(page.locator(ROW)).toHaveText([new RegExp(sent.refNo)]);
  await expect(row(page, before[0] as string)).toHaveCount(0);
  await tab(page, 'Documents').click();

  expect(await rowsInView(page)).toEqual(before);
});

test('a search is asked of the server for the tab in view, and holds for the next tab', async ({
  server,
  openAs,
}) => {
  const { clerk, manager, documents } = await fillInbox(server.url, 40);
  for (const each of documents.slice(0, 3)) await route(clerk, each, [toUser(manager)]);
  const page = await openAs(clerk);
  await expect(row(page, documents[3].refNo)).toBeVisible();
  await rowsAtRest(page, 2_500);
  const asked: (string | null)[] = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/inbox') asked.push(searchParams.get('tab'));
  });

  await tab(page, 'Sent').click();
  await page.getByRole('searchbox').fill('letter');
  await expect(page.locator(ROW)).toHaveText([/Letter 37/, /Letter 38/]);
  await page.waitForTimeout(1_000);
  expect(asked).not.toContain('documents');

  await tab(page, 'Documents').click();
  const { items } = await clerk.get('/inbox?q=letter&limit=4');
  expect((await rowsInView(page)).slice(0, 4)).toEqual(items.map(({ refNo }: any) => refNo));
  await expect.poll(() => asked).toContain('documents');
});

test('of rows pressed in quick succession, the last one stays open', async ({ server, openAs }) => {
  const { clerk, documents } = await fillInbox(server.url, 3);
  const page = await openAs(clerk);
  await openDocument(page, documents[0].refNo);

  for (let round = 1; round <= 15; round++) {
    const [one, last] = [(2 * round - 1) % 3, (2 * round) % 3];
    await page.locator(ROW).evaluateAll(
      async (rows: HTMLElement[], { pressed, pause }) => {
        for (const at of pressed) {
          rows[at]?.click();
          await new Promise((resolve) => setTimeout(resolve, pause));
        }
      },
      { pressed: [one, last], pause: 3 * round },
    );
    await expect(page).toHaveURL(`/app/documents/${documents[last].id}`);
    await expect(heading(page, documents[last].refNo)).toBeVisible();
    await expect(page.locator(`${ROW}[aria-current=true]`)).toContainText(documents[last].refNo);
  }
});

test('the next document opens at its top, with its own address, comments and unsent text', async ({
  server,
  openAs,
}) => {
  const { clerk, documents } = await fillInbox(server.url, 2);
  const [first, second] = documents;
  for (let at = 0; at < 12; at++)
    for (const each of documents) await comment(clerk, each, `On ${each.refNo}`);
  const page = await openAs(clerk);
  await page.goto(`/app/documents/${first.id}`);
  await field(page, 'Add a comment').fill('Half a thought');

  await openDocument(page, second.refNo);
  await expect(page).toHaveURL(`/app/documents/${second.id}`);
  await expect(row(page, second.refNo)).toHaveAttribute('aria-current', 'true');
  await expect(heading(page, second.title)).toBeInViewport();
  await expect(shown(page, /^On /)).toHaveText(Array(12).fill(`On ${second.refNo}`));
  await expect(field(page, 'Add a comment')).toHaveValue('');

  await openDocument(page, first.refNo);
  await expect(field(page, 'Add a comment')).toHaveValue('Half a thought');
  await button(page, 'Track').click();
  await expect(page).toHaveURL(`/app/documents/${first.id}/timeline`);
  await page.goBack();
  await expect(heading(page, first.refNo)).toBeVisible();
});

test('an Inbox that is left alone opens nothing, and marks nothing as read', async ({ server, openAs }) => {
  const { manager, letter } = await letterWithManager(server.url);
  const page = await openAs(manager);
  await expect(row(page, letter.refNo)).toBeVisible();

  const drawn = page.waitForSelector('[aria-label=Summary], textarea, [role=article]', {
    state: 'attached',
    timeout: 2_500,
  });

  await expect(drawn).rejects.toThrow(/Timeout/);
  expect((await manager.get('/inbox')).items).toMatchObject([{ id: letter.id, unread: true }]);
  expect((await manager.get('/notifications')).unread).toBe(1);
});

test('a control shows that it is held down', async ({ server, openAs }) => {
  const { clerk, documents } = await fillInbox(server.url, 1);
  const page = await openAs(clerk);
  await row(page, documents[0].refNo).hover();
  await expect(row(page, documents[0].refNo)).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');

  await page.mouse.down();

  await expect(row(page, documents[0].refNo)).toHaveCSS('background-color', 'rgba(17, 24, 28, 0.06)');
});
