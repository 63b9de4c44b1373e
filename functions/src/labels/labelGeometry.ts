import { type LabelStock, PAPER_SIZES } from '@models/labels/LabelStock';

export const POINTS_PER_MM = 72 / 25.4;

/** In points. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The bounds of the label at `index` on a sheet, counted row by row. */
export function getLabelBox(stock: LabelStock, index: number): Box {
  const { columnCount, rowCount, width, height, columnGap } = stock;
  const paper = PAPER_SIZES[stock.paper];
  const columnPitch = width + columnGap;
  const left = (paper.width - columnCount * columnPitch + columnGap) / 2;
  const top = (paper.height - rowCount * height) / 2;
  return {
    x: (left + (index % columnCount) * columnPitch) * POINTS_PER_MM,
    y: (top + Math.floor(index / columnCount) * height) * POINTS_PER_MM,
    width: width * POINTS_PER_MM,
    height: height * POINTS_PER_MM,
  };
}
