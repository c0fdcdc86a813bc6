import { addDays, workingSet } from '@docflow/domain';
import {
  comment,
  createOffice,
  draft,
  route,
  toDepartment,
  toUser,
  upload,
} from '../server/test/support/office';
import { startTestServer } from '../server/test/support/server';
import { expectAccessible } from './support/accessibility';
import { button, choose, dialog, field, heading } from './support/admin';
import { PHONE } from './support/devices';
import {
  act,
  chooseRecipients,
  confirmRoute,
  fromMenu,
  LONGEST_TITLE,
  openDocument,
  openPicker,
  routeTo,
  row,
  saveDraft,
  shown,
  startRoute,
  summary,
  tab,
} from './support/documents';
import { addFiles } from './support/files';
import { expect, test } from './support/fixtures';

const today = new Date().toISOString().slice(0, 10);
const nextWeek = addDays(today, 7);
const pdf = { name: 'budget.pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') };

test('Acceptance 3: draft numbering', async ({ openAs }) => {
  // A server of its own, since the code PPO can be taken only once.
  const server = await startTestServer();
  try {
    const { clerk } = await createOffice(server.url, { code: 'PPO' });
    const page = await openAs(clerk, { baseURL: server.url });
    await expect(shown(page, 'Nothing waiting for you')).toBeVisible();

    await button(page, 'New document').click();
    await field(page, 'Title').fill('Budget request');
    await addFiles(page, pdf);

    expect(await saveDraft(page)).toBe(`PPO-${today.slice(0, 4)}-00001`);
    await expect(button(page, 'Open budget.pdf')).toBeVisible();
  } finally {
    await server.close();
  }
});

test('Acceptance 4: routing', async ({ server, openAs }) => {
  const { clerk, manager } = await createOffice(server.url);
  const { refNo } = await draft(clerk);
  const page = await openAs(clerk);

  await openDocument(page, refNo);
  await routeTo(page, [manager.name], { deadline: nextWeek });

  await expect(summary(page)).toContainText('In circulation');
  await button(page, 'Track').click();
  await expect(page.getByRole('article', { name: /routed it/ })).toHaveCount(1);
  const managers = await openAs(manager);
  await expect(tab(managers, 'Alerts')).toHaveAccessibleName('Alerts, 1 unread');
  await expect(row(managers, refNo)).toHaveAccessibleName(/^Unread .*Due /);
});

test('Acceptance 5: approval and history', async ({ server, openAs }) => {
  const { clerk, manager } = await createOffice(server.url);
  const { refNo } = await route(clerk, await draft(clerk), [toUser(manager)]);
  const clerks = await openAs(clerk);
  await tab(clerks, 'Sent').click();
  await expect(row(clerks, refNo)).toContainText('In circulation');

  const page = await openAs(manager);
  await openDocument(page, refNo);
  await button(page, 'Approve').click();
  await button(dialog(page, 'Approve'), 'Approve').click();

  await expect(summary(page)).toContainText('Approved');
  await expect(row(clerks, refNo)).toContainText('Approved');
});

test('Acceptance 12: draft deletion', async ({ server, openAs }) => {
  const { clerk, staff } = await createOffice(server.url);
  const circulating = await route(clerk, await draft(clerk), [toUser(staff)]);
  const { refNo } = await draft(clerk, { title: 'Entered twice' });

  const staffs = await openAs(staff);
  await openDocument(staffs, circulating.refNo);
  await button(staffs, 'More actions').click();
  await expect(button(dialog(staffs, 'Actions'), /^Complete/)).toBeVisible();
  await expect(button(staffs, /^Delete/)).toHaveCount(0);
  expect(await staff.status('DELETE', `/documents/${circulating.id}`)).toBe(403);

  const page = await openAs(clerk);
  await openDocument(page, refNo);
  await fromMenu(page, 'Delete draft');
  await button(dialog(page, `Delete ${refNo}?`), 'Delete').click();
  await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
  await page.getByRole('searchbox').fill('Entered twice');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await tab(page, 'Sent').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
});

test('a letter goes from draft to archive on phones', async ({ server, openAs }) => {
  const { clerk, manager } = await createOffice(server.url);
  const clerks = await openAs(clerk, { viewport: PHONE });
  await button(clerks, 'New document').click();
  await field(clerks, 'Title').fill('Budget request');
  await addFiles(clerks, pdf);
  const refNo = await saveDraft(clerks);
  await expect(button(clerks, 'Open budget.pdf')).toBeVisible();
  await routeTo(clerks, [manager.name], { note: 'Please decide this week' });
  await button(clerks, 'Back').click();
  await tab(clerks, 'Sent').click();

  const page = await openAs(manager, { viewport: PHONE });
  await openDocument(page, refNo);
  await expect(shown(page, 'Please decide this week')).toBeVisible();
  await field(page, 'Add a comment').fill('The figures add up');
  await button(page, 'Send comment').click();
  await expect(page.getByRole('listitem')).toContainText('The figures add up');
  await expect(field(page, 'Add a comment')).toHaveValue('');
  for (const action of ['Approve', 'Complete', 'Archive']) await act(page, action);

  await expect(shown(page, 'Archived documents are read-only')).toBeVisible();
  await expect(field(page, 'Add a comment')).toBeHidden();
  await expect(row(clerks, refNo)).toContainText('Archived');
});

test('a half-filled form and its file outlast a restart, and a lost connection', async ({
  server,
  openAs,
}) => {
  const { clerk } = await createOffice(server.url);
  const page = await openAs(clerk);
  await button(page, 'New document').click();
  await field(page, 'Title').fill('ab');
  await page.getByLabel('Deadline', { exact: true }).fill(addDays(today, -1));
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Title must have 3 to 200 characters')).toBeVisible();
  await expect(shown(page, 'The deadline must be today or later')).toBeVisible();

  await field(page, 'Title').fill('Road repairs');
  await page.getByLabel('Deadline', { exact: true }).fill(nextWeek);
  await addFiles(page, pdf);
  await page.context().setOffline(true);
  await button(page, 'Save draft').click();
  await expect(shown(page, "You're offline — try again when connected")).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();

  await expect(field(page, 'Title')).toHaveValue('Road repairs');
  await saveDraft(page);
  await expect(button(page, 'Open budget.pdf')).toBeVisible();
});

test('a clerk goes from routing one letter to an empty form for the next', async ({ server, openAs }) => {
  const { clerk, manager } = await createOffice(server.url);
  const page = await openAs(clerk);
  await button(page, 'New document').click();
  await field(page, 'Title').fill('First of the day');
  await saveDraft(page);
  await startRoute(page);
  await button(page, 'Route').click();
  await expect(shown(page, 'Choose at least one recipient')).toBeVisible();
  await chooseRecipients(page, [manager.name]);
  await button(page, 'Route and start next').click();

  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('Second of the day');
  await saveDraft(page);
  await startRoute(page);
  await button(page, `Add ${manager.name}`).click();
  await confirmRoute(page);
  expect(await manager.all('/inbox')).toHaveLength(2);
});

test('the Inbox filters by state, priority and lateness, and searches without accents', async ({
  server,
  openAs,
}) => {
  const { clerk, manager } = await createOffice(server.url);
  const send = async (fields: object) => route(clerk, await draft(clerk, fields), [toUser(manager)]);
  const urgent = await send({ title: 'Đề nghị cấp vốn', priority: 'urgent' });
  const approved = await send({ title: 'Staffing plan' });
  await manager.post(`/documents/${approved.id}/approve`);
  const page = await openAs(manager);
  const rows = button(page, /-\d{4}-\d{5}/);
  await expect(rows).toHaveCount(2);

  await page.getByRole('searchbox').fill('de nghi');
  await expect(rows).toHaveText([new RegExp(urgent.refNo)]);
  await button(page, 'Clear search').click();
  await choose(page, 'State', 'Approved');
  await expect(rows).toHaveText([new RegExp(approved.refNo)]);
  await choose(page, 'Priority', 'Normal');
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await button(page, 'Clear filters').click();
  await expect(rows).toHaveCount(2);
});

test('routing a document that a colleague has moved on keeps the note', async ({ server, openAs }) => {
  const { clerk, manager, staff, finance } = await createOffice(server.url);
  const document = await route(clerk, await draft(clerk), [toDepartment(finance)]);
  const page = await openAs(staff);
  await openDocument(page, document.refNo);
  await startRoute(page);
  await chooseRecipients(page, [clerk.name]);
  await expect(shown(page, 'This takes the document from Finance')).toBeVisible();
  await field(page, 'Instruction note').fill('Please file this');

  await route(manager, document, [toUser(manager)]);
  const refused = page.waitForResponse((response) => response.status() === 409);
  await button(page, 'Route').click();
  await refused;

  await expect(shown(page, 'This document has moved on')).toBeVisible();
  await expect(field(page, 'Instruction note')).toHaveValue('Please file this');
});

test('comments older than those on the device are fetched on request, once each', async ({
  server,
  openAs,
}) => {
  const { clerk } = await createOffice(server.url);
  const document = await draft(clerk);
  const texts = Array.from({ length: workingSet.comments + 2 }, (_, at) => `Remark ${at}.`);
  for (const text of texts) await comment(clerk, document, text);
  const page = await openAs(clerk);
  await openDocument(page, document.refNo);

  await button(page, 'Show earlier comments').click();

  await expect(page.getByText(/^Remark/)).toHaveText(texts);
  await expect(button(page, 'Show earlier comments')).toBeHidden();
});

test('an opened row keeps its place, and a document that is deleted while open says so', async ({
  server,
  openAs,
}) => {
  const { clerk, manager } = await createOffice(server.url);
  const send = async (deadline: string) => route(clerk, await draft(clerk, { deadline }), [toUser(manager)]);
  const [first, second, own] = [await send(today), await send(nextWeek), await draft(manager)];
  const order = (...documents: { refNo: string }[]) => documents.map(({ refNo }) => new RegExp(refNo));
  const page = await openAs(manager);
  const rows = button(page, /-\d{4}-\d{5}/);

  await openDocument(page, first.refNo);
  await expect(tab(page, 'Documents')).toHaveAccessibleName('Documents, 1');
  await expect(rows).toHaveText(order(first, second, own));
  for (const name of ['Settings', 'Inbox']) await tab(page, name).click();
  await expect(rows).toHaveText(order(first, second, own));
  await openDocument(page, own.refNo);
  await expect(rows).toHaveText(order(second, first, own));

  await manager.delete(`/documents/${own.id}`);
  await expect(shown(page, 'This document is not available')).toBeVisible();
});

test('the Inbox and a document are accessible with the longest title', async ({ server, openAs }) => {
  test.slow();
  const { clerk, manager } = await createOffice(server.url);
  const document = await draft(clerk, { title: LONGEST_TITLE, priority: 'very_urgent', deadline: today });
  await upload(clerk, document);
  await route(clerk, document, [toUser(manager)], { note: LONGEST_TITLE });
  const page = await openAs(manager);
  await expect(row(page, document.refNo)).toBeVisible();
  await expectAccessible(page);

  await openDocument(page, document.refNo);
  await expectAccessible(page);
  await fromMenu(page, 'Return');
  await expectAccessible(page);
});

test('the forms for a document and its route are accessible', async ({ server, openAs }) => {
  test.slow();
  const { clerk, manager } = await createOffice(server.url);
  const page = await openAs(clerk);
  await button(page, 'New document').click();
  await field(page, 'Title').fill(LONGEST_TITLE);
  await expectAccessible(page);

  await saveDraft(page);
  await startRoute(page);
  await chooseRecipients(page, [manager.name]);
  await expectAccessible(page);
  await openPicker(page);
  await expect(heading(page, 'Departments')).toBeVisible();
  await expectAccessible(page);
});
