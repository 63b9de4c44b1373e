import type { Page } from '@playwright/test';
import { openServer } from '@server/openServer';
import { foundOrganization } from '../../../dev/sample/actors';
import { person } from '../../support/workshop';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

type Picker = 'model' | 'customer';

/** The founder of an organisation that has nothing in it yet. */
export const firstAdmin = () =>
  foundOrganization(openServer(), 'Example Machines', person('Service Lead'));

/** Screens further down the stack stay in the page, hidden. */
export const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const machineCards = (page: Page) =>
  page.getByTestId('machine-card').filter({ visible: true });

export const serialField = (page: Page) =>
  field(page, t('machines:field.serial'));

export const openScanner = (page: Page) =>
  button(page, t('machines:scanner.title')).click();

export async function lookUp(page: Page, serial: string) {
  await serialField(page).fill(serial);
  await button(page, t('machines:scanner.find')).click();
}

export const openPicker = (page: Page, picker: Picker) =>
  page
    .getByRole('button', { name: `${t(`machines:picker.${picker}.label`)}:` })
    .click();

export async function pick(page: Page, picker: Picker, name: string) {
  await openPicker(page, picker);
  await page.getByRole('radio', { name }).click();
}

export async function pickNew(page: Page, picker: Picker, name: string) {
  await openPicker(page, picker);
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await button(page, t('machines:picker.add', { name })).click();
}
