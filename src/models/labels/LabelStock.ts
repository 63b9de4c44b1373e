const INCH = 25.4;

/** In millimetres. */
export const PAPER_SIZES = {
  A4: { width: 210, height: 297 },
  Letter: { width: 8.5 * INCH, height: 11 * INCH },
};

/** A grid of labels, centred on its sheet, with no gap between rows. Lengths are in millimetres. */
export interface LabelStock {
  paper: keyof typeof PAPER_SIZES;
  columnCount: number;
  rowCount: number;
  width: number;
  height: number;
  columnGap: number;
}

/** Avery's product codes, which other brands also print on compatible sheets. */
export const LABEL_STOCK_CODES = [
  'L7160',
  'L7163',
  'L6011',
  '5160',
  '5163',
] as const;
export type LabelStockCode = (typeof LABEL_STOCK_CODES)[number];

export const LABEL_STOCKS: Record<LabelStockCode, LabelStock> = {
  L7160: {
    paper: 'A4',
    columnCount: 3,
    rowCount: 7,
    width: 63.5,
    height: 38.1,
    columnGap: 2.54,
  },
  L7163: {
    paper: 'A4',
    columnCount: 2,
    rowCount: 7,
    width: 99.1,
    height: 38.1,
    columnGap: 2.5,
  },
  L6011: {
    paper: 'A4',
    columnCount: 3,
    rowCount: 9,
    width: 63.5,
    height: 29.6,
    columnGap: 2.54,
  },
  5160: {
    paper: 'Letter',
    columnCount: 3,
    rowCount: 10,
    width: 2.625 * INCH,
    height: INCH,
    columnGap: 0.125 * INCH,
  },
  5163: {
    paper: 'Letter',
    columnCount: 2,
    rowCount: 5,
    width: 4 * INCH,
    height: 2 * INCH,
    columnGap: 0.1875 * INCH,
  },
};

export const countLabelsPerSheet = (stock: LabelStock): number =>
  stock.columnCount * stock.rowCount;
