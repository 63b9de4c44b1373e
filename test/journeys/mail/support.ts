import type { Page } from '@playwright/test';
import { LOOPBACK } from '../../../dev/stack/addresses';
import { SERVICE_ADDRESS } from '../../support/mailSamples';
import { getStackSmtpPort } from '../../support/serviceMailbox';
import { MAILBOX_PASSWORD } from '../../support/smtpListener';
import { field } from '../support/signIn';
import { t } from '../support/strings';

export async function fillMailboxForm(page: Page) {
  await field(page, t('mail:account.address')).fill(SERVICE_ADDRESS);
  await field(page, t('mail:account.username')).fill('service');
  await field(page, t('mail:account.password')).fill(MAILBOX_PASSWORD);
  await field(page, t('mail:smtp.host')).fill(LOOPBACK);
  await field(page, t('mail:smtp.port')).fill(String(getStackSmtpPort()));
}

export const toggleImap = (page: Page) =>
  page.getByRole('switch', { name: t('mail:imap.enabled') }).click();

export const getTriageCard = (page: Page, text: string) =>
  page.getByTestId('triage-card').filter({ hasText: text, visible: true });

export const openRecipients = (page: Page) =>
  page.getByRole('button', { name: t('thread:facts.requester') }).click();
