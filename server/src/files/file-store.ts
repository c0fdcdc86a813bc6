import type { Readable } from 'node:stream';

export interface StoredFile {
  key: string;
  storedAt: Date;
}

/** The bytes of attachments, each under its attachment's id. A stored file never changes. */
export interface FileStore {
  /** Where an upload is written until it is whole. */
  readonly incomingDir: string;
  /** Moves a finished file from `incomingDir` into the store. Once this resolves, it survives a power cut. */
  put(key: string, localPath: string): Promise<void>;
  /** Rejects with `MissingFileError` if nothing is stored under the key. */
  open(key: string): Promise<Readable>;
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<StoredFile>;
  close(): void;
}

export class MissingFileError extends Error {
  override name = 'MissingFileError';

  constructor(key: string) {
    super(`No file is stored for attachment ${key}`);
  }
}

/** Whether this can be a key. Anything else in the store is not ours, and is never a path to follow. */
export function isFileKey(name: string): boolean {
  return /^[\w-]{1,100}$/.test(name);
}
