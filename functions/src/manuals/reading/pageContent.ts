import type { Rect } from './geometry';

export interface Word extends Rect {
  text: string;
  /** Type size in points. */
  size: number;
  bold: boolean;
  font: string;
  /** A space precedes it, as opposed to a mere change of font or position. */
  spaced: boolean;
}

/** Clockwise quarter turns. */
export type Turns = 0 | 1 | 2 | 3;

/** What is printed on a page, whether taken from the PDF or recognised in its picture. */
export interface PageContent {
  width: number;
  height: number;
  /** How the displayed page was turned to make most of its text upright. */
  turns: Turns;
  words: Word[];
  /** Phrases that run in another direction, such as upended column headers. */
  sideways: Word[];
  /** The share of the page under pictures, from 0 to 1. */
  pictureShare: number;
  /** How many curved or many-sided shapes are drawn: a diagram, or text turned into outlines. */
  shapeCount: number;
  /** Its fonts do not say which letters they draw, so `words` was left empty. */
  garbled: boolean;
  ocr: boolean;
}

export interface DrawnPage extends PageContent {
  /** Horizontal and vertical strokes, and the edges of shaded areas. */
  rules: Rect[];
  /** Pictures and shapes small enough to stand in a line of text, such as a key's symbol. */
  icons: Rect[];
}
