import { filesToKeep } from '@/lib/files/budget';

const MEGABYTE = 1024 * 1024;
const files = Array.from({ length: 30 }, (_, index) => ({ id: `f${index}`, sizeBytes: 25 * MEGABYTE }));
const ids = (kept: { id: string }[]) => kept.map(({ id }) => id);
const room = { freeBytes: Infinity, stored: new Set<string>(), opened: new Set<string>() };

test('a device keeps the most relevant 500 MB', () => {
  expect(filesToKeep(files, room)).toEqual(files.slice(0, 20));
});

test('a file that the user opened is the last to go', () => {
  expect(ids(filesToKeep(files, { ...room, opened: new Set(['f29']) }))).toEqual([
    'f29',
    ...ids(files.slice(0, 19)),
  ]);
});

test('a device short of room gives files up, and leaves 100 MB for the queue', () => {
  const stored = new Set(ids(files.slice(0, 4)));
  expect(ids(filesToKeep(files, { ...room, stored, freeBytes: 50 * MEGABYTE }))).toEqual(['f0', 'f1']);
});
