import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { compactJson } from '../../lib/storage/compact-json.web';
import { decodeShard as decode, encodeShard } from '../../lib/storage/shard-text';
import type { Entry } from '../../lib/sync/cache';

const { values } = JSON.parse(readFileSync(join(import.meta.dirname, 'stored-states/0.1.0.json'), 'utf8'));
const entries: Entry[] = Object.keys(values)
  .filter((key) => /cache\/\d+$/.test(key))
  .flatMap((key) => JSON.parse(values[key]))
  .map((entry) => ({ ...entry, bundle: { ...entry.bundle, comments: [{ text: 'Đề\nnghị 📄 ]}' }] } }));

const decodeShard = (text: string) =>
  decode(text, () => expect.unreachable('A sound history was called damaged'));

test('documents and tasks come back whole, from a shard of the first release too', () => {
  expect(decodeShard(JSON.stringify(entries))).toEqual(entries);
  expect(decodeShard(encodeShard(entries))).toEqual(entries);
  expect(decodeShard(encodeShard(decodeShard(encodeShard(entries))!))).toEqual(entries);
  expect(decodeShard(encodeShard([]))).toEqual([]);
});

test("a document's history is parsed only when it is read, and once", () => {
  const text = encodeShard(entries);
  const parse = vi.spyOn(JSON, 'parse');
  const { bundle } = decodeShard(text)![0]!;
  expect(parse).toHaveBeenCalledTimes(1);
  expect(bundle.comments).toBe(bundle.comments);
  expect(parse).toHaveBeenCalledTimes(2);
  parse.mockRestore();
});

test('damage inside a history is reported when it is read, also after its shard was stored again', () => {
  const damaged = encodeShard(entries).replace('"steps":[', '"steps":?');
  const onDamage = vi.fn();
  const again = encodeShard(decode(damaged, onDamage)!);
  expect([again, onDamage.mock.calls.length]).toEqual([damaged, 0]);
  expect(decode(again, onDamage)!.filter(({ bundle }) => bundle.comments.length === 0)).toHaveLength(1);
  expect(onDamage).toHaveBeenCalledTimes(1);
});

test('a shard that is cut anywhere, or has lost a line, counts as damaged', () => {
  const text = encodeShard(entries);
  for (let end = 0; end < text.length; end++) expect(decodeShard(text.slice(0, end))).toBeUndefined();
  const lines = text.split('\n');
  for (const lost of lines.keys())
    expect(decodeShard(lines.filter((_, at) => at !== lost).join('\n'))).toBeUndefined();
});

test('a browser stores the same JSON in ASCII, unless that would take more room', () => {
  const stored = compactJson(JSON.stringify(entries));
  expect(stored).toMatch(/^[ -~]+$/);
  expect(JSON.parse(stored)).toEqual(entries);
  expect(compactJson('"Бюджет"')).toBe('"Бюджет"');
});
