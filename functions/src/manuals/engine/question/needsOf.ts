import { uniqBy } from 'es-toolkit';
import type { Library } from '@server/manuals/engine/segment/Library';
import { unseparatedKey } from '@server/manuals/engine/text/codes';
import { plainForm, wordsOf } from '@server/manuals/engine/text/words';
import type { AskedCode } from './askedCodes';
import { codeNeed, letterCodeNeed } from './codeNeeds';

import type { Need } from './Need';
import type { Question } from './Question';
import { wordNeeds } from './wordNeeds';

const MOST_WORDS = 24;

function namesModel({ text, family }: AskedCode, modelName: string): boolean {
  return (
    family === null &&
    /[a-z]/i.test(text) &&
    `${unseparatedKey(modelName)}.`.includes(`${unseparatedKey(text)}.`)
  );
}

/** The "510" of "cga 510": a number after an abbreviation names one thing, as a code does. */
function isDesignationNumber(need: Need, previous: Need | undefined): boolean {
  return (
    /^\d{3,}$/.test(need.text) &&
    previous?.sort === 'word' &&
    previous.weight === 1 &&
    /^[a-z]{2,3}$/.test(previous.text)
  );
}

/** The model's own name is left out: all its manuals are about it, whether they say so or not. */
export function needsOf(
  question: Question,
  library: Library,
  modelName: string,
): Need[] {
  const modelWords = wordsOf(plainForm(modelName));

  const words = question.words
    .filter(
      word =>
        word.meaningful &&
        (word.concepts.length > 0 || !modelWords.includes(word.text)),
    )
    .slice(0, MOST_WORDS);
  const needs = [
    ...words.flatMap(word =>
      question.letterCodes.includes(word.text)
        ? letterCodeNeed(word.text, library)
        : wordNeeds(word, question.language, library),
    ),
    ...question.codes
      .filter(code => !namesModel(code, modelName))
      .map(code => codeNeed(code, library)),
  ];
  return uniqBy(needs, need => need.text).map((need, index, all) =>
    question.essentials.includes(need.text) ||
    (isDesignationNumber(need, all[index - 1]) && !library.hasTerm(need.text))
      ? { ...need, required: true }
      : need,
  );
}
