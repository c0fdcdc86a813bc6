import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { samplePdf } from '../server/src/demo/sample-pdf';
import { lockedPdf } from '../server/test/attachments/locked-pdf';
import { heic, pdf, pdfOfSize, png, zip } from '../server/test/attachments/samples';
import {
  createOffice,
  createOrganization,
  draft,
  fileBody,
  link,
  route,
  toOrg,
  toUser,
} from '../server/test/support/office';
import { expectAccessible } from './support/accessibility';
import { addFiles, choose } from './support/files';
import { expect, test as base } from './support/fixtures';

const OFFLINE = "You're offline — try again when connected";

const test = base.extend<{ desk: Awaited<ReturnType<typeof deskOf>> }>({
  desk: async ({ server }, use) => use(await deskOf(server.url)),
});

/** An office whose clerk has a draft. */
async function deskOf(url: string) {
  const office = await createOffice(url);
  const document = await draft(office.clerk);
  const path = `/documents/${document.id}`;
  return {
    ...office,
    document,
    address: `/app${path}`,
    attach: (name: string, content: Uint8Array) =>
      office.clerk.post(`${path}/attachments`, fileBody(name, content)),
    onServer: async () => (await office.clerk.get(path)).attachments,
  };
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function view(page: Page, name: string) {
  await button(page, `Open ${name}`).click();
  return page.getByRole('dialog', { name });
}

const drawnPage = (page: Page, text: string) => page.locator('canvas', { hasText: text });

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    // Opening it before the app has would create it empty.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'docflow-files')) return undefined;
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('docflow-files'));
    return result(database.transaction('files').objectStore('files').count());
  });

test('Acceptance 11: attachment limit', async ({ desk, openAs }) => {
  const page = await openAs(desk.clerk);
  await page.goto(desk.address);
  const uploads: string[] = [];
  page.on('request', (request) => request.url().endsWith('/attachments') && uploads.push(request.url()));

  await addFiles(page, { name: 'plans.pdf', buffer: pdfOfSize(30 * 1024 * 1024) });
  await expect(page.getByRole('alert')).toContainText('File is too large: the size limit is 25 MB');
  await addFiles(page, { name: 'setup.exe', buffer: pdf });
  await expect(page.getByRole('alert')).toContainText('File type not allowed');
  expect(uploads).toEqual([]);
  expect(await desk.onServer()).toEqual([]);
  await expectAccessible(page);
});

test('a file that only the server can refuse says so, and can be removed', async ({ desk, openAs }) => {
  const page = await openAs(desk.clerk);
  await page.goto(desk.address);
  await addFiles(
    page,
    { name: 'notes.docx', buffer: Buffer.from(zip({ 'notes.txt': 'Hello' })) },
    { name: 'letter.pdf', buffer: pdf },
  );
  await expect(page.getByRole('alert')).toHaveText('File type not allowed');
  await expect(button(page, 'Open letter.pdf')).toBeVisible();

  for (const name of ['notes.docx', 'letter.pdf']) {
    await button(page, `Remove ${name}`).click();
    await button(page, 'Remove').click();
  }
  await expect(page.getByText('No files attached')).toBeVisible();
  expect(await desk.onServer()).toEqual([]);
});

test('an upload whose reply was lost offers Retry, and is attached once', async ({ desk, openAs }) => {
  const page = await openAs(desk.clerk);
  await page.goto(desk.address);
  await page.route(
    '**/attachments',
    async (call) => {
      // Playwright cannot read a file in a request's body, so the same upload is made here.
      const key = { 'idempotency-key': call.request().headers()['idempotency-key']! };
      await desk.clerk.send('POST', new URL(call.request().url()).pathname, fileBody('letter.pdf', pdf), key);
      await call.abort();
    },
    { times: 1 },
  );
  await addFiles(page, { name: 'letter.pdf', buffer: pdf });
  await expect(page.getByRole('alert')).toHaveText(OFFLINE);
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Retry letter.pdf').click();
  await expect(page.getByText('letter.pdf')).toHaveCount(1);
  await expect(button(page, 'Open letter.pdf')).toBeVisible();
  expect(await desk.onServer()).toHaveLength(1);
});

test('a letter scanned with no signal is kept with its form until there is one', async ({ desk, openAs }) => {
  const page = await openAs(desk.clerk);
  await page.goto('/app/documents/new');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.getByLabel('Title', { exact: true }).fill('Letter from the harbour');
  await choose(page, 'Scan', [{ name: 'photo.png', mimeType: 'image/png', buffer: png(3024, 4032) }]);
  await expect(button(page, /^Open Scan /)).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(page.getByText(OFFLINE)).toBeVisible();

  await page.reload();
  await button(page, /^Open Scan /).click();
  await expect(page.getByRole('img', { name: /^Scan / })).toHaveJSProperty('naturalHeight', 2400);
  await expectAccessible(page);
  await button(page, 'Close').click();

  await page.context().setOffline(false);
  await button(page, 'Save draft').click();
  await expect(page.getByText('Available offline')).toBeVisible();
  const [{ id }] = await desk.clerk.all('/inbox?tab=documents&q=harbour');
  expect((await desk.clerk.get(`/documents/${id}`)).attachments).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

test('the viewer draws only the pages in view of a long 25 MB PDF, and zooms', async ({ desk, openAs }) => {
  const filler = 'x'.repeat(80);
  const pages = Array.from({ length: 300 }, (_, index) => [
    `Chapter ${index + 1}.`,
    ...Array(735).fill(filler),
  ]);
  await desk.attach('report.pdf', samplePdf(pages));
  const page = await openAs(desk.clerk);
  await page.goto(desk.address);

  const viewer = await view(page, 'report.pdf');
  await expect(viewer).toContainText(/PDF · 2[45](\.\d)? MB/);
  await expect(drawnPage(page, 'Chapter 1.')).toBeVisible();
  await expect(viewer).toContainText('Page 1 of 300');
  await viewer.getByRole('document').press('End');
  await expect(drawnPage(page, 'Chapter 300.')).toBeInViewport();
  await expect(viewer).toContainText('Page 300 of 300');
  expect(await page.locator('canvas').count()).toBeLessThan(6);

  await button(page, 'Zoom in').click();
  await button(page, 'Zoom in').click();
  await expect(drawnPage(page, 'Chapter 300.')).toHaveJSProperty('clientWidth', 1520);
  await expect(drawnPage(page, 'Chapter 300.')).toBeInViewport();
});

test('the viewer asks for the password of a protected PDF', async ({ desk, openAs }) => {
  await desk.attach('salaries.pdf', lockedPdf('Salary scales', 'open sesame'));
  const page = await openAs(desk.clerk);
  await page.goto(desk.address);
  const viewer = await view(page, 'salaries.pdf');

  await viewer.getByLabel('PDF password').fill('a guess');
  await button(page, 'Open').click();
  await expect(viewer.getByRole('alert')).toHaveText('That password does not open it');
  await viewer.getByLabel('PDF password').fill('open sesame');
  await button(page, 'Open').click();
  await expect(drawnPage(page, 'Salary scales')).toBeVisible();
  await expectAccessible(page);
});

test('what cannot be drawn is offered to another app, with its name and bytes', async ({ desk, openAs }) => {
  const files = {
    'IMG_0001.HEIC': heic,
    'relató╞rio V2.0.rtf': Buffer.from('{\\rtf1 Dear Sir}'),
    'damaged.pdf': pdf.subarray(0, 40),
  };
  for (const [name, content] of Object.entries(files)) await desk.attach(name, content);
  const page = await openAs(desk.clerk);
  await page.goto(desk.address);

  for (const [name, content] of Object.entries(files)) {
    await expect(await view(page, name)).toContainText('This file cannot be shown here');
    const downloading = page.waitForEvent('download');
    await button(page, 'Open in another app').click();
    const download = await downloading;
    expect([download.suggestedFilename(), await readFile(await download.path())]).toEqual([name, content]);
    await button(page, 'Close').click();
  }
});

test("a partner reads a file offline that it never opened, whatever the file's name", async ({
  desk,
  server,
  openAs,
}) => {
  const name = `${'ệ'.repeat(200)}.pdf`;
  const partner = await createOrganization(server.url, { type: 'ngo' });
  await link(desk, partner);
  await desk.attach(name, pdf);
  await route(desk.clerk, desk.document, [toOrg(partner)]);

  const page = await openAs(partner.admin);
  await expect.poll(() => storedFiles(page)).toBe(1);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.goto(desk.address);
  await expect(page.getByText('Available offline')).toBeVisible();
  await view(page, name);
  await expect(drawnPage(page, 'Budget request')).toBeVisible();
});

test('a recall takes its files off the device', async ({ desk, openAs }) => {
  const { clerk, manager, document } = desk;
  await desk.attach('letter.pdf', pdf);
  await route(clerk, document, [toUser(manager)]);
  const page = await openAs(manager);
  await expect.poll(() => storedFiles(page)).toBe(1);

  const { items } = await clerk.get(`/documents/${document.id}/timeline`);
  await clerk.post(`/documents/${document.id}/recall`, { stepId: items[0].id });
  await expect.poll(() => storedFiles(page)).toBe(0);
});
