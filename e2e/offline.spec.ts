import { execFileSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { comment, createOffice, createOrganization, draft, link, route } from '../server/test/support/office';
import { toDepartment, toOrg, toUser, type Client } from '../server/test/support/office';
import { startTestServer } from '../server/test/support/server';
import { expectAccessible } from './support/accessibility';
import { button, dialog, field, heading } from './support/admin';
import { act, openDocument, routeTo, row, shown, summary, tab } from './support/documents';
import { expect, signIn, test } from './support/fixtures';
import { letterWithManager } from './support/letter';
import { commentEntry, installed, loseSignal, offlineBanner, pendingMarks } from './support/offline';
import { regainSignal, sendComment } from './support/offline';

const commentsOn = async (reader: Client, { id }: { id: string }) =>
  (await reader.all(`/comments?parentType=document&parentId=${id}`)).map(({ text }) => text);

test('Acceptance 10: offline queue', async ({ server, openAs }) => {
  const { manager, letter } = await letterWithManager(server.url);
  const page = await openAs(manager);
  await openDocument(page, letter.refNo);

  await loseSignal(page);
  await sendComment(page, 'Checked on the road');
  await expect(commentEntry(page, 'Checked on the road')).toContainText('Pending');
  await expect(row(page, letter.refNo)).toContainText('Pending');
  await expect(offlineBanner(page)).toContainText('1 waiting');
  await button(page, 'Route').click();
  await expect(shown(page, "You're offline — try again when connected")).toBeVisible();
  expect(await commentsOn(manager, letter)).toEqual([]);

  await regainSignal(page);
  await expect(pendingMarks(page)).toHaveCount(0);
  await expect(commentEntry(page, 'Checked on the road')).toContainText('Written offline');
  expect(await commentsOn(manager, letter)).toEqual(['Checked on the road']);
});

test('an approval made offline on a document that was routed away says so, and keeps the text', async ({
  server,
  openAs,
}) => {
  const { clerk, manager, staff, finance } = await createOffice(server.url);
  const letter = await draft(clerk);
  await route(clerk, letter, [toDepartment(finance)]);
  const first = await openAs(manager, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openDocument(first, letter.refNo);
  await installed(first);
  await loseSignal(first);
  await act(first, 'Approve', 'Within the budget');
  await sendComment(first, 'Please pay by Friday');
  await first.reload();
  await expect(offlineBanner(first)).toContainText('2 waiting');
  await expect(summary(first)).toContainText('In circulation');

  const second = await openAs(staff);
  await openDocument(second, letter.refNo);
  await routeTo(second, [clerk.name]);

  await regainSignal(first);
  await expect(shown(first, 'This document has moved on (and 1 more not sent)')).toBeVisible();
  await button(first, '2 actions were not sent').click();
  await expect(heading(first, 'Sync')).toBeVisible();
  await expect(shown(first, /^This document has moved on$/)).toHaveCount(2);
  await expect(shown(first, 'Within the budget')).toBeVisible();
  await expectAccessible(first);
  await button(first, 'Copy text').last().click();
  await expect.poll(() => first.evaluate(() => navigator.clipboard.readText())).toBe('Please pay by Friday');
  await button(first, 'Dismiss').first().click();
  await button(dialog(first, 'Dismiss this and its text?'), 'Dismiss').click();
  await expect(shown(first, 'Within the budget')).toBeHidden();
  expect((await clerk.get(`/documents/${letter.id}`)).state).toBe('in_circulation');
});

test("a partner NGO acknowledges offline, and the sender's receipt moves after it reconnects", async ({
  server,
  openAs,
}) => {
  const office = await createOffice(server.url);
  const ngo = await createOrganization(server.url, { type: 'ngo' });
  await link(office, ngo);
  const letter = await draft(office.clerk);
  await route(office.clerk, letter, [toOrg(ngo)]);
  const sender = await openAs(office.clerk);
  await tab(sender, 'Sent').click();
  await openDocument(sender, letter.refNo);
  await button(sender, 'Track').click();
  const incomingNo = shown(sender, new RegExp(`${ngo.code}-IN-\\d{4}-00001`)).first();
  const progress = async () => (await office.clerk.get(`/documents/${letter.id}/timeline`)).items[0].progress;

  const partner = await openAs(ngo.admin);
  await expect(row(partner, letter.refNo)).toBeVisible();
  await loseSignal(partner);
  await openDocument(partner, letter.refNo);
  await act(partner, 'Acknowledge');
  await expect(offlineBanner(partner)).toContainText('1 waiting');
  expect(await progress()).toBe('delivered');
  await expect(incomingNo).toBeHidden();

  await regainSignal(partner);
  await expect(incomingNo).toBeVisible();
  expect(await progress()).toBe('received');
});

test("another person's delivery and recall show with no refresh", async ({ server, openAs }) => {
  const { clerk, manager } = await createOffice(server.url);
  const page = await openAs(manager);
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
  const letter = await draft(clerk);
  await route(clerk, letter, [toUser(manager)]);
  await expect(row(page, letter.refNo)).toBeVisible();
  const [step] = (await clerk.get(`/documents/${letter.id}/timeline`)).items;
  await clerk.post(`/documents/${letter.id}/recall`, { stepId: step.id });
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
});

test('a cold start offline opens the Inbox, where search, details and a half-typed comment all work', async ({
  server,
  openAs,
}) => {
  const { manager, letter } = await letterWithManager(server.url, 'Đề nghị cấp kinh phí');
  await comment(manager, letter, 'From the office');
  const earlier = await openAs(manager);
  await openDocument(earlier, letter.refNo);
  await installed(earlier);
  await loseSignal(earlier);
  await field(earlier, 'Add a comment').fill('Half typed');
  await tab(earlier, 'Sent').click();
  await expect(shown(earlier, 'Nothing sent yet')).toBeVisible();
  const page = await earlier.context().newPage();
  await earlier.close();

  await page.goto('/');
  await expect(offlineBanner(page)).toBeVisible();
  await page.getByRole('searchbox').fill('de nghi');
  await expect(shown(page, /^Only what is on this device/)).toBeVisible();
  await openDocument(page, letter.refNo);
  await expect(commentEntry(page, 'From the office')).toBeVisible();
  await expect(field(page, 'Add a comment')).toHaveValue('Half typed');
});

test('two tabs share one queue, and closing one loses nothing', async ({ server, openAs }) => {
  const { manager, letter } = await letterWithManager(server.url);
  const first = await openAs(manager);
  await openDocument(first, letter.refNo);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await comment(manager, letter, 'From the desk');
  for (const page of [first, second]) await expect(commentEntry(page, 'From the desk')).toBeVisible();

  await loseSignal(first);
  await sendComment(first, 'From the first tab');
  await sendComment(second, 'From the second tab');
  for (const page of [first, second]) await expect(offlineBanner(page)).toContainText('2 waiting');
  await second.close();
  await regainSignal(first);
  await expect(pendingMarks(first)).toHaveCount(0);
  await comment(manager, letter, 'Still live');
  await expect(commentEntry(first, 'Still live')).toBeVisible();
  expect(await commentsOn(manager, letter)).toEqual([
    'From the desk',
    'From the first tab',
    'From the second tab',
    'Still live',
  ]);
});

test("the service worker keeps every chunk and none of the API's answers, and picks up a new version", async ({
  server,
  page,
}) => {
  const webDir = mkdtempSync(join(tmpdir(), 'docflow-web-'));
  cpSync(server.settings.webDir, webDir, { recursive: true });
  const own = await startTestServer({ settings: { webDir } });
  try {
    const { manager, letter } = await letterWithManager(own.url);
    await page.goto(own.url);
    await signIn(page, manager);
    await openDocument(page, letter.refNo);
    await installed(page);
    const kept = await page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0] ?? '');
      return (await cache.keys()).map(({ url }) => new URL(url).pathname);
    });
    expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);
    expect(kept).toContainEqual(expect.stringContaining('pdf.worker'));

    appendFileSync(join(webDir, 'index.html'), '<p id="next-version" hidden></p>');
    for (const packed of ['index.html', 'sw.js'].flatMap((name) => [`${name}.br`, `${name}.gz`]))
      rmSync(join(webDir, packed), { force: true });
    execFileSync(process.execPath, ['--import', 'tsx', 'mobile/scripts/build-service-worker.mts', webDir]);
    await loseSignal(page);
    await regainSignal(page);
    await button(page, /^A new version is ready/).click();
    await expect(page.locator('#next-version')).toBeAttached();
    await expect(heading(page, letter.refNo)).toBeVisible();
  } finally {
    await own.close();
    rmSync(webDir, { recursive: true });
  }
});
