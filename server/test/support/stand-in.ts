// The app tests' server: the real routes on an in-memory database, as a child process that reports its address.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { buildApp } from '../../src/app';
import { columnParsers, databaseOver } from '../../src/db/connect';
import { migrate } from '../../src/db/migrate';
import { openFileStore } from '../../src/files/open-file-store';
import { createLog } from '../../src/log';
import { readSettings } from '../../src/settings';

/** PGlite has one connection, so callers take turns. */
function poolOver(pglite: PGlite): PostgresPool {
  async function query(text: string, values: unknown[]) {
    // Only a statement with no parameters may be several in one, as with the real driver.
    const result =
      values.length > 0 ? await pglite.query(text, [...values]) : (await pglite.exec(text)).at(-1);
    return { command: 'UPDATE', rowCount: result?.affectedRows ?? 0, rows: result?.rows ?? [] };
  }
  let turn = Promise.resolve();
  return {
    async connect() {
      const before = turn;
      let release = () => {};
      turn = new Promise((resolve) => (release = resolve));
      await before;
      return { query, release } as PostgresPoolClient;
    },
    end: () => pglite.close(),
  } as PostgresPool;
}

const dataDir = await mkdtemp(join(tmpdir(), 'docflow-stand-in-'));
const settings = readSettings({ DATA_DIR: dataDir });
const db = databaseOver(poolOver(await PGlite.create({ parsers: columnParsers })));
await migrate(db);
const files = await openFileStore(settings);
const app = await buildApp({ db, files, settings, log: createLog('error'), clock: () => new Date() });

process.once(
  'disconnect',
  () => void rm(dataDir, { recursive: true, force: true }).then(() => process.exit()),
);
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
