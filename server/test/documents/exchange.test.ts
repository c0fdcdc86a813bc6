import { beforeAll, describe, expect, test } from 'vitest';
import {
  comment,
  createOffice,
  createOrganization,
  draft,
  link,
  route,
  toDepartment,
  toOrg,
  toUser,
  upload,
  type Office,
  type Organization,
} from '../support/office';
import { act, actionsOf, canSee, noticesOf, rowOf, show, statusOf, stepsOf } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
let a: Office, b: Office, ngo: Organization;

beforeAll(async () => {
  [a, b, ngo] = await Promise.all([
    createOffice(server.url),
    createOffice(server.url),
    createOrganization(server.url, { type: 'ngo' }),
  ]);
  await Promise.all([link(a, b), link(a, ngo), link(ngo, b)]);
});

const sentTo = async (...partners: Organization[]) =>
  route(a.clerk, await draft(a.clerk), partners.map(toOrg));
const receipts = async (document: { id: string }) =>
  (await stepsOf(a.clerk, document))
    .filter((step) => step.handOff === 'sent' && step.progress)
    .map((step) => step.progress);
const fileNames = async (viewer: Office['clerk'], document: { id: string }) =>
  (await show(viewer, document)).attachments.map((file: { fileName: string }) => file.fileName);

describe('a hand-off', () => {
  test("reaches the partner's clerks alone, with its sender's name and none of their ids", async () => {
    const document = await route(a.clerk, await draft(a.clerk), [toOrg(b)], {
      note: 'For you',
      deadline: '2999-01-01',
    });
    expect(await show(b.clerk, document)).toMatchObject({
      refNo: document.refNo,
      orgName: a.name,
      createdBy: null,
      currentHolderIds: [b.id],
      dueOn: '2999-01-01',
      participantUserIds: [],
    });
    expect(await stepsOf(b.clerk, document)).toMatchObject([
      { fromUserId: null, fromName: a.clerk.name, fromOrgName: a.name, note: 'For you' },
    ]);
    expect([await canSee(b.manager, document), await canSee(b.admin, document)]).toEqual([false, false]);
    expect(await noticesOf(b.clerk, document)).toEqual(['doc_received']);
  });

  test('moves its receipt from delivered to completed, and a sync is not an opening', async () => {
    const document = await sentTo(b);
    await b.clerk.post('/sync', {});
    const seen = [await receipts(document)];
    await act(b.clerk, document, 'read');
    seen.push(await receipts(document));
    const { incomingNo } = await route(b.clerk, document, [toUser(b.manager)]);
    seen.push(await receipts(document));
    for (const action of ['approve', 'complete']) {
      await act(b.manager, document, action);
      seen.push(await receipts(document));
    }
    expect(seen.flat()).toEqual(['delivered', 'opened', 'received', 'approved', 'completed']);
    expect(incomingNo).toMatch(new RegExp(`^${b.code}-IN-\\d{4}-\\d{5}$`));
    expect(await stepsOf(a.clerk, document)).toMatchObject([{ incomingNo, readAt: expect.any(String) }]);
    expect(await rowOf(a.clerk, document, 'tab=sent')).toMatchObject({
      state: 'completed',
      incomingNo: null,
      currentHolderIds: [b.id],
    });
  });

  test('whose reply was lost is one step and one notification when sent again', async () => {
    const document = await draft(a.clerk);
    const send = () =>
      a.clerk.send(
        'POST',
        `/documents/${document.id}/route`,
        { recipients: [toOrg(b)] },
        { 'idempotency-key': document.id },
      );
    const replies = [...(await Promise.all([send(), send()])), await send()];
    expect(replies).toMatchObject(Array(3).fill({ status: 200, body: { currentHolderIds: [b.id] } }));
    expect([await actionsOf(b.clerk, document), await noticesOf(b.clerk, document)]).toEqual([
      ['route'],
      ['doc_received'],
    ]);
  });

  test('is followed by internal work that changes nothing at all for the sender, nor wakes its devices', async () => {
    const document = await sentTo(b);
    await route(b.clerk, document, [toDepartment(b.finance)]);
    const before = await a.clerk.get(`/documents/${document.id}/bundle`);
    let { cursor, more } = await a.clerk.post('/sync', {});
    while (more) ({ cursor, more } = await a.clerk.post('/sync', { cursor }));
    await comment(b.staff, document, 'Internal');
    await upload(b.staff, document);
    await route(b.staff, document, [toUser(b.manager)]);
    await b.manager.post('/tasks', {
      title: 'Check',
      assigneeId: b.staff.id,
      dueDate: '2999-01-01',
      priority: 'normal',
      documentId: document.id,
    });
    await act(b.manager, document, 'return');
    expect(await a.clerk.get(`/documents/${document.id}/bundle`)).toEqual(before);
    expect(await a.clerk.post('/sync', { cursor })).toEqual({
      results: [],
      cursor: expect.any(String),
      more: false,
    });
  });

  test('needs an active link, while what was delivered can still be finished', async () => {
    const other = await createOrganization(server.url);
    const linkId = await link(a, other);
    const document = await sentTo(other);
    await other.admin.post(`/partners/${linkId}/revoke`);
    expect(await statusOf(a.clerk, await draft(a.clerk), 'route', { recipients: [toOrg(other)] })).toBe(422);
    expect((await a.clerk.all('/recipients')).map((recipient) => recipient.toId)).not.toContain(other.id);
    expect([
      await statusOf(other.admin, document, 'return'),
      await statusOf(other.admin, document, 'complete'),
    ]).toEqual([409, 200]);
  });

  test('to a partner that has completed the document is refused', async () => {
    const document = await route(a.clerk, await draft(a.clerk), [toOrg(b), toUser(a.clerk)]);
    await act(b.clerk, document, 'complete');
    expect(await statusOf(a.clerk, document, 'route', { recipients: [toOrg(b)] })).toBe(422);
  });
});

describe('files', () => {
  test("by default leave if they are the draft's or the sender's own; a colleague's only when ticked", async () => {
    const document = await draft(a.clerk);
    await upload(a.clerk, document, 'draft.pdf');
    await route(a.clerk, document, [toDepartment(a.finance)]);
    const colleagues = await upload(a.staff, document, 'colleague.pdf');
    await upload(a.manager, document, 'own.pdf');
    await route(a.manager, document, [toOrg(b), toUser(a.manager)]);
    await route(a.manager, document, [toOrg(ngo)], { attachmentIds: [colleagues.id] });
    expect([await fileNames(b.clerk, document), await fileNames(ngo.admin, document)]).toEqual([
      ['draft.pdf', 'own.pdf'],
      ['colleague.pdf'],
    ]);
    expect(await b.clerk.status('GET', `/attachments/${colleagues.id}/content`)).toBe(404);
  });

  test('there and back and there again: no file twice, and no internal step across', async () => {
    const document = await draft(a.clerk);
    await upload(a.clerk, document, 'first.pdf');
    await route(a.clerk, document, [toOrg(b)]);
    await route(b.clerk, document, [toDepartment(b.finance)]);
    expect(await route(b.staff, document, [toOrg(a)])).toMatchObject({ currentHolderIds: [a.id] });
    expect((await show(a.clerk, document)).currentHolderIds).toEqual([a.id]);
    await upload(a.clerk, document, 'second.pdf');
    expect(await fileNames(b.clerk, document)).toEqual(['first.pdf']);
    await route(a.clerk, document, [toOrg(b)]);
    expect(await fileNames(b.clerk, document)).toEqual(['first.pdf', 'second.pdf']);
    expect(await actionsOf(a.clerk, document)).toEqual(['route', 'route', 'receive', 'route']);
    expect(await actionsOf(b.clerk, document)).toEqual([
      'route',
      'receive',
      'route',
      'receive',
      'route',
      'route',
    ]);
  });
});

describe('a circular', () => {
  test('gives each recipient a custody of its own, and tells neither of the other', async () => {
    const document = await sentTo(b, ngo);
    await act(ngo.admin, document, 'complete');
    expect(JSON.stringify(await b.clerk.get(`/documents/${document.id}/bundle`))).not.toMatch(
      new RegExp(`${ngo.id}|${ngo.name}|groupId`),
    );
    expect([(await show(b.clerk, document)).state, (await show(a.clerk, document)).state]).toEqual([
      'in_circulation',
      'in_circulation',
    ]);
    await act(b.clerk, document, 'complete');
    await act(b.clerk, document, 'archive');
    expect((await show(a.clerk, document)).state).toBe('completed');
  });

  test('never shows its sender less than its own approval', async () => {
    const document = await route(a.clerk, await draft(a.clerk), [toUser(a.manager)]);
    await act(a.manager, document, 'approve');
    expect(await route(a.manager, document, [toOrg(b)])).toMatchObject({ state: 'approved' });
    expect((await show(b.clerk, document)).state).toBe('in_circulation');
  });
});

test('after A → B → C, A sees "with B", and of C only its completion', async () => {
  const document = await sentTo(b);
  await route(b.clerk, document, [toOrg(ngo)]);
  await act(ngo.admin, document, 'approve');
  expect([(await show(b.clerk, document)).state, (await show(a.clerk, document)).state]).toEqual([
    'approved',
    'in_circulation',
  ]);
  await act(ngo.admin, document, 'complete');
  await act(ngo.admin, document, 'archive');
  const bundle = await a.clerk.get(`/documents/${document.id}/bundle`);
  expect(bundle).toMatchObject({
    document: { state: 'completed', currentHolderIds: [b.id] },
    steps: [{ progress: 'completed' }],
  });
  expect(JSON.stringify(bundle)).not.toContain(ngo.id);
});

describe('going back', () => {
  test('Send back needs a reason and the partner that sent it, and arrives as returned', async () => {
    const document = await sentTo(b);
    const sendBack = (to: Organization, note?: string) =>
      statusOf(b.clerk, document, 'route', { recipients: [toOrg(to)], sendBack: true, note });
    expect([await sendBack(a), await sendBack(ngo, 'Not ours'), await sendBack(a, 'Not ours')]).toEqual([
      422, 422, 200,
    ]);
    expect(await show(a.clerk, document)).toMatchObject({ state: 'returned', currentHolderIds: [a.id] });
    expect([await receipts(document), await noticesOf(a.clerk, document)]).toEqual([
      ['sent_back'],
      ['doc_returned'],
    ]);
    expect(await a.clerk.status('PATCH', `/documents/${document.id}`, { title: 'A correction' })).toBe(409);
  });

  test('Return to a partner goes to its registry, and takes no file along', async () => {
    const document = await sentTo(ngo);
    await upload(ngo.admin, document, 'private.pdf');
    await act(ngo.admin, document, 'return', { note: 'Incomplete' });
    expect(await show(a.clerk, document)).toMatchObject({
      state: 'returned',
      currentHolderIds: [a.id],
      attachments: [],
    });
    expect(await receipts(document)).toEqual(['sent_back']);
  });

  test('a recalled hand-off leaves the partner nothing, not even later when it is sent again', async () => {
    const document = await draft(a.clerk);
    await upload(a.clerk, document);
    await route(a.clerk, document, [toOrg(b)], { note: 'Meant for others' });
    await act(a.clerk, document, 'recall', { stepId: (await stepsOf(a.clerk, document))[0].id });
    expect([
      await canSee(b.clerk, document),
      await noticesOf(b.clerk, document),
      await receipts(document),
    ]).toEqual([false, [], ['recalled']]);
    expect((await b.clerk.all('/register')).map((line) => line.id)).not.toContain(document.id);
    await route(a.clerk, document, [toOrg(b)], { attachmentIds: [] });
    expect(JSON.stringify(await b.clerk.get(`/documents/${document.id}/bundle`))).not.toMatch(
      /Meant for others|letter\.pdf/,
    );
  });

  test('a reply is threaded for those who exchanged the original, and for nobody else', async () => {
    const original = await sentTo(b, ngo);
    const reply = await draft(ngo.admin, { title: 'Our answer', replyToId: original.id });
    const threadOf = async (viewer: Office['clerk'], { id }: { id: string }) =>
      (await viewer.get(`/documents/${id}/thread`)).items.map((row: { id: string }) => row.id);
    expect(await threadOf(a.clerk, original)).toEqual([original.id]);
    await route(ngo.admin, reply, [toOrg(a), toOrg(b)]);
    expect([await threadOf(a.clerk, original), await threadOf(ngo.admin, reply)]).toEqual(
      Array(2).fill([original.id, reply.id]),
    );
    expect([(await show(a.clerk, reply)).replyToId, (await show(b.clerk, reply)).replyToId]).toEqual([
      original.id,
      null,
    ]);
    expect(await threadOf(b.clerk, original)).toEqual([original.id]);
  });
});
