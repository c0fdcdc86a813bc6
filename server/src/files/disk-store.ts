import { createHash } from 'node:crypto';
import { chmod, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode } from '../operator-error';
import { type FileStore, isFileKey, MissingFileError } from './file-store';
import { flush } from './flush';

export function createDiskStore(root: string, incomingDir: string): FileStore {
  const flushedShelves = new Set<string>();

  function pathOf(key: string): string {
    if (!isFileKey(key)) throw new Error('A file key must be an attachment id');
    // 256 shelves keep folders small, whatever the ids look like.
    return join(root, createHash('sha256').update(key).digest('hex').slice(0, 2), key);
  }

  async function prepareShelf(shelf: string): Promise<void> {
    const created = await mkdir(shelf, { recursive: true, mode: 0o700 });
    if (!created && flushedShelves.has(shelf)) return;
    await Promise.all([flush(root), flush(dirname(root))]);
    flushedShelves.add(shelf);
  }

  return {
    incomingDir,

    async put(key, localPath) {
      const path = pathOf(key);
      await chmod(localPath, 0o600);
      await Promise.all([flush(localPath), prepareShelf(dirname(path))]);
      await rename(localPath, path);
      await flush(dirname(path));
    },

    async open(key) {
      try {
        return (await open(pathOf(key))).createReadStream();
      } catch (error) {
        throw errorCode(error) === 'ENOENT' ? new MissingFileError(key) : error;
      }
    },

    remove: (key) => rm(pathOf(key), { force: true }),

    async *keys() {
      for (const shelf of await readdir(root, { withFileTypes: true })) {
        if (!shelf.isDirectory() || shelf.name.length !== 2) continue;
        const keys = (await readdir(join(root, shelf.name))).filter(isFileKey);
        const found = keys.map((key) =>
          stat(pathOf(key)).then(
            ({ mtime }) => [{ key, storedAt: mtime }],
            () => [],
          ),
        );
        yield* (await Promise.all(found)).flat();
      }
    },

    close() {},
  };
}
