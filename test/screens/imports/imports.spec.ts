import type { Locator, Page } from '@playwright/test';
import { supportedLanguage } from '@models/common/Language';
import { importRuns } from '@models/imports/ImportRun';
import { IMPORT_STRINGS } from '@models/imports/ImportStrings';
import { buildLabelLink } from '@models/labels/LabelLink';
import {
  chooseFile,
  downloadFile,
  INSTALLED_BASE,
  selectOption,
} from '../../journeys/imports/support';
import { shown } from '../../journeys/machines/steps';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { test } from '../../journeys/support/test';
import { openWorkshop, overwrite } from '../../support/workshop';

const { fields } =
  IMPORT_STRINGS[supportedLanguage(process.env.SCREEN_LANG ?? '')];

async function captureAt(locator: Locator, name: string) {
  await locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await picture(locator.page(), `imports/${name}`);
}

const captureText = (page: Page, key: string, name: string) =>
  captureAt(shown(page, t(key)).first(), name);

test('machine import', async ({ page, context }) => {
  const { admin } = await openWorkshop();
  await signIn(page, admin, '/imports');
  await captureText(page, 'imports:empty', 'list-empty');

  await button(page, t('imports:add')).first().click();
  await captureText(page, 'imports:file.choose', 'form');
  await chooseFile(page, 'old-workbook.xls', Buffer.from([0xd0, 0xcf, 3]));
  await captureText(
    page,
    'imports:refusals.importUnreadable',
    'form-unreadable',
  );
  await chooseFile(page, 'installed-base.csv', INSTALLED_BASE);
  await captureText(page, 'imports:columns.required', 'form-columns');
  await selectOption(page, fields.serial, 'Asset tag');
  await captureText(page, 'imports:questions.title', 'form-question');

  await context.setOffline(true);
  await page.getByRole('radio', { name: /2024/ }).first().click();
  await captureText(page, 'imports:preview.offline', 'form-offline');
  await context.setOffline(false);
  await captureText(page, 'imports:rejected.title', 'form-preview');

  await button(page, t('imports:start')).click();
  await captureText(page, 'imports:rejected.export', 'run-done');
  const importId = page.url().split('/').at(-1);
  await overwrite(importRuns, importId, { state: 'running', lineCount: 12 });
  await captureText(page, 'imports:state.running', 'run-running');
  await overwrite(importRuns, importId, {
    state: 'failed',
    failure: { code: 'importInterrupted', values: {} },
  });
  await captureText(page, 'imports:state.failed', 'run-failed');
  await page.goBack();
  await captureAt(
    page.getByRole('button', { name: 'installed-base.csv' }),
    'list',
  );
});

test('part import', async ({ page }) => {
  const { admin } = await openWorkshop();
  await signIn(page, admin, '/imports/new?kind=parts');
  await chooseFile(
    page,
    'parts.csv',
    'Part no;Name;Price;Stock\nHP-1140;Main cylinder;1.250;3',
  );
  await captureText(page, 'imports:questions.title', 'parts-questions');
});

test('labels', async ({ page }) => {
  const { agent } = await openWorkshop();
  await signIn(page, agent, '/labels');
  await captureText(page, 'labels:selection.title', 'labels');
  await downloadFile(page, t('labels:create'));
  await captureText(page, 'labels:printHint', 'labels-created');
});

test("another customer's label", async ({ page, showPlate }) => {
  const { server, operator, other } = await openWorkshop();
  await showPlate(
    page,
    buildLabelLink(server.settings.APP_URL, other.machineId),
  );
  await signIn(page, operator, '/scan');
  await captureText(page, 'labels:lookup.unknown', 'scanner-unknown-label');
});
