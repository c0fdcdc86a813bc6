import { pulledDocuments } from '@docflow/domain';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { restartSync } from '../../src/sync/epoch';
import {
  comment,
  createOffice,
  createOrganization,
  draft,
  route,
  toDepartment,
  toUser,
  type Client,
  type Office,
} from '../support/office';
import { act, actionsOf, stepsOf } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
let office: Office;
beforeAll(async () => void (office = await createOffice(server.url)));

async function catchUp(person: Client, cursor?: string) {
  const pages = [await person.post('/sync', { cursor })];
  while (pages.at(-1).more) pages.push(await person.post('/sync', { cursor: pages.at(-1).cursor }));
  const all = (part: string) => pages.flatMap((page) => page[part] ?? []);
  return {
    pages,
    cursor: pages.at(-1).cursor as string,
    ids: pages.flatMap(pulledDocuments).map(({ document }) => document.id),
    comments: all('comments'),
    dropped: all('dropDocuments'),
  };
}
const sentTo = async (recipient: object) => route(office.clerk, await draft(office.clerk), [recipient]);

describe('replay', () => {
  test('runs in order, each action with the status of the direct call, and a refusal stops nothing', async () => {
    const { manager } = office;
    const document = await sentTo(toUser(manager));
    const { cursor } = await catchUp(manager);
    const call = (key: string, action: string, body?: object) => ({
      key,
      method: 'POST',
      path: `/documents/${document.id}/${action}`,
      body,
    });
    const actions = [
      call('a', 'read'),
      call('b', 'archive'),
      call('c', 'route', { recipients: [toUser(manager)] }),
      {
        key: 'd',
        method: 'POST',
        path: '/comments',
        body: { parentType: 'document', parentId: document.id, text: 'Fine' },
      },
      call('e', 'approve', { revision: document.revision }),
      call('f', 'complete'),
    ];
    const first = await manager.post('/sync', { cursor, actions });
    expect(first.results.map((result: { status: number }) => result.status)).toEqual([
      204, 409, 422, 201, 200, 200,
    ]);
    expect(first.documents).toMatchObject([
      { document: { state: 'completed', unread: false }, comments: [{ text: 'Fine' }] },
    ]);

    const again = await manager.post('/sync', { cursor, actions: actions.slice(3) });
    expect(again.results).toEqual(first.results.slice(3));
    expect(again.documents[0].comments).toHaveLength(1);
    expect(await actionsOf(manager, document)).toEqual(['route', 'approve', 'complete']);
  });

  test('shares its keys with direct calls, and refuses a key on a different call', async () => {
    const { manager } = office;
    const document = await sentTo(toUser(manager));
    const path = `/documents/${document.id}/approve`;
    await manager.send(
      'POST',
      path,
      { note: 'Yes', revision: document.revision },
      { 'idempotency-key': 'shared' },
    );
    const actions = [{ revision: document.revision, note: 'Yes' }, { note: 'No' }].map((body) => ({
      key: 'shared',
      method: 'POST',
      path,
      body,
    }));
    expect((await manager.post('/sync', { actions })).results).toMatchObject([
      { status: 200 },
      { status: 422 },
    ]);
  });

  test('ends at a server failure, leaving the rest without a result', async () => {
    const { manager } = office;
    const document = await sentTo(toUser(manager));
    await sql`alter table comments add constraint broken check (data ->> 'text' <> 'Breaks')`.execute(
      server.db,
    );
    const actions = ['One', 'Breaks', 'Three'].map((text) => ({
      key: text,
      method: 'POST',
      path: '/comments',
      body: { parentType: 'document', parentId: document.id, text },
    }));
    expect((await manager.post('/sync', { actions })).results).toMatchObject([
      { status: 201 },
      { status: 500 },
    ]);
    await sql`alter table comments drop constraint broken`.execute(server.db);
    await manager.post('/sync', { actions });
    expect(
      (await manager.all(`/comments?parentType=document&parentId=${document.id}&limit=1`)).map(
        ({ text }) => text,
      ),
    ).toEqual(['One', 'Breaks', 'Three']);
  });

  test('refuses more than 500 actions, naming the limit', async () => {
    const reply = await office.staff.send('POST', '/sync', {
      actions: Array(501).fill({ key: 'k', method: 'POST', path: '/comments' }),
    });
    expect(reply).toMatchObject({ status: 422, body: { message: 'A sync request has at most 500 actions' } });
  });
});

describe('pull', () => {
  test('when idle is under 500 bytes, and a new comment comes by itself', async () => {
    const document = await sentTo(toDepartment(office.finance));
    await act(office.staff, document, 'receive');
    const { cursor } = await catchUp(office.manager);
    expect(JSON.stringify(await office.manager.post('/sync', { cursor })).length).toBeLessThan(500);
    await comment(office.staff, document, 'A thought');
    expect(await catchUp(office.manager, cursor)).toMatchObject({
      ids: [],
      comments: [{ text: 'A thought' }],
    });
  });

  test('names a deleted draft and a recalled delivery for dropping', async () => {
    const { clerk, manager } = office;
    const [scrap, recalled] = [await draft(clerk), await sentTo(toUser(manager))];
    const [clerks, managers] = [await catchUp(clerk), await catchUp(manager)];
    await clerk.delete(`/documents/${scrap.id}`);
    await act(clerk, recalled, 'recall', { stepId: (await stepsOf(clerk, recalled))[0].id });
    expect([
      (await catchUp(clerk, clerks.cursor)).dropped,
      (await catchUp(manager, managers.cursor)).dropped,
    ]).toEqual([[scrap.id], [recalled.id]]);
  });

  test('delivers a transaction that commits after a later one and a pull', async () => {
    const { manager } = office;
    const early = await sentTo(toUser(manager));
    let { cursor } = await catchUp(manager);
    await server.db.transaction().execute(async (open) => {
      await sql`insert into feed (audience, subject) values (${manager.id}, ${`d${early.id}`})`.execute(open);
      const later = await sentTo(toUser(manager));
      const pulled = await catchUp(manager, cursor);
      expect(pulled.ids).toEqual([later.id]);
      cursor = pulled.cursor;
    });
    expect((await catchUp(manager, cursor)).ids).toEqual([early.id]);
  });

  test('pages a first sync and a long absence, losing nothing that changes between the pages', async () => {
    const { admin } = await createOrganization(server.url);
    const { cursor } = await catchUp(admin);
    const made = await Promise.all(Array.from({ length: 520 }, () => draft(admin)));
    const firstPages = [await admin.post('/sync', {}), await admin.post('/sync', { cursor })];
    expect(firstPages).toMatchObject([
      { reset: true, total: 520, more: true, documents: { length: 50 } },
      { more: true, documentTable: { count: 500 } },
    ]);
    const meanwhile = await draft(admin, { deadline: '2999-01-01' });
    for (const first of firstPages) {
      const ids = [
        ...pulledDocuments(first).map(({ document }) => document.id),
        ...(await catchUp(admin, first.cursor)).ids,
      ];
      expect(ids.sort()).toEqual([...made, meanwhile].map(({ id }) => id).sort());
    }
  });

  test("starts afresh on a move, bringing the new department's documents and no news of the old one's", async () => {
    const mover = await office.hire('staff', office.records);
    const waiting = await sentTo(toDepartment(office.finance));
    const before = await catchUp(mover);
    await office.admin.patch(`/users/${mover.id}`, { departmentId: office.finance });
    const after = await catchUp(mover, before.cursor);
    expect(after.pages[0]).toMatchObject({ reset: true, me: { departmentId: office.finance } });
    expect(after.ids).toContain(waiting.id);
    await sentTo(toDepartment(office.records));
    expect(await catchUp(mover, after.cursor)).toMatchObject({ ids: [], dropped: [] });
  });

  test("starts afresh for a damaged cursor, another user's, or one from before a restore", async () => {
    const { cursor } = await catchUp(office.staff);
    const resets = async (person: Client, text: string) =>
      (await person.post('/sync', { cursor: text })).reset === true;
    expect([
      await resets(office.staff, cursor),
      await resets(office.staff, `x${cursor}`),
      await resets(office.manager, cursor),
    ]).toEqual([false, true, true]);
    await restartSync(server.db);
    expect(await resets(office.staff, cursor)).toBe(true);
  });

  test('continues over a restart of PostgreSQL, unless that lost transactions which the device had seen', async () => {
    const { cursor } = await catchUp(office.staff);
    await sql`delete from running_era; select begin_era()`.execute(server.db);
    expect((await office.staff.post('/sync', { cursor })).reset).toBeUndefined();
    await sql`update eras set first_xid = '3' where seq = (select max(seq) from eras)`.execute(server.db);
    expect((await office.staff.post('/sync', { cursor })).reset).toBe(true);
  });
});

test('a waiting device is answered when something arrives for it', async () => {
  const { cursor } = await catchUp(office.staff);
  let answer: unknown;
  const waiting = office.staff.post('/sync/wait', { cursor }).then((body) => (answer = body));
  await sentTo(toUser(office.manager));
  await catchUp(office.manager);
  expect(answer).toBeUndefined();
  await sentTo(toUser(office.staff));
  expect(await waiting).toEqual({ changed: true });
});
