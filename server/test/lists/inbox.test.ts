import { expect, test } from 'vitest';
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
} from '../support/office';
import { act } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
const titles = (rows: { title: string }[]) => rows.map((row) => row.title);

test("Sent's overdue filter goes by the earliest holder's deadline, or by the sender's own as a holder", async () => {
  server.clock.set('2027-01-06T09:00:00Z');
  const { clerk, manager } = await createOffice(server.url);
  const send = async (title: string, deadline?: string, to = [toUser(manager)]) => {
    server.clock.advance(1);
    return route(clerk, await draft(clerk, { title }), to, { deadline });
  };
  await send('Late', '2027-01-07');
  await send('Due today', '2027-01-08');
  await send('No deadline');
  await act(manager, await send('Finished', '2027-01-07'), 'complete');
  await route(manager, await send('Back, and late'), [toUser(clerk)], { deadline: '2027-01-07' });
  const shared = await send('Late for another', '2027-01-07', [toUser(manager), toUser(clerk)]);
  await route(clerk, shared, [toUser(clerk)], { deadline: '2027-02-01' });

  server.clock.set('2027-01-08T00:00:00Z');
  await renew(clerk);
  const overdue = async (more: string) => titles(await clerk.all(`/inbox?tab=sent&overdue=true&${more}`));
  expect(await overdue('limit=1')).toEqual(['Back, and late', 'Late']);
  expect(await overdue('state=completed')).toEqual([]);
});

test('Documents lists unread first, then by deadline, none last; a late document is overdue and can still move', async () => {
  server.clock.set('2027-01-06T09:00:00Z');
  const { clerk, manager } = await createOffice(server.url);
  const send = async (title: string, deadline?: string, stepDeadline?: string) =>
    route(clerk, await draft(clerk, { title, deadline }), [toUser(manager)], { deadline: stepDeadline });
  const late = await send('Read, soonest', '2027-01-06');
  await act(manager, late, 'read');
  await send('Unread, none');
  await send('Unread, later', '2027-01-07', '2027-03-01');
  await send('Unread, sooner', '2027-02-01');
  expect(titles(await manager.all('/inbox?limit=1'))).toEqual([
    'Unread, sooner',
    'Unread, later',
    'Unread, none',
    'Read, soonest',
  ]);

  expect(await manager.all('/inbox?overdue=true')).toEqual([]);
  server.clock.set('2027-01-08T00:00:00Z');
  await renew(manager);
  expect(await manager.all('/inbox?overdue=true')).toMatchObject([{ id: late.id, overdue: true }]);
  await route(manager, late, [toUser(manager)]);
  await act(manager, late, 'complete');
  expect(await manager.all('/inbox?overdue=true')).toEqual([]);
  await act(manager, late, 'archive');
  expect([
    titles(await manager.all('/inbox')).length,
    titles(await manager.all('/inbox?state=archived')),
  ]).toEqual([3, ['Read, soonest']]);
});

test('search ignores case and accents, composed or not, and takes % and _ literally', async () => {
  const { admin, code } = await createOrganization(server.url);
  for (const title of ['João', 'Đề nghị'.normalize('NFD'), 'Приказ', '100% done', 'a_b\\c', 'axb'])
    await draft(admin, { title });
  await draft(admin, { title: 'By post', senderRef: '42/UBND', correspondent: 'Søren' });
  const find = async (q: string) => titles(await admin.all(`/inbox?q=${encodeURIComponent(q)}`));
  const cases = {
    joao: 'João',
    ['JOÃO'.normalize('NFD')]: 'João',
    ' de  nghi ': 'Đề nghị',
    ПРИКАЗ: 'Приказ',
    '%': '100% done',
    a_b: 'a_b\\c',
    '\\': 'a_b\\c',
    '42/ubnd': 'By post',
    soren: 'By post',
  };
  for (const [q, title] of Object.entries(cases)) expect(await find(q), q).toEqual([title]);
  expect(await find(code.toLowerCase())).toHaveLength(7);
});

test('the recipient list has recent ones first, and no pending partner, empty department or inactive user', async () => {
  const office = await createOffice(server.url);
  const [partner, pending] = await Promise.all([
    createOrganization(server.url),
    createOrganization(server.url),
  ]);
  await link(office, partner);
  await office.admin.post('/partners', { code: pending.code });
  await office.addDepartment('Empty');
  await office.admin.patch(`/users/${office.staff.id}`, { active: false });
  const { admin, clerk, manager, finance, records } = office;
  const ids = async (query = '') =>
    (await clerk.all(`/recipients?limit=2&${query}`)).map((recipient) => recipient.toId);
  expect(await ids()).toEqual([finance, records, partner.id, admin.id, clerk.id, manager.id]);
  await route(clerk, await draft(clerk), [toOrg(partner)]);
  server.clock.advance(1);
  await route(clerk, await draft(clerk), [toUser(manager)]);
  expect(await ids()).toEqual([manager.id, partner.id, finance, records, admin.id, clerk.id]);
  expect([await ids('q=FINAN'), await ids(`q=${partner.code}`), await ids('type=department')]).toEqual([
    [finance],
    [partner.id],
    [finance, records],
  ]);
  expect(await route(clerk, await draft(clerk), [toDepartment(finance)])).toMatchObject({
    holderNames: ['Finance'],
  });
});
