import editDistance from 'damerau-levenshtein';
import { uniqBy } from 'es-toolkit';
import { Lexicon } from '@server/manuals/engine/segment/Lexicon';
import type { Library } from '@server/manuals/engine/segment/Library';
import {
  type Language,
  perLanguage,
  withoutAccents,
} from '@server/manuals/engine/text/languages';
import { glossary } from '@server/manuals/engine/vocabulary/glossary';

const SHORTEST_CORRECTED = 4;
/** In a shorter word, another letter usually makes another real word: "seal", "seat". */
const SHORTEST_WITH_WRONG_LETTER = 7;
const SHORTEST_WITH_TWO_SLIPS = 8;

/** The manuals may have the word only as a synonym or in another language. */
const glossaryLexicon = perLanguage(language => {
  const words = glossary
    .phrases(language)
    .filter(({ terms }) => terms.length === 1);
  return new Lexicon(
    words.flatMap(({ terms }) => terms),
    words.map(({ text }) => [text]),
  );
});

const sortedLetters = (word: string): string => [...word].sort().join('');

const consonants = (word: string): string =>
  [...new Set(sortedLetters(word).replace(/[aeiouy]/g, ''))].join('');

/** Swapped, doubled and dropped letters and mistaken vowels are likely slips; other consonants less so. */
function slipsBetween(typed: string, word: string): number {
  const { steps } = editDistance(typed, word);
  const soundsAlike =
    typed.length > SHORTEST_CORRECTED && consonants(typed) === consonants(word);
  const isLikely =
    soundsAlike ||
    sortedLetters(typed) === sortedLetters(word) ||
    (steps === 1 &&
      (word.length > typed.length ||
        typed.length >= SHORTEST_WITH_WRONG_LETTER));
  return isLikely ? steps : Infinity;
}

/** The word of the manuals or the general glossary that was most likely meant: the nearest, then the commonest. */
export function correctSpelling(
  word: string,
  language: Language,
  library: Library,
): string | undefined {
  const typed = withoutAccents(word);
  if (typed.length < SHORTEST_CORRECTED) {
    return undefined;
  }
  const allowed = typed.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  const lexicons = [
    ...library.segments.map(segment => segment.lexicon),
    glossaryLexicon(language),
  ];
  const lookalikes = lexicons.flatMap(lexicon =>
    lexicon.lookalikes(typed, allowed),
  );
  return uniqBy(lookalikes, entry => entry.word)
    .map(entry => ({ ...entry, slips: slipsBetween(typed, entry.unaccented) }))
    .filter(({ slips }) => slips <= allowed)
    .sort(
      (a, b) =>
        a.slips - b.slips || library.count(b.term) - library.count(a.term),
    )[0]?.word;
}
