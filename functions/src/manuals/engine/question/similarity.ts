import { codeKey } from '@server/manuals/engine/text/codes';
import { codeTerm, termOf } from '@server/manuals/engine/text/terms';
import { parseQuestion, type Question } from './Question';
import type { QuestionWord } from './QuestionWord';

const SEPARATOR = '|';

/** From here on, two questions are taken for the same. */
export const SAME_QUESTION = 0.75;

/** The glossary's name for a word, which its synonyms and translations share. */
function meaningOf(word: QuestionWord, question: Question): string {
  const [closest] = word.concepts.toSorted(
    (a, b) =>
      b.phrase.terms.length - a.phrase.terms.length ||
      Number(a.phrase.loose) - Number(b.phrase.loose),
  );
  return closest?.meaning.name ?? termOf(word.text, question.language);
}

export function keyOf(question: Question): string {
  const codes = question.codes.map(code => codeTerm(codeKey(code.text)));
  const meanings = question.words
    .filter(word => word.meaningful && !word.cues.includes('machine'))
    .map(word => meaningOf(word, question));
  return [...new Set([...codes, ...meanings])].sort().join(SEPARATOR);
}

/** The same for questions that differ only in order, inflection, synonyms or language. Empty for mere chatter. */
export function questionKey(question: string, language: string): string {
  return keyOf(parseQuestion(question, language));
}

/** How alike two `questionKey`s are, from 0 to 1. Questions with different codes or numbers are never alike. */
export function keySimilarity(first: string, second: string): number {
  const a = first.split(SEPARATOR);
  const b = second.split(SEPARATOR);
  const all = [...new Set([...a, ...b])];
  const differing = all.filter(
    meaning => !a.includes(meaning) || !b.includes(meaning),
  );
  if (first === '' || differing.some(meaning => /^[=\d]/.test(meaning))) {
    return 0;
  }
  // A word swapped for another changes a question more than a word added.
  const isSwap = all.length > Math.max(a.length, b.length);
  return (
    (all.length - differing.length) /
    (all.length + (isSwap ? differing.length : 0))
  );
}
