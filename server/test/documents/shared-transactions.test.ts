import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  comment,
  createOffice,
  createOrganization,
  draft,
  link,
  route,
  toOrg,
  toUser,
} from '../support/office';
import { act, actionsOf, show } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
const times = <Item>(length: number, make: (n: number) => Item) =>
  Promise.all(Array.from({ length }, (_, n) => make(n)));
const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status);
const commentOn = ({ id }: { id: string }, text: string) => ({ parentType: 'document', parentId: id, text });

/** Holds all writes back until these have begun, so that they wait together. */
async function together<Result>(begin: () => Promise<Result>) {
  const { begun } = await server.db.transaction().execute(async (gate) => {
    await sql`select pg_advisory_xact_lock(1, 1)`.execute(gate);
    const begun = begin();
    const waiting = sql`select from pg_locks where not granted
      and database = (select oid from pg_database where datname = current_database())`;
    await expect
      .poll(async () => (await waiting.execute(gate)).rows.length, { timeout: 60_000 })
      .toBeGreaterThan(2);
    return { begun };
  });
  return begun;
}

async function officeWithLetter() {
  const office = await createOffice(server.url);
  const letter = await route(office.clerk, await draft(office.clerk), [toUser(office.manager)]);
  return { ...office, letter };
}

test('writes that wait together commit together, and each is judged and answered as its own caller', async () => {
  const offices = await times(3, officeWithLetter);
  const calls = offices.flatMap(({ manager, clerk, letter }, at) => {
    const foreign = offices[(at + 1) % 3]!.letter;
    return Array.from({ length: 4 }, () => [
      { by: manager, body: commentOn(letter, `Office ${at}`), status: 201 },
      { by: clerk, body: commentOn(letter, 'No longer held'), status: 409 },
      { by: manager, body: commentOn(foreign, 'Not ours'), status: 404 },
      { by: manager, body: commentOn(letter, ''), status: 422 },
    ]).flat();
  });
  const replies = await together(() =>
    Promise.all(calls.map(({ by, body }) => by.send('POST', '/comments', body))),
  );
  expect(statusesOf(replies)).toEqual(statusesOf(calls));
  for (const [at, { manager, letter }] of offices.entries())
    expect(await manager.all(`/comments?parentType=document&parentId=${letter.id}`)).toMatchObject(
      Array(4).fill({ text: `Office ${at}`, authorId: manager.id }),
    );
  const { rows } = await sql`select distinct xmin::text from comments`.execute(server.db);
  expect(rows.length).toBeLessThan(12);
});

test('a write that fails takes no other with it, and none is applied twice', async () => {
  const { manager, letter } = await officeWithLetter();
  await sql`alter table comments add constraint broken check (data ->> 'text' <> 'Breaks')`.execute(
    server.db,
  );
  const texts = Array.from({ length: 20 }, (_, n) => (n % 7 === 6 ? 'Breaks' : `Fine ${n}`));
  const replies = await together(() =>
    Promise.all(texts.map((text) => manager.send('POST', '/comments', commentOn(letter, text)))),
  );
  expect(statusesOf(replies)).toEqual(texts.map((text) => (text === 'Breaks' ? 500 : 201)));
  const stored = await manager.all(`/comments?parentType=document&parentId=${letter.id}`);
  expect(stored.map(({ text }) => text).sort()).toEqual(texts.filter((text) => text !== 'Breaks').sort());
});

test('repeats that wait together are applied once, and all get the changed record', async () => {
  const { manager, letter } = await officeWithLetter();
  const replies = await together(() =>
    times(12, () =>
      manager.send('POST', `/documents/${letter.id}/approve`, {}, { 'idempotency-key': 'once' }),
    ),
  );
  expect(replies).toMatchObject(Array(12).fill({ status: 200, body: { state: 'approved' } }));
  expect(await actionsOf(manager, letter)).toEqual(['route', 'approve']);
});

test('a long queue takes incoming numbers in its order, with no gap for a refusal', async () => {
  const [{ admin: sender, ...ministry }, ngo] = await times(2, () => createOrganization(server.url));
  await link({ admin: sender, ...ministry }, ngo!);
  const letters = await times(60, async () => route(sender, await draft(sender), [toOrg(ngo!)]));
  const actions = letters.flatMap(({ id }) =>
    ['archive', 'receive'].map((name) => ({
      key: `${name} ${id}`,
      method: 'POST',
      path: `/documents/${id}/${name}`,
    })),
  );
  const { results } = await ngo!.admin.post('/sync', { actions });
  expect(statusesOf(results)).toEqual(letters.flatMap(() => [409, 200]));
  const numbers = await Promise.all(
    letters.map(async (letter) => (await show(ngo!.admin, letter)).incomingNo),
  );
  expect(numbers.map((number) => Number(number.slice(-5)))).toEqual(letters.map((_, n) => n + 1));
});

test("a holder's first comment resends the document to its sender alone, who can no longer recall it", async () => {
  const { clerk, manager, letter } = await officeWithLetter();
  const [sender, holder] = await Promise.all([clerk, manager].map((person) => person.post('/sync', {})));
  expect(sender.documents[0].steps).toMatchObject([{ recallable: true }]);
  await comment(manager, letter, 'Noted');
  const [step] = (await clerk.post('/sync', { cursor: sender.cursor })).documents[0].steps;
  expect(step).not.toHaveProperty('recallable');
  const pulled = await manager.post('/sync', { cursor: holder.cursor });
  expect([pulled.documents, pulled.comments]).toMatchObject([undefined, [{ text: 'Noted' }]]);
  await act(manager, letter, 'approve');
  expect((await manager.post('/sync', { cursor: pulled.cursor })).documents).toHaveLength(1);
});

test('what one queue returns is listed in the order of the queue, newest first', async () => {
  const { clerk, manager } = await createOffice(server.url);
  const letters = await times(8, async () => route(clerk, await draft(clerk), [toUser(manager)]));
  const actions = letters.flatMap(({ id }) =>
    ['read', 'return'].map((name) => ({
      key: `${name} ${id}`,
      method: 'POST',
      path: `/documents/${id}/${name}`,
    })),
  );
  await manager.post('/sync', { actions });
  const newestFirst = letters.toReversed();
  expect(await manager.all('/inbox?tab=sent')).toMatchObject(newestFirst.map(({ id }) => ({ id })));
  expect(await clerk.all('/inbox')).toMatchObject(newestFirst.map(({ id }) => ({ id })));
  expect(await clerk.all('/notifications')).toMatchObject(newestFirst.map(({ id }) => ({ refId: id })));
});
