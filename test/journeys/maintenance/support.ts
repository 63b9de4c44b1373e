import type { Page } from '@playwright/test';
import { answer } from '../plans/support';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

/** Screens lower in the stack stay in the page, hidden. */
export const getVisible = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const goBack = (page: Page) => button(page, t('ui:back')).click();

/** A tile's name is its label followed by its count. */
export const openTile = (page: Page, label: string) =>
  page.getByRole('button', { name: `${label} (` }).click();

export const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

export async function addPartUsage(page: Page, name: string, quantity: string) {
  await button(page, t('workOrders:parts.add')).click();
  await page.getByRole('dialog').getByText(name).click();
  await field(page, t('workOrders:parts.quantity')).fill(quantity);
  await answer(page, t('save'));
}

export const createPhoto = async (page: Page, name = 'filter.jpg') => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await page.screenshot({ type: 'jpeg' }),
});
