import { openWorkshop, person } from '../../support/workshop';
import { machineCards, shown } from '../machines/steps';
import { button, field, signIn } from '../support/signIn';
import { t } from '../support/strings';
import { expect, test } from '../support/test';

test("an admin's code moves an account to a new address, and signs the lost phone out", async ({
  page,
  openPhone,
}) => {
  const { admin, operator } = await openWorkshop();
  const [lostPhone, newPhone] = [await openPhone(), await openPhone()];
  await signIn(lostPhone, operator);
  await signIn(page, admin, `/people/${operator.id}`);

  await button(page, t('signIn:recovery.action')).click();
  await button(page, t('signIn:recovery.create')).click();
  const code = await page.getByTestId('recovery-code').innerText();
  await signIn(newPhone, person(''));
  await newPhone
    .getByRole('radio', { name: t('accounts:welcome.recover.label') })
    .click();
  await field(newPhone, t('signIn:recovery.code')).fill(code);
  await button(newPhone, t('accounts:welcome.recover.action')).click();

  await expect(machineCards(newPhone)).toHaveText([/SN-001/]);
  await expect(shown(lostPhone, t('accounts:signIn.expired'))).toBeVisible();
  await expect(page.getByText('with a code from Service Lead')).toBeVisible();
});
