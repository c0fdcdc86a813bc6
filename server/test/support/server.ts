import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../src/app';
import { connectDatabase } from '../../src/db/connect';
import { openFileStore } from '../../src/files/open-file-store';
import { createLog, type Log } from '../../src/log';
import { readSettings, type Settings } from '../../src/settings';
import { createTestDatabase } from './cluster';
import { reservePort } from './ports';

export type TestClock = ReturnType<typeof createTestClock>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Follows real time until it is set; from then on it moves only when told to. */
export function createTestClock() {
  let fixed: number | undefined;
  return Object.assign(() => new Date(fixed ?? Date.now()), {
    set(date: Date | string) {
      fixed = new Date(date).getTime();
    },
    advance(ms: number) {
      fixed = (fixed ?? Date.now()) + ms;
    },
    reset() {
      fixed = undefined;
    },
  });
}

/**
 * The real server on a loopback port, with a fresh database and file store.
 * Given `settings.databaseUrl`, it joins that database instead, as a second process would.
 */
export async function startTestServer(
  options: { settings?: Partial<Settings>; log?: Log; clock?: TestClock } = {},
) {
  const joined = options.settings?.databaseUrl;
  const database = joined ? { url: joined, drop: undefined } : await createTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'docflow-test-'));
  const { port, release } = await reservePort();
  const defaults = readSettings({
    PORT: String(options.settings?.port ?? port),
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    WEB_DIR: process.env.WEB_DIR,
  });
  const settings = { ...defaults, ...options.settings };
  const { clock = createTestClock(), log = createLog(settings.logLevel) } = options;
  const db = connectDatabase(database.url);
  const files = await openFileStore(settings);

  const app = await buildApp({ db, databaseUrl: database.url, files, settings, log, clock });
  await app.ready();
  await release();
  const url = await app.listen({ host: settings.host, port: settings.port });

  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await db.destroy();
    files.close();
    await database.drop?.();
    await rm(dataDir, { recursive: true, force: true });
  }

  return { url, app, db, databaseUrl: database.url, files, settings, clock, close };
}
