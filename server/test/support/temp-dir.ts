import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** A folder that only this user can enter, removed when the test ends. */
export function tempDir() {
  const dir = mkdtempSync(join(tmpdir(), 'docflow-'));
  onTestFinished(() => rm(dir, { recursive: true, force: true }));
  return dir;
}
