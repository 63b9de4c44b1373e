import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import { editDocument } from '@models/manuals/DocumentOperations';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { giveManual, reviseManual } from '../../support/manuals';
import { manualPdf, type PagePart } from '../../../dev/sample/manualPdf';
import { openWorkshop } from '../../support/workshop';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';
import {
  chooseFile,
  chooseManual,
  expectHighlightOn,
  expectPage,
  pathToPassage,
  position,
  sheets,
  SLOW,
  startPinch,
} from './support';

const ballast = (megabytes: number): PagePart[] => [
  pdf => pdf.file(randomBytes(megabytes * 2 ** 20), { name: 'drawing.bin' }),
];

/** As in a scan, each page's entry in the file lies far from the next. */
const stations = (count: number) =>
  Array.from({ length: count }, (_, index) => [
    `Station ${index + 1} checks the blank.`,
    ...ballast(1 / 32),
  ]);

const keptFiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        const opening = indexedDB.open('serialwright-files');
        opening.onsuccess = () => {
          const counting = opening.result
            .transaction('files')
            .objectStore('files')
            .count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test('an upload that is cut off resumes, and the manual opens once it is indexed', async ({
  page,
}) => {
  const { admin, modelId } = await openWorkshop();
  const partsSent: string[] = [];
  await page.route('**/media/*/*/*/*', async route => {
    partsSent.push(route.request().url().slice(-1));
    await (partsSent.length === 4 ? route.abort() : route.continue());
  });
  await signIn(page, admin, `/documents?modelId=${modelId}`);

  await button(page, t('documents:upload')).click();
  await chooseManual(
    page,
    'Press_manual.pdf',
    await manualPdf([...torqueManual(45), ballast(3)]),
  );
  await button(page, t('documents:form.submit')).click();
  await button(page, t('documents:form.resume')).click(SLOW);

  await expect(page.getByRole('heading', { name: 'Press manual' })).toBeVisible(
    SLOW,
  );
  expect(partsSent.length).toBeLessThan(8);
  await button(page, t('documents:detail.open')).click(SLOW);
  await expectPage(page, 1, 4);
  await expect(sheets(page).getByText('Lift the press')).toBeInViewport();
});

test('a file that is not a PDF fails with the reason, and can be exchanged or deleted', async ({
  page,
}) => {
  const { admin, modelId } = await openWorkshop();
  await signIn(page, admin, `/documents?modelId=${modelId}`);

  await button(page, t('documents:upload')).click();
  await chooseManual(page, 'prices.pdf', Buffer.from('Part;Price'));
  await button(page, t('documents:form.submit')).click();
  await expect(page.getByRole('alert')).toContainText(
    t('documents:failure.notPdf'),
    SLOW,
  );

  await chooseFile(
    button(page, t('documents:replace.other')),
    'press.pdf',
    await manualPdf(torqueManual(45)),
  );
  await button(page, t('documents:form.submit')).click();
  await expect(button(page, t('documents:detail.open'))).toBeVisible(SLOW);

  await button(page, t('documents:remove.action')).click();
  await button(page, t('delete')).click();
  await expect(page.getByText(t('documents:list.emptyForModel'))).toBeVisible();
});

test('a large manual shows the cited passage before it is downloaded, and can be zoomed, paged and searched', async ({
  page,
}) => {
  const workshop = await openWorkshop();
  const manual = await giveManual(workshop, [
    ...stations(200),
    ...torqueManual(45),
    'Notes',
  ]);
  let bytesLeft = 2 * 2 ** 20;
  await page.route('**/media/*/*/*', route => {
    const [first, last] = route.request().headers().range.match(/\d+/g)!;
    const length = Number(last) - Number(first);
    if (length > bytesLeft) {
      return route.abort();
    }
    bytesLeft -= length;
    return route.continue();
  });

  await signIn(page, workshop.operator, await pathToPassage(manual, '45 Nm'));
  await expectPage(page, 202, 204);
  // The notice moves the viewer, so it must appear before any position is measured.
  await expect(page.getByText(t('documents:viewer.notKept'))).toBeVisible();
  const mark = sheets(page).locator('mark').last();
  const marked = await expectHighlightOn(page, '45 Nm');
  expect(await sheets(page).locator('canvas').count()).toBeLessThan(10);
  bytesLeft = Infinity;

  const enlargement = async () =>
    ((await mark.boundingBox())?.width ?? 0) / marked.width;
  await button(page, t('documents:viewer.zoomIn')).click();
  await expect.poll(enlargement).toBeCloseTo(1.4, 1);
  const finishPinch = await startPinch(page);
  await finishPinch();
  await expect.poll(enlargement).toBeGreaterThan(1.6);

  await position(page, 202, 204).click();
  const pageNumber = field(page, t('documents:viewer.pageNumber'));
  await pageNumber.fill('205');
  await pageNumber.press('Enter');
  await expect(
    page.getByText(t('documents:viewer.pageRange', { pages: 204 })),
  ).toBeVisible();
  await pageNumber.fill('7');
  await pageNumber.press('Enter');
  await expectPage(page, 7, 204);

  await button(page, t('documents:viewer.search')).click();
  await page.getByRole('searchbox').fill('station 150');
  await expect(
    page.getByText(t('documents:viewer.match', { current: 1, total: 1 }), {
      exact: true,
    }),
  ).toBeVisible(SLOW);
  await expect(sheets(page).locator('.highlight.selected')).toBeInViewport();
});

test('an opened manual works offline, is marked when superseded, and goes when access does', async ({
  page,
  context,
}) => {
  const workshop = await openWorkshop();
  const { document, documentId } = await giveManual(workshop, torqueManual(45));
  const row = page.getByRole('button', { name: document.title });
  await signIn(
    page,
    workshop.operator,
    `/machines/${workshop.machineId}?tab=manuals`,
  );
  await row.click();
  await expectPage(page, 1, 3);
  await button(page, t('close')).click();
  await expect(row).toContainText(t('documents:copy.current'));

  await context.setOffline(true);
  await row.click();
  await expect(sheets(page).getByText('45 Nm')).toBeAttached(SLOW);

  await reviseManual(workshop, documentId, torqueManual(60));
  await context.setOffline(false);
  await button(page, t('documents:viewer.openNewest')).click(SLOW);
  await expect(sheets(page).getByText('60 Nm')).toBeAttached(SLOW);
  await expect(page.getByText(t('documents:viewer.superseded'))).toBeHidden();
  const [shared] = await Promise.all([
    page.waitForEvent('download'),
    button(page, t('documents:viewer.share')).click(),
  ]);
  expect(shared.suggestedFilename()).toBe('manual.pdf');
  await expect.poll(() => keptFiles(page)).toBe(1);

  await button(page, t('close')).click();
  await context.setOffline(true);
  await workshop.admin.run(editDocument, {
    ...document,
    documentId,
    audience: 'staff',
  });
  await context.setOffline(false);
  await expect.poll(() => keptFiles(page), SLOW).toBe(0);
});
