import { sumOf } from '../lists';
import type { PageWords } from './pageWords';

const MIN_CHARACTERS = 30;
const SAMPLES = 80;

const WORD_OR_VALUE = /\p{L}{3}|\p{Lo}|^.?[\p{L}\p{N}.,/*_–-]*.?$/u;
const STRAY_SYMBOLS =
  /[!"#$%&'@\\^`{|}~].*[!"#$%&'@\\^`{|}~].|[\u0080-\u00ff]{4}/;
const SPOKEN_WORD = /^\W?(?=.*[aeiou])(?:[A-Za-z][a-z]{2,}|[a-z]{2})\W?$/;
const SPOKEN_CAPITALS = /^(?:[^AEIOU\W\d]{0,3}[AEIOU]){2,}[A-Z]{0,3}\W?$/;

/** Whether a page's text is noise from fonts that lack a usable map to Unicode. */
export function isGarbled({
  words,
  unknownCount,
  guessedCount,
}: PageWords): boolean {
  const known = sumOf(words, word => word.text.length);
  if (known + unknownCount < MIN_CHARACTERS) {
    return false;
  }
  const stride = Math.ceil(words.length / SAMPLES);
  const sample = words
    .filter((_, index) => index % stride === 0)
    .map(word => word.text);
  const share = (test: (text: string) => boolean) =>
    sumOf(sample.filter(test), text => text.length) /
    (sumOf(sample, text => text.length) || 1);

  // Guessed codes are often right, but then they spell words.
  return unknownCount + guessedCount > 0.5 * known
    ? unknownCount > 4 * known ||
        share(text => SPOKEN_WORD.test(text) || SPOKEN_CAPITALS.test(text)) <
          0.15
    : share(text => WORD_OR_VALUE.test(text) && !STRAY_SYMBOLS.test(text)) <
        0.35;
}
