import { range } from 'es-toolkit';
import { rootOf } from '@server/manuals/engine/segment/Lexicon';
import type { Library } from '@server/manuals/engine/segment/Library';
import type { Language } from '@server/manuals/engine/text/languages';
import {
  isContentTerm,
  languageOfTerm,
  markTerm,
  termOf,
} from '@server/manuals/engine/text/terms';
import { isIdeographic, isNumber } from '@server/manuals/engine/text/words';
import { germanParts } from '@server/manuals/engine/vocabulary/germanParts';
import {
  getRelatedConcepts,
  glossary,
} from '@server/manuals/engine/vocabulary/glossary';
import type { Wording } from './Need';
import type { QuestionWord } from './QuestionWord';

const STRENGTH = {
  glossary: 0.9,
  respaced: 0.9,
  cognate: 0.7,
  unit: 0.6,
  falseFriend: 0.5,
  relative: 0.5,
  abbreviation: 0.7,
  related: 0.4,
};
/** Factors for a lay or merely related word, in the question and in the manual. */
const LOOSELY_ASKED = 0.85;
const LOOSELY_WRITTEN = 0.7;
/** Words that share a root and differ more in length are compounds, not relatives. */
const LONGEST_ENDING = 4;
const SHORTEST_HALF = 3;
const ABBREVIATION_LENGTHS = [3, 4, 5, 6];
const MIN_OMITTED_LETTERS = 3;

type WordingSource = (
  word: QuestionWord,
  asked: Language,
  library: Library,
) => Wording[];

const asTyped: WordingSource = (word, asked, library) =>
  library.languages
    .map(language => ({ language, term: termOf(word.text, language) }))
    .filter(({ term }) => isContentTerm(term))
    .map(({ language, term }) => ({
      terms: [term],
      strength:
        language === asked || word.concepts.length === 0
          ? 1
          : STRENGTH.falseFriend,
      origin: 'typed',
    }));

const byGlossary: WordingSource = (word, _, library) =>
  word.concepts.flatMap(({ meaning, phrase: said }) =>
    library.languages.flatMap(meaning.phrases).map(written => ({
      terms: written.terms,
      strength:
        STRENGTH.glossary *
        (said.loose ? LOOSELY_ASKED : 1) *
        (written.loose
          ? LOOSELY_WRITTEN **
            Math.max(1, said.terms.filter(isContentTerm).length)
          : 1),
      origin: 'glossary',
    })),
  );

const findRelatedWordings: WordingSource = (word, _, library) =>
  word.concepts
    .flatMap(({ meaning }) => getRelatedConcepts(meaning))
    .flatMap(concept => library.languages.flatMap(concept.phrases))
    .filter(phrase => !phrase.loose)
    .map(({ terms }) => ({
      terms,
      strength: STRENGTH.related,
      origin: 'related',
    }));

const byRoot: WordingSource = ({ text }, asked, library) => {
  const root = rootOf(text);
  const terms = new Set<string>();
  for (const { lexicon } of library.segments) {
    for (const { word, term } of lexicon.withRoot(root)) {
      if (Math.abs(word.length - text.length) <= LONGEST_ENDING) {
        terms.add(term);
      }
    }
  }
  return [...terms].map(term => ({
    terms: [term],
    strength:
      languageOfTerm(term) === asked ? STRENGTH.relative : STRENGTH.cognate,
    origin: 'root',
  }));
};

/** "Handwheel" for "hand wheel", and the other way round. */
const respaced: WordingSource = ({ text, runTogether }, asked, library) => {
  const halves = range(SHORTEST_HALF, Math.max(SHORTEST_HALF, text.length - 1))
    .filter(cut => library.hasTerm(termOf(text.slice(0, cut), asked)))
    .map(cut => [text.slice(0, cut), text.slice(cut)]);
  return [...halves, ...runTogether.map(whole => [whole])]
    .map(words => words.map(word => termOf(word, asked)))
    .filter(terms => terms.some(isContentTerm))
    .map(terms => ({ terms, strength: STRENGTH.respaced, origin: 'spelling' }));
};

/** Parameter names abbreviate their words to fit a display: "Node Addr", "Accel Time". */
const findAbbreviations: WordingSource = ({ text, concepts }, asked, library) =>
  ABBREVIATION_LENGTHS.filter(
    length =>
      concepts.length > 0 && length + MIN_OMITTED_LETTERS <= text.length,
  )
    .map(length => termOf(text.slice(0, length), asked))
    .filter(
      term =>
        isContentTerm(term) &&
        library.hasTerm(term) &&
        !glossary.hasTerm(term, asked),
    )
    .map(term => ({
      terms: [term],
      strength: STRENGTH.abbreviation,
      origin: 'root',
    }));

/** The index holds the parts of each German compound in sequence, so "Leitungslänge" is found in "Gesamtleitungslänge". */
const findWithinCompounds: WordingSource = ({ text }, asked, library) => {
  const parts =
    asked === 'de' ? germanParts(text, term => library.hasTerm(term)) : [];
  const terms = parts.map(part => termOf(part, 'de'));
  return terms.length > 0
    ? [{ terms, strength: STRENGTH.respaced, origin: 'spelling' }]
    : [];
};

const byUnit: WordingSource = ({ quantities }) =>
  quantities.map(name => ({
    terms: [markTerm(name)],
    strength: STRENGTH.unit,
    origin: 'unit',
  }));

const byCharacters: WordingSource = ({ text }) => [
  { terms: [...text], strength: 1, origin: 'typed' },
];

function sourcesFor(text: string): WordingSource[] {
  if (isIdeographic(text)) {
    return [byCharacters, byGlossary];
  }
  return isNumber(text)
    ? [asTyped, byGlossary]
    : [
        asTyped,
        byGlossary,
        findRelatedWordings,
        byRoot,
        respaced,
        findWithinCompounds,
        findAbbreviations,
        byUnit,
      ];
}

/** Every way that the manuals may put a word of the question. */
export const wordingsOf: WordingSource = (word, asked, library) =>
  sourcesFor(word.text).flatMap(source => source(word, asked, library));
