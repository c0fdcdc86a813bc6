import type { Page } from '@playwright/test';
import { createOffice, draft, link, route, toOrg, toUser } from '../server/test/support/office';
import { expectAccessible } from './support/accessibility';
import { button, field, heading } from './support/admin';
import { shown } from './support/documents';
import { expect, signIn, test } from './support/fixtures';
import { openTimeline } from './support/timeline';

const TITLE = 'Đề nghị <img src=x onerror=alert(1)> & "طلب" 请示';

/** Leaves the page as the printer gets it. */
async function printSlip(page: Page, document: { id: string }) {
  await openTimeline(page, document);
  await button(page, 'Routing slip').click();
  const asked = page.evaluate(
    () => new Promise((resolve) => addEventListener('beforeprint', () => resolve(true))),
  );
  await button(page, 'Print or save as PDF').click();
  await asked;
  await page.emulateMedia({ media: 'print' });
  return page.locator('.slip');
}

/** Gives the page a camera that is pointed at a picture. */
const pointCameraAt = (page: Page, png: Buffer) =>
  page.evaluate(async (base64) => {
    const picture = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await picture.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: picture.width,
      height: picture.height,
    });
    setInterval(() => canvas.getContext('2d')!.drawImage(picture, 0, 0), 50);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, png.toString('base64'));

test("a slip prints users' text as text, and only the steps that its viewer may see", async ({
  server,
  openAs,
}) => {
  const [home, partner] = await Promise.all([createOffice(server.url), createOffice(server.url)]);
  await link(home, partner);
  const letter = await draft(home.clerk, { title: TITLE });
  await route(home.clerk, letter, [toUser(home.manager)], { note: 'Between us' });
  await route(home.manager, letter, [toOrg(partner)], { note: '</td><b>Please reply</b>' });

  const page = await openAs(partner.clerk);
  const slip = await printSlip(page, letter);
  await expect(slip.getByText(TITLE)).toBeVisible();
  await expect(slip).toContainText('</td><b>Please reply</b>');
  await expect(slip).toContainText(`Arrived from ${home.name}`);
  await expect(slip).not.toContainText('Between us');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.emulateMedia({ media: null });
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(slip).toHaveCount(0);
});

test("the camera reads a printed slip's code and opens the document, with no call to a third party", async ({
  server,
  openAs,
}) => {
  const { clerk, manager } = await createOffice(server.url);
  const letter = await draft(clerk);
  await route(clerk, letter, [toUser(manager)]);
  const slip = await printSlip(await openAs(clerk, { deviceScaleFactor: 2 }), letter);
  const picture = await slip.locator('header').screenshot();

  const page = await openAs(manager);
  const origins = new Set<string>();
  page
    .context()
    .on(
      'request',
      (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
    );
  await button(page, 'Scan a routing slip').click();
  await pointCameraAt(page, picture);
  await button(page, 'Use the camera').click();
  await expect(heading(page, letter.refNo)).toBeVisible();
  expect(page.url()).toBe(`${server.url}/app/documents/${letter.id}`);
  expect([...origins]).toEqual([server.url]);
});

test("with the camera denied a typed link still opens, but only this server's", async ({
  server,
  openAs,
}) => {
  const { clerk } = await createOffice(server.url);
  const letter = await draft(clerk);
  const page = await openAs(clerk);
  await button(page, 'Scan a routing slip').click();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await button(page, 'Use the camera').click();
  await expect(shown(page, 'Allow the camera in this site’s settings')).toBeVisible();

  const box = field(page, 'Link on the slip');
  await box.fill(`${server.url}.example.org/app/documents/${letter.id}`);
  await box.press('Enter');
  await expect(shown(page, 'This is not a link to a document on your server')).toBeVisible();
  await expectAccessible(page);
  await box.fill(` ${server.url.toUpperCase()}/app/documents/${letter.id} `);
  await box.press('Enter');
  await expect(heading(page, letter.refNo)).toBeVisible();
});

test('a link waits for sign-in, and tells a stranger no more than a made-up one', async ({
  server,
  openDevice,
}) => {
  const { clerk, staff } = await createOffice(server.url);
  const letter = await draft(clerk);
  const follow = async (person: typeof clerk) => {
    const page = await openDevice();
    await page.goto(`/app/documents/${letter.id}`);
    await signIn(page, person);
    return page;
  };
  await expect(heading(await follow(clerk), letter.refNo)).toBeVisible();

  const page = await follow(staff);
  const told = async () => {
    await expect(shown(page, 'This document is not available')).toBeVisible();
    await expect(shown(page, 'Nothing waiting for you')).toBeVisible();
    return page.locator('body').innerText();
  };
  const real = await told();
  await page.goto('/app/documents/0000000000000000/timeline');
  expect(await told()).toBe(real);
});
