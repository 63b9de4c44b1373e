import { withoutAccents } from '@server/manuals/engine/text/languages';
import { termOf, termsOf } from '@server/manuals/engine/text/terms';
import type { Concept } from '@server/manuals/engine/vocabulary/glossary';
import type { PhraseMatch } from '@server/manuals/engine/vocabulary/Phrasebook';
import type { Question } from './Question';

/** Words and phrases that a company uses for one thing, in any language. */
export type SynonymGroup = string[];

const opening = (text: string): string =>
  withoutAccents(text.trim().toLowerCase()).slice(0, 3);

function conceptOf(group: SynonymGroup): Concept {
  return {
    name: group.join(),
    sort: 'thing',
    phrases: language =>
      group.map(text => ({
        text,
        terms: termsOf(text, language),
        loose: false,
      })),
  };
}

function matchesOf(
  group: SynonymGroup,
  { language }: Question,
  terms: string[],
): PhraseMatch<Concept>[] {
  const meaning = conceptOf(group);
  return meaning.phrases(language).flatMap(phrase =>
    [...terms.keys()]
      .filter(start =>
        phrase.terms.every((term, offset) => term === terms[start + offset]),
      )
      .map(start => ({
        meaning,
        phrase,
        start,
        end: start + phrase.terms.length,
      })),
  );
}

/** Adds the company's own synonyms to what the general glossary knows of each word. */
export function withCompanyWords(
  question: Question,
  groups: SynonymGroup[],
): Question {
  const text = withoutAccents(question.text.toLowerCase());
  const terms = question.words.map(word =>
    termOf(word.text, question.language),
  );
  const matches = groups
    // Spares stemming a long glossary for every question.
    .filter(group => group.some(phrase => text.includes(opening(phrase))))
    .flatMap(group => matchesOf(group, question, terms));

  const words = question.words.map(word => {
    const own = matches.filter(
      ({ start, end }) => start <= word.position && word.position < end,
    );
    return {
      ...word,
      meaningful:
        word.meaningful || own.some(match => match.phrase.terms.length === 1),
      concepts: [...own, ...word.concepts],
    };
  });
  return { ...question, words };
}
