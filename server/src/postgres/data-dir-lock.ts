import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../operator-error';

/**
 * Claims a data folder, and returns the way to release it; or nothing if a living process has it.
 * The lock is a listening socket, which the system releases however its owner ends.
 */
export async function lockDataDir(dataDir: string): Promise<(() => Promise<void>) | undefined> {
  const path = join(dataDir, 'server.lock');
  const lock = createServer((visitor) => visitor.destroy()).unref();
  try {
    await once(lock.listen(path), 'listening');
  } catch (error) {
    if (errorCode(error) !== 'EADDRINUSE') {
      throw new OperatorError(
        `Cannot write in DATA_DIR (${errorCode(error)}). Check its owner and free space.`,
      );
    }
    if (await isAnswered(path)) return undefined;
    await rm(path, { force: true });
    return lockDataDir(dataDir);
  }
  return async () => void (await once(lock.close(), 'close'));
}

async function isAnswered(path: string): Promise<boolean> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return errorCode(error) !== 'ECONNREFUSED' && errorCode(error) !== 'ENOENT';
  } finally {
    socket.destroy();
  }
}
