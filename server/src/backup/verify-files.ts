import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { type FileStore, MissingFileError } from '../files/file-store';
import { type Snapshot, withSnapshot } from './snapshot';

export interface FileReport {
  sound: number;
  faults: { id: string; fault: 'missing' | 'damaged' }[];
}

export function verifyFiles({
  databaseUrl,
  files,
}: {
  databaseUrl: string;
  files: FileStore;
}): Promise<FileReport> {
  return withSnapshot(databaseUrl, ({ attachments }) =>
    checkEach(attachments, async (id) => sha256Of(await files.open(id))),
  );
}

/** Compares each attachment's recorded hash with the one that `hashOf` finds. */
export async function checkEach(
  attachments: Snapshot['attachments'],
  hashOf: (id: string) => Promise<string>,
): Promise<FileReport> {
  const faults: FileReport['faults'] = [];
  for (const { id, sha256 } of attachments) {
    try {
      if ((await hashOf(id)) !== sha256) faults.push({ id, fault: 'damaged' });
    } catch (error) {
      if (!(error instanceof MissingFileError)) throw error;
      faults.push({ id, fault: 'missing' });
    }
  }
  return { sound: attachments.length - faults.length, faults };
}

export async function sha256Of(content: Readable): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of content) hash.update(chunk);
  return hash.digest('hex');
}
