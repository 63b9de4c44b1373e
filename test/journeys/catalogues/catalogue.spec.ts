import { truncateSync, writeFileSync } from 'node:fs';
import { publishCadFile } from '../../../dev/cad/publishCadFile';
import { writeGlb } from '../../../dev/cad/writeGltf';
import { writeStep } from '../../../dev/cad/writeStep';
import { FILTER_UNIT } from '../../support/cad';
import { connectErp } from '../../support/erp';
import { FILTER, openPartsWorkshop } from '../../support/orders';
import { SLOW } from '../documents/support';
import { shown } from '../machines/steps';
import { findVisible } from '../onCall/support';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  addManualItem,
  disableWebGl,
  findDraftItem,
  findRow,
  getHotspotTip,
  getMeshPage,
  publishDraft,
  setExplodePercent,
  uploadCadFile,
  uploadPicture,
  waitForMesh,
} from './support';

const STEP = writeStep(FILTER_UNIT);

const findHotspot = (page, name: string) =>
  getMeshPage(page).getByRole('button', { name });

async function openPublishedCatalogue(page) {
  const { server, admin, operator, modelId, machineId } =
    await openPartsWorkshop(2);
  const file = { name: 'unit.glb', bytes: await writeGlb(FILTER_UNIT) };
  await publishCadFile(server, admin, modelId, file);
  await signIn(page, operator, `/machines/${machineId}/cart`);
  await button(page, t('orders:cart.openCatalogue')).click();
}

/** Moves each finger from its start to its end. */
async function dragFingers(page, starts, ends) {
  const session = await page.context().newCDPSession(page);
  const steps = { touchStart: starts, touchMove: ends, touchEnd: [] };
  for (const [type, points] of Object.entries(steps)) {
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

test('a STEP file becomes a catalogue, and a part tapped in 3D is confirmed by the ERP', async ({
  page,
  openPhone,
}, testInfo) => {
  const workshop = await openPartsWorkshop(2);
  const { admin, operator, machineId } = workshop;
  const erp = await connectErp(workshop, { confirmsOrders: true });
  page.on('close', erp.stop);
  const adminPage = await openPhone();

  await test.step('the admin uploads the file, accepts the match, hides a part and publishes', async () => {
    await signIn(adminPage, admin);
    await button(adminPage, t('catalogues:listTitle')).click();
    await adminPage.getByRole('button', { name: /^Press P200/ }).click();
    await uploadCadFile(adminPage, 'addCad', 'unit.step', STEP);
    const acceptButton = button(adminPage, t('catalogues:editor.acceptAll'));
    await acceptButton.click(SLOW);
    await expect(acceptButton).toBeHidden();
    await findDraftItem(adminPage, 'Bolt').click();
    await adminPage.getByRole('switch').click();
    await button(adminPage, t('save')).click();
    await expect(findDraftItem(adminPage, 'Bolt')).toContainText(
      t('catalogues:itemState.hidden'),
    );
    await publishDraft(adminPage);
  });

  await test.step('a truncated revision fails with the reason', async () => {
    await uploadCadFile(
      adminPage,
      'replaceCad',
      'cut.step',
      STEP.subarray(0, 5000),
    );
    await expect(
      adminPage.getByText(t('catalogues:refusals.cadTruncated')),
    ).toBeVisible(SLOW);
  });

  await test.step('an oversized revision is refused before its upload', async () => {
    const path = testInfo.outputPath('large.step');
    writeFileSync(path, STEP);
    truncateSync(path, 51 * 2 ** 20);
    const chooser = adminPage.waitForEvent('filechooser');
    await button(adminPage, t('catalogues:source.replaceCad')).click();
    await (await chooser).setFiles(path);
    await expect(
      shown(adminPage, 'large.step is larger than 50 MB.'),
    ).toBeVisible();
  });

  await test.step("the operator taps the part's surface in the published 3D view", async () => {
    await signIn(page, operator, `/machines/${machineId}?tab=parts`);
    await findVisible(page, 'machine-catalogue').click();
    await waitForMesh(page);
    const { x, y } = await getHotspotTip(findHotspot(page, FILTER.name));
    await page.touchscreen.tap(x + 30, y + 10);
    await expect(findVisible(page, 'selected-row')).toContainText(
      FILTER.number,
    );
  });

  await test.step('the operator orders 5 from a stock of 2', async () => {
    await button(page, t('catalogues:openSheet')).click();
    await expect(page.getByRole('dialog')).toContainText('€48.90');
    await expect(page.getByRole('dialog')).toContainText(
      t('parts:inStock', { quantity: 2 }),
    );
    await field(page, t('orders:cart.quantity')).fill('5');
    await button(page, t('orders:cart.add')).click();
    await button(page, 'Cart (1)').click();
    await field(page, t('orders:deliverySite')).fill('Gate 2');
    await button(page, t('orders:cart.submit')).click();
    await expect(shown(page, t('orders:backorder')).first()).toBeVisible();
  });

  await test.step("the order, the Parts tab and History show the ERP's confirmation", async () => {
    await expect(shown(page, 'SO-1').first()).toBeVisible(SLOW);
    await expect(
      shown(page, t('orders:status.confirmed')).first(),
    ).toBeVisible();
    await page.goto(`/machines/${machineId}?tab=parts`);
    await expect(findVisible(page, 'order-card')).toContainText(
      t('orders:status.confirmed'),
    );
    await page.getByRole('tab', { name: /^History/ }).click();
    await expect(shown(page, 'Order confirmed')).toBeVisible();
  });
});

test('the view turns, zooms and explodes, and shares its selection with the tree', async ({
  page,
}) => {
  await openPublishedCatalogue(page);
  await waitForMesh(page);
  const clamp = findHotspot(page, '2 Clamp');
  const getClampX = async () => Math.round((await getHotspotTip(clamp)).x);
  const homeX = await getClampX();

  const gestures = {
    drag: () => dragFingers(page, [[100, 330]], [[85, 330]]),
    pinch: () =>
      dragFingers(
        page,
        [
          [100, 330],
          [250, 330],
        ],
        [
          [90, 330],
          [260, 330],
        ],
      ),
    explode: () => setExplodePercent(page, 100),
  };
  for (const [name, performGesture] of Object.entries(gestures)) {
    await test.step(`${name} moves the parts and selects none`, async () => {
      await performGesture();
      await expect.poll(getClampX).not.toBe(homeX);
      await expect(findVisible(page, 'selected-row')).toBeHidden();
      await setExplodePercent(page, 0);
      await button(page, t('catalogues:view.fitAll')).click();
      await expect.poll(getClampX).toBe(homeX);
    });
  }

  await test.step('a row selects its hotspot', async () => {
    await findRow(page, FILTER.name).click();
    await expect(findHotspot(page, FILTER.name)).toHaveAttribute(
      'aria-pressed',
      'true',
    );
  });

  await test.step('a hotspot selects and expands its row', async () => {
    await clamp.tap();
    await expect(findVisible(page, 'selected-row')).toContainText('Clamp');
    await expect(findRow(page, 'Fastener')).toBeInViewport();
  });
});

test('without WebGL, the tree and the search reach a nested part', async ({
  page,
}) => {
  await disableWebGl(page);
  await openPublishedCatalogue(page);
  await expect(shown(page, t('catalogues:view.failed'))).toBeVisible();

  await findRow(page, 'Clamp').click();
  await findRow(page, 'Fastener').click();
  await expect(findRow(page, 'Bolt')).toContainText('4 fitted');

  await page.getByRole('searchbox').fill('bol');
  await expect(findVisible(page, 'catalogue-row')).toHaveText([
    /Bolt.*Clamp › Fastener/,
  ]);
  await findRow(page, 'Bolt').click();
  await button(page, t('catalogues:enquire')).click();
  await button(page, t('machines:detail.newTicket')).click();
  await expect(page.getByRole('textbox').first()).toHaveValue(
    'Part needed: Bolt',
  );
});

test('a model without CAD gets a picture whose hotspot selects its part', async ({
  page,
  openPhone,
}) => {
  const { admin, operator, modelId, machineId } = await openPartsWorkshop(2);
  await signIn(page, admin, `/models/${modelId}`);
  await button(page, t('catalogues:title')).click();
  await uploadPicture(page, await page.screenshot());
  await addManualItem(page, FILTER.name);
  await findDraftItem(page, FILTER.name).click();
  await button(page, t('catalogues:hotspots.title')).click();

  const hotspots = findVisible(page, 'hotspot');
  const area = findVisible(page, 'hotspot-area');
  await area.tap({ position: { x: 40, y: 60 } });
  await expect(hotspots).toHaveCount(1);
  await area.tap({ position: { x: 150, y: 300 } });
  await expect(hotspots).toHaveCount(2);
  await hotspots.first().tap();
  await expect(hotspots).toHaveCount(1);
  const [marker, picture] = [
    await hotspots.boundingBox(),
    await area.boundingBox(),
  ];
  expect(marker.y + marker.height / 2 - picture.y).toBeCloseTo(300, -1);
  await button(page, t('catalogues:hotspots.done')).click();
  await publishDraft(page);

  const operatorPage = await openPhone();
  await signIn(operatorPage, operator, `/machines/${machineId}/catalogue`);
  await findVisible(operatorPage, 'hotspot').tap();
  await expect(findVisible(operatorPage, 'selected-row')).toContainText(
    FILTER.number,
  );
});
