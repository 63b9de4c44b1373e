import type { Page } from '@playwright/test';
import type { NodeKind } from '@models/decisionMaps/MapOperations';
import { findVisible } from '../onCall/support';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';
import { expect } from '../support/test';

export const getStepName = (number: number) =>
  t('decisionMaps:step', { number });

export const findInstructionField = (page: Page) =>
  field(page, t('decisionMaps:node.text'));

export const openStep = (page: Page, number: number) =>
  findVisible(page, 'map-node')
    .getByText(getStepName(number), { exact: true })
    .click();

export async function fillStep(page: Page, kind: NodeKind, text: string) {
  await page
    .getByRole('radio', { name: t(`decisionMaps:kind.${kind}`) })
    .click();
  await findInstructionField(page).fill(text);
}

export async function saveStep(page: Page) {
  await button(page, t('save')).click();
  await expect(findInstructionField(page)).toBeHidden();
}

export async function chooseAnswers(page: Page, ...labels: string[]) {
  for (const label of labels) {
    await button(page, label).click();
  }
}
