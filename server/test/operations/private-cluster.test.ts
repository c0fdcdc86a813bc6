import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../src/log';
import { startPrivateCluster } from '../../src/postgres/private-cluster';
import { runSql } from '../support/cluster';
import { tempDir } from '../support/temp-dir';

const log = createLog('silent');

async function start(dataDir: string) {
  const cluster = await startPrivateCluster({ dataDir, log });
  onTestFinished(cluster.stop);
  return cluster;
}

test('it is durable, UTF8 and off the network, even under a long path that only its starter can enter', async () => {
  const dataDir = join(tempDir(), 'Văn phòng, “data” '.repeat(8));
  const { url } = await start(dataDir);
  const names = ['fsync', 'synchronous_commit', 'data_checksums', 'server_encoding', 'listen_addresses'];
  const rows = await runSql(url, 'select current_setting(name) as value from unnest($1::text[]) name', [
    names,
  ]);
  expect(rows.map(({ value }) => value)).toEqual(['on', 'on', 'on', 'UTF8', '']);

  await expect(runSql(url, "select 'Secret title'::int")).rejects.toThrow('Secret title');
  expect(readFileSync(join(dataDir, 'postgres.log'), 'utf8')).not.toContain('Secret title');
});

test.runIf(process.platform === 'linux')(
  'a process id left by a power cut is not mistaken for the database',
  async () => {
    const dataDir = tempDir();
    await (await startPrivateCluster({ dataDir, log })).stop();
    writeFileSync(join(dataDir, 'postgres/postmaster.pid'), `${process.pid}\n\n\n\n\n\n\nready\n`);
    expect(await runSql((await start(dataDir)).url, 'select 1 as one')).toEqual([{ one: 1 }]);
  },
);

test('a cluster of a version that is not installed is left alone, with the way to upgrade', async () => {
  const dataDir = tempDir();
  await (await startPrivateCluster({ dataDir, log })).stop();
  writeFileSync(join(dataDir, 'postgres/PG_VERSION'), '99\n');
  await expect(start(dataDir)).rejects.toThrow(/needs PostgreSQL 99.*docflow backup/);
});
