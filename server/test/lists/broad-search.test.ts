import { listDocuments } from '@docflow/domain';
import { beforeAll, expect, test } from 'vitest';
import { many } from '../support/many';
import { createOffice, draft, route, toUser, type Office } from '../support/office';
import { act } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
let office: Office;
const views: any[] = [];

// The clerk may read too many documents to look each up, so a common word makes the server walk both indexes.
const FILLER = 2_400;
const MATCHES = 260;

beforeAll(async () => {
  server.clock.set('2027-01-06T09:00:00Z');
  office = await createOffice(server.url);
  const { clerk, manager } = office;
  const ids: string[] = [];
  for (let n = 0; n < MATCHES; n++) {
    server.clock.advance(1);
    const deadline = n % 3 ? `2027-01-0${6 + (n % 3)}` : null;
    const document = await draft(clerk, { title: n % 2 ? 'Budget plan' : 'Budget', deadline });
    ids.push(document.id);
    await route(clerk, document, [toUser(manager)]);
    // No "plan" is both waiting and read, so nothing there makes up for a second walk that stops short.
    if (n % 5 > 0) continue;
    await act(manager, document, 'return');
    if (n % 2 === 0) await act(clerk, document, 'read');
  }
  await many(FILLER, () => draft(clerk, { title: 'Other' }));
  for (const id of ids) views.push(await clerk.get(`/documents/${id}`));
}, 300_000);

// Only pages of 50 and 200 use all that the server reads for them.
test.each([
  ['budget', 50, ['unread', 'read', 'other']],
  ['budget', 200, ['unread', 'read', 'other']],
  ['plan', 50, ['unread', 'other']],
])('a search for %s in pages of %i mixes %j rows as the domain does', async (q, limit, kinds) => {
  const expected = listDocuments(views, 'documents', { q }, '2027-01-06');
  const kindOf = ({ waiting, unread }: any) => (waiting ? (unread ? 'unread' : 'read') : 'other');
  expect(new Set(expected.slice(0, limit).map(kindOf))).toEqual(new Set(kinds));
  const rows = await office.clerk.all(`/inbox?q=${q}&limit=${limit}`);
  expect(rows.map(({ id }: any) => id)).toEqual(expected.map(({ id }) => id));
});
