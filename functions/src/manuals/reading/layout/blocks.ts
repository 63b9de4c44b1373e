import { overlapY } from '../geometry';
import { lastOf, runsOf, type Run } from '../lists';
import { alignedTablesIn } from '../tables/alignedTables';
import { ruledTablesOf } from '../tables/ruledTables';
import { isTable, phrasesIn, type Table } from '../tables/table';
import {
  afterSignalWord,
  BULLET,
  isListMarker,
  SENTENCE_END,
} from '../vocabulary';
import { type Item, phrasesAmong, regionsOf } from './columns';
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

/** A page with more is a large plan. It is read line by line, since finding its columns would take minutes. */
const MAX_PHRASES = 6000;

function marksItem(label: Phrase, text: Phrase): boolean {
  const widest = /^[-–—]/.test(label.text) ? 2.5 : 4;
  return (
    isListMarker(label.text) &&
    !isListMarker(text.text) &&
    text.left - label.right < widest * text.size
  );
}

function numbersSection(
  label: Phrase,
  title: Phrase,
  bodySize: number,
): boolean {
  const prominent =
    title.size > 1.15 * bodySize || (title.bold && label.text.includes('.'));
  return (
    prominent &&
    /^\d{1,2}([-.]\d+)*\.?$/.test(label.text) &&
    /\p{L}{2}/u.test(title.text) &&
    title.left - label.right < 6 * title.size
  );
}

/** A bullet, a step's or section's number or a signal word is set apart from its text, yet is no column. */
function withLabelsJoined(line: Line, bodySize: number): Line {
  const [first, second, third] = line.phrases;
  if (!second) {
    return line;
  }
  const notice =
    afterSignalWord(first.text) === '' && (!third || BULLET.test(second.text));
  const whole = notice || (!third && numbersSection(first, second, bodySize));
  const runs = runsOf(
    line.phrases,
    (phrase, open) => !whole && !marksItem(lastOf(open), phrase),
  );
  return lineOf(runs.map(joinPhrases) as Run<Phrase>);
}

/** A title and the note in smaller type at the far end of its line are two lines, not a table row. */
function splitTitleFromNote(line: Line, bodySize: number): Line[] {
  const [title, note, third] = line.phrases;
  return note &&
    !third &&
    title.words.length > 1 &&
    title.size > 1.15 * Math.max(bodySize, note.size)
    ? [lineOf([title]), lineOf([note])]
    : [line];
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

/** The exclamation mark inside a drawn warning triangle. */
const isAlertSymbol = ({ text }: Phrase): boolean => text === '!';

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

/** True where `lower` starts a region directly under `upper`, in the middle of a sentence. */
function continuesSentence(upper: Item[], lower: Item[]): boolean {
  const last = upper.at(-1);
  const [first] = lower;
  if (!last || !first || isTable(last) || isTable(first)) {
    return false;
  }
  return (
    /^\p{Ll}{2}/u.test(first.text) &&
    !SENTENCE_END.test(last.text) &&
    Math.abs(first.left - last.left) < 2 * first.size &&
    Math.abs(first.top - last.bottom) < 0.6 * first.size
  );
}

/** A label beside the second line of a paragraph starts a region there; this undoes the split. */
const mergeSplitRegions = (regions: Item[][]): Item[][] =>
  runsOf(
    regions,
    (region, previous) => !continuesSentence(lastOf(previous), region),
  ).map(run => run.flat());

/** A page's paragraphs and tables in reading order. */
export function blocksOf(
  phrases: Phrase[],
  sideways: Phrase[],
  typesetting: Typesetting,
): Block[] {
  if (phrases.length > MAX_PHRASES) {
    return paragraphsOf(linesOf(phrases), typesetting);
  }
  const { rules, bodySize } = typesetting;
  const { tables, outside } = ruledTablesOf([...phrases, ...sideways], rules);
  const turned = new Set(sideways);
  const upright = withoutCallouts(
    outside.filter(phrase => !turned.has(phrase) && !isAlertSymbol(phrase)),
  ).map((phrase, _, all) => atTopOfItsNotice(phrase, all));
  const loose = outside.filter(
    phrase => turned.has(phrase) && !isCallout(phrase),
  );
  const isTitle = (phrase: Phrase) =>
    phrase.bold && phrase.size > 1.3 * bodySize;

  const flowing = (run: Phrase[]): Block[] => {
    const lines = linesOf(run)
      .map(line => withLabelsJoined(line, bodySize))
      .flatMap(line => splitTitleFromNote(line, bodySize));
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
    ...mergeSplitRegions(regionsOf([...upright, ...tables], typesetting))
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
