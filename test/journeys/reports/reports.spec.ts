import { readFile } from 'node:fs/promises';
import { addRecentTickets } from '../../support/reports';
import { openWorkshop, type Workshop } from '../../support/workshop';
import { button, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';

let workshop: Workshop;

test.beforeAll(async () => {
  workshop = await openWorkshop();
  await addRecentTickets(workshop);
});

test('an admin narrows the report to one customer and one week', async ({
  page,
}) => {
  const responseRatio = page.getByTestId('report-ratio').first();
  await signIn(page, workshop.admin);
  await button(page, t('reports:title')).click();
  await expect(responseRatio).toContainText('50% (2 of 4)');

  await page.getByTestId('report-group').getByText('North Plant').click();
  await expect(responseRatio).toContainText('66% (2 of 3)');

  await page.getByRole('tab', { name: '7 days' }).click();
  await expect(responseRatio).toContainText('0% (0 of 1)');
});

test('a customer exports only their own figures as CSV', async ({ page }) => {
  await signIn(page, workshop.operator, '/reports');
  const downloadEvent = page.waitForEvent('download');
  await button(page, t('reports:csv.action')).click();
  const csv = await readFile(await (await downloadEvent).path(), 'utf8');

  expect(csv).toContain('"Customer","North Plant","3","3","0"');
  expect(csv).not.toContain('South Plant');
});
