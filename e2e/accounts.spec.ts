import { createOrganization, draft, signUp } from '../server/test/support/office';
import { startTestServer } from '../server/test/support/server';
import { expectAccessible } from './support/accessibility';
import { button, choose, dialog, field, heading, newPerson, shownLink } from './support/admin';
import { PHONE } from './support/devices';
import { shown } from './support/documents';
import { expect, signIn, test } from './support/fixtures';

const OFFLINE = "You're offline — try again when connected";

test('Acceptance 1: empty start', async ({ server, openAs }) => {
  const founder = await signUp(server.url);
  const page = await openAs(founder);
  await expect(heading(page, 'Create Organization')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Name').fill('Provincial Planning Office');
  await page.getByRole('radio', { name: 'Province' }).click();
  await field(page, 'Short code').fill(' ppo ');
  await button(page, 'Create organization').click();

  await expect(page.getByText('No departments yet — add one')).toBeVisible();
  await expectAccessible(page);
  expect((await founder.get('/me')).role).toBe('admin');
  await button(page, /^Partners/).click();
  await expect(page.getByText('PPO', { exact: true })).toBeVisible();
});

test('Acceptance 2: department and user setup', async ({ server, openAs, openDevice }) => {
  const clerk = newPerson('Demo Clerk');
  const admin = await openAs((await createOrganization(server.url)).admin);
  await admin.getByRole('tab', { name: 'Organization' }).click();
  await button(admin, 'Add department').click();
  await field(admin, 'Department name').fill('Finance');
  await button(admin, 'Save').click();
  await expect(button(admin, 'Rename Finance')).toBeVisible();

  await admin.getByRole('tab', { name: 'Users' }).click();
  await button(admin, 'Invite user').click();
  await field(admin, 'Email').fill(clerk.email);
  await choose(admin, 'Role', 'Clerk');
  await choose(admin, 'Department', 'Finance');
  await expectAccessible(admin);
  await button(admin, 'Create invitation').click();
  await expect(dialog(admin, 'Invitation ready')).toBeVisible();
  await expectAccessible(admin);

  const invitee = await openDevice();
  await invitee.goto(await shownLink(admin));
  await field(invitee, 'Your name').fill(clerk.displayName);
  await field(invitee, 'Password').fill(clerk.password);
  await expectAccessible(invitee);
  await button(invitee, 'Activate').click();
  await expect(shown(invitee, 'Nothing waiting for you')).toBeVisible();

  const signedIn = await openAs(clerk);
  await expect(shown(signedIn, 'Nothing waiting for you')).toBeVisible();
  await expect(signedIn.getByRole('navigation').getByRole('tab')).toHaveText([
    /Inbox/,
    /Register/,
    /Alerts/,
    /Settings/,
  ]);
});

test('an account and its organization can be made with the keyboard alone', async ({ openDevice }) => {
  const founder = newPerson('Demo Founder');
  const page = await openDevice({ viewport: PHONE });
  const tabTo = async (control: ReturnType<typeof button>) => {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 20; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  };
  const enter = async (label: string, text: string) => {
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.type(`${text}\n`);
  };

  await tabTo(button(page, 'Create account'));
  await page.keyboard.press('Enter');
  await tabTo(field(page, 'Your name'));
  await enter('Your name', founder.displayName);
  await enter('Email', founder.email);
  await enter('Password', founder.password);

  await tabTo(field(page, 'Name'));
  await page.keyboard.type('Demo Water Trust');
  await tabTo(page.getByRole('radio', { name: 'NGO' }));
  await page.keyboard.press('Space');
  await tabTo(field(page, 'Short code'));
  await enter('Short code', 'KEYS');
  await expect(page.getByText('No departments yet — add one')).toBeVisible();
});

test('a refused sign-in says why and keeps what was typed', async ({ server, openDevice }) => {
  const { admin } = await createOrganization(server.url);
  const page = await openDevice();
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter a valid email address')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Email').fill(` ${admin.email.toUpperCase()} `);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/email or password/i);

  await field(page, 'Password').fill(admin.password);
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Inbox')).toBeVisible();
});

test('the server address is checked, and any link into the web app names its server', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await button(page, /^Server/).click();
  await field(page, 'Server address').fill('not an address');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an address such as')).toBeVisible();

  const sameServer = server.url.replace('127.0.0.1', 'localhost');
  await field(page, 'Server address').fill(` ${sameServer}/app/inbox `);
  await button(page, 'Save').click();
  await expect(button(page, `Server ${sameServer}`)).toBeVisible();
});

test('a page that is not a secure context asks for no password', async ({ openDevice }) => {
  const page = await openDevice();
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
  await page.reload();
  await expect(heading(page, 'This connection is not secure')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('Create account names each wrong field', async ({ openDevice }) => {
  const page = await openDevice();
  await button(page, 'Create account').click();
  await field(page, 'Your name').fill('Demo Founder');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a valid email address',
    'A password has 10 to 256 characters',
  ]);
  await expect(field(page, 'Email')).toBeFocused();
  await expectAccessible(page);
});

test('a server that is closed to sign-ups asks for its code', async ({ server, openDevice }) => {
  const closed = await startTestServer({ settings: { signUp: 'code', databaseUrl: server.databaseUrl } });
  const founder = newPerson('Demo Founder');
  try {
    const page = await openDevice({ baseURL: closed.url });
    await button(page, 'Create account').click();
    await field(page, 'Your name').fill(founder.displayName);
    await field(page, 'Email').fill(founder.email);
    await field(page, 'Password').fill(founder.password);
    await field(page, 'Sign-up code').fill('made up');
    await button(page, 'Create account').click();
    await expect(field(page, 'Sign-up code')).toHaveAttribute('aria-invalid', 'true');
    await page.close();
  } finally {
    await closed.close();
  }
});

test('a link waits for sign-in, and the page left at sign-out does not', async ({ server, openDevice }) => {
  const { admin } = await createOrganization(server.url);
  const page = await openDevice();
  await page.goto('/app/admin/partners?from=mail');
  await signIn(page, admin);
  await expect(heading(page, 'Your code')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/admin\/partners\?from=mail$/);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await signIn(page, admin);
  await expect(page).toHaveURL(/\/app\/inbox$/);
});

test("signing in works after a sign-out and the browser's Back", async ({ server, openAs }) => {
  const { admin } = await createOrganization(server.url);
  const page = await openAs(admin);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await field(page, 'Email').fill('the form before Back');

  await page.goBack();
  await expect(field(page, 'Email')).toHaveValue('');
  await signIn(page, admin);

  await expect(heading(page, 'Inbox')).toBeVisible();
});

test("an invitation opened on somebody else's sign-in waits for them to sign out", async ({
  server,
  openAs,
}) => {
  const office = await createOrganization(server.url);
  const { link, code } = await office.admin.post('/invitations', {
    email: newPerson('Demo Deputy').email,
    role: 'admin',
  });
  const page = await openAs(office.admin);
  await page.goto(link);
  await expect(heading(page, 'You are already signed in')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(field(page, 'Invitation code')).toHaveValue(code);
});

test('Settings changes the name, the password, notifications and the theme', async ({ server, openAs }) => {
  const { admin } = await createOrganization(server.url);
  const page = await openAs(admin, { viewport: PHONE });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expectAccessible(page);

  await button(page, 'Change name').click();
  await field(page, 'Your name').fill('Demo Director');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(OFFLINE);
  await page.context().setOffline(false);
  await expect(async () => {
    await button(page, 'Save').click();
    await expect(page.getByText('Demo Director')).toBeVisible({ timeout: 5_000 });
  }).toPass();

  const password = 'another long password';
  // The access token has run out by now, which must cost a refresh and nothing more.
  server.clock.advance(20 * 60_000);
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(admin.password);
  await field(page, 'New password').fill(password);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await page.getByRole('radio', { name: 'Dark' }).click();
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: /^Device notifications/ }).click();
  await saved;
  await page.reload();
  await expect(page.getByRole('switch', { name: /^Device notifications/ })).not.toBeChecked();
  await expect(heading(page, 'Settings')).toHaveCSS('color', 'rgb(236, 237, 238)');

  await button(page, 'Sign out').click();
  await signIn(page, { email: admin.email, password });
});

test('signing out warns while an action is waiting', async ({ server, openAs }) => {
  const { admin } = await createOrganization(server.url);
  const letter = await draft(admin);
  const page = await openAs(admin);
  await page.goto(`/app/documents/${letter.id}`);
  await field(page, 'Add a comment').fill('Check the annex');
  await page.context().setOffline(true);
  await button(page, 'Send comment').click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 action is waiting');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});
