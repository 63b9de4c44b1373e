import path from 'node:path';
import { projectPath } from '../../../../scripts/projectPath';
import { test as journey } from '../../support/test';

/** Opens a page that holds only the browser twins, built as the app is, as `window.device`. */
export const test = journey.extend({
  site: [
    async ({ browserName }, provide, { project, workerIndex }) => {
      const { build, preview } = await import('vite');
      const folder = path.join(
        project.outputDir,
        `twins-${browserName}-${workerIndex}`,
      );
      const config = {
        configFile: projectPath('web/vite.config.mts'),
        root: __dirname,
        logLevel: 'error',
        build: { outDir: folder },
        preview: { host: '127.0.0.1', port: 0 },
      };
      await build(config);
      const server = await preview(config);
      await provide({ folder, url: server.resolvedUrls.local[0] });
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  page: async ({ page }, provide) => {
    await page.goto('/');
    await provide(page);
  },
  heard: ({ page }, provide) =>
    provide(() => page.evaluate(() => window.device.heard)),
});
