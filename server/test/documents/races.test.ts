import { beforeAll, expect, test } from 'vitest';
import {
  createOffice,
  draft,
  link,
  route,
  toDepartment,
  toOrg,
  toUser,
  type Office,
} from '../support/office';
import { act, actionsOf, canSee, rowOf, show, statusOf, stepsOf } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
let a: Office, b: Office;

beforeAll(async () => {
  [a, b] = await Promise.all([createOffice(server.url), createOffice(server.url)]);
  await link(a, b);
});

/** Starts the calls together, with each in turn going first. */
const race = (round: number, ...calls: (() => Promise<number>)[]) => {
  const started = new Map(
    [...calls.slice(round % calls.length), ...calls.slice(0, round % calls.length)].map((call) => [
      call,
      call(),
    ]),
  );
  return Promise.all(calls.map((call) => started.get(call)!));
};

test('recall races with opening 100 times: one wins, and both Timelines agree', async () => {
  const winners = new Set<number>();
  for (let round = 0; round < 100; round++) {
    const document = await route(a.clerk, await draft(a.clerk), [toOrg(b)]);
    const stepId = (await stepsOf(a.clerk, document))[0].id;
    const [recalled, opened] = await race(
      round,
      () => statusOf(a.clerk, document, 'recall', { stepId }),
      async () => {
        // An opening is the quicker call, so it is held back by different amounts.
        for (let calls = round % 3; calls > 0; calls--) await b.clerk.get('/me');
        return statusOf(b.clerk, document, 'read');
      },
    );
    winners.add(recalled!);
    const [sent] = await stepsOf(a.clerk, document);
    const theirs = (await canSee(b.clerk, document)) ? (await stepsOf(b.clerk, document))[0] : null;
    expect([recalled, opened, sent.progress, theirs?.readAt ?? null]).toEqual(
      recalled === 200 ? [200, 204, 'recalled', null] : [409, 204, 'opened', sent.readAt],
    );
  }
  expect([...winners].sort()).toEqual([200, 409]);
});

test('of concurrent routes, and of concurrent approvals, exactly one wins', async () => {
  const second = await a.hire('manager', a.finance);
  for (let round = 0; round < 15; round++) {
    const document = await route(a.clerk, await draft(a.clerk), [toDepartment(a.finance)]);
    const approvals = await race(
      round,
      ...[a.manager, second].map((person) => () => statusOf(person, document, 'approve')),
    );
    const routes = await race(
      round,
      ...[a.manager, second, a.staff].map(
        (person) => () => statusOf(person, document, 'route', { recipients: [toOrg(b)] }),
      ),
    );
    expect([approvals.sort(), routes.sort()]).toEqual([
      [200, 409],
      [200, 409, 409],
    ]);
    expect(await actionsOf(a.clerk, document)).toEqual(['route', 'receive', 'approve', 'route']);
  }
});

test('hand-offs in both directions race with revoking the link, with no deadlock and nothing half sent', async () => {
  const c = await createOffice(server.url);
  for (let round = 0; round < 15; round++) {
    const linkId = await link(a, c);
    const [there, back] = [await draft(a.clerk), await draft(c.clerk)];
    const statuses = await race(
      round,
      () => statusOf(a.clerk, there, 'route', { recipients: [toOrg(c), toOrg(b)] }),
      () => statusOf(c.clerk, back, 'route', { recipients: [toOrg(a)] }),
      () => a.admin.status('POST', `/partners/${linkId}/revoke`),
      () => c.admin.status('POST', `/partners/${linkId}/revoke`),
    );
    expect(statuses.slice(2).sort()).toEqual([200, 409]);
    const arrived = [await canSee(c.clerk, there), await canSee(a.clerk, back)];
    expect(statuses.slice(0, 2)).toEqual(arrived.map((sent) => (sent ? 200 : 422)));
    expect(await canSee(b.clerk, there)).toBe(arrived[0]);
  }
});

test('a route that races with the deactivation of its recipient is refused or rescued', async () => {
  for (let round = 0; round < 20; round++) {
    const document = await draft(b.clerk);
    const [routed] = await race(
      round,
      () => statusOf(b.clerk, document, 'route', { recipients: [toUser(b.staff)] }),
      () => b.admin.status('PATCH', `/users/${b.staff.id}`, { active: false }),
    );
    expect([routed, (await show(b.clerk, document)).currentHolderIds]).toEqual(
      routed === 200 ? [200, [b.manager.id]] : [422, [b.clerk.id]],
    );
    await b.admin.patch(`/users/${b.staff.id}`, { active: true });
  }
});

test("a hand-off that races with a new clerk's appointment is in that clerk's Inbox", async () => {
  const c = await createOffice(server.url);
  await link(a, c);
  for (let round = 0; round < 10; round++) {
    const document = await draft(a.clerk);
    await race(
      round,
      () => statusOf(a.clerk, document, 'route', { recipients: [toOrg(c)] }),
      () => c.admin.status('PATCH', `/users/${c.staff.id}`, { role: 'clerk' }),
    );
    expect(await rowOf(c.staff, document)).toMatchObject({ unread: true });
    await act(c.staff, document, 'receive');
    await c.admin.patch(`/users/${c.staff.id}`, { role: 'staff' });
  }
});
