import { parse as parseDisposition } from 'content-disposition';
import { expect, test } from 'vitest';
import {
  createOrganization,
  draft,
  fileBody,
  link,
  route,
  toOrg,
  toUser,
  upload,
  type Client,
} from '../support/office';
import { pdf } from './samples';
import { download, send, withOffice } from './support';

const setting = withOffice();

const remove = (holder: Client, { id }: { id: string }) => holder.status('DELETE', `/attachments/${id}`);

async function newPartner() {
  const partner = await createOrganization(setting.server.url, { type: 'ngo' });
  await link(setting.office, partner);
  return partner;
}

test.each([
  ['a name with box-drawing characters', 'relató╞rio V2.0.pdf'],
  ['a name of 200 × ệ', `${'ệ'.repeat(200)}.pdf`],
  ['a name with decomposed accents', 'Đề nghị.pdf'.normalize('NFD')],
  ['a name with quotes and signs', `"Q1" 100%; l'an #2 (final) 📎.pdf`],
])('the partner gets the same name and bytes: %s', async (_case, name) => {
  const { clerk } = setting.office;
  const partner = await newPartner();
  const document = await draft(clerk);
  await send(clerk, document, name, pdf);
  await route(clerk, document, [toOrg(partner)]);

  const [file] = (await partner.admin.get(`/documents/${document.id}`)).attachments;
  expect(file).toMatchObject({ fileName: name, uploadedBy: null });
  const { body, headers } = await download(partner.admin, file);
  expect(body).toEqual(pdf);
  expect(parseDisposition(headers.get('content-disposition')!).parameters.filename).toBe(name);
});

test("a download can never run in the app's origin, and is not cached", async () => {
  const { clerk } = setting.office;
  const { headers } = await download(clerk, await upload(clerk, await draft(clerk)));
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^attachment;/),
    'content-security-policy': expect.stringMatching(/default-src 'none'.*sandbox/),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('only a reader of the document can download its file', async () => {
  const { clerk, manager, staff, admin } = setting.office;
  const document = await draft(clerk);
  const file = await upload(clerk, document);
  expect((await download(manager, file)).status).toBe(404);
  await route(clerk, document, [toUser(manager)]);
  const people = [clerk, manager, staff, admin, { ...clerk, token: undefined }];
  const replies = await Promise.all(people.map((person) => download(person, file)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
});

test("neither an unticked file nor a partner's later one crosses", async () => {
  const { clerk } = setting.office;
  const partner = await newPartner();
  const document = await draft(clerk);
  const [ticked, unticked] = [await upload(clerk, document), await upload(clerk, document)];
  await route(clerk, document, [toOrg(partner)], { attachmentIds: [ticked.id] });
  const later = await upload(partner.admin, document);

  expect((await download(partner.admin, ticked)).status).toBe(200);
  expect((await download(partner.admin, unticked)).status).toBe(404);
  expect(await remove(partner.admin, unticked)).toBe(404);
  expect((await download(clerk, later)).status).toBe(404);
});

test("a removed file, and a deleted draft's, can no longer be downloaded", async () => {
  const { clerk } = setting.office;
  const document = await draft(clerk);
  const [removed, other] = [await upload(clerk, document), await upload(clerk, document)];
  expect(await remove(clerk, removed)).toBe(204);
  expect((await download(clerk, removed)).status).toBe(404);
  await clerk.delete(`/documents/${document.id}`);
  expect((await download(clerk, other)).status).toBe(404);
});

test('after the draft a holder withdraws only their own uncovered upload, and the audit log says so', async () => {
  const { clerk, manager, admin } = setting.office;
  const document = await draft(clerk);
  const original = await upload(clerk, document);
  await route(clerk, document, [toUser(manager)]);
  const covered = await upload(manager, document);
  await manager.post(`/documents/${document.id}/approve`);
  const late = await upload(manager, document, 'late.pdf');

  expect([covered.afterApproval, late.afterApproval]).toEqual([false, true]);
  expect(await remove(manager, original)).toBe(403);
  expect(await remove(manager, covered)).toBe(409);
  expect(await remove(manager, late)).toBe(204);
  expect((await admin.all('/audit')).filter(({ action }) => action === 'file_withdrawn')).toMatchObject([
    { actorName: manager.name, subject: document.refNo, detail: 'late.pdf' },
  ]);
});

test('an approval made before a file was added does not land on it', async () => {
  const { clerk, manager, staff } = setting.office;
  const document = await route(clerk, await draft(clerk), [toUser(manager), toUser(staff)]);
  await upload(staff, document);
  expect(
    await manager.status('POST', `/documents/${document.id}/approve`, { revision: document.revision }),
  ).toBe(409);
});

test("a task's files are for those who see the task, 20 at most, and stay once it is done", async () => {
  const { clerk, manager, staff } = setting.office;
  const task = await manager.post('/tasks', {
    title: 'Check the sums',
    assigneeId: staff.id,
    dueDate: '2099-01-01',
    priority: 'normal',
  });
  const attach = (person: Client) => person.send('POST', `/tasks/${task.id}/attachments`, fileBody());
  const replies = await Promise.all(Array.from({ length: 22 }, () => attach(staff)));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(20).fill(201), 422, 422]);

  const [first, second] = (await manager.get(`/tasks/${task.id}`)).attachments;
  expect((await download(manager, first)).status).toBe(200);
  expect([(await download(clerk, first)).status, (await attach(clerk)).status]).toEqual([404, 404]);
  expect([await remove(manager, first), await remove(staff, first)]).toEqual([403, 204]);
  await staff.patch(`/tasks/${task.id}`, { state: 'done' });
  expect(await remove(staff, second)).toBe(409);
});
