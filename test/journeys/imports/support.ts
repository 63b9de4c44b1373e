import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from '../support/signIn';
import { t } from '../support/strings';

/** Has a title row, an ambiguous date, a line without a model and a conflict with the workshop's SN-001. */
export const INSTALLED_BASE = [
  'Installed base',
  'Asset tag;Type;Customer;Commissioned',
  '0007;Press P200;Müller Umformtechnik;01/02/2024',
  '0008;Band saw S40;North Plant;',
  '0009;;North Plant;',
  'SN-001;Band saw S40;North Plant;',
].join('\r\n');

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, t('imports:file.choose'))
    .or(button(page, t('imports:file.chooseOther')))
    .click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await download).path());
}
