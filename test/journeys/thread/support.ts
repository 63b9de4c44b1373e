import type { Page } from '@playwright/test';
import type { TicketStatus } from '@models/tickets/TicketStatus';
import { button, field } from '../support/signIn';
import { t } from '../support/strings';
import { expect } from '../support/test';

/** A staff reply, a note, or a customer's message. */
type Kind = 'everyone' | 'staff' | 'customer';

export const entryField = (page: Page, kind: Kind) =>
  field(page, t(`thread:composer.${kind}.field`));

export const kindTab = (page: Page, kind: Kind) =>
  page.getByRole('tab', { name: t(`thread:composer.${kind}.field`) });

export async function write(page: Page, kind: Kind, text: string) {
  if (kind !== 'customer') {
    await kindTab(page, kind).click();
  }
  await entryField(page, kind).fill(text);
}

export async function send(page: Page, kind: Kind, text: string) {
  await write(page, kind, text);
  await button(page, t(`thread:composer.${kind}.send`)).click();
  await expect(entryField(page, kind)).toHaveValue('');
}

export const message = (page: Page, text: string) =>
  page.getByTestId(/^message-/).filter({ hasText: text, visible: true });

export const dialog = (page: Page) => page.getByRole('dialog').last();

export const expectStatus = (page: Page, status: TicketStatus) =>
  expect(
    page.getByTestId('ticket-status').filter({ visible: true }),
  ).toContainText(t(`status.${status}`));

export async function startAction(page: Page, label: string) {
  await button(page, t('thread:actions.title')).click();
  await button(dialog(page), label).click();
}

export async function moveStatus(page: Page, label: string) {
  await startAction(page, t('thread:actions.status'));
  await dialog(page).getByText(label, { exact: true }).click();
}
