import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, createOffice, createOrganization, draft, PASSWORD, signUp } from '../support/office';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
const post = (path: string, body: object) => clientOf(server.url).send('POST', path, body);
const login = async (email: string, password = PASSWORD) =>
  (await post('/auth/login', { email, password })).status;
const activate = (code: string) => post('/auth/activate', { code, password: PASSWORD, displayName: 'New' });

test('guesses sent at once get ten answers, and lock out no colleague', async () => {
  const [target, colleague] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const statuses = await Promise.all(Array.from({ length: 20 }, () => login(target.email, 'wrong')));
  expect(statuses.filter((status) => status === 401)).toHaveLength(10);
  expect([await login(target.email), await login(colleague.email.toUpperCase())]).toEqual([429, 200]);
});

test('a refresh can be repeated until its successor is used', async () => {
  const refresh = async (refreshToken: string) => (await post('/auth/refresh', { refreshToken })).body;
  const first = (await signUp(server.url)).refreshToken;
  const { refreshToken } = await refresh(first);
  expect((await refresh(first)).refreshToken).toBe(refreshToken);
  await refresh(refreshToken);
  expect((await refresh(first)).code).toBe('unauthorized');
});

test('a new password ends other sessions, and a reset code works once', async () => {
  const { admin } = await createOrganization(server.url);
  const other = (await post('/auth/login', { email: admin.email, password: PASSWORD })).body;
  await admin.post('/auth/change-password', { currentPassword: PASSWORD, password: 'another long one' });
  expect(await clientOf(server.url, other.accessToken).status('GET', '/me')).toBe(401);
  const { code } = await admin.post(`/users/${admin.id}/reset-code`);
  const reset = async () => (await post('/auth/reset-password', { code, password: PASSWORD })).status;
  expect([await reset(), await reset(), await admin.status('GET', '/me')]).toEqual([200, 422, 401]);
});

test('an invitation works once, replaces an account with no organization, and never a member', async () => {
  const [a, b, loner] = await Promise.all([
    createOrganization(server.url),
    createOrganization(server.url),
    signUp(server.url),
  ]);
  const invite = () =>
    a.admin.send('POST', '/invitations', { email: loner.email, role: 'admin' }, { 'idempotency-key': 'k' });
  const { code } = (await invite()).body;
  expect((await invite()).body).not.toHaveProperty('code');
  expect([(await activate(code)).status, (await activate(code)).status]).toEqual([200, 422]);
  expect(await loner.status('GET', '/me')).toBe(401);
  const second = await a.admin.post('/invitations', { email: b.admin.email, role: 'admin' });
  expect((await activate(second.code)).status).toBe(409);
});

test('two admins who step down at once leave one', async () => {
  const org = await createOrganization(server.url);
  const admins = [org.admin, await org.hire('admin', null)];
  const statuses = await Promise.all(
    admins.map((admin) => admin.status('PATCH', `/users/${admin.id}`, { active: false })),
  );
  expect(statuses.sort()).toEqual([200, 409]);
});

test('an admin stands in while no clerk is active, whose department stays', async () => {
  const { admin, clerk, records } = await createOffice(server.url);
  for (const active of [false, true]) {
    await admin.patch(`/users/${clerk.id}`, { active });
    expect((await admin.get('/me')).actsAsClerk).toBe(!active);
    expect(await login(clerk.email)).toBe(active ? 200 : 403);
    expect(await admin.status('DELETE', `/departments/${records}`)).toBe(409);
  }
  expect(await admin.status('POST', '/departments', { name: ' RECORDS' })).toBe(409);
  await expect(server.db.deleteFrom('audit_log').execute()).rejects.toThrow('append-only');
});

test('a paper register continues at 01341, and the number never goes down', async () => {
  const { admin, id } = await createOrganization(server.url);
  await admin.patch(`/organizations/${id}`, { nextNumber: 1341 });
  expect((await draft(admin)).refNo).toMatch(/-01341$/);
  expect(await admin.status('PATCH', `/organizations/${id}`, { nextNumber: 1341 })).toBe(422);
});

test('link requests that cross make one link, which only the addressee accepts', async () => {
  const [a, b] = await Promise.all([createOrganization(server.url), createOrganization(server.url)]);
  const statuses = await Promise.all([
    a.admin.status('POST', '/partners', { code: b.code }),
    b.admin.status('POST', '/partners', { code: a.code }),
  ]);
  expect(statuses.sort()).toEqual([201, 409]);
  const [link] = await a.admin.all('/partners');
  const [from, to] = link.fromOrgId === a.id ? [a, b] : [b, a];
  expect(await to.admin.all('/notifications')).toMatchObject([{ kind: 'partner_request' }]);
  expect(await from.admin.status('POST', `/partners/${link.id}/accept`)).toBe(403);
  await to.admin.post(`/partners/${link.id}/accept`);
  await from.admin.post(`/partners/${link.id}/revoke`);
  expect((await to.admin.post('/partners', { code: from.code })).state).toBe('pending');
});

test("a sign-in that has ended is refused as such at once, before any fault in a document call's form", async () => {
  const { admin, clerk, staff } = await createOffice(server.url);
  const { id } = await draft(clerk);
  const statusesFor = async (person: typeof clerk) => {
    const headers = { authorization: `Bearer ${person.token}` };
    const replies = await Promise.all([
      person.send('POST', `/documents/${id}/read`),
      person.send('POST', '/documents/no%20id/read'),
      person.send('POST', `/documents/${id}/read`, {}, { 'idempotency-key': 'k'.repeat(999) }),
      fetch(`${server.url}/documents/${id}/read`, { method: 'POST', headers, body: '{' }),
    ]);
    return replies.map(({ status }) => status);
  };
  expect([await statusesFor(clerk), await statusesFor(staff)]).toEqual([
    [204, 404, 422, 400],
    [404, 404, 422, 400],
  ]);
  await clerk.post('/auth/logout', { refreshToken: clerk.refreshToken });
  await admin.patch(`/users/${staff.id}`, { active: false });
  expect([await statusesFor(clerk), await statusesFor(staff)]).toEqual([
    [401, 401, 401, 401],
    [403, 403, 403, 403],
  ]);
});
