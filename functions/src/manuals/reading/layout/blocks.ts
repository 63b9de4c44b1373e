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
    : /^\d{1,2}$/.test(label.text) && text.size > 1.1 * bodySize;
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

/** A page's paragraphs and tables in reading order. */
export function blocksOf(
  phrases: Phrase[],
  sideways: Phrase[],
  bodySize: number,
  typesetting: Typesetting,
): Block[] {
  const { tables, outside } = ruledTablesOf(
    [...phrases, ...sideways],
    typesetting.rules,
  );
  const turned = new Set(sideways);
  const upright = outside.filter(phrase => !turned.has(phrase));

  const flowing = (run: Phrase[]): Block[] => {
    const lines = linesOf(run).map(line => withLabelsJoined(line, bodySize));
    return alignedTablesIn(lines, typesetting.rules).flatMap<Block>(part =>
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
    ...regionsOf([...upright, ...tables], bodySize)
      .flatMap(region =>
        runsOf(region, (item, [first]) => isTable(item) || isTable(first)),
      )
      .flatMap(run =>
        isTable(run[0]) ? withTitleApart(run[0]) : flowing(phrasesAmong(run)),
      ),
    ...outside
      .filter(phrase => turned.has(phrase))
      .flatMap(phrase => flowing([phrase])),
  ];
}
