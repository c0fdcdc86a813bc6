import { afterAll, beforeAll, expect, test } from 'vitest';
import { endpoints } from '../src/api/endpoints';
import { clientOf, createOffice, createOrganization, draft, link, signUp, upload } from './support/office';
import { startTestServer, type TestServer } from './support/server';

const PUBLIC =
  /^\/(health|openapi.json|auth\/(sign-up|register|login|refresh|logout|activate|reset-password))$/;

let server: TestServer;
afterAll(() => server.close());
let scene: Awaited<ReturnType<typeof setScene>>;
beforeAll(async () => {
  server = await startTestServer();
  scene = await setScene();
});

async function setScene() {
  const office = await createOffice(server.url);
  const { admin, clerk, manager, staff } = office;
  const document = await draft(clerk);
  const task = await manager.post('/tasks', {
    title: 'Check',
    assigneeId: manager.id,
    dueDate: '2999-01-01',
    priority: 'normal',
  });
  await admin.patch(`/users/${staff.id}`, { active: false });
  const ids: Record<string, string> = {
    organizations: office.id,
    departments: office.records,
    users: clerk.id,
    invitations: (await admin.post('/invitations', { email: 'new@example.org', role: 'admin' })).id,
    partners: await link(await createOrganization(server.url), office),
    notifications: (await admin.all('/notifications'))[0].id,
    documents: document.id,
    attachments: (await upload(clerk, document)).id,
    tasks: task.id,
  };
  return {
    ...office,
    ids,
    outsider: (await createOrganization(server.url)).admin,
    loner: await signUp(server.url),
  };
}

function fill(path: string) {
  const id = scene.ids[path.split('/')[1] ?? ''];
  if (!id && path.includes(':id')) throw new Error(`Add a record for ${path} to the scene`);
  return path.replace(':id', id ?? '');
}

test.each(endpoints.filter(({ path }) => !PUBLIC.test(path)))(
  '$method $path keeps out those who do not belong',
  async ({ method, path, access }) => {
    const url = fill(path);
    expect(await clientOf(server.url).status(method, url)).toBe(401);
    expect((await scene.staff.send(method, url)).body.code).toBe('account_deactivated');
    if (access !== 'account') expect([403, 404]).toContain(await scene.loner.status(method, url));
    if (path.includes(':id')) expect(await scene.outsider.status(method, url)).toBe(404);
  },
);
