import { createOffice, draft } from '../server/test/support/office';
import { button, field, heading } from './support/admin';
import { PHONE, TABLET } from './support/devices';
import { openDocument, tab } from './support/documents';
import { expect, test } from './support/fixtures';

test('a tab keeps its screens behind another, and its second press goes back to its list', async ({
  server,
  openAs,
}) => {
  const { clerk } = await createOffice(server.url);
  const letter = await draft(clerk);
  const page = await openAs(clerk);
  await page.getByRole('searchbox').fill(letter.refNo);
  await openDocument(page, letter.refNo);
  await button(page, 'Track').click();
  const timeline = `/app/documents/${letter.id}/timeline`;
  await expect(page).toHaveURL(timeline);

  await tab(page, 'Settings').click();
  await expect(tab(page, 'Sent')).toBeHidden();
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toContainText('Change name');
  await tab(page, 'Inbox').click();
  await expect(page).toHaveURL(timeline);
  await expect(page.getByRole('searchbox')).toHaveValue(letter.refNo);

  await tab(page, 'Inbox').click();
  await expect(page).toHaveURL('/app/inbox');
  await expect(button(page, 'Track')).toBeHidden();
});

test("the browser's Back and Forward walk through tabs and screens", async ({ server, openAs }) => {
  const { clerk } = await createOffice(server.url);
  const letter = await draft(clerk);
  const page = await openAs(clerk);
  await openDocument(page, letter.refNo);
  for (const name of ['Register', 'Settings']) {
    await tab(page, name).click();
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
  }

  await page.goBack();
  await expect(heading(page, 'Register')).toBeVisible();
  await page.goBack();
  await expect(heading(page, letter.refNo)).toBeVisible();
  await page.goForward();
  await expect(tab(page, 'Register')).toHaveAttribute('aria-selected', 'true');
});

test('turning the tablet keeps an open form with its text', async ({ server, openAs }) => {
  const { clerk } = await createOffice(server.url);
  const page = await openAs(clerk);
  await page.goto('/app/documents/new');
  await field(page, 'Title').fill('Half a title');

  for (const viewport of [PHONE, TABLET]) {
    await page.setViewportSize(viewport);
    await expect(page.getByRole('navigation')).toBeVisible({ visible: viewport === TABLET });
    await expect(field(page, 'Title')).toHaveValue('Half a title');
    await expect(field(page, 'Title')).toBeFocused();
  }
});
