import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { openWorkshop } from '../../support/workshop';

test("an admin schedules the organisation's deletion, and cancels it", async ({
  page,
}) => {
  await signIn(page, (await openWorkshop()).admin, '/privacy');
  await button(page, t('privacy:organization.action')).click();
  await field(page, t('accounts:welcome.organizationName')).fill(
    'Example Machines',
  );
  await picture(page, 'privacy/organization-dialog');

  await button(page, t('delete')).click();
  await button(page, t('privacy:organization.cancel')).scrollIntoViewIfNeeded();
  await picture(page, 'privacy/organization-scheduled');

  await button(page, t('ui:back')).click();
  await expect(button(page, t('privacy:title'))).toBeVisible();
  await picture(page, 'privacy/organization-home');

  await button(page, t('privacy:title')).click();
  await button(page, t('privacy:organization.cancel')).click();
  await expect(button(page, t('privacy:organization.action'))).toBeVisible();
});
