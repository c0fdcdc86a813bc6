import { beforeAll, expect, test } from 'vitest';
import { Disk } from './support/disk';
import { contentOf, freshContent } from './support/fresh-sync';
import { noSignal } from './support/network';
import { many } from './support/offices';
import { newTablet, setting } from './support/setting';
import { Tablet } from './support/tablet';

const office = setting();
const DOCUMENTS = 210;
let synced: Disk;

const topOfInbox = async () => (await office.manager.get('/inbox?limit=20')).items.map(({ id }: any) => id);
const launch = (disk = synced.copy()) => newTablet(office.server.url, disk).launch();

beforeAll(async () => {
  await many(DOCUMENTS, () => office.clerk.issue(office.manager.id));
  const tablet = new Tablet(office.server.url);
  const app = await tablet.launch();
  await app.signIn(office.manager);
  await app.sync();
  await app.account.engine.finish();
  tablet.powerOff();
  synced = tablet.disk;
}, 120_000);

test('a large cache starts with the top of the Inbox, and the rest needs no signal', async () => {
  const app = await launch();
  expect([...app.cache.entries.keys()]).toEqual(await topOfInbox());
  expect(app.session).toMatchObject({ status: 'signedIn', organization: { id: office.id } });

  app.tablet.network = noSignal;
  await app.account.engine.syncQuietly();
  expect(app.cache.opening).toBeUndefined();
  expect(contentOf(app)).toEqual(await freshContent(office.manager));
});

test('a save that comes before the rest has been read keeps all of the cache, and its cursor', async () => {
  const app = await launch();
  await app.account.saveCache();
  const later = await app.tablet.restart();
  await later.account.loadRest();
  expect(later.cache).toMatchObject({ partial: false, cursor: expect.any(String) });
  expect(later.cache.entries.size).toBe(DOCUMENTS);
});

test('damaged shards are fetched again, and the documents at the top never count as dropped', async () => {
  const disk = synced.copy();
  for (const key of disk.keys('/cache/').filter((name) => /\d$/.test(name))) disk.write(key, '[{');
  const app = await launch(disk);
  const dropped: string[] = [];
  app.device.events.on('dropped', (ids) => void dropped.push(...ids));
  await app.sync();
  expect(dropped).toEqual([]);
  expect(contentOf(app)).toEqual(await freshContent(office.manager));
});

function withDamagedHistories() {
  const disk = synced.copy();
  for (const key of disk.keys('/cache/'))
    disk.write(key, disk.values.get(key)!.replaceAll('"steps":[', '"steps":?'));
  return disk;
}

test('a damaged history is fetched again once its document is read', async () => {
  const app = await launch(withDamagedHistories());
  expect([...app.cache.entries.values()][0]!.bundle).toMatchObject({ steps: [] });
  await app.sync();
  expect(contentOf(app)).toEqual(await freshContent(office.manager));
});

test('a damaged history that has taken a new comment is still fetched again after a kill at any write', async () => {
  const disk = withDamagedHistories();
  const moments: Disk[] = [];
  const write = disk.write.bind(disk);
  disk.write = (key, value) => {
    write(key, value);
    moments.push(Object.assign(new Disk(), { secret: disk.secret, values: new Map(disk.values) }));
  };
  const app = await launch(disk);
  const [parentId] = await topOfInbox();
  await office.manager.post('/comments', { parentType: 'document', parentId, text: 'Noted' });
  app.tablet.network = (call, send) => (JSON.parse(call.data).cursor ? send() : noSignal(call, send));
  await app.account.engine.syncQuietly();
  await app.account.engine.finish();

  app.tablet.powerOff();

  const fresh = await freshContent(office.manager);
  expect(moments.length).toBeGreaterThan(1);
  for (const moment of moments) {
    const later = await launch(moment);
    await later.sync();
    expect(later.cache.entries.get(parentId)?.bundle).toMatchObject({ steps: [expect.anything()] });
    expect(contentOf(later)).toEqual(fresh);
    later.tablet.powerOff();
  }
});

test('with a damaged front, the whole cache is read at once', async () => {
  const disk = synced.copy();
  disk.write(disk.keys('/cache/front')[0]!, '[{');
  expect((await launch(disk)).cache.entries.size).toBe(DOCUMENTS);
});

test('signing out while the rest is being read leaves nothing', async () => {
  const app = await launch();
  // The sign-out must not reach the server, since the other tests share this sign-in.
  app.tablet.network = noSignal;
  await Promise.all([app.account.loadRest(), app.device.signOut()]);
  expect([app.cache.entries.size, app.tablet.disk.keys('/cache/')]).toEqual([0, []]);
});

test('an action queued at once is sent, and the next start shows the top as it is by then', async () => {
  const app = await launch();
  const [id] = app.cache.entries.keys();
  await app.act(id!, 'complete');
  await app.act(id!, 'archive');
  await app.sync();
  await app.account.engine.finish();

  const top = await topOfInbox();
  expect(top).not.toContain(id);
  expect([...(await app.tablet.restart()).cache.entries.keys()]).toEqual(top);
});
