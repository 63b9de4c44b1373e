import type { Page } from '@playwright/test';
import { button } from '../support/signIn';
import { t } from '../support/strings';

export const confirmDialog = (page: Page, label: string) =>
  button(page.getByRole('dialog'), label).click();

export const chooseRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

export const getMemberCards = (page: Page) =>
  page.getByTestId('member-card').filter({ visible: true });

export async function chooseFromMenu(page: Page, label: string) {
  await button(page, t('moreActions')).click();
  await confirmDialog(page, label);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function chooseBuyer(page: Page, name: string) {
  await page
    .getByRole('button', { name: t('machines:transfer.newCustomer') })
    .click();
  await chooseRadio(page, name);
}
