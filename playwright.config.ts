import { defineConfig } from '@playwright/test';

const PHONE = { width: 390, height: 844 };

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
    locale: process.env.SCREEN_LANG || 'en',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    // page.route() does not see requests that a service worker handles.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    // Its generated organisation would slow down the journeys' emulator.
    { name: 'reads', testDir: 'test/reads' },
    {
      name: 'screens',
      testDir: 'test/screens',
      // One test pictures and audits many states, each in four variants.
      timeout: 600_000,
    },
  ],
});
