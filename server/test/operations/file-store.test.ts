import { randomBytes } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { MissingFileError } from '../../src/files/file-store';
import { openFileStore } from '../../src/files/open-file-store';
import { readSettings } from '../../src/settings';
import { startS3, withoutS3 } from '../support/s3';
import { tempDir } from '../support/temp-dir';

function behavesAsAStore(env: () => Record<string, string>) {
  test('a file comes back whole, is listed, and is gone once removed', async () => {
    const files = await openFileStore(readSettings({ DATA_DIR: tempDir(), ...env() }));
    onTestFinished(files.close);
    const listed = async () => {
      const keys = [];
      for await (const { key } of files.keys()) keys.push(key);
      return keys;
    };
    const bytes = randomBytes(3_000_000);
    await writeFile(join(files.incomingDir, 'upload'), bytes);

    await files.put('a-Key_1', join(files.incomingDir, 'upload'));
    expect(bytes.equals(await buffer(await files.open('a-Key_1')))).toBe(true);
    expect(await readdir(files.incomingDir)).toEqual([]);
    expect(await listed()).toEqual(['a-Key_1']);

    await files.remove('a-Key_1');
    await expect(files.open('a-Key_1')).rejects.toThrow(MissingFileError);
    expect(await listed()).toEqual([]);
  });
}

describe('on disk', () => behavesAsAStore(() => ({})));

describe.skipIf(withoutS3)('in S3', () => {
  let s3;
  beforeAll(async () => void (s3 = await startS3()));
  afterAll(() => s3?.stop());

  behavesAsAStore(() => s3.env);

  test.each([{ S3_SECRET_ACCESS_KEY: 'wrong' }, { S3_BUCKET: 'absent' }])(
    '%o is refused at the start',
    async (wrong) => {
      const settings = readSettings({ DATA_DIR: tempDir(), ...s3.env, ...wrong });
      await expect(openFileStore(settings)).rejects.toThrow(/Cannot open the bucket/);
    },
  );
});
