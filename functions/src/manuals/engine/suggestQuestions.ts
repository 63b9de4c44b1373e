import { uniqBy } from 'es-toolkit';
import { rankPassages } from './answerQuestion';
import type { Source } from './segment/Library';
import { type Language, languageOfTag } from './text/languages';
import { wordsOf } from './text/words';
import commonQuestions from './vocabulary/commonQuestions.json';
import { glossary } from './vocabulary/glossary';
import { phrasesOf } from './vocabulary/Phrasebook';

const SUGGESTIONS = 4;
/** Stricter than for an answer: a poor suggestion is the engine's own fault. */
const MIN_CONFIDENCE = 0.75;
const HEADINGS_PER_SOURCE = 24;
const MOST_TOPICS = 12;
const LONGEST_TOPIC = 50;

interface Topic {
  text: string;
  language: Language;
}

/** Headings from all through a source, without their numbering. */
function topicsOf({ segment }: Source): Topic[] {
  const step = Math.ceil(segment.passageCount / HEADINGS_PER_SOURCE);
  return segment.spans.flatMap(({ language }, number) => {
    const heading =
      number % step === 0 ? segment.passage(number).headings.at(-1) : undefined;
    const text = heading?.replace(/^\P{L}+/u, '') ?? '';
    return text.length <= LONGEST_TOPIC &&
      wordsOf(text).length > 1 &&
      !/[\d(]/.test(text)
      ? { text, language }
      : [];
  });
}

/** "Replacing the filter" makes a better question than "General information". */
function usefulness({ text, language }: Topic): number {
  const sorts = glossary
    .find(wordsOf(text), language)
    .filter(match => !match.phrase.loose)
    .map(match => match.meaning.sort);
  return 2 * Number(sorts.includes('action')) + Number(sorts.includes('thing'));
}

/**
 * Up to four things to ask, each tried first: questions that operators often
 * have, then the sources' own headings. It costs some twenty answers, so keep the result.
 */
export function suggestQuestions(sources: Source[], language = 'en'): string[] {
  const common = commonQuestions.flatMap(line =>
    phrasesOf(line, languageOfTag(language)),
  );
  const topics = uniqBy(
    sources.slice(0, SUGGESTIONS).flatMap(topicsOf),
    ({ text }) => text.toLowerCase(),
  )
    .sort((a, b) => usefulness(b) - usefulness(a))
    .slice(0, MOST_TOPICS);
  const isAnswered = (question: string): boolean =>
    rankPassages({ question, language, sources }, 1).some(
      ({ confidence }) => confidence >= MIN_CONFIDENCE,
    );

  const suggestions: string[] = [];
  for (const { text } of [...common, ...topics]) {
    if (suggestions.length < SUGGESTIONS && isAnswered(text)) {
      suggestions.push(text);
    }
  }
  return suggestions;
}
