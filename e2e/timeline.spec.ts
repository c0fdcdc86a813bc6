import {
  createOffice,
  createOrganization,
  draft,
  link,
  renew,
  route,
  toDepartment,
  toOrg,
  toUser,
} from '../server/test/support/office';
import { act, canSee, show } from '../server/test/support/tracking';
import { expectAccessible } from './support/accessibility';
import { button, dialog } from './support/admin';
import { act as actOnScreen, leaveWhileScrolling, openDocument, shown, tab } from './support/documents';
import { expect, test } from './support/fixtures';
import { loseSignal, regainSignal } from './support/offline';
import { entry, openTimeline, sendCircular, whereabouts } from './support/timeline';

const DAY = 86_400_000;
const daysFromNow = (days: number) => new Date(Date.now() + days * DAY);

test("the Timeline says who has it, how late it is and how long each holder had it, in the office's zone", async ({
  server,
  openAs,
}) => {
  server.clock.set(daysFromNow(-5.1));
  const { clerk, manager, staff, finance } = await createOffice(server.url, { timeZone: 'Asia/Kathmandu' });
  const inKathmandu = (date: Date) => date.toLocaleDateString('en-CA', { timeZone: 'Asia/Kathmandu' });
  const letter = await draft(clerk);
  const { movedAt } = await route(clerk, letter, [toUser(manager), toUser(staff, true)], {
    note: 'For your decision',
  });
  server.clock.set(daysFromNow(-3.05));
  await renew(manager);
  await act(manager, letter, 'read');
  await act(manager, letter, 'approve', { actedAt: daysFromNow(-4).toISOString() });
  await route(manager, letter, [toDepartment(finance)], { deadline: inKathmandu(daysFromNow(-2)) });
  server.clock.reset();

  const page = await openAs(clerk, { timezoneId: 'America/Lima' });
  await openTimeline(page, letter);
  await expect(whereabouts(page)).toContainText(/Now with\s*Finance\s*Since .* · 3\sdays/);
  await expect(whereabouts(page)).toContainText('2 days late');
  await expect(entry(page, `${manager.name} approved it`)).toContainText('Made offline');
  const first = entry(page, `${clerk.name} routed it to ${manager.name}`);
  await expect(first).toContainText(
    new Date(movedAt).toLocaleTimeString('en-GB', { timeZone: 'Asia/Kathmandu', timeStyle: 'short' }),
  );
  await expect(first).toHaveAccessibleName(
    new RegExp(
      `${manager.name}: Opened .*, Held 2 days\\. ${staff.name}: Not opened, For information\\. Note: For your decision$`,
    ),
  );

  await expect(page.getByRole('article')).toContainText([
    'Routed to Finance',
    'Approved',
    'Routed to',
    'Created as',
  ]);
  await button(page, 'Newest first').click();
  await expect(page.getByRole('article')).toContainText([
    'Created as',
    'Routed to',
    'Approved',
    'Routed to Finance',
  ]);
  await expectAccessible(page);
});

test('a hand-off follows its receipt live, and shows nothing of the steps inside the partner', async ({
  server,
  openAs,
}) => {
  const [home, partner] = await Promise.all([createOffice(server.url), createOffice(server.url)]);
  await link(home, partner);
  const letter = await draft(home.clerk);
  await route(home.clerk, letter, [toOrg(partner)]);
  const page = await openAs(home.clerk);
  await openTimeline(page, letter);
  const handOff = entry(page, `handed it off to ${partner.name}`);
  await expect(handOff).toContainText('Not opened');

  const { incomingNo } = await route(partner.clerk, letter, [toUser(partner.manager)], {
    note: 'Between us',
  });
  await expect(handOff).toContainText(`Their no. ${incomingNo}`);
  await act(partner.manager, letter, 'complete');
  await expect(handOff).toContainText('Completed');
  await expect(whereabouts(page)).toContainText('Finished with');
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(page.locator('body')).not.toContainText(new RegExp(`Between us|${partner.manager.name}`));
});

test('a circular to 60 partners is one entry that opens to its list, where the unopened can be recalled', async ({
  server,
  openAs,
}) => {
  test.slow();
  const ministry = await createOffice(server.url);
  const { circular, provinces } = await sendCircular(server.url, ministry);
  const page = await openAs(ministry.clerk);
  await openTimeline(page, circular);
  await expect(whereabouts(page)).toContainText('41 of 60 partners have acknowledged it');
  await expect(entry(page, 'handed it off to 60 partners')).toContainText(
    '41 received, 12 opened, 7 not opened',
  );

  await button(page, 'Show all 60 recipients').click();
  const list = dialog(page, 'Recipients');
  await list.getByRole('searchbox').fill('province 41');
  await expect(list.getByRole('article')).toHaveText([new RegExp(`Received.*${provinces[40]!.code}-IN-`)]);
  await list.getByRole('searchbox').fill('');
  await list.getByRole('checkbox', { name: '7 not opened' }).click();
  await expect(list.getByRole('article')).toHaveCount(7);
  await expectAccessible(page);

  await button(list, 'Recall the 7 not opened').click();
  await act(provinces[55]!.admin, circular, 'read');
  await button(page.getByRole('dialog', { name: /^Recall from/ }), 'Recall').click();
  await expect(shown(page, 'Too late to recall from Province 56')).toBeVisible();
  await expect(list.getByRole('checkbox')).toContainText(['41 received', '13 opened', '6 recalled']);
});

test('500 steps draw only those in view, and scroll to the first', async ({ server, openAs }) => {
  test.slow();
  const { clerk, manager } = await createOffice(server.url);
  const letter = await draft(clerk);
  for (let count = 1; count <= 500; count++) {
    const [from, to] = count % 2 ? [clerk, manager] : [manager, clerk];
    await route(from, letter, [toUser(to)], { note: `Round ${count}` });
  }
  const page = await openAs(clerk);
  await openTimeline(page, letter);
  await expect(entry(page, /Round 500$/)).toBeInViewport();
  await entry(page, /Round 500$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(entry(page, /Round 1$/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => page.getByRole('article').count()).toBeLessThan(100);

  await leaveWhileScrolling(page, -10);
  await tab(page, 'Inbox').click();
  await expect(entry(page, /Round 2$/)).toBeInViewport();
});

test('a recall warns about copies on devices, and an opening made offline shows afterwards', async ({
  server,
  openAs,
}) => {
  const home = await createOffice(server.url);
  const ngo = await createOrganization(server.url, { type: 'ngo' });
  await link(home, ngo);
  const letter = await draft(home.clerk);
  await route(home.clerk, letter, [toOrg(ngo)]);
  const { revision } = await show(ngo.admin, letter);
  const page = await openAs(home.clerk);
  await openTimeline(page, letter);

  await button(page, `Recall from ${ngo.name}`).click();
  const question = dialog(page, `Recall from ${ngo.name}?`);
  await expect(question).toContainText('A copy may already be on a device');
  await button(question, 'Recall').click();
  await expect(entry(page, `recalled it from ${ngo.name}`)).toBeVisible();
  await expect(whereabouts(page)).toContainText(`${home.clerk.name} (you)`);
  expect(await canSee(ngo.admin, letter)).toBe(false);

  await act(ngo.admin, letter, 'read', { revision });
  await expect(entry(page, 'handed it off')).toContainText(/Recalled.*Opened after recall/);
});

test('a holder who left is not shown as having passed it on', async ({ server, openAs }) => {
  const { admin, clerk, manager, staff } = await createOffice(server.url);
  const letter = await draft(clerk);
  await route(clerk, letter, [toUser(staff)]);
  await admin.patch(`/users/${staff.id}`, { active: false });
  const page = await openAs(clerk);
  await openTimeline(page, letter);
  await expect(entry(page, `Its holder left, so it passed to ${manager.name}`)).toBeVisible();
  await expect(whereabouts(page)).toContainText('Needs reassignment');
});

test('offline, the Timeline opens and shows a queued approval as pending, never as done', async ({
  server,
  openAs,
}) => {
  const { clerk, manager } = await createOffice(server.url);
  const letter = await draft(clerk);
  await route(clerk, letter, [toUser(manager)]);
  const page = await openAs(manager);
  await openDocument(page, letter.refNo);
  await loseSignal(page);
  await actOnScreen(page, 'Approve', 'Agreed');
  await button(page, 'Track').click();
  await expect(entry(page, 'Approve, waiting to be sent')).toContainText('Pending');
  await expect(whereabouts(page)).not.toContainText('Approved');

  await regainSignal(page);
  await expect(entry(page, `${manager.name} approved it`)).toContainText('Agreed');
  await expect(entry(page, 'waiting to be sent')).toBeHidden();
});
