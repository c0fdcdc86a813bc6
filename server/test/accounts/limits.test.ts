import { afterAll, beforeAll, expect, test } from 'vitest';
import { allowances, tallyKey } from '../../src/accounts/throttle';
import { clientOf, createOrganization, PASSWORD, renew, signUp } from '../support/office';
import { startTestServer, type TestServer } from '../support/server';

const MINUTE = 60_000;

let server: TestServer;
beforeAll(async () => {
  // The tests play the proxy, and so can name the address that a call comes from.
  server = await startTestServer({ settings: { trustProxy: ['127.0.0.1'] } });
});
afterAll(() => server.close());

const postFrom = (address: string, path: string, body: object) =>
  clientOf(server.url).send('POST', path, body, { 'x-forwarded-for': address });
const login = async (address: string, email: string, password = PASSWORD) =>
  (await postFrom(address, '/auth/login', { email, password })).status;
const newcomer = { password: PASSWORD, displayName: 'New' };

async function leaveOne(allowance: keyof typeof allowances, ...who: string[]) {
  const { most, minutes } = allowances[allowance];
  const expires_at = new Date(server.clock().getTime() + minutes * MINUTE).toISOString();
  const tally = { key: tallyKey(allowance, who), count: most - 1, expires_at };
  await server.db.insertInto('tallies').values(tally).execute();
}

test('wrong invitation codes are throttled, and a valid one still works from that address', async () => {
  const { admin } = await createOrganization(server.url);
  const { code } = await admin.post('/invitations', { email: 'joins@example.org', role: 'admin' });
  const activate = async (code: string) =>
    (await postFrom('192.0.2.1', '/auth/activate', { ...newcomer, code })).status;
  await leaveOne('wrongCodes', 'invitations', '192.0.2.1');
  expect([await activate('wrong'), await activate('wrong'), await activate(code)]).toEqual([422, 429, 200]);
});

test('guesses spread over many accounts are capped, while the office at that address still signs in', async () => {
  const office = '192.0.2.2';
  const [regular, stranger] = await Promise.all([signUp(server.url), signUp(server.url)]);
  await login(office, regular.email);
  await leaveOne('wrongPasswordsOfStrangers', office);
  expect(await login(office, regular.email, 'a typing slip')).toBe(401);
  expect([await login(office, 'a@example.org'), await login(office, 'b@example.org')]).toEqual([401, 429]);
  expect([await login(office, stranger.email), await login(office, regular.email)]).toEqual([429, 200]);
  expect(await login('192.0.2.3', stranger.email)).toBe(200);
  server.clock.advance(15 * MINUTE);
  expect(await login(office, stranger.email)).toBe(200);
});

test.each([
  ['2001:db8:0:1::1', '2001:DB8::1:ffff:0:0:2', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.4', '192.0.2.4', '::ffff:192.0.2.5'],
])('%s counts as the same address as %s, and not as %s', async (first, same, other) => {
  const { email } = await signUp(server.url);
  await Promise.all(Array.from({ length: 10 }, () => login(first, email, 'wrong')));
  expect([await login(same, email), await login(other, email)]).toEqual([429, 200]);
});

test("partners' codes cannot be found by trying, and one organization's tries bar no other", async () => {
  const [a, b] = await Promise.all([createOrganization(server.url), createOrganization(server.url)]);
  const tries = Array.from({ length: 35 }, (_, n) =>
    a.admin.status('POST', '/partners', { code: `NONE${n}` }),
  );
  expect((await Promise.all(tries)).sort()).toEqual([...Array(30).fill(404), ...Array(5).fill(429)]);
  expect(await a.admin.status('POST', '/partners', { code: b.code })).toBe(429);
  expect(await b.admin.status('POST', '/partners', { code: a.code })).toBe(201);
});

test('each daily cap refuses the next one by name, until a day has passed', async () => {
  const [org, ...partners] = await Promise.all([0, 1, 2].map(() => createOrganization(server.url)));
  const { admin, id } = org!;
  const attempt = (n: number) =>
    Promise.all([
      postFrom('192.0.2.6', '/auth/register', { ...newcomer, email: `founder${n}@example.org` }),
      admin.send('POST', '/invitations', { email: `invitee${n}@example.org`, role: 'admin' }),
      admin.send('POST', '/partners', { code: partners[n]!.code }),
    ]);
  await Promise.all([
    leaveOne('signUps', '192.0.2.6'),
    leaveOne('invitations', id),
    leaveOne('linkRequests', id),
  ]);
  expect((await attempt(0)).map(({ status }) => status)).toEqual([201, 201, 201]);
  for (const { status, headers, body } of await attempt(1)) {
    expect([status, body.message]).toEqual([429, expect.stringMatching(/at most [\d,]+ .* a day/)]);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(80_000);
  }
  server.clock.advance(24 * 60 * MINUTE);
  await renew(admin);
  expect((await attempt(1)).map(({ status }) => status)).toEqual([201, 201, 201]);
});
