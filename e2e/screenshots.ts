// Redraws the pictures in docs/images from the demo data: npm run screenshots
import { mkdir, writeFile } from 'node:fs/promises';
import { chromium, type Browser, type Page } from '@playwright/test';
import { findChromium } from '../scripts/lib/chromium';
import { DEMO_PASSWORD } from '../server/src/demo/offices';
import { seedDemo } from '../server/src/demo/seed-demo';
import { createLog } from '../server/src/log';
import { startTestServer } from '../server/test/support/server';
import { button, dialog } from './support/admin';
import { chooseRecipients, shown, startRoute, tab } from './support/documents';
import { signIn } from './support/fixtures';
import { whereabouts } from './support/timeline';

const FOLDER = 'docs/images';
const LARGE_TABLET = { width: 1200, height: 900 };

async function capture(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  // Sheets rise and scroll bars fade.
  await page.waitForTimeout(1000);
  // Playwright itself writes no WebP, which is much smaller.
  const browser = await page.context().newCDPSession(page);
  const clip = { x: 0, y: 0, ...LARGE_TABLET, scale: 1.5 };
  const { data } = await browser.send('Page.captureScreenshot', { format: 'webp', quality: 80, clip });
  await writeFile(`${FOLDER}/${name}.webp`, data, 'base64');
  console.log(`${FOLDER}/${name}.webp`);
}

async function drawAll(browser: Browser, url: string) {
  const openAs = async (name: string) => {
    const page = await browser.newPage({ viewport: LARGE_TABLET, locale: 'en-GB' });
    await page.goto(`${url}/app/`);
    await signIn(page, { email: `${name}@province.example`, password: DEMO_PASSWORD });
    return page;
  };

  const manager = await openAs('manager');
  await button(manager, /Proposal for twelve village wells/).click();
  await button(manager, 'Track').waitFor();
  await capture(manager, 'document');
  await button(manager, 'Track').click();
  await whereabouts(manager).waitFor();
  await capture(manager, 'inbox-and-timeline');

  const clerk = await openAs('clerk');
  await button(clerk, /Quarterly progress report/).click();
  await startRoute(clerk);
  await chooseRecipients(clerk, ['Demo Ministry of Planning']);
  await dialog(clerk, 'Choose recipients').waitFor({ state: 'hidden' });
  await capture(clerk, 'hand-off');
  await clerk.goto(`${url}/app/inbox`);
  await tab(clerk, 'Register').click();
  await shown(clerk, 'Where it is').waitFor();
  await capture(clerk, 'register');
}

await mkdir(FOLDER, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
const server = await startTestServer();
try {
  await seedDemo({ ...server, log: createLog('error') }, server.settings);
  await drawAll(browser, server.url);
} finally {
  await browser.close();
  await server.close();
}
