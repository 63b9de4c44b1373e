import { mkdirSync } from 'node:fs';
import path from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  type WorkerInfo,
} from '@playwright/test';
import { stack } from '../../support/stack';
import { LOOPBACK_ONLY_ARGS } from './chromium';
import { fakeCameraArgs, writePlateVideo, type Symbology } from './plateVideo';

interface Fixtures {
  /** Another person's phone, with storage and a sign-in of its own. */
  openPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Allows the camera and holds a plate before it. Call it before scanning. */
  showPlate: (
    page: Page,
    plate: string | number[][],
    symbology?: Symbology,
  ) => Promise<void>;
}

function cameraFile({ project, parallelIndex }: WorkerInfo): string {
  mkdirSync(project.outputDir, { recursive: true });
  return path.join(project.outputDir, `camera-${parallelIndex}.y4m`);
}

function failOnPageErrors(context: BrowserContext): void {
  context.on('weberror', uncaught =>
    expect.soft(uncaught.error(), 'uncaught error in the page').toBeUndefined(),
  );
}

/**
 * Gives the mouse the implicit pointer capture of a touch. Playwright checks a click's target only at
 * `pointerdown`, so the click would be lost if arriving data moved the target before `pointerup`.
 */
const enablePointerCapture = (context: BrowserContext) =>
  context.addInitScript(() =>
    document.addEventListener(
      'pointerdown',
      ({ target, pointerId, pointerType }) => {
        if (pointerType === 'mouse') {
          (target as Element).setPointerCapture(pointerId);
        }
      },
      { capture: true },
    ),
  );

export const test = base.extend<Fixtures>({
  launchOptions: [
    async ({ launchOptions }, provide, worker) =>
      provide({
        ...launchOptions,
        executablePath: process.env.CHROMIUM_PATH,
        args: [
          ...LOOPBACK_ONLY_ARGS,
          '--allow-loopback-in-peer-connection',
          ...fakeCameraArgs(cameraFile(worker)),
        ],
      }),
    { scope: 'worker' },
  ],

  baseURL: ({ baseURL }, provide) => provide(baseURL ?? stack().appUrl),

  context: async ({ context }, provide) => {
    failOnPageErrors(context);
    await enablePointerCapture(context);
    await provide(context);
  },

  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      failOnPageErrors(context);
      await enablePointerCapture(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  showPlate: ({ baseURL }, provide, testInfo) =>
    provide(async (page, plate, symbology) => {
      await writePlateVideo(cameraFile(testInfo), plate, symbology);
      await page.context().grantPermissions(['camera'], { origin: baseURL });
    }),
});

export { expect };
