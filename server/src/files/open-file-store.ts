import { join } from 'node:path';
import { makePrivateDir } from '../data-dir';
import type { Settings } from '../settings';
import { createDiskStore } from './disk-store';
import type { FileStore } from './file-store';

export async function openFileStore({ dataDir, s3 }: Pick<Settings, 'dataDir' | 's3'>): Promise<FileStore> {
  const root = join(dataDir, 'files');
  // Inside the store's folder, so that `put` is a rename even when that folder is a disk of its own.
  const incomingDir = join(root, 'incoming');
  await makePrivateDir(incomingDir);
  if (!s3) return createDiskStore(root, incomingDir);
  const { createS3Store } = await import('./s3-store');
  return createS3Store(s3, incomingDir);
}
