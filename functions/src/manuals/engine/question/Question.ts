import {
  type Language,
  languageOfTag,
} from '@server/manuals/engine/text/languages';
import {
  plainForm,
  withoutContractions,
} from '@server/manuals/engine/text/words';
import type { Cue } from '@server/manuals/engine/vocabulary/cues';
import { type AskedCode, askedCodes } from './askedCodes';
import { announcesCode, letterCodes } from './letterCodes';
import { describeWords, type QuestionWord } from './QuestionWord';
import { questionLanguage, questionWords } from './splitQuestion';

/** Bounds the work for a pasted mail; a typed question is far shorter. */
const LONGEST_QUESTION = 600;
const MIN_NARRATIVE_WORDS = 6;
/** "Up to what height" has its interrogative among the first four words. */
const OPENING_WORD_COUNT = 4;

/** What a question says, before any manual is looked at. */
export interface Question {
  text: string;
  language: Language;
  codes: AskedCode[];
  /** Everything but `codes`. */
  words: QuestionWord[];
  /** Those of the words that are codes without a digit. */
  letterCodes: string[];
  /** Those of the words that an answer must have. */
  essentials: string[];
  cues: Set<Cue>;
  quantities: string[];
  /** It describes a situation before asking, or instead of asking, so many of its words are incidental. */
  isNarrative: boolean;
}

function withoutCodes(text: string, codes: AskedCode[]): string {
  return codes.reduceRight(
    (rest, code) => `${rest.slice(0, code.start)} ${rest.slice(code.end)}`,
    text,
  );
}

function cuesOf({ cues, concepts, quantities }: QuestionWord): Cue[] {
  const sorts = new Set(
    concepts
      .filter(match => !match.phrase.loose)
      .map(match => match.meaning.sort),
  );
  // The "wie" of "wie oft" asks for no procedure.
  const asksValue = quantities.length > 0 || cues.includes('amount');
  const said = cues.filter(cue => cue !== 'procedure' || !asksValue);
  return sorts.size === 1 && sorts.has('symptom') ? [...said, 'trouble'] : said;
}

const isNarrative = (words: QuestionWord[]): boolean =>
  words.length >= MIN_NARRATIVE_WORDS &&
  !words
    .slice(0, OPENING_WORD_COUNT)
    .some(word => word.cues.includes('interrogative'));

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
  const inLetters = letterCodes(text, words);
  const hasCode =
    inLetters.length > 0 ||
    codes.some(code => code.family !== null && code.family !== 'terminal');
  const codeCues: Cue[] = codes.some(code => code.family === 'fault')
    ? ['trouble']
    : [];

  return {
    text,
    language,
    codes,
    words: words.map(word =>
      hasCode && announcesCode(word) ? { ...word, meaningful: false } : word,
    ),
    letterCodes: inLetters,
    essentials: [],
    cues: new Set([...words.flatMap(cuesOf), ...codeCues]),
    quantities: [...new Set(words.flatMap(word => word.quantities))],
    isNarrative: isNarrative(words),
  };
}
