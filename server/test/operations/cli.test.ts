import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, runSql } from '../support/cluster';
import { docflow, newInstallation, postmasterPid, startDocflow } from '../support/docflow';
import { clientOf, createOrganization, draft, PASSWORD, upload } from '../support/office';
import { freePort, reservePort } from '../support/ports';

const oneLine = (start: string) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(`^${start}.*\\n$`),
});

test('a bad setting gives one line', async () => {
  expect(await docflow(['serve'], { PORT: 'eighty' })).toEqual(oneLine('PORT must be'));
});

test('a port in use gives one line, before any data is made', async () => {
  const env = await newInstallation();
  const { port, release } = await reservePort();
  onTestFinished(release);
  expect(await docflow(['serve'], { ...env, PORT: String(port) })).toEqual(oneLine(`Port ${port} is in use`));
  expect(existsSync(env.DATA_DIR)).toBe(false);
});

test('a database that cannot be reached gives one line, without its password', async () => {
  const DATABASE_URL = `postgresql://docflow:hunter2@127.0.0.1:${await freePort()}/docflow`;
  const result = await docflow(['serve'], { ...(await newInstallation()), DATABASE_URL });
  expect(result).toEqual(oneLine('Cannot reach the database'));
  expect(result.stderr).not.toContain('hunter2');
});

test('a database newer than the program is refused', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await runSql(url, "insert into kysely_migration values ('9999-future', '2999-01-01T00:00:00.000Z')");
  const result = await docflow(['serve'], { ...(await newInstallation()), DATABASE_URL: url });
  expect(result).toEqual(oneLine('The database was made by a newer version'));
});

test('a backup of a mistyped DATA_DIR is refused, not made of a new empty database', async () => {
  const env = await newInstallation();
  expect(await docflow(['backup', `${env.DATA_DIR}-backup`], env)).toEqual(oneLine('No database found'));
});

test('a server has its folder to itself and private, and stops its database when it stops', async () => {
  const env = await newInstallation();
  const server = await startDocflow(env);
  const { admin } = await createOrganization(server.url);
  await upload(admin, await draft(admin));

  const second = await docflow(['serve'], { ...env, PORT: String(await freePort()) });
  expect(second).toEqual(oneLine('Another docflow is running'));

  const names = ['.', ...readdirSync(env.DATA_DIR, { recursive: true, encoding: 'utf8' })];
  const open = names.filter((name) => {
    const stats = statSync(join(env.DATA_DIR, name), { throwIfNoEntry: false });
    return stats && !stats.isSocket() && stats.mode & 0o077;
  });
  expect(open).toEqual([]);

  const { cursor } = await admin.post('/sync', {});
  const waiting = admin.send('POST', '/sync/wait', { cursor });
  await admin.get('/me');
  expect((await server.stop('SIGINT')).code).toBe(0);
  expect((await waiting).status).toBeOneOf([200, 503]);
  expect(existsSync(join(env.DATA_DIR, 'postgres/postmaster.pid'))).toBe(false);
});

test('a server takes over the database that a killed one left running, and sign-ins last', async () => {
  const env = await newInstallation();
  const first = await startDocflow(env);
  const { admin } = await createOrganization(first.url);
  const pid = postmasterPid(env.DATA_DIR);
  await first.stop('SIGKILL');

  const second = await startDocflow(env);
  expect(postmasterPid(env.DATA_DIR)).toBe(pid);
  expect(await admin.get('/me')).toMatchObject({ role: 'admin' });
  await second.stop();
  expect(existsSync(join(env.DATA_DIR, 'postgres/postmaster.pid'))).toBe(false);
});

test('the operator lets a founder in with a sign-up code, and back in with a reset link', async () => {
  const env = { ...(await newInstallation()), SIGN_UP: 'code' };
  const anyone = clientOf((await startDocflow(env)).url);
  const founder = { email: 'founder@example.org', password: PASSWORD, displayName: 'Founder' };
  expect(await anyone.status('POST', '/auth/register', founder)).toBeOneOf([403, 422]);
  const signUpCode = (await docflow(['signup-code'], env)).stdout.trim();
  await anyone.post('/auth/register', { ...founder, signUpCode });

  expect(await docflow(['reset-password', 'nobody@example.org'], env)).toEqual(oneLine('No account'));
  const link = new URL((await docflow(['reset-password', ' Founder@Example.org'], env)).stdout.trim());
  await anyone.post('/auth/reset-password', {
    code: link.searchParams.get('code'),
    password: 'a new long password',
  });
  expect(await anyone.status('POST', '/auth/login', { ...founder, password: 'a new long password' })).toBe(
    200,
  );
});

test('the demo has correspondence under way, and keeps away from the real data', async () => {
  const env = await newInstallation();
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const demo = await startDocflow({ ...env, DATABASE_URL: url }, 'demo');
  const password = /with the password (\S+)/.exec(demo.output.stderr)?.[1];

  for (const email of ['clerk@province.example', 'manager@ministry.example', 'director@ngo.example']) {
    expect(demo.output.stderr).toContain(email);
    const { accessToken } = await clientOf(demo.url).post('/auth/login', { email, password });
    const inbox = await clientOf(demo.url, accessToken).all('/inbox?tab=documents');
    expect(inbox).toContainEqual(expect.objectContaining({ unread: true, attachmentCount: 1 }));
  }
  expect(await runSql(url, 'select from users')).toEqual([]);
  expect(existsSync(env.DATA_DIR)).toBe(false);
});
