import { deburr, uniq } from 'es-toolkit';

/** Chinese and Japanese are written without spaces, so each character counts as a word. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]\p{M}*/gu;
const COMPOUND = /[\p{L}\p{M}\p{N}]+(?:[\p{Pd}/_][\p{L}\p{M}\p{N}]+)*/gu;
const JOINER = /[\p{Pd}/_]/u;
const WORD_LENGTH = 80;

/** The beginnings of a word that the index holds. A longer beginning is checked against the word itself. */
const KEY_LENGTHS = [2, 3, 5, 8];

const beginning = (word: string, length: number): string =>
  [...word].slice(0, length).join('');

// Greek has a second sigma for the end of a word, and so for the end of a typed beginning.
const fold = (text: string): string =>
  deburr(text.normalize('NFKC').toLowerCase()).replaceAll('ς', 'σ');

function wordsOf(
  text: string,
  ofCompound: (parts: string[], whole: string) => string[],
): string[] {
  const compounds = fold(text).replace(UNSPACED, ' $& ').match(COMPOUND) ?? [];
  const words = compounds
    .map(compound => compound.split(JOINER))
    .flatMap(parts => ofCompound(parts, parts.join('')));
  return uniq(words.map(word => beginning(word, WORD_LENGTH)));
}

/** "SN-001" is found by "sn", "001" and "sn001". */
export const indexedWords = (text: string): string[] =>
  wordsOf(text, (parts, whole) => [...parts, whole]);

/** A code is asked for whole, so that "SN-001" does not find "SN-002, step 001". */
export const askedWords = (text: string): string[] =>
  wordsOf(text, (parts, whole) => (/\d/.test(whole) ? [whole] : parts));

/** Longest last. A single character is its own key, and so finds only itself. */
export function keysOf(word: string): string[] {
  const lengths = KEY_LENGTHS.filter(length => length <= [...word].length);
  return lengths.length > 0
    ? lengths.map(length => beginning(word, length))
    : [word];
}
