import { jpn, zho } from 'stopword';
import {
  electLanguage,
  functionWordVotes,
} from '@server/manuals/engine/text/functionWords';
import {
  type Language,
  LANGUAGES,
} from '@server/manuals/engine/text/languages';
import { termOf } from '@server/manuals/engine/text/terms';
import {
  IDEOGRAPHS,
  isIdeographic,
  wordsOf,
} from '@server/manuals/engine/text/words';
import { glossary } from '@server/manuals/engine/vocabulary/glossary';

const IDEOGRAPH_RUN = new RegExp(`([${IDEOGRAPHS}]+)`);
/** Hiragana, which is left out, mostly spells endings and particles. */
const KATAKANA_OR_HAN = /([\u30a1-\u30fc]+)|[\u3400-\u9fff]+/g;
const ASKING_WORDS =
  '什么 什麼 多少 怎么 怎麼 怎样 如何 哪里 哪个 为什么 吗 嗎 呢 请问 应该 需要 意思 何 教 方法 意味';
const IDEOGRAPHIC_FILLER = new Set([
  ...jpn,
  ...zho,
  ...ASKING_WORDS.split(' '),
]);
const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });

const PARTICLES: Partial<Record<Language, RegExp>> = {
  en: /^(?:on|off|up|down|out|apart)$/,
  de: /^(?:ab|an|auf|aus|ein|fest|hoch|nach|um|vor|zu|zurück)$/,
};

/** The segmenter breaks technical words that it does not know into single characters, so those are paired again. */
function hanWords(run: string): string[] {
  const words = [...segmenter.segment(run)].map(({ segment }) =>
    IDEOGRAPHIC_FILLER.has(segment) ? '' : segment,
  );
  return (
    words
      .join(' ')
      .replace(/(?<!\S)(\S) (\S)(?!\S)/g, '$1$2')
      .match(/\S+/g) ?? []
  );
}

function ideographicWords(run: string): string[] {
  return [...run.matchAll(KATAKANA_OR_HAN)].flatMap(
    ([han, katakana]) => katakana ?? hanWords(han),
  );
}

function joinedVerb(
  verb: string,
  particle: string,
  language: Language,
): string[] | null {
  const words =
    language === 'de'
      ? [particle + verb.replace(/e?t$/, 'en')]
      : [verb, particle];
  const isListed = glossary
    .find(words, language)
    .some(
      match =>
        match.end - match.start === words.length &&
        match.meaning.sort !== 'thing',
    );
  return isListed ? words : null;
}

/** Puts a split verb together again: "turn it off", "wie stelle ich den Druck ein". */
function withVerbsJoined(clause: string[], language: Language): string[] {
  const particleAt = clause.findLastIndex(
    (word, at) =>
      PARTICLES[language]?.test(word) &&
      (at === clause.length - 1 ||
        /^(?:it|them|that)$/.test(clause[at - 1] ?? '')),
  );
  for (const [at, verb] of clause.slice(0, Math.max(particleAt, 0)).entries()) {
    const joined = joinedVerb(verb, clause[particleAt] ?? '', language);
    if (joined) {
      return clause.toSpliced(particleAt, 1).toSpliced(at, 1, ...joined);
    }
  }
  return clause;
}

export function questionWords(text: string, language: Language): string[] {
  return text
    .split(/[,.;?!](?=\s|$)/)
    .flatMap(clause => clause.split(IDEOGRAPH_RUN))
    .flatMap(run =>
      isIdeographic(run)
        ? ideographicWords(run)
        : withVerbsJoined(wordsOf(run), language),
    );
}

/** Short questions have few function words, so the glossary's words vote too. */
export function questionLanguage(text: string, hint: Language): Language {
  const words = wordsOf(text);
  const votes = functionWordVotes(words);
  for (const language of LANGUAGES) {
    votes[language] += words.filter(word =>
      glossary.hasTerm(termOf(word, language), language),
    ).length;
  }
  return electLanguage(votes, hint, 0);
}
