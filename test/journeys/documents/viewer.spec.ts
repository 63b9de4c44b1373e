import type { PagePart } from '../../../dev/sample/manualPdf';
import { giveManual } from '../../support/manuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { openWorkshop } from '../../support/workshop';
import { button, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  expectHighlightOn,
  expectPage,
  pathToPassage,
  sheets,
  SLOW,
  startPinch,
} from './support';

const createRotatedPage = (angle: number): PagePart[] => [
  pdf =>
    pdf
      .rotate(angle, { origin: [200, 400] })
      .text(`Tighten the anchor nuts to ${angle} Nm.`, 200, 400),
];

test('a passage that is printed sideways is shown upright', async ({
  page,
}) => {
  const angles = [90, 270];
  const workshop = await openWorkshop();
  const manual = await giveManual(workshop, angles.map(createRotatedPage));
  await signIn(page, workshop.operator);

  for (const [index, angle] of angles.entries()) {
    await page.goto(await pathToPassage(manual, `${angle} Nm`));
    await expectPage(page, index + 1, angles.length);
    const { width, height } = await expectHighlightOn(page, `${angle} Nm`);
    expect(width).toBeGreaterThan(height);
  }
});

test('search works where ReadableStream is not async iterable, as on iOS', async ({
  page,
}) => {
  await page.addInitScript(
    'delete ReadableStream.prototype[Symbol.asyncIterator]; delete ReadableStream.prototype.values;',
  );
  const workshop = await openWorkshop();
  const manual = await giveManual(workshop, torqueManual(45));
  await signIn(page, workshop.operator, await pathToPassage(manual, '45 Nm'));

  await button(page, t('documents:viewer.search')).click(SLOW);
  await page.getByRole('searchbox').fill('dry cloth');

  await expect(sheets(page).locator('.highlight.selected')).toBeInViewport();
});

test('a pinch continues after the page under the fingers is redrawn', async ({
  page,
}) => {
  const workshop = await openWorkshop();
  const manual = await giveManual(workshop, torqueManual(45));
  await signIn(page, workshop.operator, await pathToPassage(manual, '45 Nm'));
  await expectPage(page, 2, 3);
  const { width: initialWidth } = await expectHighlightOn(page, '45 Nm');
  const getZoomFactor = async () =>
    (await sheets(page).locator('mark').last().boundingBox())?.width /
    initialWidth;
  const canvas = await sheets(page)
    .locator('[data-page-number="2"] canvas')
    .elementHandle();

  // pdf.js does the same for a moment after each zoom, which exposes the canvas.
  await sheets(page)
    .locator('[data-page-number="2"] .textLayer')
    .evaluate((layer: HTMLElement) => (layer.hidden = true));
  const finishPinch = await startPinch(page);
  await button(page, t('documents:viewer.zoomIn')).press('Enter');
  await canvas.waitForElementState('hidden');
  await finishPinch();

  await expect.poll(getZoomFactor).toBeGreaterThan(1.6);
});
