import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { docflow, newInstallation, startDocflow } from '../support/docflow';
import { createOrganization, draft, fileBody, upload } from '../support/office';
import { tempDir } from '../support/temp-dir';

test('a full disk gives a clear error and no damage, and work resumes once there is room', async ({
  skip,
}) => {
  const disk = tempDir();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=96m', 'tmpfs', disk]).status === 0;
  skip(!mounted, 'needs the right to mount a small disk');
  onTestFinished(() => void spawnSync('umount', ['--lazy', disk]));

  const env = await newInstallation(disk);
  const { url } = await startDocflow(env);
  const { admin } = await createOrganization(url);
  const letter = await draft(admin);
  await upload(admin, letter);

  const ballast = join(disk, 'ballast');
  expect(() => appendFileSync(ballast, Buffer.alloc(96 * 1024 * 1024))).toThrow('ENOSPC');
  const diskFull = { status: 507, body: { code: 'disk_full' } };
  const scan = fileBody('scan.pdf', Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(2_000_000)]));
  expect(await admin.send('POST', `/documents/${letter.id}/attachments`, scan)).toMatchObject(diskFull);
  expect(readdirSync(join(env.DATA_DIR, 'files/incoming'))).toEqual([]);

  // The database has a little room left in its own pages.
  const comment = () =>
    admin.send('POST', '/comments', {
      parentType: 'document',
      parentId: letter.id,
      text: randomBytes(900).toString('hex'),
    });
  let confirmed = 0;
  let reply;
  while ((reply = await comment()).status === 201) confirmed++;
  expect(reply).toMatchObject(diskFull);
  expect(await admin.status('GET', `/documents/${letter.id}`)).toBe(200);

  rmSync(ballast);
  await vi.waitFor(() => upload(admin, letter), 30_000);
  expect(await admin.all(`/comments?parentType=document&parentId=${letter.id}`)).toHaveLength(confirmed);
  expect(await docflow(['verify'], env)).toMatchObject({
    code: 0,
    stdout: expect.stringMatching('^2 files'),
  });
}, 180_000);
