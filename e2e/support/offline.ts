import { expect, type Page } from '@playwright/test';
import { button, field } from './admin';
import { shown } from './documents';

export const offlineBanner = (page: Page) => button(page, /^Offline Last sync/);

const isSyncCall = ({ pathname }: URL) => pathname === '/sync';

export async function loseSignal(page: Page) {
  await page.context().setOffline(true);
  // Chromium's offline mode can let a request through just after a reload.
  await page.context().route(isSyncCall, (call) => call.abort('internetdisconnected'));
  await expect(offlineBanner(page)).toBeVisible();
}

export async function regainSignal(page: Page) {
  await page.context().unroute(isSyncCall);
  await page.context().setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
}

/** Resolves once the service worker has the app's files, so that it can start with no connection. */
export const installed = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

export const commentEntry = (page: Page, text: string) =>
  page.getByRole('listitem').filter({ hasText: text });

export async function sendComment(page: Page, text: string) {
  await field(page, 'Add a comment').fill(text);
  await button(page, 'Send comment').click();
  await expect(commentEntry(page, text)).toBeVisible();
}

export const pendingMarks = (page: Page) => shown(page, /^Pending$/);
