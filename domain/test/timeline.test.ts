import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countReceipts, isClosed, milestonesOf, staysOf, timelineEntries, type StepView } from '../src';
import { histories, play } from './support/history';
import { pureWorld } from './support/pure-world';

const on = (day: number) => `2027-01-${String(day).padStart(2, '0')}T09:00:00.000Z`;

const step = (id: string, day: number, fields: Partial<StepView> = {}): StepView => ({
  ...{ id, documentId: 'letter', action: 'route', fromUserId: 'clerk', fromOrgId: 'home', fromName: 'Clerk' },
  ...{ toType: 'user', toId: id, toName: id, note: null, deadline: null, at: on(day), readAt: null },
  ...fields,
});
const sentTo = (toId: string) => ({ toType: 'org', toId, handOff: 'sent', progress: 'delivered' }) as const;
const cameFrom = (fromOrgId: string) =>
  ({ ...sentTo('home'), fromOrgId, fromUserId: null, handOff: 'received' }) as const;
const endsOf = (...steps: StepView[]) =>
  Object.fromEntries([...staysOf(steps)].map(([id, stay]) => [id, stay.until]));

test('the recipients of one route are one entry, with copies last', () => {
  const entries = timelineEntries([
    step('copy', 1, { groupId: 'g', copy: true }),
    step('finance', 1, { groupId: 'g', readAt: on(2) }),
    step('approval', 3, { action: 'approve' }),
  ]);
  expect(entries.map(({ legs }) => legs.map((leg) => [leg.step.id, leg.progress, leg.stay]))).toEqual([
    [
      ['finance', 'opened', { from: on(1), until: null }],
      ['copy', 'delivered', null],
    ],
    [['approval', null, null]],
  ]);
});

test('a route ends the stay of every holder at home, and of no partner', () => {
  const group = { groupId: 'g' };
  expect(
    endsOf(
      step('a', 1, group),
      step('b', 1, group),
      step('out', 1, { ...group, ...sentTo('ngo') }),
      step('c', 4),
    ),
  ).toEqual({ a: on(4), b: on(4), out: null, c: null });
});

test("a partner's stay ends when that partner hands it back, unless that is recalled", () => {
  const circular = ['ngo', 'province'].map((id) => step(id, 1, { groupId: 'g', ...sentTo(id) }));
  expect(endsOf(...circular, step('back', 5, cameFrom('ngo')))).toEqual({
    ngo: on(5),
    province: null,
    back: null,
  });
  expect(
    endsOf(
      ...circular,
      step('back', 5, { ...cameFrom('ngo'), recalled: true }),
      step('recall', 6, { ...cameFrom('ngo'), action: 'recall', recallsId: 'back' }),
    ),
  ).toEqual({ ngo: null, province: null, back: on(6) });
});

test("a recall ends the recipient's stay and begins the sender's", () => {
  expect(endsOf(step('a', 1), step('recall', 2, { action: 'recall', recallsId: 'a' }), step('b', 3))).toEqual(
    {
      a: on(2),
      recall: on(3),
      b: null,
    },
  );
});

test('a holder who left stops counting, and so does a finished document', () => {
  expect(
    endsOf(step('a', 1), step('heir', 2, { action: 'reassign' }), step('end', 9, { action: 'complete' })),
  ).toEqual({
    a: on(2),
    heir: on(9),
  });
  expect(endsOf(step('out', 1, { ...sentTo('ngo'), progress: 'completed' }))).toEqual({});
});

test('in any history, a stay is open exactly for those who hold the document', async () => {
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(histories(60), async (moves) => {
      const world = pureWorld();
      await play(world, moves);
      for (const id of world.records.keys()) {
        for (const member of world.members) {
          const seen = await world.see(member, id);
          if (!seen || seen.steps.length === 0 || isClosed(seen.document.state)) continue;
          const stays = staysOf(seen.steps);
          const staying = seen.steps
            .filter((each) => stays.get(each.id)?.until === null)
            .map((each) => (each.action === 'recall' ? each.fromUserId : each.toId));
          const holding = seen.document.holders.filter(({ progress }) => progress !== 'completed');
          expect(new Set(staying)).toEqual(new Set(holding.map((holder) => holder.id)));
          compared++;
        }
      }
    }),
    { seed: 1, numRuns: 60 },
  );
  expect(compared).toBeGreaterThan(100);
});

test('receipts are counted furthest first, without the empty points', () => {
  const progresses = ['delivered', 'received', 'recalled', 'opened', 'received', null] as const;
  expect(countReceipts(progresses.map((progress) => ({ progress })))).toEqual([
    { progress: 'received', count: 2 },
    { progress: 'opened', count: 1 },
    { progress: 'delivered', count: 1 },
    { progress: 'recalled', count: 1 },
  ]);
});

test('a document completed without approval is never shown as approved', () => {
  const reached = (...args: Parameters<typeof milestonesOf>) =>
    milestonesOf(...args).flatMap((milestone) => (milestone.reached ? [milestone.state] : []));
  expect(reached('draft', [])).toEqual(['draft']);
  expect(reached('completed', [step('a', 1)])).toEqual(['draft', 'in_circulation', 'completed']);
  expect(reached('archived', [step('a', 1, { action: 'approve' })])).toEqual([
    'draft',
    'in_circulation',
    'approved',
    'archived',
  ]);
});
