import { uniqBy } from 'es-toolkit';
import { answerQuestion } from './answerQuestion';
import type { Source } from './segment/Library';
import { languageOfTag } from './text/languages';
import { wordsOf } from './text/words';
import commonQuestions from './vocabulary/commonQuestions.json';
import { phrasesOf } from './vocabulary/Phrasebook';

const SUGGESTIONS = 4;
const HEADINGS_PER_SOURCE = 12;
const LONGEST_TOPIC = 60;

/** Headings from all through a source, without their numbering. */
function topicsOf({ segment }: Source): string[] {
  const step = Math.ceil(segment.passageCount / HEADINGS_PER_SOURCE);
  return segment.spans
    .flatMap((_, number) =>
      number % step === Math.floor(step / 2)
        ? segment.passage(number).headings.slice(-1)
        : [],
    )
    .map(heading => heading.replace(/^[\d.\s]+/, ''))
    .filter(
      topic => topic.length <= LONGEST_TOPIC && wordsOf(topic).length > 1,
    );
}

/**
 * Up to four things to ask, each tried first: questions that operators often
 * have, then the sources' own headings. It costs some twenty answers, so keep the result.
 */
export function suggestQuestions(sources: Source[], language = 'en'): string[] {
  const common = commonQuestions
    .flatMap(line => phrasesOf(line, languageOfTag(language)))
    .map(({ text }) => text);
  const topics = sources.slice(0, SUGGESTIONS).flatMap(topicsOf);
  const suggestions: string[] = [];
  for (const question of uniqBy([...common, ...topics], text =>
    text.toLowerCase(),
  )) {
    if (
      suggestions.length < SUGGESTIONS &&
      answerQuestion({ question, language, sources }).answered
    ) {
      suggestions.push(question);
    }
  }
  return suggestions;
}
