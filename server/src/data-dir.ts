import { mkdir } from 'node:fs/promises';
import { errorCode, OperatorError } from './operator-error';

/** Makes `DATA_DIR`, or a folder in it, so that only its owner can enter. */
export async function makePrivateDir(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`Cannot make ${path} (${errorCode(error)}). Check DATA_DIR.`);
  }
}
