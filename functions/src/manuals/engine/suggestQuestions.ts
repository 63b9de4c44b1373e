import { uniqBy } from 'es-toolkit';
import type { Passage } from '@models/manuals/Passage';
import { rankPassages } from './answerQuestion';
import { describeWords, type QuestionWord } from './question/QuestionWord';
import type { Source } from './segment/Library';
import { type Language, languageOfTag } from './text/languages';
import { wordsOf } from './text/words';
import commonQuestions from './vocabulary/commonQuestions.json';
import type { Concept, ConceptSort } from './vocabulary/glossary';
import { phrasesOf } from './vocabulary/Phrasebook';

const SUGGESTIONS = 4;
/** Stricter than for an answer: a poor suggestion is the engine's own fault. */
const MIN_CONFIDENCE = 0.75;
const HEADINGS_PER_SOURCE = 24;
const MOST_TOPICS = 12;
const LONGEST_TOPIC = 50;
/** In order of preference. */
const TOPIC_KINDS: Passage['kind'][] = ['steps', 'text'];
const GENERIC_CONCEPTS = ['handbook', 'document', 'menu', 'mode', 'list'];
/** "3.2 " or "3.2 | ", where a capital I may stand for the bar. */
const SECTION_NUMBER = /^[\p{N}.]+(?: [|I])? /u;
/** Two or more words in mixed case, with no digit, bracket or colon. Headings in capitals are mostly notices and menus. */
const PLAIN_TITLE = /^\p{Lu}\p{Ll}[\p{L}'’-]*(?: \p{L}+(?:['’-]\p{L}+)*)+$/u;

/** True for a task such as "Replacing the filter" or a part such as "Tool changer"; false for "Installation instructions". */
function isSpecificTitle(title: string, language: Language): boolean {
  const words = describeWords(wordsOf(title), language);
  const getConcepts = (word: QuestionWord): Concept[] =>
    word.concepts
      .filter(match => !match.phrase.loose)
      .map(match => match.meaning);
  const hasSort = (word: QuestionWord, sort: ConceptSort): boolean =>
    getConcepts(word).some(concept => concept.sort === sort);

  const isGeneric = words
    .flatMap(getConcepts)
    .some(({ name }) => GENERIC_CONCEPTS.includes(name));
  const isUnfinished = !words.at(-1)?.meaningful;
  const action = words.find(word => hasSort(word, 'action'));
  const isTask =
    action !== undefined &&
    words.some(word => word !== action && hasSort(word, 'thing'));
  const isPartName = words.every(word => hasSort(word, 'thing'));
  return !isGeneric && !isUnfinished && (isTask || isPartName);
}

/** Headings of the passages of one `kind` from all through a source, without their numbering. */
function findTitles({ segment }: Source, kind: Passage['kind']): string[] {
  const passageNumbers = segment.spans.flatMap((span, passageNumber) =>
    span.kind === kind ? passageNumber : [],
  );
  const stride = Math.ceil(passageNumbers.length / HEADINGS_PER_SOURCE);
  return passageNumbers
    .filter((_, index) => index % stride === 0)
    .flatMap(passageNumber => {
      const heading = segment.passage(passageNumber).headings.at(-1) ?? '';
      const title = heading.replace(SECTION_NUMBER, '');
      const { language } = segment.span(passageNumber);
      // A source of one page is an article or a leaflet, whose headings name its subject.
      const isTopic =
        segment.pageCount === 1
          ? wordsOf(title).length > 1
          : PLAIN_TITLE.test(title) && isSpecificTitle(title, language);
      return isTopic && title.length <= LONGEST_TOPIC ? title : [];
    });
}

/**
 * Up to four things to ask, each tried first: questions that operators often
 * have, then the sources' own headings. It costs some twenty answers, so keep the result.
 */
export function suggestQuestions(sources: Source[], language = 'en'): string[] {
  const common = commonQuestions
    .flatMap(line => phrasesOf(line, languageOfTag(language)))
    .map(({ text }) => text);
  const topics = uniqBy(
    TOPIC_KINDS.flatMap(kind =>
      sources.slice(0, SUGGESTIONS).flatMap(source => findTitles(source, kind)),
    ),
    title => title.toLowerCase(),
  ).slice(0, MOST_TOPICS);
  const isAnswered = (question: string): boolean =>
    rankPassages({ question, language, sources }, 1).some(
      ({ confidence }) => confidence >= MIN_CONFIDENCE,
    );

  const suggestions: string[] = [];
  for (const text of [...common, ...topics]) {
    if (suggestions.length < SUGGESTIONS && isAnswered(text)) {
      suggestions.push(text);
    }
  }
  return suggestions;
}
