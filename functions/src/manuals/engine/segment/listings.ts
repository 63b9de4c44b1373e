import type { Passage } from '@models/manuals/Passage';
import {
  type CodeFamily,
  familyOfWord,
  labelWords,
} from '@server/manuals/engine/text/codes';

const NUMBER_HEADER =
  /^\P{L}*(?:n[or°º]?|num|number|nummer|n[uú]m[eé]ro|id)?\P{L}*$/iu;
/** A section on these usually counts symptoms off, and the machine shows no such numbers. */
const SYMPTOM_WORD = /^(?:faults?|störung|fallos?|falla|défauts?|guasto)$/;

/** A longer one is a first row that was taken for the header. */
const LONGEST_HEADER = 40;

const familiesOf = (words: string[]): CodeFamily[] => [
  ...new Set(words.flatMap(word => familyOfWord(word) ?? [])),
];

/** What the numbers that open a section's lines are numbers of. */
export function sectionLists({ headings }: Passage): CodeFamily[] {
  const words = labelWords(headings.slice(-2).join(' '));
  const all = familiesOf(words);
  return all.includes('code')
    ? all
    : familiesOf(words.filter(word => !SYMPTOM_WORD.test(word)));
}

/** What the numbers in a column are numbers of. Under a bare "No." or "Code", the rest of the table tells. */
export function columnLists(row: Passage, column: number): CodeFamily[] {
  const headers = row.cells
    .map(cell => cell.header)
    .map(text => (text.length > LONGEST_HEADER ? '' : text));
  const header = headers[column] ?? '';
  const own = familiesOf(labelWords(header));
  const isBare =
    own.join() === 'code'
      ? labelWords(header).length === 1
      : column === 0 && NUMBER_HEADER.test(header);
  return isBare
    ? [
        ...new Set([
          ...familiesOf(labelWords(headers.join(' '))),
          ...sectionLists(row),
        ]),
      ]
    : own;
}
