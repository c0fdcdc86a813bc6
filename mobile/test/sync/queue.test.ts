import { MOVED_ON } from '@docflow/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runSql } from '../../../server/test/support/cluster';
import { documentRead } from '../../lib/sync/actions';
import {
  answers,
  apiFails,
  captivePortal,
  cutsReplies,
  holdReply,
  losesReplies,
  noSignal,
  on,
  sound,
} from './support/network';
import { foundOrganization, link } from './support/offices';
import { eventually, newTablet, setting, tabletOf } from './support/setting';

const office = setting();

async function managerHoldingOne() {
  const id = await office.clerk.issue(office.manager.id);
  return { id, ...(await tabletOf(office.manager)) };
}

describe('replay', () => {
  test('Approve commits and its reply is lost: one step, no "moved on", and the next action is sent', async () => {
    const { id, tablet, app } = await managerHoldingOne();
    tablet.network = losesReplies;
    await app.act(id, 'approve');
    await expect(app.sync()).rejects.toMatchObject({ kind: 'offline' });
    expect(await office.manager.steps(id)).toEqual(['route', 'approve']);
    expect(app.bundle(id).document.state).toBe('in_circulation');

    tablet.network = sound;
    await app.comment(id, 'Next');
    await app.sync();
    expect(app.actions).toEqual([]);
    expect(await office.manager.steps(id)).toEqual(['route', 'approve']);
    expect(app.bundle(id)).toMatchObject({ document: { state: 'approved' }, comments: [{ text: 'Next' }] });
  });

  test('In progress, a comment, Done; the first send fails; the user acts during replay: order holds', async () => {
    const id = await office.manager.assign(office.staff);
    const { tablet, app } = await tabletOf(office.staff);
    tablet.network = noSignal;
    await app.advance(id, 'in_progress');
    await app.comment(id, 'Halfway', 'task');
    await expect(app.sync()).rejects.toThrow();

    const slow = holdReply();
    tablet.network = on('/sync', slow.fault);
    const replay = app.sync();
    await slow.arrived;
    await app.comment(id, 'Finished', 'task');
    await app.advance(id, 'done');
    slow.release();
    await replay;
    expect(app.actions).toEqual([]);
    expect(app.task(id)).toMatchObject({
      task: { state: 'done' },
      comments: [{ text: 'Halfway' }, { text: 'Finished' }],
    });
  });

  test('order does not depend on a device clock that goes backwards', async () => {
    const { id, tablet, app } = await managerHoldingOne();
    tablet.network = noSignal;
    const texts = Array.from({ length: 12 }, (_, index) => `Comment ${index}`);
    for (const text of texts) {
      tablet.clockError -= 86_400_000;
      await app.comment(id, text);
    }
    tablet.network = sound;
    await (await tablet.restart()).sync();
    expect(await office.manager.comments(id)).toEqual(texts);
  });

  test('200 queued actions replay in one request, and an idle sync is one request of under 500 bytes', async () => {
    const { id, tablet, app } = await managerHoldingOne();
    tablet.network = noSignal;
    for (let index = 0; index < 200; index++) await app.comment(id, `Comment ${index}`);
    const bytes: number[] = [];
    const later = await tablet.restart();
    tablet.network = async (call, send) => {
      const response = await send();
      bytes.push(call.data.length + response.data.length);
      return response;
    };
    await later.sync();
    expect(bytes).toHaveLength(1);
    expect(later.bundle(id).comments).toHaveLength(200);
    await later.sync();
    expect(bytes).toHaveLength(2);
    expect(bytes[1]).toBeLessThan(500);
  });

  test('a queue too large for a proxy goes in smaller batches', async () => {
    const { id, tablet, app } = await managerHoldingOne();
    tablet.network = noSignal;
    for (let index = 0; index < 10; index++) await app.comment(id, String(index).repeat(2_000));
    tablet.speed = 1_000;
    tablet.network = (call, send) =>
      call.data.length > 6_000 ? answers(413, 'Too large')(call, send) : send();
    await app.account.engine.syncQuietly();
    await eventually(() => expect(app.bundle(id).comments).toHaveLength(10));
  });

  test('an NGO acknowledges offline, and the receipt moves once it reconnects', async () => {
    const ngo = await foundOrganization(office.server.url, 'ngo');
    await link(office, ngo);
    const id = await office.clerk.issue(ngo.id, 'org');
    const receipt = async () => (await office.clerk.bundle(id)).steps[0]?.progress;
    const { tablet, app } = await tabletOf(ngo.admin);
    tablet.network = noSignal;
    await app.account.engine.syncQuietly();
    await app.act(id, 'receive');
    expect(await receipt()).toBe('delivered');
    const madeAt = app.waiting[0]?.madeAt;
    tablet.network = sound;
    await app.sync();
    expect(await receipt()).toBe('received');
    expect(app.bundle(id).steps.at(-1)).toMatchObject({ action: 'receive', actedAt: madeAt });
  });

  test.each([
    ['no answer', noSignal],
    ['a captive portal', captivePortal()],
    ["a portal's 401", captivePortal(401)],
    ["a proxy's JSON", answers(409, '{"code":"x","message":"No"}')],
    ['a reply that is cut off', cutsReplies],
    ['408', apiFails(408, 'timeout')],
    ['429', apiFails(429, 'throttled')],
    ['500', apiFails(500, 'internal')],
    ['503', apiFails(503, 'unavailable')],
  ])('%s is retried without limit, and with no help from the user', async (_name, fault) => {
    const { id, tablet, app } = await managerHoldingOne();
    tablet.speed = 10_000;
    tablet.network = on('/sync', fault, 15);
    await app.comment(id, 'Patience');
    await eventually(() => expect(app.actions).toEqual([]));
    expect(await office.manager.comments(id)).toEqual(['Patience']);
    expect(app.session.status).toBe('signedIn');
  });
});

describe('Not sent', () => {
  test('a refused action keeps its reason and text until dismissed, and blocks nothing behind it', async () => {
    const other = await office.clerk.issue(office.manager.id);
    const { id, tablet, app } = await managerHoldingOne();
    tablet.network = noSignal;
    await app.act(id, 'approve', 'Looks right');
    await app.comment(other, 'Behind it');
    await office.manager.route(id, office.staff.id);
    tablet.network = sound;
    await app.sync();
    expect(await office.manager.comments(other)).toEqual(['Behind it']);

    const later = await tablet.restart();
    expect(later.actions).toMatchObject([
      { text: 'Looks right', notSent: { reason: MOVED_ON, retriable: false } },
    ]);
    await later.account.dismiss(later.actions[0]!.key);
    expect((await tablet.restart()).actions).toEqual([]);
  });

  test('Access is lost while a comment is queued: the user is told and keeps the text', async () => {
    const { id, tablet, app } = await managerHoldingOne();
    const dropped: string[] = [];
    app.device.events.on('dropped', (ids) => void dropped.push(...ids));
    tablet.network = noSignal;
    await app.account.enqueue(documentRead(app.bundle(id).document));
    await app.comment(id, 'Worth keeping');
    await office.clerk.post(`/documents/${id}/recall`, { stepId: app.bundle(id).steps[0]?.id });
    tablet.network = sound;
    await app.sync();
    expect(app.actions).toMatchObject([
      { text: 'Worth keeping', notSent: { reason: expect.stringMatching(/\w/) } },
    ]);
    expect(app.bundle(id)).toBeUndefined();
    await eventually(() => expect(dropped).toEqual([id]));
  });

  test('a change to a task that was cancelled meanwhile is refused in the words of a task', async () => {
    const id = await office.manager.assign(office.staff);
    const { tablet, app } = await tabletOf(office.staff);
    tablet.network = noSignal;
    await app.advance(id, 'done');
    await office.manager.patch(`/tasks/${id}`, { state: 'cancelled' });
    tablet.network = sound;
    await app.sync();
    expect(app.notSent).toMatchObject([
      { kind: 'done', notSent: { reason: expect.stringMatching(/task/i) } },
    ]);
  });

  test('after five failures of a working server an action is set aside with those behind it on its subject', async () => {
    const other = await office.clerk.issue(office.manager.id);
    const { id, tablet, app } = await managerHoldingOne();
    const sql = (text: string) => runSql(office.server.databaseUrl, text);
    await sql(`create function fail() returns trigger language plpgsql as $$ begin raise 'a bug'; end $$;
      create trigger fail before insert on comments for each row when (new.data ->> 'text' = 'Poison') execute function fail()`);
    const mend = async () => void (await sql('drop function if exists fail cascade'));
    onTestFinished(mend);
    tablet.network = noSignal;
    await app.comment(id, 'Poison');
    await app.comment(other, 'Elsewhere');
    await app.act(id, 'approve');

    const later = await tablet.restart();
    tablet.network = sound;
    for (let failures = 0; failures < 4; failures++) await later.sync();
    expect(later.waiting).toHaveLength(3);
    await later.sync();
    await later.sync();
    expect(later.actions.map(({ kind, notSent }) => [kind, notSent?.retriable])).toEqual([
      ['comment', true],
      ['approve', true],
    ]);
    expect(await office.manager.comments(other)).toEqual(['Elsewhere']);

    await mend();
    await later.account.retry(id);
    await later.sync();
    expect(later.actions).toEqual([]);
    expect(later.bundle(id)).toMatchObject({
      document: { state: 'approved' },
      comments: [{ text: 'Poison' }],
    });
  });
});

describe('calls that need a connection', () => {
  test('they wait for what is queued on the same document, and leave the cache current', async () => {
    const { id, tablet, app } = await managerHoldingOne();
    const route = () =>
      app.device.api.post(`/documents/${id}/route`, {
        recipients: [{ toType: 'user', toId: office.staff.id }],
      });
    tablet.network = on('/sync', noSignal, Infinity);
    await app.act(id, 'approve');
    await expect(route()).rejects.toMatchObject({ kind: 'offline' });
    tablet.network = sound;
    await route();
    expect(app.actions).toEqual([]);
    expect(app.bundle(id).steps.map(({ action }) => action)).toEqual(['route', 'approve', 'route']);
  });

  test('a submission whose reply was lost is applied once when repeated, also after a restart', async () => {
    const { tablet, app } = await tabletOf(office.clerk);
    const draft = { title: 'Saved twice', direction: 'internal', docType: 'memo', priority: 'normal' };
    const count = async () => (await office.clerk.get('/inbox?q=saved twice')).items.length;
    tablet.network = on('/documents', losesReplies);
    await expect(app.device.api.post('/documents', draft)).rejects.toMatchObject({ kind: 'offline' });
    const later = await tablet.restart();
    await later.device.api.post('/documents', draft);
    expect(await count()).toBe(1);
    await later.device.api.post('/documents', draft);
    expect(await count()).toBe(2);
  });

  test('a password is never kept for a repeat', async () => {
    const { tablet, app } = await tabletOf(office.clerk);
    tablet.network = noSignal;
    const body = { currentPassword: 'the old secret', password: 'the new secret' };
    await expect(app.device.api.post('/auth/change-password', body)).rejects.toThrow();
    expect([...tablet.disk.values.values()].join()).not.toContain('secret');
  });
});

describe('browser tabs', () => {
  test('whatever the leading tab pulls reaches the others', async () => {
    const { id, tablet, app: first } = await managerHoldingOne();
    const second = await tablet.launch();
    await office.manager.comment(id, 'Pulled by the first');
    await first.sync();
    await eventually(() => expect(second.bundle(id).comments).toHaveLength(1));
  });

  test('Two browser tabs queue; the sending one closes mid-request: each action applies once', async () => {
    const { id, tablet, app: first } = await managerHoldingOne();
    const second = await tablet.launch();
    tablet.network = noSignal;
    await first.comment(id, 'From the first');
    await second.comment(id, 'From the second');
    await eventually(() => expect(first.waiting).toHaveLength(2));
    await Promise.allSettled([first.sync(), second.sync()]);

    const slow = holdReply();
    tablet.network = on('/sync', slow.fault);
    void first.sync();
    await slow.arrived;
    first.kill();
    await second.sync();
    expect(second.actions).toEqual([]);
    expect(await office.manager.comments(id)).toEqual(['From the first', 'From the second']);
  });

  test('one tab waits on the server for all, and another takes over when it closes', async () => {
    const { id, tablet, app: first } = await managerHoldingOne();
    const second = await tablet.launch();
    for (const app of [first, second]) app.device.setAwake(true);
    await office.manager.comment(id, 'Live');
    await eventually(() =>
      expect([first, second].map((app) => app.bundle(id).comments.length)).toEqual([1, 1]),
    );
    const waiters = tablet.calls.filter(({ url }) => url === '/sync/wait').map(({ account }) => account);
    expect(waiters.includes(second.account)).toBe(false);

    first.kill();
    const arrived = await office.clerk.issue(office.manager.id);
    await eventually(() => expect(second.bundle(arrived)).toBeDefined());
    await second.account.engine.finish();
    const copy = await newTablet(tablet.serverUrl, tablet.disk.copy()).launch();
    expect(copy.bundle(arrived)).toBeDefined();
  });
});
