import { expect, type Locator, type Page } from '@playwright/test';
import type { ManualDocument } from '@models/manuals/Document';
import { viewerParamsOf } from '@models/manuals/DocumentPlace';
import { savedPassages } from '@server/manuals/library/indexing/chunks';
import { openServer } from '@server/openServer';
import { answerFileChooser } from '../support/fileChooser';
import { button } from '../support/signIn';
import { t } from '../support/strings';

/** Indexing and drawing start cold. */
export const SLOW = { timeout: 90_000 };

export const picker = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^${label}:`) });

export const chooseFile = (opener: Locator, name: string, buffer: Buffer) =>
  answerFileChooser(opener, { name, mimeType: 'application/pdf', buffer });

export const chooseManual = (page: Page, name: string, buffer: Buffer) =>
  chooseFile(picker(page, t('documents:form.file')), name, buffer);

export const sheets = (page: Page) => page.frameLocator('iframe');

export const position = (page: Page, at: number, pages: number) =>
  button(page, t('documents:viewer.pageOf', { page: at, pages }));

export const expectPage = (page: Page, at: number, pages: number) =>
  expect(position(page, at, pages)).toBeEnabled(SLOW);

const MAX_HIGHLIGHT_OFFSET_PX = 5;

/** Asserts that the last highlight is in view and starts where `text` does. Returns its bounds. */
export async function expectHighlightOn(page: Page, text: string) {
  const highlight = sheets(page).locator('mark').last();
  await expect(highlight).toBeInViewport({ ratio: 1 });
  let highlightBox;
  // A redraw or scroll can fall between the two measurements.
  await expect
    .poll(async () => {
      const textBox = await sheets(page).getByText(text).boundingBox();
      highlightBox = await highlight.boundingBox();
      return highlightBox && textBox
        ? Math.hypot(highlightBox.x - textBox.x, highlightBox.y - textBox.y)
        : Infinity;
    })
    .toBeLessThan(MAX_HIGHLIGHT_OFFSET_PX);
  return highlightBox;
}

/** Puts two fingers on the page. The returned function spreads and lifts them. */
export async function startPinch(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offsets: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: 195 + offset,
        y: 400,
      })),
    });
  await dispatchTouch('touchStart', [-30, 30]);
  return async () => {
    for (const offset of [60, 90, 120, 150]) {
      await dispatchTouch('touchMove', [-offset, offset]);
    }
    await dispatchTouch('touchEnd', []);
  };
}

/** The link that a citation of the passage with these words opens. */
export async function pathToPassage(
  { document, sourceId }: { document: ManualDocument; sourceId: string },
  words: string,
) {
  const passages = await savedPassages(openServer().db, document.runId);
  const passage = passages.find(({ text }) => text.includes(words))!;
  const { documentId, ...rest } = viewerParamsOf({ ...passage, sourceId });
  return `/manuals/${documentId}?${new URLSearchParams(rest)}`;
}
