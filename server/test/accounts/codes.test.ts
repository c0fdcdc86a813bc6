import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { issueSignUpCode } from '../../src/accounts/issue-codes';
import { pruneExpired } from '../../src/accounts/prune-expired';
import type { Settings } from '../../src/settings';
import { clientOf, createOrganization, PASSWORD } from '../support/office';
import { startTestServer } from '../support/server';

const person = { password: PASSWORD, displayName: 'New' };

async function start(settings: Partial<Settings> = {}) {
  const server = await startTestServer({ settings });
  onTestFinished(server.close);
  const post = (path: string, body: object) =>
    clientOf(server.url).status('POST', path, { ...person, ...body });
  return { ...server, post };
}

test('an invitation is mailed, and still works when mail fails', async () => {
  const mails: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => void text(stream).then((mail) => (mails.push(mail), done())),
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const server = await start({ smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}` });
  const { admin } = await createOrganization(server.url);
  const first = await admin.post('/invitations', { email: 'new@example.org', role: 'admin' });
  expect([first.mailed, mails]).toEqual([true, [expect.stringContaining(first.code)]]);

  smtp.onRcptTo = (_address, _session, done) => done(new Error('Mailbox full'));
  const second = await admin.post(`/invitations/${first.id}/reissue`);
  smtp.close();
  expect(second.mailed).toBe(false);
  expect(await server.post('/auth/activate', { code: first.code })).toBe(422);
  expect(await server.post('/auth/activate', { code: ` ${second.code.toLowerCase()} ` })).toBe(200);
});

test('an invitation expires after 7 days, and a cancelled one at once', async () => {
  const server = await start();
  const { admin } = await createOrganization(server.url);
  const late = await admin.post('/invitations', { email: 'a@example.org', role: 'admin' });
  const cancelled = await admin.post('/invitations', { email: 'b@example.org', role: 'admin' });
  await admin.delete(`/invitations/${cancelled.id}`);
  expect(await server.post('/auth/activate', { code: cancelled.code })).toBe(422);
  server.clock.advance(7 * 86_400_000);
  expect(await server.post('/auth/activate', { code: late.code })).toBe(422);
  server.clock.advance(400 * 86_400_000);
  await pruneExpired(server);
  expect(await server.db.selectFrom('tallies').selectAll().execute()).toEqual([]);
});

test('a sign-up code admits one founder, and guessing is throttled without barring a valid one', async () => {
  const server = await start({ signUp: 'code' });
  const register = (email: string, signUpCode?: string) =>
    server.post('/auth/register', { email, signUpCode });
  const { code } = await issueSignUpCode(server.db, server.clock());
  expect(await clientOf(server.url).get('/auth/sign-up')).toEqual({ codeRequired: true });
  expect(await register('a@example.org')).toBe(403);
  expect(await register('a@example.org', code)).toBe(201);
  const statuses = await Promise.all(Array.from({ length: 31 }, () => register('b@example.org', code)));
  expect(statuses.sort()).toEqual([...Array(30).fill(403), 429]);
  const next = await issueSignUpCode(server.db, server.clock());
  expect(await register('b@example.org', next.code)).toBe(201);
});
