import { stemmer as english } from '@orama/stemmers/english';
import { stemmer as french } from '@orama/stemmers/french';
import { stemmer as german } from '@orama/stemmers/german';
import { stemmer as italian } from '@orama/stemmers/italian';
import { stemmer as spanish } from '@orama/stemmers/spanish';

import { LRUCache } from 'lru-cache';

/** In the order of the vocabulary files' columns. */
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** People without the keys type "ue" for "ü", and ask with "wechsle" about "Wechsel". */
function levelledGerman(word: string): string {
  return word
    .replace(/([aou])e/g, '$1')
    .replace(/(?<=.{2}[bcdfgkpstz])(?:le|eln)$/, 'el');
}

/** The German stemmer leaves "blinkt" and "eingestellt" apart from "blinken" and "einstellen". */
function withoutVerbEnding(germanStem: string): string {
  return germanStem
    .replace(
      /^(ab|an|auf|aus|ein|nach|um|vor|zu|zuruck|)ge(.{3,}[^aeiouh]t)$/,
      '$1$2',
    )
    .replace(/(?<=.{3}[dt])et$|(?<=.{3}(?:[bgklmnprz]|ss|ch))t$/, '');
}

const STEMMERS: Record<Language, (word: string) => string> = {
  en: english,
  de: word => withoutVerbEnding(german(levelledGerman(word))),
  es: spanish,
  fr: french,
  it: italian,
};

export function withoutAccents(word: string): string {
  if (/^[a-z]*$/.test(word)) {
    return word;
  }

  return word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss');
}

/** Each word of a question is stemmed many times over. */
const recentStems = perLanguage(
  language =>
    new LRUCache<string, string>({
      max: 4000,
      memoMethod: word => withoutAccents(STEMMERS[language](word)),
    }),
);

export function stem(word: string, language: Language): string {
  return recentStems(language).memo(word);
}

/** "de-CH" is German; a language that the engine does not know counts as English. */
export function languageOfTag(tag: string): Language {
  return LANGUAGES.find(known => tag.toLowerCase().startsWith(known)) ?? 'en';
}

/** A value per language, made when it is first needed. */
export function perLanguage<Value>(
  make: (language: Language) => Value,
): (language: Language) => Value {
  const made: Partial<Record<Language, Value>> = {};
  return language => (made[language] ??= make(language));
}
