import type { Locator, Page } from '@playwright/test';
import type { ClockName } from '@models/sla/SlaClock';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

/** A picker or an editable row, which is named "LABEL: VALUE". */
export const row = (page: Page, label: string) =>
  page.getByRole('button', { name: `${label}: ` });

export const shown = (within: Page | Locator, text: string) =>
  within.getByText(text).filter({ visible: true }).first();

export const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name }).first().click();

export const answer = (page: Page, name = t('ui:done')) =>
  button(page.getByRole('dialog'), name).click();

export async function pick(page: Page, label: string, name: string) {
  await row(page, label).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByRole('radio', { name }).click();
}

export async function typeTarget(
  page: Page,
  clock: ClockName,
  hours: string,
  minutes = '',
) {
  const label = t(`sla:clock.${clock}`);
  await field(page, t('sla:policy.hoursOf', { label })).fill(hours);
  await field(page, t('sla:policy.minutesOf', { label })).fill(minutes);
}

export async function typeSpan(
  page: Page,
  number: number,
  from: string,
  to: string,
) {
  const span = page.getByRole('group', { name: t('sla:day.span', { number }) });
  await span.getByLabel(t('sla:day.from'), { exact: true }).fill(from);
  await span.getByLabel(t('sla:day.to'), { exact: true }).fill(to);
}
