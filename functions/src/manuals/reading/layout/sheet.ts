import type { DrawnPage, PageContent } from '../pageContent';
import type { PdfFile } from '../pdf/pdfFile';
import { linesOf, type Line, type Phrase } from './phrases';
import { phrasesOf } from './phrasing';
import { rulesOf, withoutUnderlines, type Rules } from './rules';

/** A page as far as it can be understood without the pages around it. */
export interface Sheet {
  page: number;
  content: PageContent;
  rules: Rules;
  phrases: Phrase[];
  lines: Line[];
}

export function sheetOf(
  page: number,
  { rules: strokes, icons, ...content }: DrawnPage,
): Sheet {
  const rules = rulesOf(content.words.length ? strokes : []);
  const phrases = phrasesOf(content, icons, rules);
  return {
    page,
    content,
    rules: withoutUnderlines(rules, phrases),
    phrases,
    lines: linesOf(phrases),
  };
}

/** Null if the page is too damaged to load. */
export function loadSheet(file: PdfFile, page: number): Sheet | null {
  const content = file.content(page);
  return content && sheetOf(page, content);
}
