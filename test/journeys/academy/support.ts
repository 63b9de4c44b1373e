import type { Page } from '@playwright/test';
import { button } from '../support/signIn';
import { t } from '../support/strings';

/** Chooses one option per question, and submits. */
export async function answerQuiz(page: Page, ...options: string[]) {
  for (const [index, name] of options.entries()) {
    const isLast = index === options.length - 1;
    await page.getByRole('radio', { name }).click();
    await button(
      page,
      t(isLast ? 'academy:quiz.submit' : 'academy:quiz.next'),
    ).click();
  }
}
