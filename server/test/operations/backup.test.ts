import { appendFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, runSql } from '../support/cluster';
import { docflow, newInstallation, startDocflow } from '../support/docflow';
import { createOffice, createOrganization, draft, route, toUser, upload } from '../support/office';
import { startTestServer, type TestServer } from '../support/server';
import { tempDir } from '../support/temp-dir';

const titlesIn = (sync) => sync.documents.map(({ document }) => document.title).sort();
const envOf = ({ databaseUrl, settings }: TestServer) => ({
  DATABASE_URL: databaseUrl,
  DATA_DIR: settings.dataDir,
});

async function serverWithFiles(count: number) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { admin } = await createOrganization(server.url);
  const letter = await draft(admin);
  const files = await Promise.all(Array.from({ length: count }, () => upload(admin, letter)));
  return { server, admin, ids: files.map(({ id }) => id as string) };
}

test('a backup made under load restores on another machine, with a file for every record', async () => {
  const env = await newInstallation();
  const server = await startDocflow(env);
  const { clerk, manager } = await createOffice(server.url);
  const letter = await draft(clerk, { title: 'Đề nghị\t\\. O’Neil' });
  const file = await upload(clerk, letter);
  const bytes = await clerk.get(`/attachments/${file.id}/content`);
  await route(clerk, letter, [toUser(manager)]);
  const { cursor } = await manager.post('/sync', {});

  const folder = join(tempDir(), 'backup');
  let backingUp = true;
  const backup = docflow(['backup', folder], env).finally(() => (backingUp = false));
  for (let round = 0; backingUp; round++) {
    const scrap = await draft(clerk);
    await upload(clerk, scrap);
    if (round % 2) await clerk.delete(`/documents/${scrap.id}`);
  }
  expect(await backup).toMatchObject({ code: 0, stderr: '' });
  await server.stop();

  const elsewhere = { ...(await newInstallation()), PORT: env.PORT };
  expect(await docflow(['restore', folder], elsewhere)).toMatchObject({ code: 0, stderr: '' });
  await startDocflow(elsewhere);
  expect(await docflow(['verify'], elsewhere)).toMatchObject({ code: 0, stderr: '' });
  expect(await manager.get(`/attachments/${file.id}/content`)).toEqual(bytes);

  const afresh = await manager.post('/sync', { cursor });
  expect(afresh.reset).toBe(true);
  expect(titlesIn(afresh)).toEqual(['Đề nghị\t\\. O’Neil']);
  await route(clerk, await draft(clerk, { title: 'After the move' }), [toUser(manager)]);
  expect(titlesIn(await manager.post('/sync', { cursor: afresh.cursor }))).toEqual(['After the move']);
}, 180_000);

test('a restore overwrites only when asked, and a device then starts afresh and still sends its queue', async () => {
  const env = await newInstallation();
  const server = await startDocflow(env);
  const { admin } = await createOrganization(server.url);
  const kept = await draft(admin, { title: 'Before the backup' });
  const folder = join(tempDir(), 'backup');
  await docflow(['backup', folder], env);
  await draft(admin, { title: 'After the backup' });
  const { cursor } = await admin.post('/sync', {});

  expect((await docflow(['backup', folder], env)).stderr).toMatch(/exists already/);
  expect((await docflow(['restore', folder, '--replace'], env)).stderr).toMatch(/Stop it first/);
  await server.stop();
  expect(await docflow(['restore', folder], env)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/--replace/),
  });
  expect(await docflow(['restore', folder, '--replace'], env)).toMatchObject({ code: 0, stderr: '' });

  await startDocflow(env);
  const body = { parentType: 'document', parentId: kept.id, text: 'Written offline' };
  const sync = await admin.post('/sync', {
    cursor,
    actions: [{ key: 'q1', method: 'POST', path: '/comments', body }],
  });
  expect(sync).toMatchObject({ reset: true, results: [{ status: 201 }] });
  expect(titlesIn(sync)).toEqual(['Before the backup']);
}, 180_000);

test('a backup that is damaged, newer, or aimed at a running server changes nothing', async () => {
  const { server, admin, ids } = await serverWithFiles(1);
  const folder = join(tempDir(), 'backup');
  await docflow(['backup', folder], envOf(server));
  await draft(admin);
  const restore = async () => (await docflow(['restore', folder, '--replace'], envOf(server))).stderr;

  expect(await restore()).toMatch(/A server is running/);
  appendFileSync(join(folder, 'files', ids[0]!), 'x');
  expect(await restore()).toMatch(/missing or damaged/);
  const manifest = JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8'));
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify({ ...manifest, migrations: ['9999-future'] }));
  expect(await restore()).toMatch(/newer version/);
  expect(await admin.all('/inbox?tab=documents')).toHaveLength(2);
}, 180_000);

test('verify names each lost or changed file, and a backup still saves the rest', async () => {
  const { server, ids } = await serverWithFiles(3);
  const names = readdirSync(server.settings.dataDir, { recursive: true, encoding: 'utf8' });
  const [lost, changed] = ids.map((id) =>
    join(
      server.settings.dataDir,
      names.find((name) => name.endsWith(id))!,
    ),
  );
  rmSync(lost!);
  appendFileSync(changed!, 'x');

  const { code, stdout } = await docflow(['verify'], envOf(server));
  expect(code).toBe(1);
  expect(stdout).toContain('1 file matched');
  expect(stdout).toContain(`missing: attachment ${ids[0]}`);
  expect(stdout).toContain(`damaged: attachment ${ids[1]}`);

  const folder = join(tempDir(), 'backup');
  expect((await docflow(['backup', folder], envOf(server))).code).toBe(1);
  const { url, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  expect((await docflow(['restore', folder], { DATABASE_URL: url, DATA_DIR: tempDir() })).code).toBe(0);
  expect(await runSql(url, 'select from attachments')).toHaveLength(3);
}, 180_000);
