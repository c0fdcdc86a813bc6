import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { idempotencyKeyField } from '@docflow/domain';
import { expect, test } from 'vitest';
import { keySeries } from '../../lib/api/key-series';

const run = (bytes: Parameters<typeof keySeries>[0] = randomBytes) =>
  Array.from({ length: 200 }, keySeries(bytes));

test('keys never repeat, within a run of the app or across runs', () => {
  expect(new Set([run(), run(), run()].flat()).size).toBe(600);
});

test('a key is fit for the API and for a file name, and costs a queue under three bytes', () => {
  const keys = run((count) => Buffer.alloc(count, Buffer.from('+/+/', 'base64')));
  for (const key of keys) expect(idempotencyKeyField.parse(key)).toMatch(/^[\w-]+$/);
  expect(gzipSync(JSON.stringify(run())).length).toBeLessThan(600);
});
