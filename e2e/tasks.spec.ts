import type { Page } from '@playwright/test';
import { createOffice, draft, route, toUser } from '../server/test/support/office';
import { samplePdf } from '../server/src/demo/sample-pdf';
import { assign, inDays } from '../server/test/tasks/support';
import { expectAccessible } from './support/accessibility';
import { button, choose, dialog, field } from './support/admin';
import { fromMenu, openDocument, shown, tab } from './support/documents';
import { addFiles } from './support/files';
import { expect, signIn, test } from './support/fixtures';
import { installed } from './support/offline';

const summary = (page: Page) => page.getByRole('region', { name: 'Task', exact: true });
const taskRow = (page: Page) => button(page, /^Check the figures/);
const overdueChart = (page: Page) => page.getByRole('region', { name: 'Overdue tasks' });

async function openTask(page: Page) {
  await tab(page, 'Tasks').click();
  await taskRow(page).click();
  await expect(summary(page)).toBeVisible();
}

async function fillTask(page: Page, title: string, assignee: string) {
  await field(page, 'Title').fill(title);
  await choose(page, 'Assignee', assignee);
  await page.getByLabel('Due date', { exact: true }).fill(inDays(1));
}

test('Acceptance 8: task lifecycle', async ({ server, openAs }) => {
  const { manager, staff } = await createOffice(server.url);
  const desk = await openAs(manager);
  await tab(desk, 'Dashboard').click();
  await button(desk, 'Assign task').click();
  await fillTask(desk, 'Check the figures '.repeat(12).slice(0, 200), staff.name);
  await button(desk, 'Assign').click();
  await expect(summary(desk)).toContainText('Due tomorrow');

  const tablet = await openAs(staff);
  await tab(tablet, 'Alerts').click();
  await button(tablet, /^Task assigned to you/).click();
  await button(tablet, 'Mark in progress').click();
  await expect(summary(desk)).toContainText('In progress');

  await tablet.context().setOffline(true);
  await button(tablet, 'Mark done').click();
  await button(dialog(tablet, 'Mark this task done?'), 'Mark done').click();
  await expect(summary(tablet)).toContainText('Pending');
  await expect(summary(tablet)).toContainText('In progress');
  await tablet.context().setOffline(false);
  await expect(summary(desk)).toContainText('Done');
  expect((await staff.all('/inbox?tab=tasks&state=done'))[0].completedAt).toEqual(expect.any(String));
  await expectAccessible(desk);
});

test('Acceptance 9: overdue flag', async ({ server, openDevice }) => {
  server.clock.set('2030-06-01T12:00Z');
  const { manager, staff } = await createOffice(server.url);
  await assign(manager, staff, { dueDate: '2030-06-01' });
  server.clock.set('2030-06-02T12:00Z');
  const page = await openDevice();
  await page.clock.setSystemTime(server.clock());
  await page.reload();
  await signIn(page, manager);

  await tab(page, 'Tasks').click();
  await expect(taskRow(page)).toContainText('Overdue');
  await tab(page, 'Dashboard').click();
  await expect(overdueChart(page).getByRole('listitem', { name: `${staff.name}: 1` })).toBeVisible();
  await expectAccessible(page);
});

test('the task of a deactivated person is flagged until it is reassigned', async ({ server, openAs }) => {
  const { admin, manager, staff, hire, finance } = await createOffice(server.url);
  const successor = await hire('staff', finance, 'Successor');
  const task = await assign(manager, staff);
  await staff.patch(`/tasks/${task.id}`, { state: 'in_progress' });
  await admin.patch(`/users/${staff.id}`, { active: false });

  const page = await openAs(manager);
  await openTask(page);
  await expect(taskRow(page)).toContainText('Needs reassignment');
  await button(page, 'Reassign').click();
  await button(page, /^Assignee:/).click();
  const people = dialog(page, 'Assignee').getByRole('radio');
  await expect(people.filter({ hasText: successor.name })).toBeVisible();
  await expect(people.filter({ hasText: staff.name })).toHaveCount(0);
  await people.filter({ hasText: successor.name }).click();
  await button(dialog(page, 'Reassign task'), 'Save').click();

  await expect(taskRow(page)).toContainText('To Successor');
  await expect(summary(page)).not.toContainText('Needs reassignment');
  expect(await successor.all('/inbox?tab=tasks')).toMatchObject([{ id: task.id, state: 'open' }]);
});

test('a cancelled task leaves the list, and its assignee can no longer act', async ({ server, openAs }) => {
  const { manager, staff } = await createOffice(server.url);
  await assign(manager, staff);
  const [desk, tablet] = [await openAs(manager), await openAs(staff)];
  await openTask(tablet);
  await expect(button(tablet, 'Mark done')).toBeVisible();
  await expect(button(tablet, 'Cancel task')).toBeHidden();

  await openTask(desk);
  await button(desk, 'Cancel task').click();
  await button(dialog(desk, 'Cancel this task?'), 'Cancel task').click();
  await expect(summary(tablet)).toContainText('Cancelled');
  await expect(button(tablet, 'Mark done')).toBeHidden();
  await expect(shown(tablet, 'Nothing waiting for you')).toBeVisible();
});

test('a task assigned from a document lets its assignee read it', async ({ server, openAs }) => {
  const { clerk, manager, staff } = await createOffice(server.url);
  const letter = await draft(clerk);
  await route(clerk, letter, [toUser(manager)]);

  const desk = await openAs(manager);
  await openDocument(desk, letter.refNo);
  await fromMenu(desk, 'Assign task');
  await expect(button(desk, 'Linked document: Budget request')).toBeVisible();
  await button(desk, 'Assign').click();
  await expect(shown(desk, 'Choose a date')).toBeVisible();
  await fillTask(desk, 'Check the figures', staff.name);
  await expectAccessible(desk);
  await button(desk, 'Assign').click();
  await expect(taskRow(desk)).toContainText(`To ${staff.name}`);

  const tablet = await openAs(staff);
  await tab(tablet, 'Alerts').click();
  await expect(button(tablet, /^Task assigned to you/)).toContainText('Unread');
  await expectAccessible(tablet);
  await button(tablet, /^Task assigned to you/).click();
  await button(tablet, /^Budget request/).click();
  await expect(shown(tablet, 'You can read this document because a task links to it.')).toBeVisible();
});

test("the assignee's file reaches the manager", async ({ server, openAs }) => {
  const { manager, staff } = await createOffice(server.url);
  await assign(manager, staff);
  const [desk, tablet] = [await openAs(manager), await openAs(staff)];
  await openTask(tablet);
  await addFiles(tablet, { name: 'figures.pdf', buffer: samplePdf([['Figures']]) });

  await openTask(desk);
  await button(desk, 'Open figures.pdf').click();
  await expect(dialog(desk, 'figures.pdf')).toContainText('Page 1 of 1');
});

test("the last Dashboard stays readable offline, at the organization's time", async ({ server, openAs }) => {
  const { clerk, manager, staff } = await createOffice(server.url, { timeZone: 'Asia/Ho_Chi_Minh' });
  await assign(manager, staff);
  await route(clerk, await draft(clerk), [toUser(manager)]);
  const page = await openAs(manager, { timezoneId: 'America/Lima', locale: 'en-GB' });
  await page.clock.setFixedTime('2030-06-01T20:00Z');
  const bar = page.getByRole('listitem', { name: 'In circulation: 1' });
  await tab(page, 'Dashboard').click();
  await expect(bar).toBeVisible();
  await installed(page);

  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, 'These are the last numbers that this device saw.')).toBeVisible();
  await expect(shown(page, 'As of 2 Jun 2030, 03:00')).toBeVisible();
  await expect(taskRow(page)).toBeVisible();
  await expect(bar).toBeVisible();
});
