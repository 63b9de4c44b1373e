import { overlapY } from '../geometry';
import { lastOf, runsOf } from '../lists';
import { alignedTablesIn } from '../tables/alignedTables';
import { ruledTablesOf } from '../tables/ruledTables';
import { isTable, phrasesIn, type Table } from '../tables/table';
import { afterSignalWord, BULLET, isListMarker } from '../vocabulary';
import { phrasesAmong, regionsOf } from './columns';
import { paragraphsOf, type Paragraph, type Typesetting } from './paragraphs';
import {
  joinPhrases,
  lineOf,
  linesOf,
  phraseOf,
  type Line,
  type Phrase,
} from './phrases';

export type Block = Paragraph | Table;

/** A bullet, a step's or section's number or a signal word: set apart from its text, yet no column. */
function introduces(label: Phrase, text: Phrase, bodySize: number): boolean {
  const gap = (text.left - label.right) / text.size;
  if (isListMarker(label.text)) {
    return (
      gap < 4 &&
      !isListMarker(text.text) &&
      (gap < 2.5 || !/^[-–—]/.test(label.text))
    );
  }
  const prominent = text.bold || text.size > 1.1 * bodySize;
  const numbersSection = /^\d+(\.\d+)+\.?$/.test(label.text)
    ? prominent
    : /^\d{1,2}(-\d+)*$/.test(label.text) && text.size > 1.1 * bodySize;
  return numbersSection && gap < 6;
}

function withLabelsJoined(line: Line, bodySize: number): Line {
  const [first, second, third] = line.phrases;
  if (!second) {
    return line;
  }
  const notice =
    afterSignalWord(first.text) === '' && (!third || BULLET.test(second.text));
  const [head, ...rest] = runsOf(
    line.phrases,
    (phrase, open) => !notice && !introduces(lastOf(open), phrase, bodySize),
  ).map(joinPhrases);
  return lineOf([head ?? first, ...rest]);
}

/** A signal word under a pictogram stands halfway down its text, which the file gives straight after it. */
function atTopOfItsNotice(label: Phrase, phrases: Phrase[]): Phrase {
  const first =
    label.text.length < 20 &&
    afterSignalWord(label.text) === '' &&
    phrases.find(phrase => phrase.order === label.order + 1);
  const beside =
    first &&
    first.left > label.right &&
    first.top < label.top &&
    label.top - first.top < 8 * label.size;
  return beside
    ? phraseOf(
        [
          {
            ...label.words[0],
            text: label.text,
            top: first.top,
            bottom: first.bottom,
          },
        ],
        label.order,
      )
    : label;
}

const isCallout = ({ text }: Phrase): boolean =>
  /^(?:\d{1,3}|\p{Lu})$/u.test(text);

/** Leaves out the lone numbers and letters that point at the parts of a drawing. */
function withoutCallouts(phrases: Phrase[]): Phrase[] {
  const keepsCompany = (phrase: Phrase, other: Phrase) =>
    (other !== phrase &&
      Math.abs(other.bottom - phrase.bottom) <
        (isCallout(other) ? 0.2 : 1.5)) ||
    (Math.abs(other.order - phrase.order) === 1 &&
      !isCallout(other) &&
      overlapY(phrase, other) > -4 * phrase.size);
  return phrases.filter(
    phrase =>
      !isCallout(phrase) || phrases.some(other => keepsCompany(phrase, other)),
  );
}

/** A page's paragraphs and tables in reading order. */
export function blocksOf(
  phrases: Phrase[],
  sideways: Phrase[],
  typesetting: Typesetting,
): Block[] {
  const { rules, bodySize } = typesetting;
  const { tables, outside } = ruledTablesOf([...phrases, ...sideways], rules);
  const turned = new Set(sideways);
  const upright = withoutCallouts(
    outside.filter(phrase => !turned.has(phrase)),
  ).map((phrase, _, all) => atTopOfItsNotice(phrase, all));
  const loose = outside.filter(
    phrase => turned.has(phrase) && !isCallout(phrase),
  );
  const isTitle = (phrase: Phrase) =>
    phrase.bold && phrase.size > 1.3 * bodySize;

  const flowing = (run: Phrase[]): Block[] => {
    const lines = linesOf(run).map(line => withLabelsJoined(line, bodySize));
    return alignedTablesIn(lines, typesetting).flatMap<Block>(part =>
      Array.isArray(part) ? paragraphsOf(part, typesetting) : [part],
    );
  };

  // A title in a table's top row is read like any heading.
  const withTitleApart = (table: Table): Block[] => {
    const start = table.rows.findIndex(
      row => row.length > 1 || row[0]?.first !== 0,
    );
    const titles = table.rows
      .slice(0, start)
      .flatMap(row => flowing(phrasesIn(row)));
    return [...titles, { ...table, rows: table.rows.slice(start) }];
  };

  return [
    ...loose.filter(isTitle).flatMap(phrase => flowing([phrase])),
    ...regionsOf([...upright, ...tables], typesetting)
      .flatMap(region =>
        runsOf(region, (item, [first]) => isTable(item) || isTable(first)),
      )
      .flatMap(run =>
        isTable(run[0]) ? withTitleApart(run[0]) : flowing(phrasesAmong(run)),
      ),
    ...loose
      .filter(phrase => !isTitle(phrase))
      .flatMap(phrase => flowing([phrase])),
  ];
}
