import { uniqBy } from 'es-toolkit';
import type { Library } from '@server/manuals/engine/segment/Library';
import { unseparatedKey } from '@server/manuals/engine/text/codes';
import { termsOf } from '@server/manuals/engine/text/terms';
import { plainForm, wordsOf } from '@server/manuals/engine/text/words';
import { codeNeed } from './codeNeeds';
import type { Need } from './Need';
import type { Question } from './Question';
import { wordNeeds } from './wordNeeds';

const MOST_WORDS = 24;
const IDENTIFIER = /\b[A-Za-z][a-z]+(?:[A-Z]+[a-z]+){2,}\b/g;

/** A setting's name, such as "MaxFanSpeed", is matched as exactly as a code. */
function identifierNeed(name: string, library: Library): Need {
  return {
    text: name,
    sort: 'code',
    weight: 1,
    technical: true,
    required: true,
    wordings: library.languages.map(language => ({
      terms: termsOf(name, language),
      strength: 1,
      origin: 'typed',
    })),
  };
}

/** The model's own name is left out: all its manuals are about it, whether they say so or not. */
export function needsOf(
  question: Question,
  library: Library,
  modelName: string,
): Need[] {
  const modelWords = wordsOf(plainForm(modelName));
  const modelKey = `${unseparatedKey(modelName)}.`;
  const identifiers = wordsOf(question.text.match(IDENTIFIER)?.join(' ') ?? '');

  const codes = question.codes.filter(
    code =>
      !/[a-z]/i.test(code.text) ||
      !modelKey.includes(`${unseparatedKey(code.text)}.`),
  );
  const words = question.words
    .filter(
      word =>
        word.meaningful &&
        (word.concepts.length > 0 || !modelWords.includes(word.text)),
    )
    .slice(0, MOST_WORDS);
  const needs = [
    ...words.flatMap(word =>
      identifiers.includes(word.text)
        ? identifierNeed(word.text, library)
        : wordNeeds(word, question.language, library),
    ),
    ...codes.map(code => codeNeed(code, library)),
  ];
  return uniqBy(needs, need => need.text);
}
