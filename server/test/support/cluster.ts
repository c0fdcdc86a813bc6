import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { connectDatabase } from '../../src/db/connect';
import { migrate } from '../../src/db/migrate';
import { createLog } from '../../src/log';
import { startPrivateCluster } from '../../src/postgres/private-cluster';

const TEMPLATE = 'migrated';

/** A throwaway cluster with a migrated template. It skips syncing to disk: the crash tests run their own. */
export async function startTestCluster() {
  const dataDir = await mkdtemp(join(tmpdir(), 'docflow-cluster-'));
  const cluster = await startPrivateCluster({
    dataDir,
    log: createLog('error'),
    configuration: { fsync: 'off', full_page_writes: 'off', max_connections: '400' },
  });
  const stop = async () => {
    await cluster.stop();
    await rm(dataDir, { recursive: true, force: true });
  };
  try {
    await runSql(cluster.url, `create database ${TEMPLATE}`);
    const db = connectDatabase(withDatabase(cluster.url, TEMPLATE));
    await migrate(db).finally(() => db.destroy());
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: cluster.url, stop };
}

/** A test runner's global set-up: one cluster for all its workers, which inherit the variable. */
export async function shareTestCluster() {
  const cluster = await startTestCluster();
  process.env.TEST_CLUSTER_URL = cluster.url;
  return cluster.stop;
}

/** A database of its own, in the shared cluster or, outside a test runner, in one started for it. */
export async function createTestDatabase({ migrated = true } = {}) {
  const shared = process.env.TEST_CLUSTER_URL;
  const cluster = shared ? { url: shared, stop: undefined } : await startTestCluster();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(cluster.url, `create database ${name} template ${migrated ? TEMPLATE : 'template0'}`);
  return {
    url: withDatabase(cluster.url, name),
    drop:
      cluster.stop ?? (async () => void (await runSql(cluster.url, `drop database ${name} with (force)`))),
  };
}

export async function runSql(url: string, text: string, values: unknown[] = []) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function withDatabase(clusterUrl: string, name: string) {
  return clusterUrl.replace('///postgres?', `///${name}?`);
}
