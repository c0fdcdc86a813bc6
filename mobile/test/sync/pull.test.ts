import { listDocuments, pulledDocuments } from '@docflow/domain';
import pg from 'pg';
import { expect, test } from 'vitest';
import { restartSync } from '../../../server/src/sync/epoch';
import { runSql } from '../../../server/test/support/cluster';
import { documentsIn } from '../../lib/sync/cache';
import { contentOf, freshContent } from './support/fresh-sync';
import { holdReply, noSignal, on, sound } from './support/network';
import { hire, many } from './support/offices';
import { eventually, newTablet, setting, tabletOf } from './support/setting';

const office = setting();

test('A user moves to another department: its old documents arrive, whole', async () => {
  const lawyer = await hire(office, 'staff', office.legal);
  const id = await office.clerk.issue(office.legal, 'department');
  await lawyer.comment(id, 'From before');
  const mover = await hire(office, 'staff', office.finance);
  const { app } = await tabletOf(mover);
  expect(app.bundle(id)).toBeUndefined();
  await office.admin.patch(`/users/${mover.id}`, { departmentId: office.legal });
  await app.sync();
  expect(app.session.me?.departmentId).toBe(office.legal);
  expect(app.bundle(id)).toEqual(await mover.bundle(id));
  expect(app.bundle(id).comments).toHaveLength(1);
});

test('A transaction stays open while a later one commits and a device pulls: both changes arrive', async () => {
  const [early, late] = [
    await office.clerk.issue(office.manager.id),
    await office.clerk.issue(office.manager.id),
  ];
  const { app } = await tabletOf(office.manager);
  const gate = new pg.Client(office.server.databaseUrl);
  await gate.connect();
  await gate.query(`select pg_advisory_lock(4);
    create function wait() returns trigger language plpgsql as $$ begin perform pg_advisory_xact_lock(4); return null; end $$;
    create constraint trigger wait after insert on comments initially deferred
      for each row when (new.data ->> 'text' = 'Early') execute function wait()`);
  const open = office.manager.comment(early, 'Early');
  const blocked = `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
  await eventually(async () => expect((await gate.query(blocked)).rowCount).toBe(1));
  await office.manager.comment(late, 'Late');
  await app.sync();
  expect([early, late].map((id) => app.bundle(id).comments.length)).toEqual([0, 1]);
  await gate.end();
  await open;
  await app.sync();
  expect([early, late].map((id) => app.bundle(id).comments.length)).toEqual([1, 1]);
});

test('A pull hangs: the last-sync time does not move', async () => {
  const { tablet, app } = await tabletOf(office.manager);
  const { lastSyncAt } = app.status;
  tablet.clockError = 3_600_000;
  const hang = holdReply();
  tablet.network = (call, send) => hang.fault(call, send).then(() => noSignal(call, send));
  const pull = app.sync();
  await hang.arrived;
  expect(tablet.calls.at(-1)?.timeout).toBeGreaterThan(0);
  expect(app.status.lastSyncAt).toBe(lastSyncAt);
  hang.release();
  await expect(pull).rejects.toThrow();
  expect(app.status).toMatchObject({ online: false, lastSyncAt });
  tablet.network = sound;
  await app.sync();
  expect(app.status.lastSyncAt! > lastSyncAt!).toBe(true);
});

test('The first sync is killed after each page in turn: it resumes, and the Inbox is usable from the first', async () => {
  const reader = await hire(office, 'staff', office.finance);
  await many(120, (index) => office.clerk.issue(reader.id, 'user', `Letter ${index}`));
  const tablet = newTablet(office.server.url);
  await (await tablet.launch()).signIn(reader);
  const firstPage = (await reader.get('/inbox')).items.map(({ id }: { id: string }) => id);

  const arrived: string[] = [];
  let pages = 0;
  for (let done = false; !done; pages++) {
    const app = await tablet.restart();
    let open = true;
    tablet.network = async (call, send) => {
      if (!open) return noSignal(call, send);
      open = false;
      const response = await send();
      arrived.push(...pulledDocuments(JSON.parse(response.data)).map(({ document }) => document.id));
      return response;
    };
    await app.account.engine.syncQuietly();
    await app.account.engine.finish();
    done = app.status.lastSyncAt !== null;
    expect(app.status.firstSync).toEqual(done ? null : { done: arrived.length, total: 120 });
    const inbox = listDocuments(documentsIn(app.cache.entries), 'documents', {}, '2000-01-01');
    expect(inbox.slice(0, 50).map(({ id }) => id)).toEqual(firstPage);
  }
  expect(pages).toBeGreaterThan(1);
  expect(arrived).toHaveLength(120);
  expect(contentOf(await tablet.restart())).toEqual(await freshContent(reader));
});

test('The server is restored from an older backup: devices notice and start afresh', async () => {
  const [kept, lost] = [await office.clerk.issue(office.manager.id), await office.clerk.draft()];
  await office.manager.comment(kept, 'Made after the backup');
  const { app: manager, tablet } = await tabletOf(office.manager);
  const { app: clerk } = await tabletOf(office.clerk);
  tablet.network = noSignal;
  await manager.comment(kept, 'Queued through the restore');
  await manager.account.engine.syncQuietly();

  // As a restore does: rows vanish with no trace in the feed, and a new epoch begins.
  await office.clerk.delete(`/documents/${lost}`);
  await runSql(
    office.server.databaseUrl,
    `delete from comments where data ->> 'text' = 'Made after the backup'; delete from feed`,
  );
  await restartSync(office.server.db);
  tablet.network = sound;
  await Promise.all([manager.sync(), clerk.sync()]);
  expect(manager.bundle(kept).comments).toMatchObject([{ text: 'Queued through the restore' }]);
  expect(clerk.bundle(lost)).toBeUndefined();
  expect(contentOf(manager)).toEqual(await freshContent(office.manager));
});

test("in front, a colleague's action and a deleted draft arrive with no refresh, also after an outage", async () => {
  const draft = await office.manager.draft();
  const { tablet, app } = await tabletOf(office.manager);
  tablet.speed = 100;
  app.device.setAwake(true);
  const id = await office.clerk.issue(office.manager.id);
  await eventually(() => expect(app.bundle(id)).toBeDefined());
  tablet.network = noSignal;
  await office.manager.comment(id, 'Sent during the outage');
  await eventually(() => expect(app.status.online).toBe(false));
  tablet.network = sound;
  await eventually(() => expect(app.bundle(id).comments).toHaveLength(1));
  await office.manager.delete(`/documents/${draft}`);
  await eventually(() => expect(app.bundle(draft)).toBeUndefined());
});

test('behind a proxy that cuts waiting requests, changes still arrive and the app stays online', async () => {
  const { tablet, app } = await tabletOf(office.manager);
  tablet.speed = 100;
  tablet.network = on('/sync/wait', noSignal, Infinity);
  const online = new Set<boolean>();
  app.device.stores.status.subscribe((status) => online.add(status.online));
  app.device.setAwake(true);
  const id = await office.clerk.issue(office.manager.id);
  await eventually(() => expect(app.bundle(id)).toBeDefined());
  expect([...online]).toEqual([true]);
});
