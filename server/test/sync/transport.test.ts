import { gzipSync } from 'node:zlib';
import { fromEchoes, limits, pulledDocuments } from '@docflow/domain';
import { expect, test } from 'vitest';
import { createOrganization, draft, type Person } from '../support/office';
import { useServer } from '../support/use-server';

const server = useServer();

async function sendPacked({ token }: Person, body: Buffer) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  };
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers,
    body: Uint8Array.from(body),
  });
  return { status: response.status, body: await response.json() };
}

test('a sync request may be gzipped; its limit is on the unpacked bytes, and damage is refused', async () => {
  const { admin } = await createOrganization(server.url);
  const body = { parentType: 'document', parentId: (await draft(admin)).id, text: 'Đã xem '.repeat(200) };
  const actions = Array.from({ length: 40 }, (_, n) => ({
    key: `${n}`,
    method: 'POST',
    path: '/comments',
    body,
  }));
  const packed = gzipSync(JSON.stringify({ actions }));
  expect(await sendPacked(admin, packed.subarray(0, -20))).toMatchObject({
    status: 400,
    body: { code: 'unreadable' },
  });
  expect((await sendPacked(admin, packed)).body.documents[0].comments).toMatchObject(
    actions.map(() => ({ text: body.text.trim() })),
  );
  expect((await admin.send('POST', '/sync', {}, { 'content-encoding': 'utf-8' })).status).toBe(200);
  const padded = gzipSync(`{}${' '.repeat(limits.syncBytes)}`);
  expect(await sendPacked(admin, padded)).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('a tight pull has the same documents in fewer bytes, and comes only to a device that asks', async () => {
  const { admin } = await createOrganization(server.url);
  const { cursor } = await admin.post('/sync', {});
  for (let n = 0; n < 60; n++) {
    server.clock.advance(n);
    await draft(admin, { priority: n % 2 ? 'urgent' : 'normal' });
  }
  const [plain, tight] = await Promise.all(
    [undefined, true].map((tight) => admin.post('/sync', { cursor, tight })),
  );
  expect(pulledDocuments(tight)).toEqual(pulledDocuments(plain));
  const formsIn = ({ documentTable }: { documentTable: object }) =>
    new Set(JSON.stringify(documentTable).match(/gaps|choices/g));
  expect([formsIn(plain), formsIn(tight)]).toEqual([new Set(), new Set(['gaps', 'choices'])]);
  expect(JSON.stringify(tight).length).toBeLessThan(JSON.stringify(plain).length);
});

test.each([true, false])(
  'with tight %s, a device can rebuild its own comments as they are stored',
  async (tight) => {
    const { admin } = await createOrganization(server.url);
    const { id } = await draft(admin);
    const { cursor } = await admin.post('/sync', {});
    const parent = { parentType: 'document', parentId: id };
    await admin.post('/comments', { ...parent, text: 'From the desk' });
    const bodies = [
      { ...parent, text: 'Noted', actedAt: '2027-01-05T08:00:00.000Z' },
      { ...parent, text: 'Noted', actedAt: '2027-01-05T09:00:00.000Z' },
      { ...parent, text: '  De\u0302\u0300 nghi\u0323 ' },
      { ...parent, text: 'Signed', authorName: 'Somebody else' },
      'Not a comment',
      { ...parent, text: 'Seen' },
    ];
    const actions = bodies.map((body, at) => ({ key: `key ${at}`, method: 'POST', path: '/comments', body }));
    const { comments } = await admin.post('/sync', { cursor, actions, tight });

    expect(comments.flatMap(({ echoOf }: any) => echoOf ?? [])).toEqual(tight ? [1, 5] : []);
    expect(fromEchoes(comments, actions)).toEqual((await admin.get(`/documents/${id}/bundle`)).comments);
    expect(comments).toHaveLength(6);
  },
);

test('an action whose text is nested beyond reason is refused, and the others are still echoed', async () => {
  const { admin } = await createOrganization(server.url);
  const parent = { parentType: 'document', parentId: (await draft(admin)).id };
  const { cursor } = await admin.post('/sync', {});
  const actions = ['DEEP', 'Seen'].map((text) => ({
    key: text.toLowerCase(),
    method: 'POST',
    path: '/comments',
    body: { ...parent, text },
  }));
  const sent = JSON.stringify({ cursor, actions, tight: true }).replace(
    '"DEEP"',
    '['.repeat(50_000) + ']'.repeat(50_000),
  );
  expect(await sendPacked(admin, gzipSync(sent))).toMatchObject({
    status: 200,
    body: { results: [{ status: 422 }, { status: 201 }], comments: [{ echoOf: 1 }] },
  });
});
