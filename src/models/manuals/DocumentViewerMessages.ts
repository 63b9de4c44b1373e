import type { PageBox } from './Passage';

export interface Spot {
  page: number;
  boxes: PageBox[];
}

export interface Matches {
  /** Counted from 1; zero while none is selected. */
  current: number;
  total: number;
  searching: boolean;
}

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface Snippet {
  start: number;
  base64: string;
}

export type FindMove = 'first' | 'next' | 'previous';

/** What the app tells the PDF page. */
export type ViewerCommand =
  | { type: 'open'; size: number; spot: Spot }
  | { type: 'bytes'; snippets: Snippet[] }
  | { type: 'goTo'; page: number }
  | { type: 'showPassage' }
  | { type: 'zoom'; factor: number }
  | { type: 'find'; text: string; move: FindMove };

/** What the PDF page tells the app. It has no network, so it asks for every byte. */
export type ViewerReport =
  | { type: 'ready' }
  | { type: 'needs'; ranges: ByteRange[] }
  | { type: 'drawn' }
  | { type: 'at'; page: number; pageCount: number }
  | { type: 'found'; matches: Matches }
  | { type: 'failed' };
