import {
  createOffice,
  createOrganization,
  draft,
  link,
  route,
  toOrg,
  toUser,
  upload,
} from '../server/test/support/office';
import { expectAccessible } from './support/accessibility';
import { button, field, heading } from './support/admin';
import { PHONE } from './support/devices';
import {
  act,
  chooseRecipients,
  confirmRoute,
  fromMenu,
  openDocument,
  openPicker,
  routeTo,
  row,
  saveDraft,
  shown,
  startRoute,
  summary,
  tab,
} from './support/documents';
import { expect, test } from './support/fixtures';

test('Acceptance 6: partner routing', async ({ server, openAs }) => {
  const [office, partner] = await Promise.all([createOffice(server.url), createOffice(server.url)]);
  await link(office, partner);
  const { refNo } = await draft(office.clerk);
  const [sender, recipient] = await Promise.all([openAs(office.clerk), openAs(partner.clerk)]);

  await openDocument(sender, refNo);
  await routeTo(sender, [partner.name]);

  await openDocument(recipient, refNo);
  await expect(summary(recipient)).toContainText(`Incoming from ${office.name}`);
  for (const page of [sender, recipient]) {
    await button(page, 'Track').click();
    await expect(page.getByRole('article', { name: /handed it off/ })).toHaveCount(1);
  }
});

test('Acceptance 7: blocked routing', async ({ server, openAs }) => {
  const office = await createOffice(server.url);
  const [linked, pending] = await Promise.all([
    createOrganization(server.url),
    createOrganization(server.url),
  ]);
  await link(office, linked);
  await office.admin.post('/partners', { code: pending.code });
  const { refNo } = await draft(office.clerk);
  const page = await openAs(office.clerk);
  await openDocument(page, refNo);
  await startRoute(page);

  const picker = await openPicker(page);
  await picker.getByRole('tab', { name: 'Partners' }).click();
  await expect(picker.getByRole('checkbox')).toHaveText([new RegExp(linked.name)]);
  await picker.getByRole('searchbox').fill(pending.name);
  await expect(picker.getByText('Nothing matches')).toBeVisible();
});

test('a letter goes from a ministry through a province to a one-person NGO, which replies', async ({
  server,
  openAs,
}) => {
  test.slow();
  const [ministry, province, ngo] = await Promise.all([
    createOffice(server.url, { name: 'Ministry of Water', type: 'ministry' }),
    createOffice(server.url, { name: 'Lake Province', type: 'province' }),
    createOrganization(server.url, { name: 'Clean Wells', type: 'ngo' }),
  ]);
  await Promise.all([link(ministry, province), link(province, ngo)]);
  const letter = await draft(ministry.clerk, { title: 'Survey of wells' });
  await upload(ministry.clerk, letter, 'survey.pdf');
  await upload(ministry.clerk, letter, 'internal-costs.pdf');
  const ministrys = await openAs(ministry.clerk);
  const provinces = await openAs(province.clerk);
  const ngos = await openAs(ngo.admin, { viewport: PHONE });

  await openDocument(ministrys, letter.refNo);
  await startRoute(ministrys);
  await chooseRecipients(ministrys, [province.name]);
  await ministrys.getByRole('checkbox', { name: 'internal-costs.pdf' }).click();
  await confirmRoute(ministrys);

  await openDocument(provinces, letter.refNo);
  await expect(button(provinces, /^Open .*pdf/)).toHaveAccessibleName('Open survey.pdf');
  await act(provinces, 'Acknowledge');
  await expect(shown(provinces, new RegExp(`^${province.code}-IN-\\d{4}-00001$`))).toBeVisible();
  await routeTo(provinces, [ngo.name], { note: 'Please survey the north shore' });

  await openDocument(ngos, letter.refNo);
  await expect(summary(ngos)).toContainText('Incoming from Lake Province');
  await expect(shown(ngos, 'Please survey the north shore')).toBeVisible();
  await act(ngos, 'Approve');
  await act(ngos, 'Complete');
  await fromMenu(ngos, 'Reply');
  await expect(field(ngos, 'Title')).toHaveValue('Re: Survey of wells');
  const reply = await saveDraft(ngos);
  await startRoute(ngos);
  await expect(shown(ngos, 'This goes to Lake Province')).toBeVisible();
  await confirmRoute(ngos);

  await expect(row(provinces, reply)).toBeVisible();
  await expect(summary(provinces)).toContainText('Completed');
  await expect(button(provinces, /^Re: Survey of wells/)).toBeVisible();
  // The thread is then drawn from what the device holds.
  await provinces.context().setOffline(true);
  await button(provinces, /^Re: Survey of wells/).click();
  await expect(heading(provinces, reply)).toBeVisible();
  await expect(button(provinces, /^Survey of wells/)).toContainText('Completed');
  await expect(summary(ministrys)).toContainText('Completed');
  await expect(shown(ministrys, 'With Lake Province')).toBeVisible();
  await expect(ministrys.getByText('Clean Wells')).toHaveCount(0);
});

test('a circular goes to all partners at once', async ({ server, openAs }) => {
  test.slow();
  const office = await createOffice(server.url);
  const partners = await Promise.all([1, 2, 3].map(() => createOrganization(server.url)));
  for (const partner of partners) await link(office, partner);
  const circular = await draft(office.clerk);
  await upload(office.clerk, circular);
  const page = await openAs(office.clerk);
  await openDocument(page, circular.refNo);
  await startRoute(page);

  const picker = await openPicker(page);
  await button(picker, 'Select all partners').click();
  await expect(picker.getByText('3 chosen')).toBeVisible();
  await button(picker, 'Done').click();
  await expectAccessible(page);
  await confirmRoute(page);

  for (const { admin } of partners) expect(await admin.all('/inbox')).toMatchObject([{ id: circular.id }]);
});

test('a misdirected letter is sent back with a reason, which the sender reads', async ({
  server,
  openAs,
}) => {
  const [office, partner] = await Promise.all([createOffice(server.url), createOrganization(server.url)]);
  await link(office, partner);
  const { refNo } = await route(office.clerk, await draft(office.clerk), [toOrg(partner)]);
  const page = await openAs(partner.admin);
  await openDocument(page, refNo);

  await fromMenu(page, 'Send back');
  await button(page, 'Send back').click();
  await expect(shown(page, 'Give the reason for sending it back')).toBeVisible();
  await field(page, 'Reason').fill('Meant for the roads office');
  await button(page, 'Send back').click();
  await expect(summary(page)).toBeVisible();

  const sender = await openAs(office.clerk);
  await openDocument(sender, refNo);
  await expect(summary(sender)).toContainText('Returned');
  await expect(shown(sender, 'Meant for the roads office')).toBeVisible();
});

test('a returned document is corrected and sent again', async ({ server, openAs }) => {
  const { clerk, manager } = await createOffice(server.url);
  const { refNo } = await route(clerk, await draft(clerk), [toUser(manager)]);
  const [managers, page] = await Promise.all([openAs(manager), openAs(clerk)]);
  await openDocument(managers, refNo);
  await act(managers, 'Return', 'The year is missing');

  await openDocument(page, refNo);
  await expect(shown(page, `Returned by ${manager.name}`)).toBeVisible();
  await expect(shown(page, 'The year is missing')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Budget request for next year');
  await button(page, 'Save changes').click();
  await expect(summary(page)).toContainText('Budget request for next year');
  await routeTo(page, [manager.name]);

  await expect(summary(managers)).toContainText('Budget request for next year');
  await expect(button(managers, 'Approve')).toBeVisible();
});

test('a copy for information can be read but not acted on', async ({ server, openAs }) => {
  const { clerk, manager, staff } = await createOffice(server.url);
  const { refNo } = await draft(clerk);
  const clerks = await openAs(clerk);
  await openDocument(clerks, refNo);
  await startRoute(clerks);
  await chooseRecipients(clerks, [staff.name]);
  await clerks.getByRole('radio', { name: 'For information' }).click();
  await button(clerks, 'Route').click();
  await expect(shown(clerks, 'At least one recipient must be for action')).toBeVisible();
  await chooseRecipients(clerks, [manager.name]);
  await confirmRoute(clerks);
  await tab(clerks, 'Sent').click();
  await expect(row(clerks, refNo)).not.toContainText(staff.name);

  const page = await openAs(staff);
  await openDocument(page, refNo);
  await expect(summary(page)).toContainText('For information');
  await expect(button(page, 'Route')).toHaveCount(0);
  await expect(field(page, 'Add a comment')).toHaveCount(0);
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
});
