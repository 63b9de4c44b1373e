import { readFile } from 'node:fs/promises';
import { listExportedRecords, unzip } from '../../support/privacy';
import { raise, reply } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { shown } from '../machines/steps';
import { findVisible } from '../onCall/support';
import { button, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';

const JOB_TIMEOUT = { timeout: 60_000 };

test('an operator exports their data, and an admin confirms their deletion request', async ({
  page,
  openPhone,
}) => {
  const { admin, operator, machineId } = await openWorkshop();
  const ticketId = await raise(operator, machineId);
  await reply(operator, ticketId, 'Oil drips from the ram.');

  await signIn(page, operator, '/settings');
  await button(page, t('privacy:title')).click();
  await button(page, t('privacy:export.user.action')).click();
  const [download] = await Promise.all([
    page.waitForEvent('download', JOB_TIMEOUT),
    page.getByRole('button', { name: /ZIP/ }).click(JOB_TIMEOUT),
  ]);
  const entries = await unzip(await readFile(await download.path()));
  expect(listExportedRecords(entries, 'ticketMessages')).toMatchObject([
    { body: 'Oil drips from the ram.' },
  ]);

  await button(page, t('privacy:deletion.action')).click();
  await button(page, t('privacy:deletion.confirm')).click();
  await expect(button(page, t('privacy:deletion.withdraw'))).toBeVisible();

  const adminPage = await openPhone();
  await signIn(adminPage, admin);
  await findVisible(adminPage, 'deletion-requests-row').click();
  const request = findVisible(adminPage, 'deletion-request');
  await expect(request).toContainText('Due by');
  await request.click();
  await button(adminPage, t('privacy:erasure.action')).click();
  await button(
    adminPage.getByRole('dialog'),
    t('privacy:erasure.action'),
  ).click();
  await expect(shown(adminPage, t('privacy:requests.empty'))).toBeVisible();
  await shown(adminPage, t('privacy:requests.erased')).click();
  await expect(findVisible(adminPage, 'erasure')).toContainText(
    'Erased on',
    JOB_TIMEOUT,
  );
  await expect(shown(page, t('privacy:deleted.title'))).toBeVisible();

  await adminPage.goto(`/tickets/${ticketId}`);
  await expect(shown(adminPage, 'Oil drips from the ram.')).toBeVisible();
  await expect(adminPage.getByText(operator.displayName)).toHaveCount(0);
});
