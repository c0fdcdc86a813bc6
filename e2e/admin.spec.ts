import { createOrganization } from '../server/test/support/office';
import { expectAccessible } from './support/accessibility';
import { button, choose, dialog, field, heading, newPerson, shownLink } from './support/admin';
import { PHONE } from './support/devices';
import { expect, test } from './support/fixtures';

test('a link is requested, rejected, asked for again, accepted and revoked', async ({ server, openAs }) => {
  const province = await createOrganization(server.url, { name: 'Demo Province', type: 'province' });
  const ngo = await createOrganization(server.url, { name: 'Demo Water Trust', type: 'ngo' });
  const asker = await openAs(province.admin);
  const asked = await openAs(ngo.admin, { viewport: PHONE });
  const sent = asker.getByRole('group', { name: ngo.name });
  const received = asked.getByRole('group', { name: province.name });
  await asker.goto('/app/admin/partners');
  await expect(asker.getByText('No partners yet')).toBeVisible();
  await asked.getByRole('tab', { name: 'Settings' }).click();
  await button(asked, /^Organization/).click();
  await expectAccessible(asked);
  await button(asked, /^Partners/).click();

  await button(asker, 'Request a link').click();
  await field(asker, 'Organization code').fill('NOBODY');
  await button(asker, 'Send request').click();
  await expect(asker.getByRole('alert')).toContainText('code');
  await field(asker, 'Organization code').fill(ngo.code.toLowerCase());
  await button(asker, 'Send request').click();
  await expect(sent).toContainText('Pending');
  await expect(button(sent, 'Accept')).toHaveCount(0);

  await expect(received).toContainText(`${province.code} · Province`);
  await expect(received).toContainText(`Requested by ${province.admin.name}`);
  await expectAccessible(asked);
  await button(received, 'Reject').click();
  await expect(sent).toContainText('Rejected');

  await button(sent, 'Ask again').click();
  await button(sent, 'Withdraw').click();
  await button(sent, 'Ask again').click();
  await button(received, 'Accept').click();
  await expect(sent).toContainText('Active');
  await expectAccessible(asker);

  await button(received, 'Revoke').click();
  await button(asked.getByRole('dialog'), 'Revoke').click();
  await expect(sent).toContainText('Revoked');
});

test('a department is renamed, and deleted only when it has no users', async ({ server, openAs }) => {
  const office = await createOrganization(server.url);
  const finance = await office.admin.post('/departments', { name: 'Finance' });
  await office.admin.post('/departments', { name: 'Archive' });
  await office.admin.post('/departments', { name: 'ệ'.repeat(200) });
  await office.hire('clerk', finance.id, 'Demo Clerk');
  const page = await openAs(office.admin);
  await page.getByRole('tab', { name: 'Organization' }).click();

  await button(page, 'Rename Archive').click();
  await field(page, 'Department name').fill('Finance');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/already|taken/);
  await field(page, 'Department name').fill('Records');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Rename Records')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete Finance').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('users');
  await button(page, 'Delete Records').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Rename Records')).toBeHidden();
  await expect(button(page, 'Rename Finance')).toBeVisible();
});

test('a user is found, moved, given a reset link, deactivated and reactivated', async ({
  server,
  openAs,
}) => {
  const office = await createOrganization(server.url);
  const finance = await office.admin.post('/departments', { name: 'Finance' });
  await office.admin.post('/departments', { name: 'Planning' });
  const officer = await office.hire('staff', finance.id, 'Demo Officer');
  const theirs = await openAs(officer);
  await theirs.goto('/app/admin/departments');
  await expect(theirs.getByText('This page is not for your role')).toBeVisible();

  const page = await openAs(office.admin);
  const row = button(page, /^Demo Officer/);
  await page.getByRole('tab', { name: 'Organization' }).click();
  await page.getByRole('tab', { name: 'Users' }).click();
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox', { name: 'Search users' }).fill(' ÓFFICER');
  await expect(page.getByText(office.admin.email)).toBeHidden();

  await row.click();
  await choose(page, 'Role', 'Manager');
  await choose(page, 'Department', 'Planning');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(row).toContainText(/Manager.*Planning/);
  await expect(theirs.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await row.click();
  await button(page, 'Deactivate').click();
  await button(dialog(page, 'Deactivate Demo Officer?'), 'Deactivate').click();
  await expect(row).toContainText('Deactivated');
  await expect(theirs.getByText('Your account has been deactivated')).toBeVisible();

  await row.click();
  await button(page, 'Reactivate').click();
  await expect(row).not.toContainText('Deactivated');
  await row.click();
  await button(page, 'Issue a password reset').click();
  await button(theirs, 'Forgot your password?').click();
  await field(theirs, 'Reset code').fill(await shownLink(page));
  await field(theirs, 'New password').fill('a fresh long password');
  await expectAccessible(theirs);
  await button(theirs, 'Reset password').click();
  await expect(heading(theirs, 'Inbox')).toBeVisible();

  await button(page, /^Audit log/).click();
  for (const entry of ['Role changed', 'User deactivated', 'User reactivated', 'Password reset issued'])
    await expect(page.getByText(entry, { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a reissued invitation ends the earlier link, and a cancelled one leaves the list', async ({
  server,
  openAs,
  openDevice,
}) => {
  const office = await createOrganization(server.url);
  const deputy = newPerson('Demo Deputy');
  const first = await office.admin.post('/invitations', { email: deputy.email, role: 'admin' });
  const page = await openAs(office.admin);
  const row = button(page, new RegExp(`^${deputy.email}`));
  await page.getByRole('tab', { name: 'Organization' }).click();
  await page.getByRole('tab', { name: 'Users' }).click();
  await row.click();
  await button(page, /^Issue a new link/).click();
  expect(await shownLink(page)).not.toBe(first.link);

  const invitee = await openDevice();
  await invitee.goto(first.link);
  await field(invitee, 'Your name').fill(deputy.displayName);
  await field(invitee, 'Password').fill(deputy.password);
  await button(invitee, 'Activate').click();
  await expect(invitee.getByRole('alert')).toContainText('This invitation is not valid');

  await row.click();
  await button(page, 'Cancel invitation').click();
  await button(dialog(page, `Cancel the invitation for ${deputy.email}?`), 'Cancel invitation').click();
  await expect(page.getByText('Invitation cancelled')).toBeVisible();
  await expect(row).toBeHidden();
});

test('the next number can be raised but not lowered, and the time zone must be real', async ({
  server,
  openAs,
}) => {
  const office = await createOrganization(server.url);
  const page = await openAs(office.admin, { timezoneId: 'Asia/Bangkok' });
  await page.goto('/app/admin/details');
  await field(page, 'Time zone').fill('Atlantis');
  await field(page, 'Next reference number').fill('01341');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose a time zone');
  await expectAccessible(page);

  await button(page, 'Use Asia/Bangkok').click();
  await button(page, 'Save').click();
  await button(page, 'Raise the number').click();
  await expect(page.getByText('Details saved')).toBeVisible();
  await field(page, 'Next reference number').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.reload();
  await expect(field(page, 'Time zone')).toHaveValue('Asia/Bangkok');
  await expect(field(page, 'Next reference number')).toHaveValue('1341');
});

test('offline, administration says so and keeps what was typed', async ({ server, openAs }) => {
  const offline = "You're offline — try again when connected";
  const page = await openAs((await createOrganization(server.url)).admin);
  await page.getByRole('tab', { name: 'Organization' }).click();
  await expect(page.getByText('No departments yet — add one')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'Add department').click();
  await field(page, 'Department name').fill('Finance');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(offline);
  await expect(field(page, 'Department name')).toHaveValue('Finance');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await button(page, /^Partners/).click();
  await expect(page.getByText(offline)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect(page.getByText('No partners yet')).toBeVisible();
});

test('the keyboard goes from the navigation to the screen in view, not to one behind it', async ({
  server,
  openAs,
}) => {
  const page = await openAs((await createOrganization(server.url)).admin);
  await page.getByRole('tab', { name: 'Settings' }).press('Enter');
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toContainText('Change password');
});
