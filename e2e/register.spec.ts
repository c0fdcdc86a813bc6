import { readFile } from 'node:fs/promises';
import { createOffice, draft, link, route, toOrg, toUser } from '../server/test/support/office';
import { act } from '../server/test/support/tracking';
import { expectAccessible } from './support/accessibility';
import { button, heading } from './support/admin';
import { PHONE } from './support/devices';
import { shown, tab } from './support/documents';
import { expect, test } from './support/fixtures';

/** One letter in, one out by the clerk, and one out by a manager that the clerk never held. */
async function writeLetters(url: string) {
  const [home, partner] = await Promise.all([createOffice(url), createOffice(url)]);
  await link(home, partner);
  const incoming = await draft(partner.clerk, { title: 'Đề nghị cấp vốn' });
  await route(partner.clerk, incoming, [toOrg(home)]);
  const { incomingNo } = await act(home.clerk, incoming, 'receive');
  const outgoing = await draft(home.clerk, { title: '=SUM(A1:A9)' });
  await route(home.clerk, outgoing, [toOrg(partner)]);
  const managers = await draft(home.manager, { title: 'From the manager' });
  await route(home.manager, managers, [toOrg(partner)]);
  return { ...home, incoming, incomingNo, outgoing, managers };
}

test('the register is a table that filters, and a line opens only a document that the clerk may read', async ({
  server,
  openAs,
}) => {
  const { clerk, incoming, incomingNo, outgoing, managers } = await writeLetters(server.url);
  const page = await openAs(clerk);
  await tab(page, 'Register').click();
  const lines = page.getByRole('rowgroup').getByRole('row');
  await expect(lines).toContainText([managers.refNo, outgoing.refNo, incomingNo]);
  await expect(lines.first().getByRole('img', { name: 'Not routed to you' })).toBeVisible();
  await expect(lines.first().getByRole('button')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('searchbox', { name: 'Search number or title' }).fill('de nghi');
  await expect(lines).toHaveCount(1);
  await button(page, /^Direction:/).click();
  await page.getByRole('radio', { name: 'Outgoing' }).click();
  await button(page, 'Clear filters').click();
  await expect(lines).toHaveCount(3);
  await lines.getByText(incoming.title).click();
  await expect(heading(page, incoming.refNo)).toBeVisible();
});

test("the export is the server's file, byte for byte, under the filters on the screen", async ({
  server,
  openAs,
}) => {
  const { clerk, code } = await writeLetters(server.url);
  const page = await openAs(clerk);
  await tab(page, 'Register').click();
  await button(page, /^Direction:/).click();
  await page.getByRole('radio', { name: 'Outgoing' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);

  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe(`register-${code}-outgoing.csv`);
  expect(bytes.toString()).toMatch(/^\uFEFF.*"'=SUM\(A1:A9\)"/s);
  expect(bytes).toEqual(await clerk.get('/register?direction=outgoing&format=csv'));
});

test('on a phone the register loads its older pages as it scrolls, and says when it is offline', async ({
  server,
  openAs,
}) => {
  const { clerk, manager } = await createOffice(server.url);
  for (let count = 1; count <= 60; count++)
    await route(clerk, await draft(clerk, { title: `Letter ${count}.` }), [toUser(manager)]);
  const page = await openAs(clerk, { viewport: PHONE });
  await tab(page, 'Register').click();
  await shown(page, 'Letter 60.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(shown(page, 'Letter 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await page.context().setOffline(true);
  await page.getByRole('searchbox', { name: 'Search number or title' }).fill('Letter 7');
  await expect(shown(page, "You're offline — try again when connected")).toBeVisible();
});

test('the register is for clerks only', async ({ server, openAs }) => {
  const page = await openAs((await createOffice(server.url)).staff);
  await expect(tab(page, 'Inbox')).toBeVisible();
  await expect(tab(page, 'Register')).toBeHidden();
  await page.goto('/app/register');
  await expect(shown(page, 'This page is not for your role')).toBeVisible();
});
