import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Postmaster } from '../../src/postgres/postmaster';
import { newInstallation, startDocflow } from '../support/docflow';
import { clientOf, createOrganization } from '../support/office';
import { tempDir } from '../support/temp-dir';

test('the health check notices a lost database, and service resumes when it is back', async () => {
  const dir = join(tempDir(), 'postgres');
  const postgres = new Postmaster(dir, { fsync: 'off' });
  await postgres.start();
  onTestFinished(() => postgres.stop());
  const DATABASE_URL = `postgresql:///postgres?user=docflow&host=${dir}`;
  const { url } = await startDocflow({ ...(await newInstallation()), DATABASE_URL });
  const { admin } = await createOrganization(url);
  expect(await clientOf(url).status('GET', '/health')).toBe(200);

  await postgres.stop();
  expect(await clientOf(url).status('GET', '/health')).toBe(503);
  // Anything but 503 here would sign devices out, or count against their queued actions.
  expect(await admin.status('POST', '/sync', {})).toBe(503);

  await postgres.start();
  await vi.waitFor(() => admin.get('/me'), 30_000);
  expect(await clientOf(url).status('GET', '/health')).toBe(200);
});
