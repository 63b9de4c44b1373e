import { readXlsx } from '@server/imports/reading/readXlsx';
import { openWorkshop } from '../../support/workshop';
import { machineCards, shown } from '../machines/steps';
import { button, signIn } from '../support/signIn';
import { expect, test } from '../support/test';
import {
  chooseFile,
  downloadFile,
  INSTALLED_BASE,
  selectOption,
} from './support';

test('an admin maps a column, answers the date question, imports and saves the rejected lines', async ({
  page,
}) => {
  const { admin } = await openWorkshop();
  await signIn(page, admin, '/imports/new');
  await chooseFile(
    page,
    'installed-base.csv',
    Buffer.from(INSTALLED_BASE, 'latin1'),
  );
  await selectOption(page, 'Serial number', 'Asset tag');

  const dayFirst = page.getByRole('radio', { name: 'Feb 1, 2024' });
  await expect(dayFirst).toBeVisible();
  await expect(button(page, 'Start import')).toBeDisabled();
  await dayFirst.click();
  await expect(page.getByTestId('sample-row').first()).toHaveText(
    '0007Press P200 · Müller Umformtechnik · Feb 1, 2024',
  );
  await button(page, 'Start import').click();

  await expect(shown(page, 'Finished')).toBeVisible();
  await expect(page.getByTestId('rejected-line')).toHaveText([
    /Line 5Model is missing/,
    /Line 6Conflict: SN-001/,
  ]);
  const [sheet] = await readXlsx(
    await downloadFile(page, 'Save rejected lines'),
  );
  expect(sheet.rows.map(({ cells }) => cells[2])).toEqual([
    'Asset tag',
    '0009',
    'SN-001',
  ]);

  await button(page, 'Show machines').click();
  await expect(machineCards(page)).toHaveCount(4);
  for (const serial of ['0007', '0008', 'SN-001', 'SN-002']) {
    await expect(machineCards(page).filter({ hasText: serial })).toBeVisible();
  }
});
