import { documentSearchText, foldText, type InboxFilters } from '@docflow/domain';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { expectListsToMatchViews } from '../support/lists';
import {
  createOffice,
  createOrganization,
  draft,
  route,
  toDepartment,
  toUser,
  type Office,
} from '../support/office';
import { act } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
let office: Office;
const ids: string[] = [];

// More than the server reads one by one, so that it walks its indexes. "Late" is too new to be in its sample.
const DOCUMENTS = 2_520;
const titleOf = (n: number) =>
  [n % 2 ? 'Đề nghị' : 'Budget', n % 97 ? 'plan' : '予算', n >= 2_040 ? 'late' : '', `#${n}`].join(' ');

beforeAll(async () => {
  server.clock.set('2027-01-06T09:00:00Z');
  office = await createOffice(server.url);
  const { clerk, manager, finance } = office;
  async function circulate(n: number) {
    const deadline = n % 4 ? `2027-01-0${5 + (n % 4)}` : null;
    const document = await draft(clerk, {
      title: titleOf(n),
      priority: n % 5 ? 'normal' : 'urgent',
      deadline,
    });
    ids.push(document.id);
    server.clock.advance(1);
    if (n % 11 > 4) return;
    await route(clerk, document, [n % 3 ? toDepartment(finance) : toUser(manager)]);
    const actions = [[], ['read'], ['approve'], ['return'], ['complete', 'archive']][n % 7] ?? [];
    for (const action of actions) await act(manager, document, action);
  }
  for (let from = 0; from < DOCUMENTS; from += 60)
    await Promise.all(Array.from({ length: 60 }, (_, n) => circulate(from + n)));
}, 300_000);

const filters: InboxFilters[] = [
  { state: 'approved' },
  { state: 'in_circulation', priority: 'urgent' },
  { state: 'archived', priority: 'urgent' },
  { state: 'returned', q: 'budget' },
  { state: 'done' },
  { q: 'de nghi', priority: 'urgent' },
  { q: 'late', state: 'in_circulation' },
  { q: '算' },
  { q: '#7' },
  { q: 'qq' },
];

test('lists that walk their indexes equal the domain’s', { timeout: 300_000 }, () =>
  expectListsToMatchViews(office.clerk, { ids, filters, today: '2027-01-06', limit: 70 }),
);

test('a search of the register finds the lines that hold its text, in their order', async () => {
  const lines = await office.clerk.all('/register?limit=200');
  for (const q of ['budget', 'late', '予', 'n #10', 'qq']) {
    const expected = lines.filter(({ title }) => foldText(title).includes(q));
    expect(await office.clerk.all(`/register?limit=70&q=${encodeURIComponent(q)}`), q).toEqual(expected);
  }
});

test('any part of a title finds it, whatever its length and letters', async () => {
  const letter = fc.constantFrom(..."ab'\\:*&|!()%_ <-é算😀");
  const titles = fc.sample(fc.string({ unit: letter, minLength: 8, maxLength: 20 }), { seed: 1, numRuns: 3 });
  // Too few to look common, so that the index answers.
  const { admin } = await createOrganization(server.url);
  const made = await Promise.all(titles.map((title) => draft(admin, { title: `No ${title}` })));
  for (const letters of titles.map((title) => [...title]))
    for (const length of [1, 2, 5, 6, 7, 12, 13])
      for (const q of [letters.slice(0, length).join(''), letters.slice(-length).join('')]) {
        const found = await admin.all(`/inbox?q=${encodeURIComponent(q)}`);
        const holding = made.filter((document) => documentSearchText(document).includes(foldText(q)));
        expect(found.map(({ id }) => id).sort(), q).toEqual(holding.map(({ id }) => id).sort());
      }
});
