import { DAY } from '@models/common/Time';
import { requestDeletion } from '@models/privacy/PrivacyOperations';
import { shown } from '../../journeys/machines/steps';
import { findVisible } from '../../journeys/onCall/support';
import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { confirmErasure } from '../../support/privacy';
import { openWorkshop } from '../../support/workshop';

test("a user's privacy screen", async ({ page, context }) => {
  const workshop = await openWorkshop();
  await signIn(page, workshop.operator, '/privacy');
  await expect(button(page, t('privacy:export.user.action'))).toBeEnabled();
  await picture(page, 'privacy/own');

  await context.setOffline(true);
  await button(page, t('privacy:export.user.action')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await picture(page, 'privacy/own-offline');
  await context.setOffline(false);

  await button(page, t('privacy:export.user.action')).click();
  await page.getByRole('button', { name: /ZIP/ }).waitFor({ timeout: 60_000 });
  await button(page, t('privacy:deletion.action')).click();
  await picture(page, 'privacy/request-dialog');
  await button(page, t('privacy:deletion.confirm')).click();
  await expect(button(page, t('privacy:deletion.withdraw'))).toBeVisible();
  await picture(page, 'privacy/own-requested');

  await confirmErasure(workshop, workshop.operator);
  await expect(shown(page, t('privacy:deleted.title'))).toBeVisible();
  await picture(page, 'privacy/deleted');
});

test("an admin's deletion requests", async ({ page }) => {
  const { admin, agent, operator } = await openWorkshop();
  await signIn(page, admin, '/deletion-requests');
  await expect(shown(page, t('privacy:requests.empty'))).toBeVisible();
  await picture(page, 'privacy/requests-empty');

  await operator.run(requestDeletion, {}, { at: Date.now() - 31 * DAY });
  await agent.run(requestDeletion, {});
  const requests = findVisible(page, 'deletion-request');
  await expect(requests).toHaveCount(2);
  await picture(page, 'privacy/requests');

  await requests.first().click();
  await expect(button(page, t('privacy:erasure.action'))).toBeVisible();
  await picture(page, 'privacy/erasure');
  await button(page, t('privacy:erasure.action')).click();
  await button(page.getByRole('dialog'), t('privacy:erasure.action')).click();
  await expect(requests).toHaveCount(1);
  await shown(page, t('privacy:requests.erased')).click();
  await expect(findVisible(page, 'erasure')).toBeVisible();
  await picture(page, 'privacy/erased');
});
