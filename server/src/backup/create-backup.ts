import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Db } from '../db/connect';
import type { FileStore } from '../files/file-store';
import { flush } from '../files/flush';
import { OperatorError } from '../operator-error';
import { DUMP, FILES, MANIFEST, type Manifest } from './manifest';
import { runPostgresTool } from './postgres-tool';
import { type Snapshot, withSnapshot } from './snapshot';
import { checkEach, type FileReport, sha256Of } from './verify-files';

export interface Holdings {
  db: Db;
  databaseUrl: string;
  files: FileStore;
}

/** Copies one moment of the database and its files. The folder gets its name only once it is whole. */
export async function createBackup(source: Holdings, folder: string): Promise<FileReport> {
  if (existsSync(folder)) throw new OperatorError(`${folder} exists already. Name a new folder.`);
  await mkdir(dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    const report = await withSnapshot(source.databaseUrl, (snapshot) => copy(source, snapshot, partial));
    await Promise.all([DUMP, FILES, MANIFEST, '.'].map((name) => flush(join(partial, name))));
    await rename(partial, folder);
    await flush(dirname(folder));
    return report;
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

async function copy(source: Holdings, snapshot: Snapshot, folder: string): Promise<FileReport> {
  const madeAt = new Date().toISOString();
  const dump = join(folder, DUMP);
  await runPostgresTool(source, 'pg_dump', [
    '--snapshot',
    snapshot.id,
    '--no-owner',
    '--no-privileges',
    '--file',
    dump,
  ]);

  // A file that is lost or damaged already is reported, and must not cost the backup of all the rest.
  const copied: Manifest['files'] = [];
  await mkdir(join(folder, FILES));
  const report = await checkEach(snapshot.attachments, async (id) => {
    const path = join(folder, FILES, id);
    await pipeline(await source.files.open(id), createWriteStream(path));
    const [sha256] = await Promise.all([sha256Of(createReadStream(path)), flush(path)]);
    copied.push({ id, sha256 });
    return sha256;
  });

  const dumpSha256 = await sha256Of(createReadStream(dump));
  const manifest: Manifest = {
    format: 1,
    madeAt,
    migrations: snapshot.migrations,
    dumpSha256,
    files: copied,
  };
  await writeFile(join(folder, MANIFEST), `${JSON.stringify(manifest, null, 2)}\n`);
  return report;
}
