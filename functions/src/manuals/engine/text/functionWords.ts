import { deu, eng, fra, ita, spa } from 'stopword';

import { type Language, LANGUAGES, withoutAccents } from './languages';

const STOP_LISTS: Record<Language, string[]> = {
  en: eng,
  de: deu,
  es: spa,
  fr: fra,
  it: ita,
};

const MISSING_FROM_LISTS: Record<Language, string> = {
  en: 'does doing done when why whose whom will shall may its so just s ll ve re m us she itself myself yourself upon onto whether once via per every either',
  de: 'womit wofür worauf woran wozu worin wodurch wieviel wieviele bitte',
  es: 'es son está están esta este estos estas esto esa esos esas ser estar ha han he hay hace hacer hago tiene tienen tengo tener puede pueden puedo debe deben debo unos unas cómo cuál cuáles cuándo dónde cuánto cuánta cuántos cuántas quién si yo sea fue les mis todo toda todos todas cada entre e',
  fr: 'comment combien quand quoi pourquoi faut fait fais dois doit doivent peut peux puis peuvent si ça chaque tout toute tous toutes lors entre plus très dont',
  it: 'è qual quali quando cosa cos devo deve devono posso può possono bisogna essere avere fare fa ogni fra d po molto',
};

/** The lists are made for prose. In a manual these words carry meaning. */
const MEANINGFUL: Record<Language, string> = {
  en: '',
  de: 'nicht kein keine keinen keinem keiner oben offen hoch gross groß große großen kleine kleinen kleiner kurz lang lange zeit jahr jahre jahren tag tage tagen teil uhr mittel ende oft rechte rechten rechter leicht neue neuen erste ersten zweite zweiten zwei drei vier fünf sechs sieben acht neun zehn schlecht rund zurück beispiel suche b c d f g h j k l p q r u v w x y',
  es: 'no',
  fr: 'pas',
  it: 'non',
};

const languagesByWord = new Map<string, Language[]>();
for (const language of LANGUAGES) {
  const meaningful = new Set(MEANINGFUL[language].split(' '));
  const words = [
    ...STOP_LISTS[language],
    ...MISSING_FROM_LISTS[language].split(' '),
  ].flatMap(word => [word, withoutAccents(word)]);
  for (const word of new Set(words.filter(each => !meaningful.has(each)))) {
    languagesByWord.set(word, [...(languagesByWord.get(word) ?? []), language]);
  }
}

export function isFunctionWord(word: string, language: Language): boolean {
  return languagesByWord.get(word)?.includes(language) ?? false;
}

export type LanguageVotes = Record<Language, number>;

/** Single letters do not vote: in a manual they are units and labels. */
export function functionWordVotes(words: string[]): LanguageVotes {
  const votes = { en: 0, de: 0, es: 0, fr: 0, it: 0 };
  for (const word of words) {
    if (word.length > 1) {
      languagesByWord.get(word)?.forEach(language => votes[language]++);
    }
  }
  return votes;
}

/** The expected language stands unless another leads it by more than `headStart`. */
export function electLanguage(
  votes: LanguageVotes,
  expected: Language,
  headStart: number,
): Language {
  const leader = LANGUAGES.reduce((a, b) => (votes[b] > votes[a] ? b : a));
  return votes[leader] > votes[expected] + headStart ? leader : expected;
}
