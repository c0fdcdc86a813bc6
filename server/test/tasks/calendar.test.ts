import { afterAll, beforeAll, expect, test } from 'vitest';
import { createOffice, draft, renew, route, toUser } from '../support/office';
import { createTestClock, startTestServer, type TestServer } from '../support/server';
import { assign } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Two more processes come up at this instant, as after downtime; closing waits for their first jobs. */
async function restartAt(instant: number) {
  const clock = createTestClock();
  clock.set(new Date(instant));
  const start = () => startTestServer({ clock, settings: { databaseUrl: server.databaseUrl } });
  await Promise.all((await Promise.all([start(), start()])).map((each) => each.close()));
}

test.each([
  ['the year’s end', 'Asia/Bangkok', '2030-12-31', '2030-12-29T17:00Z', '2030-12-31T17:00Z'],
  ['a daylight-saving change', 'Europe/Berlin', '2030-04-01', '2030-03-30T22:00Z', '2030-04-01T22:00Z'],
])(
  'one reminder, and overdue from local midnight, across %s',
  async (_, timeZone, dueDate, remindAt, lateAt) => {
    server.clock.set(new Date(Date.parse(remindAt) - 3_600_000));
    const { manager, staff } = await createOffice(server.url, { timeZone });
    const { id } = await assign(manager, staff, { dueDate });
    for (const [offset, count] of [
      [-1, 0],
      [0, 1],
      [60_000, 1],
    ] as const) {
      await restartAt(Date.parse(remindAt) + offset);
      expect((await staff.all('/notifications')).filter(({ kind }) => kind === 'task_due')).toHaveLength(
        count,
      );
    }
    server.clock.set(new Date(Date.parse(lateAt) - 1));
    await renew(staff);
    expect((await staff.get(`/tasks/${id}`)).overdue).toBe(false);
    server.clock.advance(1);
    expect((await staff.get(`/tasks/${id}`)).overdue).toBe(true);
  },
);

test("the Dashboard counts no drafts, and a manager sees only their department's overdue tasks", async () => {
  server.clock.set('2030-06-01T12:00Z');
  const { admin, clerk, manager, staff } = await createOffice(server.url);
  await draft(clerk);
  await route(clerk, await draft(clerk), [toUser(manager), toUser(staff)]);
  for (const assignee of [staff, clerk]) await assign(admin, assignee, { dueDate: '2030-06-01' });
  expect(await staff.status('GET', '/dashboard')).toBe(403);
  server.clock.set('2030-06-02T00:00Z');
  await renew(admin, manager);
  const dashboard = await manager.get('/dashboard');
  expect(dashboard.documentsByState).toEqual({
    in_circulation: 1,
    approved: 0,
    returned: 0,
    completed: 0,
    archived: 0,
  });
  expect(dashboard.overdueTasks).toEqual([{ userId: staff.id, name: staff.name, count: 1 }]);
  expect(dashboard.pendingByDepartment).toMatchObject([
    { name: 'Finance', count: 1 },
    { name: 'Records', count: 0 },
  ]);
  expect((await admin.get('/dashboard')).overdueTasks).toHaveLength(2);
});
