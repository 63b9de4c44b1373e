import type { Locator, Page } from '@playwright/test';
import { chooseFile, SLOW } from '../documents/support';
import { findVisible } from '../onCall/support';
import { confirmAction } from '../orders/support';
import { button } from '../support/signIn';
import { t } from '../support/strings';
import { expect } from '../support/test';

export const getMeshPage = (page: Page) => page.frameLocator('iframe:visible');

export const getMeshHotspots = (page: Page) =>
  getMeshPage(page).getByRole('button');

export const findRow = (page: Page, name: string) =>
  findVisible(page, 'catalogue-row').filter({
    has: page.getByText(name, { exact: true }),
  });

export const findDraftItem = (page: Page, name: string) =>
  findVisible(page, 'draft-item').filter({
    has: page.getByText(name, { exact: true }),
  });

export const waitForMesh = (page: Page) =>
  expect(getMeshHotspots(page).first()).toBeVisible(SLOW);

export const setExplodePercent = (page: Page, percent: number) =>
  getMeshPage(page)
    .getByRole('slider', { name: t('catalogues:view.explode') })
    .fill(String(percent));

/** Where the hotspot's leader line ends, just outside its button. */
export async function getHotspotTip(hotspot: Locator) {
  let box = null;
  // Null if the view moves, which hides the hotspots, between locating and measuring.
  while (!box) {
    box = await hotspot.boundingBox();
  }
  return { x: box.x + box.width / 2, y: box.y + box.height + 4 };
}

export const uploadCadFile = (
  page: Page,
  buttonKey: 'addCad' | 'replaceCad',
  name: string,
  bytes: Buffer,
) => chooseFile(button(page, t(`catalogues:source.${buttonKey}`)), name, bytes);

export async function uploadPicture(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, t('catalogues:source.addPicture')).click();
  await (
    await chooser
  ).setFiles({ name: 'drawing.png', mimeType: 'image/png', buffer });
  await expect(button(page, t('catalogues:source.replacePicture'))).toBeVisible(
    SLOW,
  );
}

export async function addManualItem(page: Page, name: string) {
  await button(page, t('parts:add')).click();
  await page.getByRole('dialog').getByText(name).click();
}

export async function publishDraft(page: Page) {
  await confirmAction(page, t('catalogues:action.publish.label'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    button(page, t('catalogues:action.publish.label')),
  ).toBeDisabled();
}

export const disableWebGl = (page: Page) =>
  page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
