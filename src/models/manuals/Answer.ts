import type { PageBox, Passage, TableCell } from './Passage';

/** One page of one source. An answer never cites a page twice. */
export interface Citation {
  /** The document or article. */
  sourceId: string;
  sourceTitle: string;
  /** The page's best passage, counted from 0 within the source. */
  passageNumber: number;
  page: number;
  printedPage: string | null;
  heading: string | null;
  quote: string;
  boxes: PageBox[];
  ocr: boolean;
}

/** A piece of the answer, in the manual's own words. */
export interface AnswerBlock {
  role: 'lead' | 'warning' | 'context';
  kind: Passage['kind'];
  /** Set where the block opens another section than the block before it. */
  heading: string | null;
  /** Paragraphs and steps are separated by line breaks. Empty where `cells` hold the words. */
  text: string;
  cells: TableCell[];
  /** Position in the answer's `citations`. */
  citation: number;
}

export interface SpellingCorrection {
  typed: string;
  used: string;
}

/** What a turn was about, in the asker's own words, so that the next can say "and the torque?". */
export interface AnswerSubject {
  question: string;
}

export interface Answer {
  answered: boolean;
  /** In the order to show them; empty when not answered. */
  blocks: AnswerBlock[];
  /** The answer's page first, then others worth a look. When not answered, the closest pages. */
  citations: Citation[];
  corrections: SpellingCorrection[];
  /** The models that the leading row has a column for, where the asker's is not evident. */
  variants: string[];
  subject: AnswerSubject | null;
}

const cellText = ({ header, text }: TableCell): string =>
  header ? `${header}: ${text}` : text;

export function blockText(
  block: Pick<AnswerBlock, 'heading' | 'text' | 'cells'>,
): string {
  return [block.heading, ...block.cells.map(cellText), block.text]
    .filter(Boolean)
    .join('\n');
}

/** The words that the screen shows, in the same order. */
export function answerText(answer: Pick<Answer, 'blocks'>): string {
  return answer.blocks.map(blockText).join('\n\n');
}
