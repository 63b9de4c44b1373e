import { defineConfig } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const { SCREEN_WIDTH, SCREEN_LANG } = process.env;

export default defineConfig({
  globalSetup: './test/journeys/support/setup.ts',
  testMatch: '**/*.spec.ts',
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: PHONE,
    hasTouch: true,
    isMobile: true,
    locale: 'en',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    // page.route() does not see requests that a service worker handles.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    {
      name: 'screens',
      testDir: 'test/screens',
      use: {
        viewport: { ...PHONE, width: Number(SCREEN_WIDTH || PHONE.width) },
        deviceScaleFactor: 2,
        locale: SCREEN_LANG || 'en',
      },
    },
  ],
});
