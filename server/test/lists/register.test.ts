import { expect, test } from 'vitest';
import { createOffice, createOrganization, draft, link, route, toOrg, toUser } from '../support/office';
import { act, canSee } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();

test("the register has a line for what crossed or what a clerk registered and routed, dated in the office's zone", async () => {
  server.clock.set('2026-12-31T17:30:00Z');
  const [a, b] = await Promise.all([
    createOffice(server.url, { timeZone: 'Asia/Bangkok' }),
    createOffice(server.url),
  ]);
  await link(a, b);
  await draft(a.clerk, { title: 'Still a draft' });
  await route(a.clerk, await draft(a.clerk, { title: 'A memo', direction: 'internal' }), [toUser(a.manager)]);
  await route(a.manager, await draft(a.manager, { title: "A manager's note" }), [toUser(a.staff)]);
  await route(
    a.clerk,
    await draft(a.clerk, { title: 'By post', direction: 'incoming', correspondent: 'A citizen' }),
    [toUser(a.manager)],
  );
  const sent = await route(a.manager, await draft(a.manager, { title: 'To a partner' }), [toOrg(b)]);
  const { incomingNo } = await act(b.clerk, sent, 'receive');

  expect(await a.clerk.all('/register?limit=1')).toMatchObject([
    {
      title: 'To a partner',
      direction: 'outgoing',
      party: b.name,
      location: b.name,
      date: '2027-01-01',
      readable: false,
    },
    { title: 'By post', direction: 'incoming', party: 'A citizen', location: a.manager.name, readable: true },
  ]);
  expect(await canSee(a.clerk, sent)).toBe(false);
  expect(await b.clerk.all('/register?year=2026')).toMatchObject([
    { refNo: sent.refNo, incomingNo, direction: 'incoming', party: a.name, date: '2026-12-31' },
  ]);
  const count = async (query: string) => (await a.clerk.all(`/register?${query}`)).length;
  expect(await Promise.all(['year=2026', 'year=2027', 'direction=incoming', 'q=citizen'].map(count))).toEqual(
    [0, 2, 1, 1],
  );
  expect([await a.manager.status('GET', '/register'), await a.admin.status('GET', '/register')]).toEqual([
    403, 403,
  ]);
});

test('the CSV opens as UTF-8 in Excel, has every line, and no cell runs as a formula', async () => {
  const { admin } = await createOrganization(server.url);
  const hostile = ['=cmd|calc', '+1+1', '-2+3', '@SUM(A1)', 'Đề nghị, "mới";=1'];
  const titles = [...hostile, ...Array.from({ length: 505 }, (_, n) => `Letter ${n}`)];
  await Promise.all(
    titles.map(async (title) => route(admin, await draft(admin, { title }), [toUser(admin)])),
  );
  const { body, headers } = await admin.send('GET', '/register?format=csv');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const text: string = body.toString();
  expect(new Set(text.trim().split('\r\n')).size).toBe(titles.length + 1);
  for (const cell of [`"'=cmd|calc"`, `"'+1+1"`, `"'-2+3"`, `"'@SUM(A1)"`, '"Đề nghị, ""mới"";=1"'])
    expect(text).toContain(cell);
});
