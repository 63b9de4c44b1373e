import { writeFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { projectPath } from '../../../scripts/projectPath';
import { findLayoutFaults } from './findLayoutFaults';

const VARIANTS = [
  { name: '390', width: 390, height: 844, fontScale: 1 },
  { name: '320', width: 320, height: 640, fontScale: 1 },
  { name: 'large', width: 390, height: 844, fontScale: 1.5 },
  { name: '1280', width: 1280, height: 800, fontScale: 1 },
];
const MAX_SCREENSHOT_COUNT = 4;

/** For a dialog that closes when its owner moves into the desktop's side panel. */
export const PHONE_ONLY = { maxWidth: 390 };

function selectVariants() {
  const names = process.env.SCREEN_VARIANTS?.split(',');
  const variants = VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
  if (names && variants.length !== names.length) {
    throw new Error(
      `SCREEN_VARIANTS=${names} must be a subset of ${VARIANTS.map(
        ({ name }) => name,
      )}.`,
    );
  }
  return variants;
}

/** Resolves after five frames without a DOM mutation, or after 60 frames of an endless animation. */
function waitForStableDom(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (let frame = 0; frame < 60 && stableFrameCount < 5; frame++) {
      await new Promise(requestAnimationFrame);
      stableFrameCount++;
    }
    observer.disconnect();
  });
}

async function applyDisplay(page: Page, { width, height, fontScale }) {
  await page.setViewportSize({ width, height });
  // The app derives its font scale from the root font size, as set in the browser's settings.
  await page.evaluate(scale => {
    document.documentElement.style.fontSize = `${scale * 100}%`;
  }, fontScale);
  await waitForStableDom(page);
}

async function saveScreenshot(page: Page, path: string): Promise<void> {
  const takeScreenshot = () =>
    page.screenshot({ path, animations: 'disabled' });
  let previous = await takeScreenshot();
  // The viewers draw in iframes, where waitForStableDom sees no mutation.
  const maxCount = page.frames().length > 1 ? MAX_SCREENSHOT_COUNT : 1;
  for (let count = 1; count < maxCount; count++) {
    const current = await takeScreenshot();
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}

async function findAxeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any: checks }) => {
        const element = html.replace(/ (class|style|dir)="[^"]*"/g, '');
        const reason = checks[0]?.message.slice(0, 110) ?? '';
        return `axe ${id}: ${element.slice(0, 140)} ${reason}`;
      }),
    );
}

/**
 * Writes screens/NAME.VARIANT.png for each variant, and the page's URL and
 * audit faults to screens/NAME.json. A fault fails the test without stopping it.
 */
export async function picture(
  page: Page,
  name: string,
  { maxWidth = Infinity } = {},
): Promise<void> {
  const originalDisplay = { ...page.viewportSize()!, fontScale: 1 };
  const url = page.url();
  const faults = new Set<string>();
  const variants = selectVariants().filter(({ width }) => width <= maxWidth);
  for (const [index, variant] of variants.entries()) {
    await applyDisplay(page, variant);
    await saveScreenshot(
      page,
      projectPath('screens', `${name}.${variant.name}.png`),
    );
    for (const fault of await page.evaluate(findLayoutFaults)) {
      faults.add(`${variant.name} ${fault}`);
    }
    if (index === 0) {
      (await findAxeFaults(page)).forEach(fault => faults.add(fault));
    }
  }
  await applyDisplay(page, originalDisplay);
  await writeFile(
    projectPath('screens', `${name}.json`),
    JSON.stringify({ url, faults: [...faults] }, null, 2),
  );
  expect.soft(faults.size, [`faults in ${name}`, ...faults].join('\n')).toBe(0);
}
