import { defineConfig } from '@playwright/test';
import journeys from '../../playwright.config';
import { projectPath } from '../../scripts/projectPath';

export default defineConfig({
  ...journeys,
  globalSetup: './support/callSetup.ts',
  outputDir: projectPath('test-results/servers'),
  projects: [{ name: 'servers', testDir: '.' }],
});
