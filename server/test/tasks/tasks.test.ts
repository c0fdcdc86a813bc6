import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createOffice,
  createOrganization,
  draft,
  route,
  toUser,
  type Office,
  type Person,
} from '../support/office';
import { startTestServer, type TestServer } from '../support/server';
import { assign, inDays, taskFor } from './support';

let server: TestServer;
let office: Office;
let manager: Person, staff: Person, colleague: Person, otherManager: Person;

beforeAll(async () => {
  server = await startTestServer();
  office = await createOffice(server.url);
  ({ manager, staff } = office);
  colleague = await office.hire('staff', office.finance);
  otherManager = await office.hire('manager', office.records);
});
afterAll(() => server.close());

const newTask = async (fields?: object) => `/tasks/${(await assign(manager, staff, fields)).id}`;

async function replay(person: Person, path: string, ...bodies: object[]) {
  const actions = bodies.map((body) => ({ key: randomUUID(), method: 'PATCH', path, body }));
  return (await person.post('/sync', { actions })).results.map((result: any) => result.status);
}

test('a manager assigns within their department, an admin anywhere, and never in the past', async () => {
  expect(await manager.status('POST', '/tasks', taskFor(office.clerk))).toBe(403);
  expect(await staff.status('POST', '/tasks', taskFor(colleague))).toBe(403);
  expect(await office.admin.status('POST', '/tasks', taskFor(office.clerk))).toBe(201);
  expect(await manager.status('POST', '/tasks', taskFor(staff, { dueDate: inDays(-1) }))).toBe(422);
});

test('only the assignee moves a task forward, and done is final', async () => {
  const path = await newTask();
  expect(await manager.status('PATCH', path, { state: 'done' })).toBe(403);
  expect(await replay(staff, path, { state: 'in_progress' }, { state: 'done' })).toEqual([200, 200]);
  expect(await manager.get(path)).toMatchObject({ state: 'done', completedAt: expect.any(String) });
  expect(await staff.status('PATCH', path, { state: 'in_progress' })).toBe(409);
  expect(await manager.status('PATCH', path, { state: 'cancelled' })).toBe(409);
});

test("a task is seen by its assignee, its department's managers and admins", async () => {
  const path = await newTask();
  const people = [staff, manager, office.admin, colleague, otherManager];
  expect(await Promise.all(people.map((each) => each.status('GET', path)))).toEqual([
    200, 200, 200, 404, 404,
  ]);
});

test('a queued change to a task since cancelled or reassigned gets 409', async () => {
  const [cancelled, reassigned] = [await newTask(), await newTask()];
  await manager.patch(cancelled, { state: 'cancelled' });
  await staff.patch(reassigned, { state: 'in_progress' });
  expect(await manager.patch(reassigned, { assigneeId: colleague.id })).toMatchObject({ state: 'open' });
  expect(await staff.status('GET', reassigned)).toBe(404);
  for (const path of [cancelled, reassigned])
    expect(await replay(staff, path, { state: 'done' })).toEqual([409]);
});

test("a manager's queued change to a task that has since left their department gets 409", async () => {
  const path = `/tasks/${(await assign(office.admin, staff)).id}`;
  await office.admin.patch(path, { assigneeId: office.clerk.id });
  expect(await manager.status('GET', path)).toBe(404);
  const outsider = (await createOrganization(server.url)).admin;
  const cancels = [manager, colleague, outsider].map((person) =>
    replay(person, path, { state: 'cancelled' }),
  );
  expect(await Promise.all(cancels)).toEqual([[409], [404], [404]]);
});

test('reading a linked document comes and goes with the task', async () => {
  const own = await draft(manager);
  expect(await manager.status('POST', '/tasks', taskFor(staff, { documentId: own.id }))).toBe(409);
  await route(manager, own, [toUser(manager)]);
  const readers = () =>
    Promise.all([staff, colleague].map((each) => each.status('GET', `/documents/${own.id}`)));
  const path = await newTask({ documentId: own.id });
  expect(await readers()).toEqual([200, 404]);
  expect(await staff.status('GET', `/documents/${own.id}/timeline`)).toBe(403);
  await manager.patch(path, { assigneeId: colleague.id });
  expect(await readers()).toEqual([404, 200]);
  await manager.patch(path, { state: 'cancelled' });
  expect(await readers()).toEqual([404, 404]);
});

test("a deactivated user's unfinished tasks need reassignment", async () => {
  const leaver = await office.hire('staff', office.finance);
  const { id } = await assign(manager, leaver);
  await office.admin.patch(`/users/${leaver.id}`, { active: false });
  expect(await manager.all('/tasks?needsReassignment=true')).toMatchObject([{ id, needsReassignment: true }]);
  expect(await otherManager.all('/tasks?needsReassignment=true')).toEqual([]);
});
