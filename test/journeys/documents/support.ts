import { expect, type Locator, type Page } from '@playwright/test';
import type { Citation } from '@models/manuals/Answer';
import { viewerParamsOf } from '@models/manuals/DocumentPlace';
import { button } from '../support/signIn';
import { t } from '../support/strings';

/** Indexing and drawing start cold. */
export const SLOW = { timeout: 90_000 };

export const picker = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^${label}:`) });

export async function chooseFile(
  opener: Locator,
  name: string,
  buffer: Buffer,
) {
  const [chooser] = await Promise.all([
    opener.page().waitForEvent('filechooser'),
    opener.click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer });
}

export const chooseManual = (page: Page, name: string, buffer: Buffer) =>
  chooseFile(picker(page, t('documents:form.file')), name, buffer);

export const sheets = (page: Page) => page.frameLocator('iframe');

export const position = (page: Page, at: number, pages: number) =>
  button(page, t('documents:viewer.pageOf', { page: at, pages }));

export const expectPage = (page: Page, at: number, pages: number) =>
  expect(position(page, at, pages)).toBeEnabled(SLOW);

export function pathOf(citation: Citation) {
  const { documentId, ...rest } = viewerParamsOf(citation);
  return `/manuals/${documentId}?${new URLSearchParams(rest)}`;
}
