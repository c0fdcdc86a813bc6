import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { docflow, newInstallation, startDocflow } from '../support/docflow';
import { clientOf, route, toUser } from '../support/office';
import { actionsOf } from '../support/tracking';

const BACKUPS = fileURLToPath(new URL('./backups', import.meta.url));

test.each(readdirSync(BACKUPS))(
  'a backup made by version %s opens whole, and work goes on from it',
  { timeout: 180_000 },
  async (version) => {
    const folder = join(BACKUPS, version);
    const { people, file, approval, letterId, replyId } = JSON.parse(
      readFileSync(join(folder, 'seen.json'), 'utf8'),
    );
    const env = await newInstallation();
    expect(await docflow(['restore', folder], env)).toMatchObject({ code: 0 });
    const { url } = await startDocflow(env);

    const clients = {};
    for (const [role, { email, password, refreshToken, saw }] of Object.entries<Record<string, object>>(
      people,
    )) {
      await clientOf(url).post('/auth/login', { email, password });
      clients[role] = clientOf(
        url,
        (await clientOf(url).post('/auth/refresh', { refreshToken })).accessToken,
      );
      expect(await clients[role].post('/sync', {}), role).toMatchObject(saw);
    }

    const { clerk, manager, partner } = clients;
    const bytes = await partner.get(`/attachments/${file.id}/content`);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(file.sha256);
    for (const query of ['q=de nghi', 'q=kinh phi&tab=sent', 'state=approved', 'state=approved&tab=sent'])
      expect(await clerk.all(`/inbox?${query}`), query).toMatchObject([{ id: letterId }]);
    expect(await clerk.all('/inbox?priority=normal')).toMatchObject([
      { id: replyId, sentAt: null },
      { sentAt: expect.any(String) },
    ]);
    expect(await manager.get('/dashboard')).toMatchObject({
      documentsByState: { approved: 1, in_circulation: 2 },
      pendingByDepartment: [{ name: 'Records', count: 1 }, { count: 0 }],
    });
    expect((await manager.post('/sync', { actions: [approval] })).results).toMatchObject([{ status: 200 }]);
    await route(clerk, { id: replyId }, [toUser(people.manager.saw.me)]);
    expect(await actionsOf(manager, { id: replyId })).toEqual(['route', 'receive', 'route']);
  },
);
