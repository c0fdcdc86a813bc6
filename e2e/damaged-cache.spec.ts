import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { heading } from './support/admin';
import { row, shown } from './support/documents';
import { expect, test, type Credentials } from './support/fixtures';
import { letterWithManager } from './support/letter';
import { installed, loseSignal, regainSignal } from './support/offline';
import { rewriteStored } from './support/stored';

async function offlineWithDamage(
  url: string,
  openAs: (person: Credentials) => Promise<Page>,
  text: RegExp,
  replacement: string,
) {
  const { manager, letter } = await letterWithManager(url);
  const page = await openAs(manager);
  await expect(row(page, letter.refNo)).toBeVisible();
  await installed(page);
  await loseSignal(page);
  await rewriteStored(page, /\/cache\/\d+$/, text, replacement);
  return { page, letter };
}

test('a damaged history says so offline, and is back with the signal', async ({ server, openAs }) => {
  const { page, letter } = await offlineWithDamage(server.url, openAs, /"steps":\[/g, '"steps":?');

  await page.goto(`/app/documents/${letter.id}/timeline`);
  await expect(shown(page, /^This device could not read the steps/)).toBeVisible();
  await expect(shown(page, /once it is routed/)).toHaveCount(0);
  await expectAccessible(page);

  await regainSignal(page);
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(shown(page, /^This device could not read the steps/)).toHaveCount(0);
});

test('a document whose page cannot be drawn leaves the Inbox working', async ({ server, openAs }) => {
  const { page, letter } = await offlineWithDamage(
    server.url,
    openAs,
    /"attachments":\[\]/g,
    '"attachments":7',
  );

  const failed = page.waitForEvent('console', (line) => line.text().includes('is not a function'));
  await page.reload();
  await failed;

  await expect(heading(page, 'Inbox')).toBeVisible();
  await expect(row(page, letter.refNo)).toBeVisible();
});
