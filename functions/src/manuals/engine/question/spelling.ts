import editDistance from 'damerau-levenshtein';
import type { LexiconEntry } from '@server/manuals/engine/segment/Lexicon';
import type { Library } from '@server/manuals/engine/segment/Library';
import { withoutAccents } from '@server/manuals/engine/text/languages';

const SHORTEST_CORRECTED = 4;
/** In a shorter word, another letter usually makes another real word: "seal", "seat". */
const SHORTEST_WITH_WRONG_LETTER = 6;
const SHORTEST_WITH_TWO_SLIPS = 10;

const sortedLetters = (word: string): string => [...word].sort().join('');

const lettersLacking = (word: string, other: string): number =>
  [...word].filter(letter => !other.includes(letter)).length;

function slipsBetween(typed: string, word: string, allowed: number): number {
  const hasWrongLetter = (): boolean =>
    typed.length < SHORTEST_WITH_WRONG_LETTER &&
    typed.length === word.length &&
    sortedLetters(typed) !== sortedLetters(word);
  return lettersLacking(typed, word) > allowed || hasWrongLetter()
    ? Infinity
    : editDistance(typed, word).steps;
}

/** The manuals' word that was most likely meant: the nearest, then the commonest. */
export function correctSpelling(
  word: string,
  library: Library,
): LexiconEntry | undefined {
  const typed = withoutAccents(word);
  if (typed.length < SHORTEST_CORRECTED) {
    return undefined;
  }
  const allowed = typed.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  const lengths = [typed.length, typed.length + 1, typed.length - 1].filter(
    length => length >= SHORTEST_CORRECTED,
  );
  return library.segments
    .flatMap(({ lexicon }) =>
      lengths.flatMap(length => lexicon.shapedLike(typed.charAt(0), length)),
    )
    .map(entry => ({
      entry,
      slips: slipsBetween(typed, entry.unaccented, allowed),
    }))
    .filter(({ slips }) => slips <= allowed)
    .sort(
      (a, b) =>
        a.slips - b.slips ||
        library.count(b.entry.term) - library.count(a.entry.term),
    )[0]?.entry;
}
