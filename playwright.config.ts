import { defineConfig } from '@playwright/test';
import { TABLET } from './e2e/support/devices';
import { findChromium } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './server/test/support/global-setup.ts',
  workers: 2,
  reporter: 'list',
  // A test that needs its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: TABLET,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
