import type { Citation } from './Answer';
import type { PageBox } from './Passage';
import { sourceRefOf } from './Source';

/** Where the viewer opens. All text, as it also travels in links. */
export interface ViewerParams {
  documentId: string;
  machineId?: string;
  /** The revision that `page` and `highlight` belong to. */
  revision?: string;
  page?: string;
  highlight?: string;
}

/** Boxes travel in thousandths of the page. */
const GRID = 1000;

const boxText = ({ x, y, width, height }: PageBox): string =>
  [x, y, width, height].map(part => Math.round(part * GRID)).join('.');

export function viewerParamsOf(
  {
    sourceId,
    page,
    boxes = [],
  }: Pick<Citation, 'sourceId' | 'page'> & { boxes?: PageBox[] },
  machineId?: string | null,
): ViewerParams {
  const { recordId, revision } = sourceRefOf(sourceId);
  return {
    documentId: recordId,
    revision: String(revision),
    page: String(page),
    ...(boxes.length > 0 && { highlight: boxes.map(boxText).join('_') }),
    ...(machineId && { machineId }),
  };
}

/** Whatever is not a box is left out. */
export function boxesIn(highlight = ''): PageBox[] {
  return highlight
    .split('_')
    .filter(text => /^\d{1,4}(\.\d{1,4}){3}$/.test(text))
    .map(text => {
      const [x = 0, y = 0, width = 0, height = 0] = text
        .split('.')
        .map(part => Number(part) / GRID);
      return { x, y, width, height };
    });
}

/** Null unless the text is one of the document's page numbers. */
export function pageIn(text: string | undefined, pages: number): number | null {
  const page = /^\d+$/.test(text?.trim() ?? '') ? Number(text) : 0;
  return page >= 1 && page <= pages ? page : null;
}

/** Rising page numbers, as "3, 7–9". */
export function pageRanges(pages: readonly number[]): string {
  const firsts = pages.filter((page, index) => pages[index - 1] !== page - 1);
  const lasts = pages.filter((page, index) => pages[index + 1] !== page + 1);
  return firsts
    .map((first, index) =>
      first === lasts[index] ? first : `${first}–${lasts[index]}`,
    )
    .join(', ');
}
