import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { connectDatabase, type Db } from '../db/connect';
import type { FileStore } from '../files/file-store';
import { openFileStore } from '../files/open-file-store';
import { createLog, type Log } from '../log';
import { errorCode, OperatorError } from '../operator-error';
import { startPrivateCluster } from '../postgres/private-cluster';
import type { Settings } from '../settings';

export interface Storage {
  db: Db;
  databaseUrl: string;
  files: FileStore;
  log: Log;
}

/**
 * Opens the database and the files for the length of a job.
 * An `owner` has the private cluster to itself and may create it; a `visitor` works beside a running server.
 */
export async function withStorage(
  settings: Settings,
  role: 'owner' | 'visitor',
  job: (storage: Storage) => Promise<void>,
): Promise<void> {
  const { dataDir } = settings;
  if (role === 'visitor' && !settings.databaseUrl && !existsSync(join(dataDir, 'postgres'))) {
    throw new OperatorError(
      `No database found in ${dataDir}. Use the server's DATA_DIR or DATABASE_URL, and its user.`,
    );
  }

  const log = createLog(settings.logLevel);
  const cluster = settings.databaseUrl
    ? { url: settings.databaseUrl, stop: async () => {} }
    : await startPrivateCluster({ dataDir, log, share: role === 'visitor' });
  const db = connectDatabase(cluster.url);
  let files: FileStore | undefined;
  try {
    await checkDatabase(db);
    files = await openFileStore(settings);
    await job({ db, databaseUrl: cluster.url, files, log });
  } finally {
    files?.close();
    await db.destroy();
    await cluster.stop();
  }
}

async function checkDatabase(db: Db): Promise<void> {
  const { rows } = await sql<{ fit: boolean }>`
    select current_setting('server_version_num')::int >= 150000 and current_setting('server_encoding') = 'UTF8' as fit`
    .execute(db)
    .catch((error: Error) => {
      throw new OperatorError(
        `Cannot reach the database (${error.message || errorCode(error)}). Check DATABASE_URL.`,
      );
    });
  if (!rows[0]?.fit)
    throw new OperatorError('DATABASE_URL must name a UTF8 database on PostgreSQL 15 or later.');
}
