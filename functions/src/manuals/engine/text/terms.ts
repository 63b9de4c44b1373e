import { isFunctionWord } from './functionWords';
import { type Language, LANGUAGES, stem, withoutAccents } from './languages';
import {
  isIdeographic,
  isNumber,
  plainForm,
  withoutContractions,
  wordsOf,
} from './words';

// A term is what the index stores. Its first character tells its sort:
//   en:pump  a stem        _the  a function word   12.5  a number
//   =e.4     a code        ^e.4  a code that opens an entry
//   #torque  a mark for what a sentence holds      .     the end of a sentence

export const SENTENCE_BREAK = '.';

export const codeTerm = (key: string): string => `=${key}`;

export const entryTerm = (key: string): string => `^${key}`;

export const markTerm = (name: string): string => `#${name}`;

/** Marks a sentence or cell that opens with a fault code. */
export const FAULT_ENTRY_TERM = markTerm('faultEntry');

/** True for stems, numbers and ideographs. */
export const isContentTerm = (term: string): boolean => !/^[_=^#.]/.test(term);

export const isFunctionTerm = (term: string): boolean => term.startsWith('_');

export const languageOfTerm = (term: string): Language | undefined =>
  LANGUAGES.find(language => term.startsWith(language));

function numberTerm(number: string): string {
  return number
    .replace(/^([1-9]\d{0,2})[.,](\d00)$/, '$1$2')
    .replace(',', '.')
    .replace(/^0+(?=\d)|\.0+$/g, '');
}

export function termOf(word: string, language: Language): string {
  if (isNumber(word)) {
    return numberTerm(word);
  }
  if (isIdeographic(word)) {
    return word;
  }
  return isFunctionWord(word, language)
    ? `_${withoutAccents(word)}`
    : `${language}:${stem(word, language)}`;
}

export function termsOf(phrase: string, language: Language): string[] {
  const words = wordsOf(withoutContractions(plainForm(phrase)));
  return words.map(word => termOf(word, language));
}
