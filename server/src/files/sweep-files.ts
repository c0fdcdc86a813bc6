import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type Kysely, sql } from 'kysely';
import type { FileStore } from './file-store';

/** The advisory lock that keeps a sweep from removing files that a backup or a check is still to read. */
export const SWEEP_LOCK = 7_301_001;

// An upload is stored before its record commits, so a young file may be about to get one.
const MARGIN_MS = 24 * 60 * 60 * 1000;
const BATCH = 1000;

/** Removes cut-off uploads and the stored files that no attachment names, and returns how many of those. */
export async function sweepFiles<Tables>(db: Kysely<Tables>, files: FileStore): Promise<number> {
  // File times are the machine's, so the injected clock has no say here.
  const cutOff = new Date(Date.now() - MARGIN_MS);
  await sweepIncoming(files.incomingDir, cutOff);

  return db.connection().execute(async (connection) => {
    const lock = await sql<{ held: boolean }>`select pg_try_advisory_lock(${SWEEP_LOCK}) as held`.execute(
      connection,
    );
    if (!lock.rows[0]?.held) return 0;
    try {
      const orphans = await findOrphans(connection, files, cutOff);
      for (const key of orphans) await files.remove(key);
      return orphans.length;
    } finally {
      await sql`select pg_advisory_unlock(${SWEEP_LOCK})`.execute(connection);
    }
  });
}

async function findOrphans<Tables>(db: Kysely<Tables>, files: FileStore, cutOff: Date): Promise<string[]> {
  const old: string[] = [];
  for await (const { key, storedAt } of files.keys()) if (storedAt < cutOff) old.push(key);

  const orphans: string[] = [];
  for (let start = 0; start < old.length; start += BATCH) {
    const keys = old.slice(start, start + BATCH);
    const { rows } = await sql<{ id: string }>`select id from attachments where id = any(${keys})`.execute(
      db,
    );
    const named = new Set(rows.map(({ id }) => id));
    orphans.push(...keys.filter((key) => !named.has(key)));
  }
  // A store that is mostly unknown points to the wrong DATABASE_URL, and its files may be all that is left.
  return orphans.length > old.length / 2 ? [] : orphans;
}

async function sweepIncoming(incomingDir: string, cutOff: Date): Promise<void> {
  for (const name of await readdir(incomingDir)) {
    const path = join(incomingDir, name);
    const stats = await stat(path).catch(() => undefined);
    if (stats && stats.mtime < cutOff) await rm(path, { force: true, recursive: true });
  }
}
