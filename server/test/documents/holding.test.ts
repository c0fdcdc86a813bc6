import { beforeAll, describe, expect, test } from 'vitest';
import {
  comment,
  createOffice,
  draft,
  route,
  toDepartment,
  toUser,
  upload,
  type Office,
} from '../support/office';
import { act, actionsOf, canSee, noticesOf, rowOf, show, statusOf, stepsOf } from '../support/tracking';
import { useServer } from '../support/use-server';

const server = useServer();
let office: Office;
beforeAll(async () => void (office = await createOffice(server.url)));

const sentTo = async (recipients: object[], fields?: object, { clerk } = office) =>
  route(clerk, await draft(clerk), recipients, fields);

describe('routing', () => {
  test('replaces the holders, adds one step a recipient, merges duplicates and tells each person once', async () => {
    const { clerk, manager, finance } = office;
    const document = await sentTo([toUser(manager, true), toUser(manager), toDepartment(finance)], {
      note: 'Please',
      deadline: '2999-01-01',
    });
    expect(document).toMatchObject({
      state: 'in_circulation',
      currentHolderIds: [manager.id, finance],
      access: 'former',
    });
    expect(await stepsOf(manager, document)).toMatchObject([
      {
        action: 'route',
        fromUserId: clerk.id,
        toId: manager.id,
        note: 'Please',
        deadline: '2999-01-01',
        readAt: null,
      },
      { action: 'route', toType: 'department', toName: 'Finance' },
    ]);
    expect(await noticesOf(manager, document)).toEqual(['doc_received']);
    expect(await rowOf(clerk, document)).toBeUndefined();
    expect(await rowOf(clerk, document, 'tab=sent')).toMatchObject({
      state: 'in_circulation',
      dueOn: '2999-01-01',
    });
  });

  test('is all or nothing', async () => {
    const { clerk, manager } = office;
    const document = await draft(clerk);
    const empty = await office.addDepartment('Empty');
    for (const bad of [
      toDepartment(empty),
      toUser({ id: 'nobody' }),
      { toType: 'org', toId: office.id },
      { toType: 'user', toId: office.finance },
    ])
      expect(await statusOf(clerk, document, 'route', { recipients: [toUser(manager), bad] })).toBe(422);
    expect(await show(clerk, document)).toMatchObject({ state: 'draft', revision: 1 });
    expect(await canSee(manager, document)).toBe(false);
  });

  test('to oneself files a letter, which is then no news', async () => {
    const document = await sentTo([toUser(office.clerk)]);
    expect(await rowOf(office.clerk, document)).toMatchObject({ unread: false, state: 'in_circulation' });
    expect(await noticesOf(office.clerk, document)).toEqual([]);
  });

  test('a refusal of the caller comes before a refusal of the fields', async () => {
    const document = await sentTo([toUser(office.manager)]);
    const statuses = [office.staff, office.clerk, office.manager].map((person) =>
      statusOf(person, document, 'route', { recipients: [] }),
    );
    expect(await Promise.all(statuses)).toEqual([404, 409, 422]);
  });
});

describe('a department', () => {
  test('gets one receive step before its first action, and stays the holder', async () => {
    const { manager, staff, finance } = office;
    const document = await sentTo([toDepartment(finance)]);
    await act(staff, document, 'read');
    expect(await actionsOf(staff, document)).toEqual(['route']);
    await comment(staff, document, 'Seen');
    await act(manager, document, 'receive');
    expect(await act(manager, document, 'approve')).toMatchObject({
      currentHolderIds: [finance],
      revision: document.revision,
    });
    expect(await stepsOf(staff, document)).toMatchObject([
      { action: 'route' },
      { action: 'receive', fromUserId: staff.id, toId: staff.id },
      { action: 'approve' },
    ]);
  });

  test('shows its old documents to a newcomer, and no new ones to someone who has left', async () => {
    const { admin, finance, records } = office;
    const before = await sentTo([toDepartment(finance)]);
    const mover = await office.hire('staff', finance);
    expect(await rowOf(mover, before)).toMatchObject({ unread: true });
    await admin.patch(`/users/${mover.id}`, { departmentId: records });
    const after = await sentTo([toDepartment(finance)]);
    expect([await canSee(mover, before), await canSee(mover, after), await canSee(admin, before)]).toEqual([
      true,
      false,
      false,
    ]);
    expect(await rowOf(mover, before)).toBeUndefined();
    expect(await statusOf(mover, before, 'complete')).toBe(409);
  });

  test('is named anew as a holder once renamed, while old steps keep the name of their day', async () => {
    const legal = await office.addDepartment('Legal');
    await office.hire('staff', legal);
    const document = await sentTo([toDepartment(legal)]);
    await office.admin.patch(`/departments/${legal}`, { name: 'Law' });
    expect(await office.clerk.get(`/documents/${document.id}/timeline`)).toMatchObject({
      items: [{ toName: 'Legal' }],
      location: { holders: [{ name: 'Law' }] },
    });
  });
});

describe('return and revisions', () => {
  test('Return goes to whoever routed it, who can edit and resend it', async () => {
    const { clerk, manager, staff } = office;
    const document = await sentTo([toUser(manager), toUser(staff)]);
    expect(await act(manager, document, 'return', { note: 'Wrong year' })).toMatchObject({
      state: 'returned',
      currentHolderIds: [clerk.id],
    });
    expect(await noticesOf(clerk, document)).toEqual(['doc_returned']);
    await clerk.patch(`/documents/${document.id}`, { title: 'Budget request 2027' });
    expect(await route(clerk, document, [toUser(manager)])).toMatchObject({
      state: 'in_circulation',
      title: 'Budget request 2027',
    });
  });

  test('an approval never lands on content that its author did not see', async () => {
    const { manager, staff, finance } = office;
    const document = await sentTo([toDepartment(finance)]);
    await upload(staff, document);
    const stale = await manager.send('POST', `/documents/${document.id}/approve`, {
      revision: document.revision,
    });
    expect(stale).toMatchObject({ status: 409, body: { message: 'This document has moved on' } });
    expect(await statusOf(manager, document, 'approve', { revision: document.revision + 1 })).toBe(200);
  });

  test("a device's time is a label, and the server's orders the steps", async () => {
    const document = await sentTo([toUser(office.manager)]);
    await act(office.manager, document, 'approve', { actedAt: '1999-01-01T07:00:00+07:00' });
    const [routed, approved] = await stepsOf(office.clerk, document);
    expect(approved.actedAt).toBe('1999-01-01T00:00:00.000Z');
    expect(approved.at >= routed.at).toBe(true);
  });
});

describe('opening', () => {
  test('is per user, and only the read call is one', async () => {
    const { manager, staff, finance } = office;
    const document = await sentTo([toDepartment(finance)]);
    await Promise.all([
      show(staff, document),
      staff.post('/sync', {}),
      staff.get(`/documents/${document.id}/bundle`),
    ]);
    expect((await stepsOf(staff, document))[0].readAt).toBeNull();
    await act(staff, document, 'read');
    const { readAt } = (await stepsOf(staff, document))[0];
    expect([(await rowOf(staff, document)).unread, (await rowOf(manager, document)).unread]).toEqual([
      false,
      true,
    ]);
    await act(manager, document, 'read');
    expect((await stepsOf(staff, document))[0].readAt).toBe(readAt);
  });

  test('made offline does not count for a delivery that came later', async () => {
    const { clerk, manager } = office;
    const document = await sentTo([toUser(manager), toUser(clerk)]);
    await route(clerk, document, [toUser(manager)]);
    await act(manager, document, 'read', { revision: document.revision });
    expect(
      (await stepsOf(clerk, document))
        .filter((step) => step.toId === manager.id)
        .map((step) => step.readAt !== null),
    ).toEqual([true, false]);
    expect((await rowOf(manager, document)).unread).toBe(true);
  });

  test('takes a copy for information out of the Inbox, and leaves it readable', async () => {
    const { manager, staff } = office;
    const document = await sentTo([toUser(manager), toUser(staff, true)]);
    expect(document.currentHolderIds).toEqual([manager.id]);
    expect(await rowOf(staff, document)).toMatchObject({ unread: true });
    await act(staff, document, 'read');
    expect(await rowOf(staff, document)).toBeUndefined();
    expect(await rowOf(staff, document, 'q=budget')).toBeDefined();
  });
});

describe('recall', () => {
  const recallFirst = async (document: { id: string }, person = office.clerk) =>
    statusOf(person, document, 'recall', { stepId: (await stepsOf(office.clerk, document))[0].id });

  test('takes back the hold, the notification and the access, and never makes a draft again', async () => {
    const { clerk, manager, staff } = office;
    const document = await sentTo([toUser(manager), toUser(staff)]);
    expect(await recallFirst(document, staff)).toBe(403);
    expect(await recallFirst(document)).toBe(200);
    expect(await show(clerk, document)).toMatchObject({
      state: 'in_circulation',
      currentHolderIds: [staff.id, clerk.id],
    });
    expect([
      await canSee(manager, document),
      await noticesOf(manager, document),
      await rowOf(manager, document),
    ]).toEqual([false, [], undefined]);
    expect(await recallFirst(document)).toBe(409);
  });

  test.each(['read', 'approve'])('is too late after %s', async (action) => {
    const document = await sentTo([toUser(office.manager)]);
    await act(office.manager, document, action);
    expect(await recallFirst(document)).toBe(409);
  });

  test('still records an opening that was made offline, and restores nothing', async () => {
    const { clerk, manager, staff } = office;
    const document = await sentTo([toUser(manager)]);
    await recallFirst(document);
    expect([await statusOf(manager, document, 'read'), await statusOf(staff, document, 'read')]).toEqual([
      204, 404,
    ]);
    expect((await stepsOf(clerk, document))[0]).toMatchObject({ recalled: true, readAt: expect.any(String) });
    expect(await canSee(manager, document)).toBe(false);
  });

  test('of a Return puts the document back in circulation with the manager', async () => {
    const { manager } = office;
    const document = await sentTo([toUser(manager)]);
    await act(manager, document, 'return');
    const stepId = (await stepsOf(manager, document))[1].id;
    expect(await act(manager, document, 'recall', { stepId })).toMatchObject({
      state: 'in_circulation',
      currentHolderIds: [manager.id],
    });
  });
});

describe('no document is stranded', () => {
  test("when its only holder is deactivated, it passes to that department's managers, who are told once", async () => {
    const own = await createOffice(server.url);
    const documents = [
      await sentTo([toUser(own.staff)], {}, own),
      await sentTo([toUser(own.staff)], {}, own),
    ];
    await own.admin.patch(`/users/${own.staff.id}`, { active: false });
    for (const document of documents)
      expect(await rowOf(own.manager, document)).toMatchObject({
        needsReassignment: true,
        unread: true,
        currentHolderIds: [own.manager.id],
      });
    expect((await own.manager.get('/notifications')).items).toMatchObject([{ stranded: 2 }]);
    expect(await route(own.manager, documents[0], [toUser(own.clerk)])).toMatchObject({
      needsReassignment: false,
    });
  });

  test('when a holding department is emptied, it passes to the admins', async () => {
    const own = await createOffice(server.url);
    const document = await sentTo([toDepartment(own.finance)], {}, own);
    await own.admin.patch(`/users/${own.manager.id}`, { departmentId: own.records });
    expect((await show(own.clerk, document)).currentHolderIds).toEqual([own.finance]);
    await own.admin.patch(`/users/${own.staff.id}`, { departmentId: own.records });
    await own.admin.delete(`/departments/${own.finance}`);
    expect(await rowOf(own.admin, document)).toMatchObject({ needsReassignment: true });
    expect(await stepsOf(own.admin, document)).toMatchObject([
      { toName: 'Finance' },
      { action: 'reassign', toId: own.admin.id },
    ]);
  });

  test('when it is returned to someone who has left', async () => {
    const own = await createOffice(server.url);
    const document = await sentTo([toUser(own.manager)], {}, own);
    await own.admin.patch(`/users/${own.clerk.id}`, { active: false });
    expect(await act(own.manager, document, 'return')).toMatchObject({
      state: 'returned',
      currentHolderIds: [own.admin.id],
      needsReassignment: true,
    });
  });
});
