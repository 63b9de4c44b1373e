import { saveModelPlan } from '@models/maintenance/MaintenanceOperations';
import { modelPlans } from '@models/maintenance/MaintenancePlan';
import { dataExports, getExportId } from '@models/privacy/DataExport';
import { writeText } from '../../journeys/accounts/support';
import { shown } from '../../journeys/machines/steps';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { getUtcToday, OIL_CHANGE } from '../../support/maintenance';
import { openWorkshop, overwrite } from '../../support/workshop';

test('a draft on a device whose storage is full', async ({ page, context }) => {
  const { operator, machineId } = await openWorkshop();
  await signIn(page, operator, `/new-ticket?machineId=${machineId}`);
  const devTools = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: 1,
  });
  const banner = shown(page, t('common:saveFailure.title'));
  // IndexedDB caches the free space for up to 30 seconds.
  await expect(async () => {
    await field(page, t('tickets:form.title')).fill(`Ram stops ${Date.now()}`);
    await expect(banner).toBeVisible({ timeout: 2000 });
  }).toPass();
  await picture(page, 'faults/storage-full');

  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await expect(banner).toBeHidden();
});

test('an outbox that cannot be listed', async ({ page }) => {
  const { operator } = await openWorkshop();
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new DOMException('Internal error.', 'UnknownError');
    };
  });
  await signIn(page, operator);
  await expect(shown(page, t('common:unreadable.inaccessible'))).toBeVisible();
  await picture(page, 'faults/inaccessible');
});

test('unreadable outbox entries', async ({ page }) => {
  const { operator } = await openWorkshop();
  await signIn(page, operator);
  const texts = {
    leak: '{"version":1,"data":{"title":"Oil leak at the ram","description":"It began after the to',
    noise: '{"version":99,"data":{"body":"The pump is louder today."}}',
  };
  for (const [id, text] of Object.entries(texts)) {
    const path = `unsent/${operator.id}/outbox/${id}.json`;
    await page.evaluate(writeText, { path, text });
  }
  await page.reload();
  await expect(button(page, t('common:unreadable.show'))).toBeVisible();
  await picture(page, 'faults/unreadable');
  await button(page, t('common:unreadable.show')).click();
  await picture(page, 'faults/unreadable-dialog');
});

test('jobs that were abandoned', async ({ page }) => {
  const { admin, modelId } = await openWorkshop();
  await signIn(page, admin, '/privacy');
  await button(page, t('privacy:export.user.action')).click();
  await page.getByRole('button', { name: /ZIP/ }).waitFor({ timeout: 60_000 });
  await overwrite(dataExports, getExportId(admin.id, 'user'), {
    completedAt: null,
    failedAt: Date.now(),
  });
  await expect(shown(page, t('privacy:export.failed'))).toBeVisible();
  await picture(page, 'faults/export-failed');

  const plan = { ...OIL_CHANGE, modelId, today: getUtcToday() };
  const { modelPlanId } = await admin.run(saveModelPlan, plan);
  await overwrite(modelPlans, modelPlanId, { status: 'interrupted' });
  await page.goto('/maintenance-plans');
  await expect(shown(page, t('maintenance:rollout.interrupted'))).toBeVisible();
  await picture(page, 'faults/rollout-interrupted');
});
