import type { Page } from '@playwright/test';
import bwip from 'bwip-js';
import { MINUTE } from '@models/common/Time';
import type { Queue } from '@models/tickets/TicketQueues';
import { button } from '../support/signIn';
import { t } from '../support/strings';
import { expect } from '../support/test';

export const minutesAgo = (minutes: number) => Date.now() - minutes * MINUTE;

/** Screens lower in the stack stay in the page, hidden. */
export const cards = (page: Page) =>
  page.getByTestId('ticket-card').filter({ visible: true });

export const card = (page: Page, title: string) =>
  cards(page).filter({ hasText: title });

export const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true });

export const expectListed = (page: Page, titles: string[]) =>
  expect(cards(page)).toHaveText(titles.map(title => new RegExp(title)));

export const queueTab = (page: Page, queue: Queue) =>
  page.getByRole('tab', { name: t(`tickets:queue.${queue}`) });

export const searchBox = (page: Page) =>
  page.getByRole('searchbox', { name: t('tickets:list.search') });

export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: option }).click();
}

export async function filterBy(page: Page, label: string, option: string) {
  await button(page, t('tickets:filter.title')).click();
  await choose(page, label, option);
  await button(page, t('tickets:filter.show')).click();
}

export const platePhoto = async (name = 'plate.png') => ({
  name,
  mimeType: 'image/png',
  buffer: await bwip.toBuffer({
    bcid: 'code128',
    text: 'SN-001',
    includetext: true,
    scale: 6,
    padding: 30,
    backgroundcolor: 'B8C2CC',
  }),
});

export const textFile = (name: string, text = '180 bar') => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

export async function attach(
  page: Page,
  source: 'library' | 'files',
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, t(`media:source.${source}`)).click();
  await (await chooser).setFiles(files);
}
