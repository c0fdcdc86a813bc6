import { listDocuments } from '@docflow/domain';
import { expect, test } from 'vitest';
import { StorageFullError } from '../../lib/storage/layout';
import { decodeShard } from '../../lib/storage/shard-text';
import { applyChanges, documentsIn, emptyCache } from '../../lib/sync/cache';
import { withinBounds } from '../../lib/sync/relevance';
import type { Disk } from './support/disk';
import { contentOf, freshContent } from './support/fresh-sync';
import { noSignal, sound } from './support/network';
import { hire, many } from './support/offices';
import { newTablet, setting, tabletOf } from './support/setting';
import type { App } from './support/tablet';

const office = setting();
const MB = 1024 * 1024;

const inboxOf = (app: App) =>
  listDocuments(documentsIn(app.cache.entries), 'documents', {}, '2000-01-01').map(({ id }) => id);

const manifestKey = (disk: Disk) => disk.keys('/cache/manifest')[0]!;
const shardKeys = (disk: Disk) => disk.keys('/cache/').filter((key) => key !== manifestKey(disk));

test('The app is killed at each storage write in turn: whatever showed as pending survives', async () => {
  const base = await tabletOf(office.manager);
  base.tablet.powerOff();
  for (let moment = 0, killed = true; killed; moment++) {
    const id = await office.clerk.issue(office.manager.id);
    const tablet = newTablet(office.server.url, base.tablet.disk);
    const app = await tablet.launch();
    await app.sync();
    await app.account.engine.finish();
    let writes = 0;
    tablet.killsAt = () => (writes++ === moment >> 1 ? (moment % 2 ? 'after' : 'before') : undefined);
    const shown = new Set<string | null>();
    app.device.stores.queue.subscribe(({ actions }) => actions.forEach(({ text }) => shown.add(text)));
    const work = async () => {
      for (const text of ['One', 'Two']) await app.comment(id, text);
      await app.act(id, 'approve', 'Three');
      await app.sync();
      await app.account.engine.finish();
    };
    await app.unlessKilled(work());
    killed = !app.alive;

    tablet.killsAt = () => undefined;
    const later = await tablet.restart();
    const confirmed = () => [
      ...later.bundle(id).comments.map(({ text }) => text),
      ...later.bundle(id).steps.flatMap(({ note }) => note ?? []),
    ];
    expect([...confirmed(), ...later.waiting.map(({ text }) => text)]).toEqual(
      expect.arrayContaining([...shown]),
    );
    await later.sync();
    expect(later.actions).toEqual([]);
    expect(confirmed()).toEqual(['One', 'Two', 'Three'].slice(0, Math.max(shown.size, confirmed().length)));
    expect(later.bundle(id)).toEqual(await office.manager.bundle(id));
    if (!killed) expect(moment).toBeGreaterThan(12);
    tablet.powerOff();
  }
});

test.each<[string, (disk: Disk) => unknown]>([
  ['its cache reset', (disk) => disk.keys('/cache/').forEach((key) => disk.values.delete(key))],
  [
    'its cache has another format',
    (disk) =>
      disk.write(manifestKey(disk), disk.values.get(manifestKey(disk))!.replace('"format":1', '"format":0')),
  ],
  ['its manifest is damaged', (disk) => disk.write(manifestKey(disk), '{"format":1,"sta')],
  ['its shards are damaged', (disk) => shardKeys(disk).forEach((key) => disk.write(key, '[{"size":1}]'))],
  ['a shard is missing', (disk) => disk.values.delete(shardKeys(disk)[0]!)],
])('Five actions are queued; the app is upgraded and %s: all five arrive', async (_name, damage) => {
  const id = await office.clerk.issue(office.manager.id);
  const { tablet, app } = await tabletOf(office.manager);
  const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
  tablet.network = noSignal;
  for (const text of texts) await app.comment(id, text);
  tablet.powerOff();
  damage(tablet.disk);

  const later = await tablet.launch();
  expect(later.session.me?.id).toBe(office.manager.id);
  expect(later.waiting).toHaveLength(5);
  tablet.network = sound;
  await later.sync();
  await later.account.engine.finish();
  expect(await office.manager.comments(id)).toEqual(texts);
  const rebuilt = await tablet.restart();
  expect(rebuilt.cache.partial).toBe(false);
  expect(contentOf(rebuilt)).toEqual(await freshContent(office.manager));
});

test('a damaged action is shown in Not sent with what is left of it, and the others are sent', async () => {
  const id = await office.clerk.issue(office.manager.id);
  const { tablet, app } = await tabletOf(office.manager);
  tablet.network = noSignal;
  for (const text of ['Damaged words', 'Sound']) await app.comment(id, text);
  tablet.powerOff();
  const [key] = tablet.disk.keys('/queue/');
  tablet.disk.write(key!, tablet.disk.values.get(key!)!.slice(0, -20));
  tablet.network = sound;
  const later = await tablet.launch();
  await later.sync();
  expect(later.notSent).toMatchObject([{ text: expect.stringContaining('Damaged words') }]);
  expect(await office.manager.comments(id)).toEqual(['Sound']);
});

test('Storage with 2 MB values and 6 MB in all fills up: the queue survives, or the action is visibly refused', async () => {
  const reader = await hire(office, 'staff', office.finance);
  const [id] = await many(40, () => office.clerk.issue(reader.id));
  const { tablet, app } = await tabletOf(reader);
  const { disk } = tablet;
  const everything = inboxOf(app);
  disk.totalLimit = 6 * MB;
  for (let part = 0; disk.used < 6 * MB; part++)
    disk.write(`another library/${part}`, 'x'.repeat(Math.min(2 * MB, 6 * MB - disk.used)));
  tablet.network = noSignal;

  const accepted: string[] = [];
  const say = async () => {
    const text = `${accepted.length} ${'long '.repeat(300)}comment`;
    await app.comment(id!, text);
    accepted.push(text);
  };
  await say();
  const squeezed = await newTablet(tablet.serverUrl, disk.copy()).launch();
  const kept = inboxOf(squeezed);
  expect(kept.length).toBeGreaterThan(0);
  expect(kept).toEqual(everything.slice(0, kept.length));
  expect(squeezed.cache.partial).toBe(true);
  expect(app.status.unsaved).toBe(40 - kept.length);

  const fill = async () => {
    for (;;) await say();
  };
  await expect(fill()).rejects.toBeInstanceOf(StorageFullError);
  expect(disk.keys('/cache/')).toEqual([]);
  expect(app.waiting.map(({ text }) => text)).toEqual(accepted);

  const later = await tablet.restart();
  tablet.network = sound;
  await later.sync();
  expect(await reader.comments(id!)).toEqual(accepted);
  expect(contentOf(later)).toEqual(await freshContent(reader));
});

async function copiesOfADocument(count: number, textLength: number) {
  const bundle = await office.manager.bundle(await office.clerk.issue(office.manager.id));
  const comment = {
    parentType: 'document',
    authorId: '',
    authorName: '',
    at: '',
    text: 'ệ'.repeat(textLength),
  } as const;
  const documents = Array.from({ length: count }, (_, index) => {
    const id = `${bundle.document.id.slice(0, -5)}${String(index).padStart(5, '0')}`;
    return {
      document: { ...bundle.document, id },
      steps: Array.from({ length: 6 }, () => bundle.steps[0]!),
      comments: ['a', 'b', 'c'].map((letter) => ({ ...comment, id: id + letter, parentId: id })),
    };
  });
  return applyChanges(emptyCache, { cursor: 'any', more: false, documents }, () => 'mark');
}

test('2,000 whole documents fit, and a change to one rewrites one shard, and the front if it is there', async () => {
  const { tablet, app } = await tabletOf(office.staff);
  const cache = withinBounds(await copiesOfADocument(2_000, 200));
  app.account.show(cache);
  await app.account.engine.finish();
  const later = await tablet.restart();
  await later.account.engine.finish();
  expect(later.cache).toMatchObject({ partial: false, cursor: 'any' });
  expect(later.cache.entries.size).toBe(2_000);

  let writes = 0;
  tablet.killsAt = () => void writes++;
  const dropDocuments = [...cache.entries.keys()].slice(-1);
  later.account.show(applyChanges(later.cache, { cursor: 'next', more: false, dropDocuments }, () => ''));
  await later.account.engine.finish();
  expect(writes).toBe(2);

  const top = inboxOf(later).slice(0, 1);
  later.account.show(
    applyChanges(later.cache, { cursor: 'last', more: false, dropDocuments: top }, () => ''),
  );
  await later.account.engine.finish();
  expect(writes).toBe(2 + 3);
});

test('a cache from the first release opens whole with no signal, and is stored again in the faster form', async () => {
  await office.clerk.issue(office.manager.id);
  const { tablet, app } = await tabletOf(office.manager);
  const { disk } = tablet;
  await app.account.engine.finish();
  tablet.powerOff();
  for (const key of shardKeys(disk))
    disk.write(key, JSON.stringify(decodeShard(disk.values.get(key), expect.unreachable)));
  tablet.network = noSignal;

  const later = await tablet.launch();
  expect(later.cache).toMatchObject({ cursor: app.cache.cursor, partial: false });
  await later.account.engine.finish();
  expect(shardKeys(disk).filter((key) => disk.values.get(key)!.startsWith('[{'))).toEqual([]);
  expect(contentOf(await tablet.restart())).toEqual(await freshContent(office.manager));
});

test('past its bound the cache keeps the front of the Inbox, and says that it is partial', async () => {
  const whole = await copiesOfADocument(3_000, 2_000);
  const bounded = withinBounds(whole);
  expect(bounded.partial).toBe(true);
  expect(bounded.entries.size).toBeGreaterThan(2_000);
  expect([...bounded.entries.keys()]).toEqual([...whole.entries.keys()].slice(0, bounded.entries.size));
});

test('A letter is scanned with no signal: the form and the scan are kept until there is one', async () => {
  const { tablet, app } = await tabletOf(office.clerk);
  const form = { title: 'Đề nghị', direction: 'incoming', docType: 'letter', priority: 'normal' };
  const scans = [{ uri: 'file:///scans/1.jpg', fileName: 'Scan 1.jpg' }];
  tablet.network = noSignal;
  await app.device.kept.set('form', form);
  await app.device.kept.set('scans', scans);
  await expect(app.device.api.post('/documents', form)).rejects.toMatchObject({ kind: 'offline' });
  expect(app.actions).toEqual([]);
  const { kept } = (await tablet.restart()).device;
  expect([kept.get('form'), kept.get('scans')]).toEqual([form, scans]);
});
