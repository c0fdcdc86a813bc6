import { once } from 'node:events';
import { createServer } from 'node:net';
import { buildApp } from '../app';
import { migrate } from '../db/migrate';
import { errorCode, OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { type Storage, withStorage } from './with-storage';

const GRACE_MS = 10_000;

/** Serves until Ctrl-C or SIGTERM. `prepare` runs on the migrated database, before the first request. */
export async function serve(
  settings: Settings,
  prepare?: (storage: Storage) => Promise<void>,
): Promise<void> {
  // Listeners stay on: under npm, one Ctrl-C arrives twice, and the second must not cut the stop short.
  const stopAsked = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  await checkPort(settings);

  await withStorage(settings, 'owner', async (storage) => {
    await migrate(storage.db, () =>
      console.error('Upgrading the database. A large one takes a few minutes…'),
    );
    await prepare?.(storage);
    const app = await buildApp({ ...storage, settings, clock: () => new Date() });
    try {
      await app.listen({ host: settings.host, port: settings.port });
      console.error(`Office Document Workflow is ready at ${settings.publicUrl} (Ctrl-C stops it)`);
      await stopAsked;
    } finally {
      const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      // A request that was under way leaves a keep-alive connection behind when it ends.
      const tidying = setInterval(() => app.server.closeIdleConnections(), 100);
      await app.close();
      clearTimeout(deadline);
      clearInterval(tidying);
    }
  });
}

/** Tried first, so that a taken port is reported before a database is created or migrated. */
async function checkPort({ host, port }: Settings): Promise<void> {
  const probe = createServer((visitor) => visitor.destroy());
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${errorCode(error)}). Check HOST and PORT.`,
    );
  }
  await once(probe.close(), 'close');
}
