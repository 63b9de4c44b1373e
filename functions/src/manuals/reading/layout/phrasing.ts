import { middleY, overlapX, overlapY, widthOf, type Rect } from '../geometry';
import { lastOf, pairsOf, runsOf, sumOf, type Run } from '../lists';
import type { PageContent, Word } from '../pageContent';
import {
  joinPhrases,
  linesOf,
  phraseOf,
  sharesBaseline,
  type Phrase,
} from './phrases';
import { ruleBetween, type Rules } from './rules';

/** In multiples of the type size. Typewriters justify with whole spaces, so scans are given more room. */
const TAB_GAP = 0.95;
const SCANNED_TAB_GAP = 2.6;
const LEADER = /[.·…_‥・．]{5,}|…{2,}/;
const DOTS = /^[.·…・．]+$/;

const isWalledOff = (before: Rect, after: Rect, rules: Rules): boolean =>
  ruleBetween(
    rules.vertical,
    before.right - 1.5,
    after.left + 1.5,
    middleY(after),
  ) !== undefined;

/** Parts "Weight.......88" into its two words and the dots. */
function withLeaderApart(word: Word): Word[] {
  const match = LEADER.exec(word.text);
  if (!match) {
    return [word];
  }
  const before = word.text.slice(0, match.index);
  const after = word.text.slice(match.index + match[0].length);
  const letter =
    widthOf(word) / (before.length + after.length + match[0].length / 2);
  const left = word.left + before.length * letter;
  const right = word.right - after.length * letter;
  return [
    { ...word, text: before, right: left },
    { ...word, text: '.....', left, right },
    { ...word, text: after, left: right },
  ].filter(part => part.text);
}

/** Justified text has wide gaps too, but all of one width and between ordinary words. */
function isJustified(words: Run<Word>): boolean {
  const gaps = pairsOf(words).map(
    ([before, word]) => (word.left - before.right) / word.size,
  );
  const widest = Math.max(...gaps);
  return (
    gaps.length > 1 &&
    widest < 3.5 &&
    widest - Math.min(...gaps) < 0.12 &&
    words.some(word => /^\p{Ll}{2}/u.test(word.text))
  );
}

function splitAtTabs(words: Run<Word>, tabGap: number): Run<Word>[] {
  const parts = runsOf(words, (word, open) => {
    const before = lastOf(open);
    return word.left - before.right > tabGap * Math.max(word.size, before.size);
  });
  return parts.length > 2 && isJustified(words) ? [words] : parts;
}

function addPhrases(
  phrases: Phrase[],
  stretch: Run<Word>,
  tabGap: number,
): void {
  const words = stretch.some(word => LEADER.test(word.text))
    ? stretch.flatMap(withLeaderApart)
    : stretch;
  let open: Word[] = [];
  const flush = () => {
    for (const part of open.length
      ? splitAtTabs(open as Run<Word>, tabGap)
      : []) {
      phrases.push(phraseOf(part, phrases.length));
    }
    open = [];
  };
  for (const run of runsOf(
    words,
    (word, [first]) => DOTS.test(word.text) !== DOTS.test(first.text),
  )) {
    if (DOTS.test(run[0].text) && sumOf(run, word => word.text.length) >= 5) {
      flush();
      const led = phrases.at(-1);
      if (led) {
        led.leader = true;
      }
    } else {
      open = open.concat(run);
    }
  }
  flush();
}

/** Shadows and imitation bold print the same words twice. */
const repeats = (phrase: Phrase, before: Phrase | undefined): boolean =>
  phrase.text === before?.text &&
  overlapX(phrase, before) > 0.7 * widthOf(phrase);

/** The sentence goes on after the picture of a key or a symbol. */
function goesOnAfterIcon(
  before: Phrase,
  after: Phrase,
  icons: Rect[],
): boolean {
  const fillsGap = (icon: Rect) =>
    Math.abs(icon.left - before.right) < after.size &&
    Math.abs(after.left - icon.right) < after.size &&
    overlapY(icon, after) > 0;
  return (
    after.order === before.order + 1 &&
    /^[\p{Ll}.,)]/u.test(after.text) &&
    icons.some(fillsGap)
  );
}

/** Rejoins what the file drew apart, as some do with a line's bold words, but not the cells of tight columns. */
function rejoined(pieces: Phrase[], icons: Rect[], rules: Rules): Phrase[] {
  const edgeOf = (phrase: Phrase) => Math.round(4 * phrase.left);
  const starts = new Map<number, number>();
  pieces.forEach(piece =>
    starts.set(edgeOf(piece), 1 + (starts.get(edgeOf(piece)) ?? 0)),
  );

  function standsApart(phrase: Phrase, before: Phrase): boolean {
    const opensCell =
      before.text.length > 3 && (starts.get(edgeOf(phrase)) ?? 0) > 3;
    const close =
      Math.abs(phrase.left - before.right) <=
      0.45 * Math.min(phrase.size, before.size);
    return (
      before.leader ||
      opensCell ||
      !(close || goesOnAfterIcon(before, phrase, icons)) ||
      isWalledOff(before, phrase, rules)
    );
  }

  return linesOf(pieces).flatMap(({ phrases }) =>
    runsOf(
      phrases.filter((phrase, index) => !repeats(phrase, phrases[index - 1])),
      (phrase, open) => standsApart(phrase, lastOf(open)),
    ).map(joinPhrases),
  );
}

export function phrasesOf(
  { words, ocr }: PageContent,
  icons: Rect[],
  rules: Rules,
): Phrase[] {
  const pieces: Phrase[] = [];
  const stretches = runsOf(words, (word, open) => {
    const before = lastOf(open);
    return (
      !sharesBaseline(before, word) ||
      word.left < before.left ||
      isWalledOff(before, word, rules)
    );
  });
  stretches.forEach(stretch =>
    addPhrases(pieces, stretch, ocr ? SCANNED_TAB_GAP : TAB_GAP),
  );
  return rejoined(pieces, icons, rules);
}
