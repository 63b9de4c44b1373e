import { picture } from '../../journeys/support/picture';
import { button, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { openWorkshop } from '../../support/workshop';

test("an admin changes the organisation's time zone", async ({ page }) => {
  const name = t('settings:timeZone');
  await signIn(page, (await openWorkshop()).admin, '/settings');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByText('UTC').click();
  await page.getByRole('searchbox').fill('Berlin');
  await page.getByRole('radio', { name: 'Europe/Berlin' }).click();
  await picture(page, 'admin/time-zone');

  await button(page, t('save')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name })).toContainText(
    'Europe/Berlin',
  );
});
