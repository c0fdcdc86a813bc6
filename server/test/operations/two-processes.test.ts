import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, dateIn } from '@docflow/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../support/cluster';
import { docflow, type Env, newInstallation, startDocflow } from '../support/docflow';
import {
  type Client,
  clientOf,
  createOffice,
  draft,
  fileBody,
  route,
  signUp,
  toUser,
} from '../support/office';
import { startS3, withoutS3 } from '../support/s3';
import { tempDir } from '../support/temp-dir';

/** Two servers that start at the same moment on one empty database, so that both try to migrate it. */
async function startTwo(shared: Env = {}) {
  const { url: DATABASE_URL, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  const envs = [
    { ...(await newInstallation()), DATABASE_URL, ...shared },
    { ...(await newInstallation()), DATABASE_URL, ...shared },
  ];
  const start = () => Promise.all(envs.map((env) => startDocflow(env)));
  const servers = await start();
  return {
    env: envs[0]!,
    first: servers[0]!.url,
    second: servers[1]!.url,
    onSecond: (client: Client) => clientOf(servers[1]!.url, client.token),
    restart: () => Promise.all(servers.map(({ stop }) => stop())).then(start),
  };
}

test('tokens, numbers, wake-ups, attempt limits and reminders hold across processes', async () => {
  const { first, second, onSecond, restart } = await startTwo();
  const { clerk, manager, staff, code } = await createOffice(first);

  const drafts = await Promise.all(
    [clerk, onSecond(clerk)].flatMap((via) => [1, 2, 3, 4, 5].map(() => draft(via))),
  );
  expect(drafts.map(({ refNo }) => Number(refNo.slice(code.length + 6))).sort((a, b) => a - b)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);

  const { cursor } = await manager.post('/sync', {});
  const waiting = onSecond(manager).post('/sync/wait', { cursor });
  await onSecond(manager).get('/me');
  await route(clerk, drafts[0], [toUser(manager)]);
  expect(await waiting).toEqual({ changed: true });

  const { email } = await signUp(first);
  const statuses = [];
  for (let attempt = 0; attempt < 14; attempt++) {
    statuses.push(
      await clientOf(attempt % 2 ? first : second).status('POST', '/auth/login', {
        email,
        password: 'wrong',
      }),
    );
  }
  expect(statuses.slice(-2)).toEqual([429, 429]);

  const dueDate = addDays(dateIn('UTC', new Date()), 1);
  await manager.post('/tasks', {
    title: 'Count the stock',
    assigneeId: staff.id,
    dueDate,
    priority: 'normal',
  });
  // Each process looks for reminders as it starts.
  await restart();
  const reminders = async () => (await staff.all('/notifications')).filter(({ kind }) => kind === 'task_due');
  await vi.waitFor(async () => expect(await reminders()).not.toEqual([]), 30_000);
  expect(await reminders()).toHaveLength(1);
}, 180_000);

test.skipIf(withoutS3)(
  'with files in S3, one process serves what another stored, and a backup holds it',
  async () => {
    const s3 = await startS3();
    onTestFinished(s3.stop);
    const { env, first, onSecond } = await startTwo(s3.env);
    const { clerk } = await createOffice(first);
    const bytes = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(5_000_000)]);
    const letter = await draft(clerk);
    const file = await clerk.post(`/documents/${letter.id}/attachments`, fileBody('scan.pdf', bytes));

    expect(bytes.equals(await onSecond(clerk).get(`/attachments/${file.id}/content`))).toBe(true);
    expect(readdirSync(join(env.DATA_DIR, 'files'), { recursive: true })).toEqual(['incoming']);

    const folder = join(tempDir(), 'backup');
    expect(await docflow(['backup', folder], env)).toMatchObject({ code: 0, stderr: '' });
    expect(readdirSync(join(folder, 'files'))).toEqual([file.id]);

    await s3.stop();
    expect(await clerk.status('POST', `/documents/${letter.id}/attachments`, fileBody())).toBe(503);
    expect((await clerk.get(`/documents/${letter.id}`)).attachments).toHaveLength(1);
  },
  180_000,
);
