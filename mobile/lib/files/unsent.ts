// Picked files and scans that the server does not have yet. They outlive a restart.
import {
  allowedExtension,
  allowedFileTypes,
  fileCountRefusal,
  fileRefusal,
  fileTypeNotAllowed,
} from '@docflow/domain';
import { newKey } from '../api/new-key';
import type { Kept } from '../storage/kept-values';
import type { Subject } from '../sync/actions';
import { device } from '../sync/device';
import type { PickedFile } from './pickers';
import { shelf } from './shelf';
import type { Folder } from './shelf-types';

export interface UnsentFile {
  /** Also its upload's idempotency key. */
  id: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  pickedAt: number;
  /** A form has no document or task to upload to yet. */
  target: Subject | { type: 'form'; id: string };
}

// One kept value a file, so that two browser tabs never overwrite each other's.
const PREFIX = 'unsent file ';

export const myFolder = (area: Folder['area']): Folder => ({ owner: device.signedIn().owner, area });

export const unsentIn = (kept: Kept, targetId?: string): UnsentFile[] =>
  Object.entries(kept)
    .flatMap(([name, value]) => (name.startsWith(PREFIX) && value ? [value as UnsentFile] : []))
    .filter(({ target }) => targetId === undefined || target.id === targetId)
    .sort((a, b) => a.pickedAt - b.pickedAt);

export const unsentFiles = (targetId?: string): UnsentFile[] =>
  unsentIn(device.stores.kept.getState(), targetId);

export const recordUnsent = (file: UnsentFile): Promise<void> => device.kept.set(PREFIX + file.id, file);

export const forgetUnsent = ({ id }: UnsentFile): Promise<void> => device.kept.set(PREFIX + id, undefined);

/** Keeps a picked file, or throws the refusal that the server would give it. */
export async function keepPicked(
  { uri, fileName }: PickedFile,
  target: UnsentFile['target'],
  attached: number,
): Promise<UnsentFile> {
  try {
    const sizeBytes = await shelf.measurePicked(uri);
    const others = unsentFiles(target.id);
    const extension = allowedExtension(fileName);
    const refusal = fileRefusal({ fileName, sizeBytes }) ?? fileCountRefusal(attached + others.length);
    if (refusal || !extension) throw refusal ?? fileTypeNotAllowed();
    const pickedAt = Math.max(Date.now(), ...others.map((other) => other.pickedAt + 1));
    const file = {
      id: newKey(),
      fileName,
      mimeType: allowedFileTypes[extension],
      sizeBytes,
      pickedAt,
      target,
    };
    await shelf.keepPicked(uri, myFolder('unsent'), file.id);
    await recordUnsent(file);
    return file;
  } finally {
    shelf.dropPicked(uri);
  }
}
