import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { expect, test } from '../../journeys/support/test';
import { openWorkshop, person } from '../../support/workshop';

test("an admin restores a user's access", async ({ page }) => {
  const { admin, operator } = await openWorkshop();
  await signIn(page, admin, `/people/${operator.id}`);
  await button(page, t('signIn:recovery.action')).click();
  await picture(page, 'recovery/dialog');

  await button(page, t('signIn:recovery.create')).click();
  await page.getByTestId('recovery-code').waitFor();
  await picture(page, 'recovery/code');
});

test('a wrong recovery code', async ({ page }) => {
  await signIn(page, person(''));
  await page
    .getByRole('radio', { name: t('accounts:welcome.recover.label') })
    .click();
  await field(page, t('signIn:recovery.code')).fill('AAAA-BBBB-CCCC');
  await button(page, t('accounts:welcome.recover.action')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await picture(page, 'recovery/wrong-code');
});

test('signing other devices out', async ({ page }) => {
  await signIn(page, (await openWorkshop()).operator, '/sign-in-methods');
  await button(page, t('signIn:devices.action')).click();
  await button(page, t('accounts:signOut.action')).click();
  await page.getByText(t('signIn:devices.done')).scrollIntoViewIfNeeded();
  await picture(page, 'recovery/other-devices');
});
