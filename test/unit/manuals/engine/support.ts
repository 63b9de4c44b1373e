import { answerText } from '@models/manuals/Answer';
import type { Passage } from '@models/manuals/Passage';
import {
  answerQuestion,
  buildSegment,
  type Enquiry,
  openSegment,
  type Source,
} from '@server/manuals/engine';

export function text(
  page: number,
  heading: string,
  words: string,
  rest: Partial<Passage> = {},
): Passage {
  return {
    kind: 'text',
    page,
    printedPage: null,
    headings: heading ? [heading] : [],
    text: words,
    cells: [],
    warnings: [],
    boxes: [{ x: 0.1, y: 0.1, width: 0.8, height: 0.02 }],
    ocr: false,
    ...rest,
  };
}

export const steps = (
  page: number,
  heading: string,
  lines: string[],
  rest: Partial<Passage> = {},
) => text(page, heading, lines.join('\n'), { kind: 'steps', ...rest });

/** The first line holds the headers; bars separate the cells. */
export function table(
  page: number,
  heading: string,
  lines: string[],
): Passage[] {
  const [headers, ...rows] = lines.map(line =>
    line.split('|').map(cell => cell.trim()),
  );
  return rows.map(row => {
    const cells = row.map((words, column) => ({
      header: headers[column],
      text: words,
    }));
    const words = cells.map(cell => `${cell.header}: ${cell.text}`).join('\n');
    return text(page, heading, words, { kind: 'row', cells });
  });
}

export function source(
  passages: (Passage | Passage[])[],
  id = 'manual',
): Source {
  return {
    id,
    title: `Title of ${id}`,
    segment: openSegment(buildSegment(passages.flat())),
  };
}

/** A sentence a page, with no headings. */
export const leaflet = (sentences: string[], id?: string) =>
  source(
    sentences.map((sentence, at) => text(at + 1, '', sentence)),
    id,
  );

/** The answer, with the text shown and its page; `page` is null for a refusal. */
export function ask(
  sources: Source | Source[],
  question: string,
  rest: Partial<Enquiry> = {},
) {
  const answer = answerQuestion({
    question,
    language: 'en',
    sources: [sources].flat(),
    ...rest,
  });
  return {
    ...answer,
    shown: answerText(answer),
    page: answer.answered ? answer.citations[0].page : null,
  };
}
