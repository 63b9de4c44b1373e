import { expect, type Locator, type Page } from '@playwright/test';
import { SLOW } from '../documents/support';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';

/** The cards of all turns, answered or not, oldest first. */
export const getReplyCards = (page: Page): Locator =>
  page.getByTestId(/^(no-)?answer$/).filter({ visible: true });

export const getGroupButtons = (parent: Page | Locator, name: string) =>
  parent.getByRole('group', { name, exact: true }).getByRole('button');

/** The source of an answer that quotes one page. */
export const getCitation = (card: Locator): Locator =>
  getGroupButtons(card, t('chat:answer.sources', { count: 1 }));

export async function submitQuestion(page: Page, question: string) {
  await field(page, t('chat:question')).fill(question);
  await button(page, t('chat:ask')).click();
}

/** Submits `question` and returns the card of its reply. */
export async function askQuestion(page: Page, question: string) {
  const card = getReplyCards(page).nth(await getReplyCards(page).count());
  await submitQuestion(page, question);
  await expect(card).toBeInViewport(SLOW);
  return card;
}
