import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { supportedLanguage } from '@models/common/Language';
import type { ExportFileType } from '@models/history/HistoryOperations';
import { HISTORY_WORDS } from '@models/history/Voice';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

export const historyWords =
  HISTORY_WORDS[supportedLanguage(process.env.SCREEN_LANG ?? '')];

export const getHistoryPath = (machineId: string) =>
  `/machines/${machineId}/history`;
export const getEventCards = (page: Page) =>
  page.getByTestId('event-card').filter({ visible: true });
export const getAlertCards = (page: Page) =>
  page.getByTestId('alert-card').filter({ visible: true });
export const getTab = (page: Page, name: string) =>
  page.getByRole('tab', { name });
export const getText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first();
export const closeDialog = (page: Page) => button(page, t('close')).click();

export async function enterDateRange(page: Page, from: string, to: string) {
  await button(page, t('history:filter.byDate')).click();
  await page.getByLabel(t('history:filter.from'), { exact: true }).fill(from);
  await page.getByLabel(t('history:filter.to'), { exact: true }).fill(to);
}

export async function compareHash(page: Page, hash: string) {
  await button(page, t('history:verify.compareEarlier')).click();
  await field(page, t('history:verify.hashLabel')).fill(hash);
  await button(page, t('history:verify.compare')).click();
}

export const submitExport = (page: Page) =>
  button(page.getByRole('dialog'), t('history:export.action')).click();

/** Expects the export dialog to be open. */
export async function downloadFile(page: Page, fileType: ExportFileType) {
  await page
    .getByRole('radio', { name: t(`history:export.${fileType}`) })
    .click();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90_000 }),
    submitExport(page),
  ]);
  return readFile(await download.path());
}
