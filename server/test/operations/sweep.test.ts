import { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { withSnapshot } from '../../src/backup/snapshot';
import { sweepFiles } from '../../src/files/sweep-files';
import { createOrganization, draft, upload } from '../support/office';
import { startTestServer } from '../support/server';

/** Three recorded files, one of a deleted draft and one cut-off upload, all two days old. */
async function oldStore() {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { admin } = await createOrganization(server.url);
  const [letter, scrap] = [await draft(admin), await draft(admin)];
  const named = await Promise.all([1, 2, 3].map(async () => (await upload(admin, letter)).id as string));
  await upload(admin, scrap);
  await admin.delete(`/documents/${scrap.id}`);
  writeFileSync(join(server.files.incomingDir, 'cut-off'), 'x');

  const longAgo = new Date(Date.now() - 48 * 60 * 60 * 1000);
  for (const name of readdirSync(server.settings.dataDir, { recursive: true, encoding: 'utf8' })) {
    utimesSync(join(server.settings.dataDir, name), longAgo, longAgo);
  }
  return { ...server, named };
}

test('old files that no record names are removed, and young ones are left for their records to arrive', async () => {
  const { db, files, named } = await oldStore();
  writeFileSync(join(files.incomingDir, 'arriving'), 'x');
  writeFileSync(join(files.incomingDir, 'whole'), 'x');
  await files.put('young', join(files.incomingDir, 'whole'));

  expect(await sweepFiles(db, files)).toBe(1);
  const left = [];
  for await (const { key } of files.keys()) left.push(key);
  expect(left.sort()).toEqual([...named, 'young'].sort());
  expect(readdirSync(files.incomingDir)).toEqual(['arriving']);
});

test('nothing is removed while a backup runs', async () => {
  const { db, databaseUrl, files } = await oldStore();
  expect(await withSnapshot(databaseUrl, () => sweepFiles(db, files))).toBe(0);
});

test('a server started on the wrong database removes nothing', async () => {
  const { files } = await oldStore();
  const other = await startTestServer();
  onTestFinished(other.close);
  expect(await sweepFiles(other.db, files)).toBe(0);
});
