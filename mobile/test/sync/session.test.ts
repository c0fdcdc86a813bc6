import { expect, test } from 'vitest';
import { apiFails, captivePortal, holdReply, losesReplies, noSignal, on, sound } from './support/network';
import { hire } from './support/offices';
import { eventually, setting, tabletOf } from './support/setting';
import type { Tablet } from './support/tablet';

const office = setting();
const HOUR = 3_600_000;

const refreshesOn = (tablet: Tablet) =>
  tablet.calls.filter(({ url }) => url?.endsWith('/auth/refresh')).length;

async function withQueuedComment(person = office.manager) {
  const id = await office.clerk.issue(person.id);
  const { tablet, app } = await tabletOf(person);
  const wiped: string[] = [];
  app.device.events.on('wiped', (owner) => void wiped.push(owner));
  tablet.network = noSignal;
  await app.comment(id, 'Queued');
  await app.account.engine.syncQuietly();
  return { id, tablet, app, wiped };
}

test('calls that meet a 401 together share one refresh', async () => {
  const { tablet, app } = await tabletOf(office.manager);
  office.server.clock.advance(24 * HOUR);
  const answers = await Promise.all(
    ['/me', '/inbox', '/notifications'].map((path) => app.device.api.get(path)),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(refreshesOn(tablet)).toBe(1);
});

test('a refused refresh returns to Sign-in, and the queue and the cache wait for the same user', async () => {
  const { id, tablet, app, wiped } = await withQueuedComment();
  await office.manager.post('/auth/logout', {
    refreshToken: app.account.credentials.session.tokens?.refreshToken,
  });
  office.server.clock.advance(24 * HOUR);
  tablet.network = sound;
  await expect(app.sync()).rejects.toMatchObject({ status: 401 });
  expect(refreshesOn(tablet)).toBe(1);
  expect(app.session).toMatchObject({ status: 'signedOut', endedBy: 'expired', me: null });
  expect(app.cache.entries.size).toBe(0);

  const later = await tablet.restart();
  expect(later.session).toMatchObject({ status: 'signedOut', endedBy: 'expired' });
  await later.signIn(office.manager);
  expect(later.bundle(id)).toBeDefined();
  await later.sync();
  expect(await office.manager.comments(id)).toEqual(['Queued']);
  expect(wiped).toEqual([]);
});

test.each([
  ['no answer', noSignal],
  ["a portal's 401", captivePortal(401)],
  ['a failing server', apiFails(500, 'internal')],
])('a refresh that meets %s signs nobody out', async (_name, fault) => {
  const { tablet, app } = await tabletOf(office.manager);
  office.server.clock.advance(24 * HOUR);
  tablet.network = on('/auth/refresh', fault);
  await expect(app.sync()).rejects.toThrow();
  await app.sync();
  expect(app.session.status).toBe('signedIn');
});

test('A refresh reply is lost; the device returns an hour later: still signed in, queue intact', async () => {
  const { id, tablet, app } = await withQueuedComment();
  office.server.clock.advance(24 * HOUR);
  tablet.network = on('/auth/refresh', losesReplies);
  await expect(app.sync()).rejects.toMatchObject({ kind: 'offline' });
  office.server.clock.advance(HOUR);
  const later = await tablet.restart();
  expect(later.waiting).toHaveLength(1);
  await later.sync();
  expect(await office.manager.comments(id)).toEqual(['Queued']);
});

test('tabs that refresh in turn keep one another signed in', async () => {
  const { tablet, app: first } = await tabletOf(office.manager);
  const second = await tablet.launch();
  for (const app of [first, first, first, second, first]) {
    office.server.clock.advance(24 * HOUR);
    await app.sync();
  }
  expect([first.session.status, second.session.status]).toEqual(['signedIn', 'signedIn']);
});

test('A queues and signs out; B signs in on the same tablet; A returns: B sees and sends none of it', async () => {
  const { id, tablet, app, wiped } = await withQueuedComment();
  const owner = app.device.owner();
  await app.device.kept.set('form', { title: 'Half typed' });
  await app.device.signOut();
  expect(wiped).toEqual([owner]);
  expect([...tablet.disk.values.keys()]).toEqual(tablet.disk.keys('/queue/'));
  expect(tablet.disk.secret).toBeNull();

  tablet.network = sound;
  await app.signIn(office.staff);
  await app.sync();
  expect([app.actions, app.bundle(id), app.device.kept.get('form')]).toEqual([[], undefined, undefined]);
  expect(await office.manager.comments(id)).toEqual([]);

  await app.device.signOut();
  await app.signIn(office.manager);
  await app.sync();
  expect(app.bundle(id).comments).toMatchObject([{ text: 'Queued', authorId: office.manager.id }]);
});

test("a reply that arrives after its user has signed out never reaches the next user's screen", async () => {
  const { tablet, app } = await tabletOf(office.manager);
  const id = await office.clerk.issue(office.manager.id);
  const slow = holdReply();
  tablet.network = on('/sync', slow.fault);
  const pull = app.sync();
  await slow.arrived;
  await app.device.signOut();
  await app.signIn(office.staff);
  slow.release();
  await expect(pull).rejects.toMatchObject({ code: 'cancelled' });
  expect(app.bundle(id)).toBeUndefined();
  expect(app.session.me?.id).toBe(office.staff.id);
});

test('a queue belongs to one server: the same user at another address sees none of it', async () => {
  const { tablet, app } = await withQueuedComment();
  await app.device.signOut();
  await app.device.setServerUrl(` ${tablet.serverUrl}/elsewhere/ `);
  tablet.network = (call, send) => send({ ...call, baseURL: tablet.serverUrl });
  await app.signIn(office.manager);
  expect(app.session.serverUrl).toBe(`${tablet.serverUrl}/elsewhere`);
  expect(app.actions).toEqual([]);
});

test('deactivation wipes the cache and the files, but not the queue', async () => {
  const leaver = await hire(office, 'staff', office.finance);
  const { tablet, app, wiped } = await withQueuedComment(leaver);
  await office.admin.patch(`/users/${leaver.id}`, { active: false });
  tablet.network = sound;
  await expect(app.sync()).rejects.toMatchObject({ code: 'account_deactivated' });
  expect(app.session).toMatchObject({ status: 'signedOut', endedBy: 'deactivated' });
  expect(wiped).toHaveLength(1);
  expect([tablet.disk.keys('/cache/').length, tablet.disk.keys('/queue/').length]).toEqual([0, 1]);
});

test('signing out in one tab signs out the others, and a wipe that was cut short ends at the next start', async () => {
  const { tablet, app } = await withQueuedComment();
  const second = await tablet.launch();
  await second.device.signOut();
  await eventually(() => expect(app.session.status).toBe('signedOut'));

  const other = await withQueuedComment();
  other.tablet.killsAt = () => (other.tablet.disk.secret ? undefined : 'before');
  await other.app.unlessKilled(other.app.device.signOut());
  expect(other.tablet.disk.keys('/cache/')).not.toEqual([]);
  other.tablet.killsAt = () => undefined;
  await other.tablet.restart();
  expect(other.tablet.disk.keys('/cache/')).toEqual([]);
});
