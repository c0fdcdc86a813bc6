import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../server/test/support/server';

export interface Credentials {
  email: string;
  password: string;
}

interface TestFixtures {
  /** Opens the app, signed out, on a device of its own. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
  /** Opens the app on this person's own device and signs them in. */
  openAs(person: Credentials, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.reset();
  },

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await page.goto('/app/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openAs: async ({ openDevice }, use) => {
    await use(async (person, options) => {
      const page = await openDevice(options);
      await signIn(page, person);
      return page;
    });
  },
});

export async function signIn(page: Page, { email, password }: Credentials) {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(passwordField).toBeHidden();
}

export { expect };
