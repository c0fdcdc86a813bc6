import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromDocumentTable, toDocumentTable, type DocumentBundle } from '../src';

const party = fc.record(
  { id: fc.string(), deadline: fc.option(fc.constant('2030-01-01')), progress: fc.string() },
  { requiredKeys: ['id'], noNullPrototype: true },
);
const entries = fc.array(
  fc.record(
    {
      note: fc.option(fc.string()),
      copy: fc.constant(true),
      at: fc.option(
        fc
          .oneof(
            fc.date({ noInvalidDate: true }),
            fc.date({ noInvalidDate: true, min: new Date('0001'), max: new Date('9999') }),
          )
          .map((date) => date.toISOString()),
      ),
      toName: fc.constantFrom('Finance', '2027-01-06', '2027-02-30T00:00:00.000Z', null),
      actedAt: fc.option(fc.string(), { nil: undefined }),
    },
    { requiredKeys: [] },
  ),
  { maxLength: 4 },
);
const bundle = fc
  .record(
    {
      document: fc.record({
        id: fc.string(),
        state: fc.constant('draft'),
        revision: fc.nat(2),
        returnTo: fc.option(party),
        holders: fc.array(party, { maxLength: 2 }),
        holderNames: fc.array(fc.string(), { maxLength: 2 }),
      }),
      steps: entries,
      comments: entries,
      olderComments: fc.constant(true),
    },
    { requiredKeys: ['document', 'steps', 'comments'] },
  )
  .map(({ steps, comments, ...rest }) => ({
    ...rest,
    steps: steps.map((step) => ({ ...step, documentId: rest.document.id })),
    comments: comments.map((comment) => ({ ...comment, parentId: rest.document.id })),
  }));

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

test('documents come out of a table as they went in, with what is missing still missing and what is null still null', () => {
  fc.assert(
    fc.property(fc.array(bundle, { maxLength: 12, size: 'max' }), fc.boolean(), (bundles, tight) => {
      const table = overTheWire(toDocumentTable(bundles as unknown as DocumentBundle[], tight));
      expect(fromDocumentTable(table)).toStrictEqual(overTheWire(bundles));
    }),
    { seed: 1, numRuns: 150 },
  );
});
