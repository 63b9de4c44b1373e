import { isFunctionWord } from '@server/manuals/engine/text/functionWords';
import {
  type Language,
  languageOfTag,
  withoutAccents,
} from '@server/manuals/engine/text/languages';
import {
  plainForm,
  withoutContractions,
} from '@server/manuals/engine/text/words';
import {
  type Cue,
  cues,
  quantityCues,
} from '@server/manuals/engine/vocabulary/cues';
import {
  type Concept,
  glossary,
} from '@server/manuals/engine/vocabulary/glossary';
import type { PhraseMatch } from '@server/manuals/engine/vocabulary/Phrasebook';
import { type AskedCode, askedCodes } from './askedCodes';
import { questionLanguage, questionWords } from './questionWords';

/** Bounds the work for a pasted mail; a typed question is far shorter. */
const LONGEST_QUESTION = 600;

export interface QuestionWord {
  text: string;
  position: number;
  /** False for function words and chatter. */
  meaningful: boolean;
  /** The glossary phrases that it is part of. */
  concepts: PhraseMatch<Concept>[];
  /** The quantities that it asks for. */
  quantities: string[];
  cues: Cue[];
}

/** What a question says, before any manual is looked at. */
export interface Question {
  text: string;
  language: Language;
  codes: AskedCode[];
  words: QuestionWord[];
}

function withoutCodes(text: string, codes: AskedCode[]): string {
  return codes.reduceRight(
    (rest, code) => `${rest.slice(0, code.start)} ${rest.slice(code.end)}`,
    text,
  );
}

/** Different words can share a stem. Where the glossary lists the very word, only that counts. */
function closestReadings(
  matches: PhraseMatch<Concept>[],
  word: string,
): PhraseMatch<Concept>[] {
  const isExact = ({ phrase }: PhraseMatch<Concept>): boolean =>
    withoutAccents(phrase.text) === withoutAccents(word);
  return matches.some(isExact)
    ? matches.filter(match => isExact(match) || match.phrase.terms.length > 1)
    : matches;
}

export function describeWords(
  words: string[],
  language: Language,
): QuestionWord[] {
  const conceptMatches = glossary.find(words, language);
  const cueMatches = cues.find(words, language);
  const quantityMatches = quantityCues.find(words, language);

  return words.map((text, position) => {
    const spansWord = ({ start, end }: PhraseMatch<unknown>): boolean =>
      start <= position && position < end;
    const concepts = closestReadings(conceptMatches.filter(spansWord), text);
    const wordCues = cueMatches.filter(spansWord).map(match => match.meaning);
    const isChatter = wordCues.includes('filler') && concepts.length === 0;
    return {
      text,
      position,
      meaningful: !isFunctionWord(text, language) && !isChatter,
      concepts,
      quantities: quantityMatches
        .filter(spansWord)
        .map(match => match.meaning.name),
      cues: wordCues,
    };
  });
}

/** `languageHint` is the asker's app language, which decides where the words do not. */
export function parseQuestion(typed: string, languageHint: string): Question {
  const text = withoutContractions(
    plainForm(typed.trim().slice(0, LONGEST_QUESTION)),
  );
  const language = questionLanguage(text, languageOfTag(languageHint));
  const codes = askedCodes(text, language);
  const words = describeWords(
    questionWords(withoutCodes(text, codes), language),
    language,
  );
  return { text, language, codes, words };
}

export const hasCue = (question: Question, cue: Cue): boolean =>
  question.words.some(word => word.cues.includes(cue));

export const quantitiesAsked = (question: Question): string[] => [
  ...new Set(question.words.flatMap(word => word.quantities)),
];
