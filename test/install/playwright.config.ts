import { defineConfig } from '@playwright/test';
import { MINUTE } from '@models/common/Time';
import journeys from '../../playwright.config';
import { projectPath } from '../../scripts/projectPath';

export default defineConfig({
  ...journeys,
  globalSetup: './support/setup.ts',
  outputDir: projectPath('test-results/install'),
  workers: 1,
  timeout: 20 * MINUTE,
  // The journeys' default needs a running stack. These tests start theirs later, and use absolute addresses.
  use: { ...journeys.use, baseURL: 'http://localhost' },
  projects: [
    { name: 'tarball', testDir: '.' },
    { name: 'git', testDir: '.' },
  ],
});
