import { readFileSync } from 'node:fs';
import path from 'node:path';
import { publishCadFile } from '../../../dev/cad/publishCadFile';
import { writeStep } from '../../../dev/cad/writeStep';
import { PRESS_DESIGN } from '../../../dev/sample/pressDesign';
import {
  addManualItem,
  disableWebGl,
  findDraftItem,
  findRow,
  getMeshHotspots,
  getMeshPage,
  publishDraft,
  setExplodePercent,
  uploadCadFile,
  uploadPicture,
  waitForMesh,
} from '../../journeys/catalogues/support';
import { SLOW } from '../../journeys/documents/support';
import { shown } from '../../journeys/machines/steps';
import { findVisible } from '../../journeys/onCall/support';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { listExtraCadFiles } from '../../support/cad';
import {
  addTestPart,
  FILTER,
  openPartsWorkshop,
  placeOrder,
} from '../../support/orders';

const STEP = writeStep(PRESS_DESIGN);
const SEAL_KIT = { number: 'SK-0310', name: 'Ram seal kit', onHand: 2 };

async function openPressWorkshop() {
  const workshop = await openPartsWorkshop(8);
  await addTestPart(workshop, SEAL_KIT);
  return workshop;
}

test('the editor', async ({ page }) => {
  const { admin } = await openPressWorkshop();
  await signIn(page, admin, '/catalogues');
  await expect(shown(page, t('catalogues:state.draft'))).toBeVisible();
  await picture(page, 'catalogues/list');
  await shown(page, t('catalogues:state.draft')).click();
  await expect(shown(page, t('catalogues:editor.emptyHint'))).toBeVisible();
  await picture(page, 'catalogues/editor-empty');

  await uploadCadFile(page, 'addCad', 'HP 400.step', STEP);
  await page
    .getByRole('progressbar', { name: t('catalogues:source.converting') })
    .waitFor(SLOW);
  await picture(page, 'catalogues/editor-converting');
  await button(page, t('catalogues:editor.acceptAll')).waitFor(SLOW);
  await picture(page, 'catalogues/editor-converted');
  await uploadCadFile(
    page,
    'replaceCad',
    'HP 400 B.step',
    STEP.subarray(0, 999),
  );
  await page.getByText(t('catalogues:refusals.cadTruncated')).waitFor(SLOW);
  await picture(page, 'catalogues/editor-failed');
  await findDraftItem(page, 'Tie rod').scrollIntoViewIfNeeded();
  await findDraftItem(page, 'SK-0310 Seal').scrollIntoViewIfNeeded();
  await picture(page, 'catalogues/editor-items');
  await findDraftItem(page, 'SK-0310 Seal').click();
  await picture(page, 'catalogues/editor-match');
  await button(page, t('save')).click();
  await button(page, t('catalogues:action.publish.label')).click();
  await picture(page, 'catalogues/editor-publish');
  await button(page, t('cancel')).click();

  await button(page, t('catalogues:editor.preview')).click();
  await waitForMesh(page);
  await getMeshHotspots(page).evaluateAll(all =>
    all.forEach(each => each.remove()),
  );
  const drawing = await getMeshPage(page)
    .locator('canvas')
    .screenshot({ style: 'button { visibility: hidden }' });
  await page.goBack();
  await button(page, t('moreActions')).click();
  await shown(page, t('catalogues:action.removeView.label')).click();
  await shown(page, t('catalogues:action.removeView.title')).waitFor();
  await button(page, t('catalogues:action.removeView.label')).last().click();
  await uploadPicture(page, drawing);
  await addManualItem(page, FILTER.name);
  await findDraftItem(page, FILTER.name).click();
  await picture(page, 'catalogues/editor-manual-item');
  await button(page, t('catalogues:hotspots.title')).click();
  await findVisible(page, 'hotspot-area').tap();
  await findVisible(page, 'hotspot').waitFor();
  await picture(page, 'catalogues/editor-hotspots');
  await button(page, t('catalogues:hotspots.done')).click();
  await publishDraft(page);
  await button(page, t('catalogues:editor.preview')).click();
  await findVisible(page, 'hotspot').tap();
  await picture(page, 'catalogues/preview-picture');
});

test('the catalogue', async ({ page }) => {
  const workshop = await openPressWorkshop();
  const { server, admin, operator, modelId, machineId } = workshop;
  await publishCadFile(server, admin, modelId, { name: 'a.step', bytes: STEP });
  await placeOrder(workshop, 2);
  await signIn(page, operator, `/machines/${machineId}?tab=parts`);
  await findVisible(page, 'order-card').scrollIntoViewIfNeeded();
  await picture(page, 'catalogues/machine-tab');

  await findVisible(page, 'machine-catalogue').click();
  await waitForMesh(page);
  await picture(page, 'catalogues/whole');
  await setExplodePercent(page, 60);
  await findRow(page, 'Ram').click();
  await findRow(page, SEAL_KIT.name).click();
  await picture(page, 'catalogues/exploded');
  await button(page, t('catalogues:openSheet')).click();
  await button(page, t('orders:cart.add')).waitFor();
  await picture(page, 'catalogues/sheet');
  await button(page, t('orders:cart.add')).click();
  await page.getByRole('searchbox').fill('nut');
  await findRow(page, 'Column nut').click();
  await picture(page, 'catalogues/search');

  await disableWebGl(page);
  await page.reload();
  await shown(page, t('catalogues:view.failed')).waitFor(SLOW);
  await picture(page, 'catalogues/no-webgl');
});

for (const file of listExtraCadFiles()) {
  const { name } = path.parse(file);
  test(`the CAD file ${name}`, async ({ page }) => {
    const { server, admin, operator, modelId, machineId } =
      await openPressWorkshop();
    await publishCadFile(server, admin, modelId, {
      name,
      bytes: readFileSync(file),
    });
    await signIn(page, operator, `/machines/${machineId}/catalogue`);
    await waitForMesh(page);
    await picture(page, `catalogues/${name}-whole`);
    await setExplodePercent(page, 100);
    await picture(page, `catalogues/${name}-exploded`);
  });
}
