/** A rectangle on the page as displayed, in fractions of its size from the top left. */
export interface PageBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TableCell {
  /** The column's header, also where the table began on an earlier page; empty if it has none. */
  header: string;
  text: string;
}

/** A piece of one page that can be quoted by itself: the content of a DocChunk. */
export interface Passage {
  kind: 'text' | 'steps' | 'row' | 'warning';
  /** Physical page, counted from 1. */
  page: number;
  /** The number printed on the page, where it has one. */
  printedPage: string | null;
  /** Outermost first. */
  headings: string[];
  /** The manual's own words. Paragraphs and steps are separated by line breaks. */
  text: string;
  /** Left to right; empty unless `kind` is `row`. */
  cells: TableCell[];
  /** Safety notices that apply to this passage. */
  warnings: string[];
  boxes: PageBox[];
  /** Read from a picture, so values may be misread. */
  ocr: boolean;
}
