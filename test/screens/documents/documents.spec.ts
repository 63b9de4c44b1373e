import { addMachineModel } from '@models/machines/MachineOperations';
import { documents } from '@models/manuals/Document';
import {
  chooseFile,
  chooseManual,
  expectPage,
  pathToPassage,
  position,
  sheets,
  SLOW,
} from '../../journeys/documents/support';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { giveManual, reviseManual } from '../../support/manuals';
import { manualPdf } from '../../../dev/sample/manualPdf';
import { openWorkshop, overwrite } from '../../support/workshop';

const NOT_A_PDF = Buffer.from('Part;Price');

test('uploading', async ({ page }) => {
  const { admin, modelId } = await openWorkshop();
  await signIn(page, admin, `/documents?modelId=${modelId}`);
  await expect(button(page, t('documents:upload'))).toBeVisible();
  await picture(page, 'documents/empty');

  await button(page, t('documents:upload')).click();
  await page
    .getByRole('radio', { name: t('documents:audience.machines') })
    .click();
  await button(page, t('documents:form.submit')).click();
  await expect(page.getByText(t('documents:form.noFile'))).toBeVisible();
  await picture(page, 'documents/form-errors');

  await page
    .getByRole('radio', { name: t('documents:audience.everyone') })
    .click();
  await chooseManual(
    page,
    'P200_Operating_instructions.pdf',
    Buffer.alloc(4_500_000),
  );
  await page.route('**/media/*/*/*/4', route => route.abort());
  await button(page, t('documents:form.submit')).click();
  await button(page, t('documents:form.resume')).scrollIntoViewIfNeeded(SLOW);
  await picture(page, 'documents/form-cut-off');
});

test('documents in every state', async ({ page, context }) => {
  const workshop = await openWorkshop();
  const { admin, modelId, machineId } = workshop;
  const larger = await admin.run(addMachineModel, { name: 'Press P400' });
  const manual = await giveManual(workshop, torqueManual(45), {
    title: 'Operating instructions',
    modelIds: [modelId, larger.id],
  });
  const { document } = await reviseManual(
    workshop,
    manual.documentId,
    torqueManual(60),
  );
  await overwrite(documents, document.id, {
    published: {
      ...document.published!,
      pages: 148,
      unsearchablePages: [31, 140, 141, 142],
      ocrPages: [146, 147],
    },
  });
  const service = await giveManual(workshop, torqueManual(45), {
    title: 'Service manual',
    audience: 'staff',
  });
  await reviseManual(workshop, service.documentId, NOT_A_PDF);
  await giveManual(workshop, NOT_A_PDF, {
    title: 'Wiring diagram',
    audience: 'machines',
    machineIds: [machineId],
  });
  const slow = await giveManual(workshop, NOT_A_PDF, {
    title: 'Hydraulic unit',
  });
  await overwrite(documents, slow.documentId, {
    indexState: 'pending',
    failure: null,
    pages: 320,
    pagesRead: 200,
  });

  await signIn(page, admin, '/documents');
  await expect(page.getByText('Press P200, Press P400')).toBeVisible();
  await picture(page, 'documents/list');

  for (const [title, name] of [
    ['Hydraulic unit', 'indexing'],
    ['Wiring diagram', 'failed'],
    ['Service manual', 'replacement-failed'],
    ['Operating instructions', 'indexed'],
  ]) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await picture(page, `documents/${name}`);
    await page.goBack();
  }

  await page.goForward();
  await chooseFile(
    button(page, t('documents:replace.action')),
    'P200 rev C.pdf',
    await manualPdf(torqueManual(60)),
  );
  await expect(button(page, t('documents:form.submit'))).toBeVisible();
  await picture(page, 'documents/replace');
  await button(page, t('cancel')).click();
  await button(page, t('documents:remove.action')).click();
  await picture(page, 'documents/delete');
  await button(page, t('cancel')).click();

  await page.goBack();
  await context.setOffline(true);
  await expect(page.getByText(t('showingSaved')).last()).toBeVisible();
  await picture(page, 'documents/offline');
});

test('the viewer', async ({ page, context }) => {
  const workshop = await openWorkshop();
  const edition = (newtonMetres: number) => [
    'Press P200',
    torqueManual(newtonMetres).flat(),
    'Notes',
  ];
  const manual = await giveManual(workshop, edition(45));

  const asked = new Promise<() => Promise<void>>(resolve => {
    void page.route('**/request', route => resolve(() => route.abort()), {
      times: 1,
    });
  });
  await signIn(page, workshop.operator, await pathToPassage(manual, '45 Nm'));
  const cutOff = await asked;
  await picture(page, 'documents/viewer-loading');
  await cutOff();
  await expect(button(page, t('retry'))).toBeVisible();
  await picture(page, 'documents/viewer-error');
  await context.setOffline(true);
  await expect(page.getByText(t('documents:viewer.offline'))).toBeVisible();
  await picture(page, 'documents/viewer-offline');
  await context.setOffline(false);

  await expectPage(page, 2, 3);
  await picture(page, 'documents/viewer');
  await position(page, 2, 3).click();
  await picture(page, 'documents/viewer-page-jump');
  await button(page, t('cancel')).click();
  await button(page, t('documents:viewer.search')).click();
  await page.getByRole('searchbox').fill('flange');
  await expect(sheets(page).locator('.highlight.selected')).toBeVisible();
  await picture(page, 'documents/viewer-search');
  await button(page, t('documents:viewer.endSearch')).click();

  await reviseManual(workshop, manual.documentId, edition(60));
  await page.reload();
  await expectPage(page, 2, 3);
  await expect(button(page, t('documents:viewer.openNewest'))).toBeVisible();
  await picture(page, 'documents/viewer-superseded');
  await button(page, t('documents:viewer.openNewest')).click();
  await expect(sheets(page).getByText('60 Nm')).toBeAttached(SLOW);
  await picture(page, 'documents/viewer-cited-earlier');

  await page.goto('/manuals/withdrawn');
  await expect(page.getByText(t('documents:viewer.unavailable'))).toBeVisible(
    SLOW,
  );
  await picture(page, 'documents/viewer-unavailable');
});
