import { expect, test } from 'vitest';
import {
  clientOf,
  createOffice,
  createOrganization,
  draft,
  link,
  PASSWORD,
  route,
  signUp,
  toDepartment,
  toOrg,
  toUser,
} from '../support/office';
import { useServer } from '../support/use-server';
import { assign } from '../tasks/support';

const server = useServer();

test('an admin approves only while no manager is active, and their device hears of each change', async () => {
  const { admin, clerk, manager } = await createOffice(server.url);
  const document = await route(clerk, await draft(clerk), [toUser(admin)]);
  const approve = () => admin.status('POST', `/documents/${document.id}/approve`);
  expect(await approve()).toBe(403);

  let { cursor } = await admin.post('/sync', {});
  for (const active of [false, true]) {
    await admin.patch(`/users/${manager.id}`, { active });
    const changes = await admin.post('/sync', { cursor });
    expect(changes.me.actsAsManager).toBe(!active);
    expect(await approve()).toBe(active ? 403 : 200);
    cursor = changes.cursor;
  }
});

test('a rejected request lets nothing through, and can be made again', async () => {
  const [a, b] = await Promise.all([createOrganization(server.url), createOrganization(server.url)]);
  const path = `/documents/${(await draft(a.admin)).id}/route`;
  const handOff = () => a.admin.status('POST', path, { recipients: [toOrg(b)] });
  const { id } = await a.admin.post('/partners', { code: b.code });
  expect(await a.admin.status('POST', `/partners/${id}/reject`)).toBe(403);
  await b.admin.post(`/partners/${id}/reject`);
  expect(await a.admin.all('/partners')).toMatchObject([{ state: 'rejected' }]);
  expect([await b.admin.status('POST', `/partners/${id}/accept`), await handOff()]).toEqual([409, 422]);

  await link(a, b);
  expect(await handOff()).toBe(200);
  expect(await b.admin.all('/partners')).toMatchObject([{ state: 'active', requestedByName: a.admin.name }]);
  expect((await a.admin.all('/audit')).map(({ action, actorName }) => [action, actorName])).toEqual([
    ['link_accepted', b.name],
    ['link_requested', a.admin.name],
    ['link_rejected', b.name],
    ['link_requested', a.admin.name],
  ]);
});

test('signing out ends both tokens of that device alone, and can be repeated', async () => {
  const person = await signUp(server.url);
  const { refreshToken, email } = person;
  const other = await clientOf(server.url).post('/auth/login', { email, password: PASSWORD });
  const post = (path: string) => clientOf(server.url).status('POST', path, { refreshToken });
  expect([await post('/auth/logout'), await post('/auth/logout')]).toEqual([204, 204]);
  expect([await post('/auth/refresh'), await person.status('GET', '/me')]).toEqual([401, 401]);
  expect(await clientOf(server.url, other.accessToken).status('GET', '/me')).toBe(200);
});

test("a person's new name reaches colleagues' devices, on what they hold and on their tasks", async () => {
  const { manager, staff } = await createOffice(server.url);
  await route(manager, await draft(manager), [toUser(staff)]);
  await assign(manager, staff);
  const { cursor } = await manager.post('/sync', {});
  await staff.patch('/me', { displayName: 'Renamed Staff' });
  expect(await manager.post('/sync', { cursor })).toMatchObject({
    documents: [{ document: { holderNames: ['Renamed Staff'] }, steps: [{ toName: staff.name }] }],
    tasks: [{ task: { assigneeName: 'Renamed Staff' } }],
  });
});

test("an organization's new name shows on its registry's documents and to its partners", async () => {
  const [a, b] = await Promise.all([createOrganization(server.url), createOrganization(server.url)]);
  await link(a, b);
  await route(a.admin, await draft(a.admin), [toOrg(b)]);
  const { cursor } = await b.admin.post('/sync', {});
  await b.admin.patch(`/organizations/${b.id}`, { name: 'Sở Tài chính' });
  expect(await b.admin.post('/sync', { cursor })).toMatchObject({
    organization: { name: 'Sở Tài chính', code: b.code },
    documents: [{ document: { holderNames: ['Sở Tài chính'] } }],
  });
  expect(await a.admin.all('/recipients?q=tai chinh')).toMatchObject([{ toId: b.id }]);
});

test('a rename misses no delivery under way', async () => {
  const { admin, clerk, staff, finance } = await createOffice(server.url);
  const documents = await Promise.all(Array.from({ length: 8 }, () => draft(clerk)));
  const deliver = (document: { id: string }) =>
    route(clerk, document, [toDepartment(finance), toUser(staff)]);
  await Promise.all([
    ...documents.slice(0, 4).map(deliver),
    admin.patch(`/departments/${finance}`, { name: 'Treasury' }),
    staff.patch('/me', { displayName: 'Renamed Staff' }),
    ...documents.slice(4).map(deliver),
  ]);
  expect((await staff.all('/inbox')).map((row) => row.holderNames)).toEqual(
    documents.map(() => ['Treasury', 'Renamed Staff']),
  );
  expect(await admin.status('PATCH', `/departments/${finance}`, { name: 'records' })).toBe(409);
});

test('the list of users pages by name, filters, and finds names without their accents', async () => {
  const [org] = await Promise.all([createOrganization(server.url), createOrganization(server.url)]);
  const finance = await org.addDepartment('Finance');
  const names = ['Ánh 100%', 'Bình', 'Bình', 'đức'];
  const hired = await Promise.all(names.map((name) => org.hire('staff', finance, name)));
  await org.admin.patch(`/users/${hired[3]!.id}`, { active: false });
  const list = async (query: string) =>
    (await org.admin.all(`/users?${query}`)).map((user) => user.displayName);
  expect(await list('limit=1')).toEqual([...names, org.admin.name]);
  expect(await list(`limit=2&departmentId=${finance}&active=true`)).toEqual(names.slice(0, 3));
  expect([await list('q=DUC'), await list('q=%25')]).toEqual([['đức'], ['Ánh 100%']]);
  expect(await list(`q=${hired[0]!.email.toUpperCase()}`)).toEqual(['Ánh 100%']);
  expect(await hired[0]!.status('GET', '/users')).toBe(403);
});
