import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../src/log';
import { comment, createOrganization, draft, PASSWORD, upload } from '../support/office';
import { startTestServer } from '../support/server';

test('the log tells what happened, and holds no token, code, password, search or document text', async () => {
  const lines: string[] = [];
  const log = createLog('debug', { write: (line) => lines.push(line) });
  const { url, db, close } = await startTestServer({ log });
  onTestFinished(close);

  const { admin } = await createOrganization(url);
  const { code } = await admin.post('/invitations', { email: 'secret@example.org', role: 'admin' });
  await fetch(`${url}/app/activate?code=${code}`);
  await admin.send('POST', '/auth/login', { email: admin.email, password: 'a wrong SECRET' });
  const letter = await draft(admin, { title: 'SECRET title' });
  await upload(admin, letter, 'SECRET.pdf');
  await comment(admin, letter, 'SECRET comment');
  await admin.get('/inbox?tab=documents&q=SECRET');
  await admin.send('GET', '/SECRET/%zz?q=SECRET');
  await fetch(`${url}/auth/login`, { method: 'POST', body: '{"password": SECRET}' });

  // PostgreSQL quotes the whole refused row in the error's detail, and a bad value in its message.
  await sql`alter table comments add constraint refuses_all check (false) not valid`.execute(db);
  await expect(comment(admin, letter, 'SECRET comment')).rejects.toThrow('500');
  await sql`select ${'SECRET'}::int`.execute(db).catch((error) => log.error(error));

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ req: expect.objectContaining({ route: '/inbox' }) }),
  );
  expect(entries).toContainEqual(
    expect.objectContaining({ err: expect.objectContaining({ constraint: 'refuses_all' }) }),
  );
  expect(lines.filter((line) => /SECRET|secret@/.test(line))).toEqual([]);
  for (const secret of [PASSWORD, code, admin.token, admin.refreshToken])
    expect(lines.join()).not.toContain(secret);
});

test('a device that loses its signal before a compressed answer is no error', async () => {
  const lines: string[] = [];
  const server = await startTestServer({ log: createLog('error', { write: (line) => lines.push(line) }) });
  onTestFinished(server.close);
  const { admin } = await createOrganization(server.url);
  for (let n = 0; n < 5; n++) await draft(admin);
  const leaving = new Promise((left) =>
    server.app.server.once('request', (request) => request.once('end', () => left(request.socket.destroy()))),
  );
  const headers = { authorization: `Bearer ${admin.token}`, 'accept-encoding': 'br' };
  await expect(fetch(`${server.url}/sync`, { method: 'POST', headers, body: '{}' })).rejects.toThrow();
  await leaving;

  // These take longer than the answer that nobody waits for.
  for (let n = 0; n < 5; n++) await admin.post('/sync', {});
  expect(lines).toEqual([]);
});
