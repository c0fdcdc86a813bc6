import type { Page } from '@playwright/test';
import { createOffice } from '../server/test/support/office';
import { assign, inDays } from '../server/test/tasks/support';
import { expectAccessible } from './support/accessibility';
import { button, choose, dialog, field } from './support/admin';
import { expect, signIn, test } from './support/fixtures';

const summary = (page: Page) => page.getByRole('region', { name: 'Task', exact: true });
const openTab = (page: Page, name: RegExp) => page.getByRole('tab', { name }).click();

test('Acceptance 8: task lifecycle', async ({ server, openAs }) => {
  const { manager, staff } = await createOffice(server.url);
  const desk = await openAs(manager);
  await openTab(desk, /^Dashboard/);
  await button(desk, 'Assign task').click();
  await field(desk, 'Title').fill('Check the figures '.repeat(12).slice(0, 200));
  await choose(desk, 'Assignee', staff.name);
  await desk.getByLabel('Due date', { exact: true }).fill(inDays(1));
  await button(desk, 'Assign').click();
  await expect(summary(desk)).toContainText('Due tomorrow');

  const tablet = await openAs(staff);
  await openTab(tablet, /^Alerts/);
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

  await openTab(page, /^Tasks/);
  await expect(button(page, /Check the figures/)).toContainText('Overdue');
  await openTab(page, /^Dashboard/);
  const chart = page.getByRole('region', { name: 'Overdue tasks' });
  await expect(chart.getByRole('listitem', { name: `${staff.name}: 1` })).toBeVisible();
  await expectAccessible(page);
});
