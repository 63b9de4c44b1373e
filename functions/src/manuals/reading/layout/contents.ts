import { around, middleY, overlapY } from '../geometry';
import { countOf, pairsOf, runsOf, shareOf } from '../lists';
import { CONTENTS_TITLE } from '../vocabulary';
import { linesOf, type Line, type Phrase } from './phrases';

const REFERENCE = '(?:(?:[A-Z]|\\d{1,2}) ?[-–] ?)?\\d{1,4}';
const REFERENCES = new RegExp(
  `^(?:${REFERENCE}|[ivx]{1,5})(?:, ?${REFERENCE})*,?$`,
);
const TRAILING_REFERENCES = new RegExp(
  `[\\p{L})](?:,| ?\\.{2,})? ?(?<=[ .])(${REFERENCE})(?:, ?${REFERENCE})*$`,
  'u',
);

/** A title with the page that it refers to. */
interface Entry {
  line: Line;
  title: string;
  target: number;
  leader: boolean;
}

function targetOf(references: string): number {
  const [first = ''] = references.split(',');
  return (first.match(/\d+/g) ?? []).reduce(
    (sum, part) => sum * 1000 + Number(part),
    0,
  );
}

function entriesOn(line: Line): Entry[] {
  return line.phrases.flatMap(({ text: title, leader }, index) => {
    const next = line.phrases[index + 1]?.text ?? '';
    const apart = REFERENCES.test(next) && /\p{L}{2}/u.test(title);
    const references = apart
      ? next
      : /\d$/.test(title) && TRAILING_REFERENCES.exec(title)?.[1];
    return references
      ? [{ line, title, target: targetOf(references), leader }]
      : [];
  });
}

/** Lists of values end in numbers too, but neither their numbers nor their names are in order. */
function isListing(
  entries: Entry[],
  titled: boolean,
  continued: boolean,
): boolean {
  const pairs = pairsOf(entries);
  const ascending =
    shareOf(pairs, ([a, b]) => a.target <= b.target) >= 0.85 &&
    shareOf(pairs, ([a, b]) => a.target < b.target) >= 0.2;
  const alphabetical =
    shareOf(pairs, ([a, b]) => a.title.toLowerCase() < b.title.toLowerCase()) >=
    0.7;
  const led = shareOf(entries, entry => entry.leader) > 0.6;
  const numbered =
    shareOf(entries, ({ line }) => /^\d+\.\d/.test(line.phrases[0].text)) > 0.5;
  if (titled) {
    return ascending || alphabetical || led;
  }
  return continued
    ? ascending || alphabetical
    : entries.length >= 5 && ascending && (led || numbered);
}

/**
 * The phrases of a table of contents or an index, if the page holds one.
 * `all` includes the running heads, which may be the only place that names it.
 */
export function listingPhrases(
  body: Phrase[],
  all: Phrase[],
  continued: boolean,
): Phrase[] {
  const lines = linesOf(body);
  const orderOf = ({ line, title }: Entry) =>
    line.phrases.find(phrase => phrase.text === title)?.order ?? 0;
  const entries = lines
    .flatMap(entriesOn)
    .sort((a, b) => orderOf(a) - orderOf(b));
  if (entries.length < 2) {
    return [];
  }
  const title = all.find(phrase => CONTENTS_TITLE.test(phrase.text));
  const led = entries.filter(entry => entry.leader);
  // Chapter titles at either end often go without the dots.
  const core = around(
    (led.length > 0.6 * entries.length ? led : entries).map(
      entry => entry.line,
    ),
  );
  const entryLines = new Set(entries.map(entry => entry.line));
  const { top, bottom } = around(
    runsOf(
      lines,
      (line, [first]) => entryLines.has(line) !== entryLines.has(first),
    )
      .filter(run => entryLines.has(run[0]) && overlapY(around(run), core) > 0)
      .flat(),
  );
  const isWithin = (item: Line | Phrase) =>
    middleY(item) >= top && middleY(item) <= bottom;
  // Tables have more than a number, a title and a page to each line.
  const dense =
    entries.length >=
    Math.max(countOf(lines, isWithin) / 2, countOf(body, isWithin) / 3.3);
  const standsAlone = !lines.some(
    ({ phrases }) => phrases.length > 2 && title && phrases.includes(title),
  );
  const titled = title !== undefined && title.top <= top && standsAlone;
  const atTop = lines.slice(0, 4).some(isWithin);
  return dense &&
    isListing(
      entries,
      titled,
      continued && atTop && (entries.length > 4 || led.length > 1),
    )
    ? body.filter(
        phrase => CONTENTS_TITLE.test(phrase.text) || isWithin(phrase),
      )
    : [];
}
