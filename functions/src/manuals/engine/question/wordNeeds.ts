import type { Library } from '@server/manuals/engine/segment/Library';
import {
  type Language,
  withoutAccents,
} from '@server/manuals/engine/text/languages';
import {
  isContentTerm,
  markTerm,
  termOf,
} from '@server/manuals/engine/text/terms';
import { isIdeographic, isNumber } from '@server/manuals/engine/text/words';
import { germanParts } from '@server/manuals/engine/vocabulary/germanParts';
import type { Need, Wording } from './Need';
import { describeWords, type QuestionWord } from './Question';
import { correctSpelling } from './spelling';

const STRENGTH = {
  translation: 0.9,
  spelling: 0.9,
  synonym: 0.8,
  cognate: 0.7,
  unit: 0.6,
  falseFriend: 0.5,
  relative: 0.5,
};
/** Factors for a lay or merely related word, in the question and in the manual. */
const LOOSELY_ASKED = 0.85;
const LOOSELY_WRITTEN = 0.6;
const MINOR_WEIGHT = 0.4;
/** Words that share a root and differ more in length are compounds, not relatives. */
const LONGEST_ENDING = 4;

function typedWordings(
  word: QuestionWord,
  asked: Language,
  library: Library,
): Wording[] {
  if (isIdeographic(word.text)) {
    return [{ terms: [...word.text], strength: 1, origin: 'typed' }];
  }
  return library.languages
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
}

function glossaryWordings(
  word: QuestionWord,
  asked: Language,
  library: Library,
): Wording[] {
  return word.concepts.flatMap(match =>
    library.languages.flatMap(language =>
      match.meaning.phrases(language).map(phrase => ({
        terms: phrase.terms,
        strength:
          (language === asked ? STRENGTH.synonym : STRENGTH.translation) *
          (match.phrase.loose ? LOOSELY_ASKED : 1) *
          (phrase.loose ? LOOSELY_WRITTEN : 1),
        origin: 'glossary' as const,
      })),
    ),
  );
}

function rootWordings(
  word: string,
  asked: Language,
  library: Library,
): Wording[] {
  return library.segments
    .flatMap(segment => segment.lexicon.sharingRootWith(word))
    .filter(
      entry => Math.abs(entry.word.length - word.length) <= LONGEST_ENDING,
    )
    .map(({ term }) => ({
      terms: [term],
      strength: term.startsWith(asked) ? STRENGTH.relative : STRENGTH.cognate,
      origin: 'root',
    }));
}

function plainNeed(
  word: QuestionWord,
  asked: Language,
  library: Library,
): Need {
  return {
    text: word.text,
    sort: isNumber(word.text) ? 'number' : 'word',
    weight: word.cues.includes('machine') ? MINOR_WEIGHT : 1,
    technical: word.concepts.some(
      match => !match.phrase.loose && match.meaning.sort !== 'condition',
    ),
    required: false,
    wordings: [
      ...typedWordings(word, asked, library),
      ...glossaryWordings(word, asked, library),
      ...rootWordings(word.text, asked, library),
      ...word.quantities.map(name => ({
        terms: [markTerm(name)],
        strength: STRENGTH.unit,
        origin: 'unit' as const,
      })),
    ],
  };
}

function correctedNeed(
  typed: string,
  asked: Language,
  library: Library,
): Need | undefined {
  const entry = correctSpelling(typed, library);
  const [word] = entry ? describeWords([entry.word], asked) : [];
  if (!entry || !word) {
    return undefined;
  }
  const need = plainNeed(word, asked, library);
  if (entry.unaccented === withoutAccents(typed)) {
    return need;
  }
  const wordings = need.wordings.map(({ terms, strength }) => ({
    terms,
    strength: strength * STRENGTH.spelling,
    origin: 'spelling' as const,
  }));
  return { ...need, text: typed, wordings, correction: entry.word };
}

function partNeeds(compound: string, library: Library): Need[] {
  const parts = germanParts(compound, term => library.count(term) > 0);
  return describeWords(parts, 'de').map(part => plainNeed(part, 'de', library));
}

/** What one word of the question asks of a passage. A German compound asks for its parts too. */
export function wordNeeds(
  word: QuestionWord,
  asked: Language,
  library: Library,
): Need[] {
  const need = plainNeed(word, asked, library);
  const isInManuals = need.wordings.some(
    ({ origin, terms }) =>
      origin !== 'root' && terms.every(term => library.count(term) > 0),
  );
  const parts = asked === 'de' ? partNeeds(word.text, library) : [];
  if (isInManuals) {
    return [need, ...parts.map(part => ({ ...part, weight: MINOR_WEIGHT }))];
  }
  const mayBeMisspelt =
    need.sort === 'word' &&
    word.concepts.length === 0 &&
    !isIdeographic(word.text);
  const corrected = mayBeMisspelt
    ? correctedNeed(word.text, asked, library)
    : undefined;
  return corrected || parts.length === 0 ? [corrected ?? need] : parts;
}
