// Each file in stored-states/ is what one version left on a tablet. Add one for a new format; never change one.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MOVED_ON } from '@docflow/domain';
import { expect, test } from 'vitest';
import { Disk } from './support/disk';
import { contentOf, freshContent } from './support/fresh-sync';
import { noSignal } from './support/network';
import { newTablet, setting, tabletOf } from './support/setting';

const office = setting();
const folder = join(import.meta.dirname, 'stored-states');

test.each(readdirSync(folder))(
  'a tablet upgraded from %s is signed in, and its queue is sent',
  async (file) => {
    const { secret, values, documentId, taskId } = JSON.parse(readFileSync(join(folder, file), 'utf8'));
    const disk = Object.assign(new Disk(), { secret, values: new Map(Object.entries(values)) });
    const tablet = newTablet(office.server.url, disk);
    tablet.network = noSignal;
    const app = await tablet.launch();
    expect(app.session).toMatchObject({ status: 'signedIn', me: { displayName: 'Test manager' } });
    expect(app.waiting.map(({ kind }) => kind)).toEqual(['read', 'comment', 'approve', 'in_progress']);
    expect(app.notSent).toMatchObject([{ text: 'Too late', notSent: { reason: MOVED_ON } }]);
    expect(app.device.kept.get('form new')).toEqual({ title: 'Half typed' });
    // A cache in an older format may be discarded, but one that is kept must be whole.
    if (app.cache.cursor) expect(app.bundle(documentId).document.title).toBe('Budget request');

    // The records that it names were on a server that is long gone, so they are swapped for today's on the way.
    const document = await office.clerk.issue(office.manager.id);
    const task = await office.manager.assign(office.manager);
    const { authorization } = (await tabletOf(office.manager)).app.account.credentials;
    tablet.network = (call, send) =>
      send({
        ...call,
        baseURL: office.server.url,
        headers: call.headers.set('Authorization', authorization),
        data: call.data.replaceAll(documentId, document).replaceAll(taskId, task),
      });
    await app.sync();
    expect(app.actions).toHaveLength(1);
    expect(app.bundle(document)).toMatchObject({
      document: { state: 'approved' },
      comments: [{ text: 'Đề nghị' }],
    });
    expect(app.task(task).task.state).toBe('in_progress');
    expect(contentOf(app)).toEqual(await freshContent(office.manager));
  },
);
