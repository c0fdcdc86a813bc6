import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { migrate, migrations } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { restartSync } from '../sync/epoch';
import type { Holdings } from './create-backup';
import { DUMP, FILES, MANIFEST, type Manifest, manifestSchema } from './manifest';
import { runPostgresTool } from './postgres-tool';
import { sha256Of } from './verify-files';

export interface CheckedBackup {
  folder: string;
  manifest: Manifest;
}

/** Reads a backup through, so that a damaged one is refused before anything is overwritten. */
export async function checkBackup(folder: string): Promise<CheckedBackup> {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(`${folder} is not a backup that this version can read.`);
    });
  if (manifest.migrations.some((name) => !(name in migrations))) {
    throw new OperatorError('This backup was made by a newer version. Upgrade docflow, then restore it.');
  }

  const entries = manifest.files.map(({ id, sha256 }) => ({ name: join(FILES, id), sha256 }));
  for (const { name, sha256 } of [{ name: DUMP, sha256: manifest.dumpSha256 }, ...entries]) {
    const found = await sha256Of(createReadStream(join(folder, name))).catch(() => undefined);
    if (found !== sha256)
      throw new OperatorError(`The backup's ${name} is missing or damaged. Nothing was changed.`);
  }
  return { folder, manifest };
}

export async function restoreBackup(
  target: Holdings,
  { folder, manifest }: CheckedBackup,
  { replace }: { replace: boolean },
): Promise<void> {
  const { db, files } = target;
  const { rows } = await sql<{ occupied: boolean; listeners: boolean }>`
    select exists (select from pg_tables where schemaname = 'public') as occupied,
           exists (select from pg_stat_activity
                   where datname = current_database() and query ilike 'listen %') as listeners`.execute(db);
  if (rows[0]?.listeners) throw new OperatorError('A server is running on this database. Stop it first.');
  if (rows[0]?.occupied && !replace) {
    throw new OperatorError(
      'There is data here already. Add --replace to overwrite it, or restore into an empty DATA_DIR.',
    );
  }

  // Files go first and the database is replaced in one transaction, so a failure leaves the old data whole.
  for (const { id } of manifest.files) {
    const incoming = join(files.incomingDir, randomUUID());
    await copyFile(join(folder, FILES, id), incoming);
    await files.put(id, incoming);
  }
  await runPostgresTool(target, 'psql', [
    ...['--no-psqlrc', '--quiet', '--single-transaction', '--set', 'ON_ERROR_STOP=1'],
    ...['--command', 'drop schema public cascade; create schema public'],
    ...['--file', join(folder, DUMP)],
  ]);
  await migrate(db);
  await restartSync(db);
  await sql`analyze`.execute(db);
}
