import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { DocumentRecord } from '../src';
import { histories, play, type Member, type Seen } from './support/history';
import { pureWorld } from './support/pure-world';

const seed = Number(process.env.SEED ?? 1);

test('in any history nobody is stranded, no hold is taken from another organization, and nothing internal crosses', async () => {
  const done: Record<string, number> = {};
  await fc.assert(
    fc.asyncProperty(histories(60), async (moves) => {
      for (const [kind, count] of Object.entries((await play(pureWorld(), moves)).done))
        done[kind] = (done[kind] ?? 0) + count;
    }),
    { seed, numRuns: Number(process.env.RUNS ?? 150) },
  );
  for (const kind of [
    'route',
    'sendBack',
    'return',
    'recall',
    'approve',
    'complete',
    'archive',
    'toggleActive',
    'move',
  ])
    expect(done[kind], `${kind} went through`).toBeGreaterThan(2);
});

const leaks: Record<string, (seen: Seen, record: DocumentRecord, viewer: Member) => void> = {
  "a partner's internal note": (seen, record) => {
    seen.document.title += record.steps.findLast((step) => step.note?.startsWith('internal'))?.note ?? '';
  },
  'a file that was not ticked': (seen, record) => {
    seen.document.title += record.files.map((file) => file.id).join();
  },
  'the other recipients of a circular': (seen, record) => {
    seen.document.participantOrgIds = record.custodies.map((custody) => custody.orgId);
  },
  "an updatedAt moved by a partner's work": (seen, record) => {
    seen.document.updatedAt = record.custodies
      .map((custody) => custody.updatedAt)
      .sort()
      .at(-1)!;
  },
};

test.each(Object.keys(leaks))('the histories catch a planted leak: %s', async (name) => {
  const result = await fc.check(
    fc.asyncProperty(histories(60), async (moves) => {
      const world = pureWorld();
      const see = world.see;
      world.see = async (viewer, id) => {
        const seen = await see(viewer, id);
        if (seen) leaks[name]!(seen, world.records.get(id)!, viewer);
        return seen;
      };
      await play(world, moves);
    }),
    { seed, numRuns: 150, endOnFailure: true },
  );
  expect(String(result.errorInstance)).toContain('a leak');
});
