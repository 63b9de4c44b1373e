import type { Page } from '@playwright/test';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

export async function fillPartForm(
  page: Page,
  values: Record<'number' | 'name' | 'price' | 'stock', string>,
) {
  for (const name of ['number', 'name', 'price', 'stock'] as const) {
    await field(page, t(`parts:${name}`)).fill(values[name]);
  }
  await button(page, t('save')).click();
}

export async function restock(page: Page, quantity: string) {
  await button(page, t('parts:restock.title')).click();
  await field(page, t('parts:restock.quantity')).fill(quantity);
  await button(page, t('save')).click();
}

/** In a customer's cart. */
export async function addByNumber(page: Page, number: string) {
  await button(page, t('orders:cart.addByNumber')).click();
  await field(page, t('parts:number')).fill(number);
  await button(page, t('orders:cart.add')).click();
}

/** Presses a button, and the one with the same label in its dialog. */
export async function confirmAction(page: Page, label: string) {
  await button(page, label).click();
  await button(page.getByRole('dialog'), label).click();
}

/** Returns the signing secret. */
export async function connectEndpoint(page: Page, url: string) {
  await field(page, t('erp:url')).fill(url);
  await button(page, t('erp:connect')).click();
  return page.getByTestId('api-token').innerText();
}
