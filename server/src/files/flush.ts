import { open } from 'node:fs/promises';
import { Semaphore } from 'async-mutex';

// A flush holds one of Node's four threads until the disk is done, and every other call needs those too.
const turns = new Semaphore(2);

/** Forces a file's bytes, or a folder's list of names, onto the disk. */
export async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await turns.runExclusive(() => handle.sync());
  } finally {
    await handle.close();
  }
}
