import type { Library } from '@server/manuals/engine/segment/Library';
import {
  codeKey,
  familyKey,
  familyOfPrefix,
  familyOfWord,
  prefixedFamilyKey,
  splitKey,
  unseparatedKey,
} from '@server/manuals/engine/text/codes';
import { codeTerm, termsOf } from '@server/manuals/engine/text/terms';
import type { AskedCode } from './askedCodes';
import type { Need, Wording } from './Need';

const LOOSE_STRENGTH = 0.7;
/** Enough digits to name one thing in a manual without a label. */
const DISTINCT_NUMBER = /\d{4}|\d\.\w/;
const LONG_CODE = /(?:\d\D?){6}/;

const byKey = (key: string): Wording => ({
  terms: [codeTerm(key)],
  strength: 1,
  origin: 'typed',
});

/** Readings from the most literal on. The first that the manuals have is the one meant. */
function readings({ text, family }: AskedCode): string[][] {
  const key = codeKey(text);
  const { prefix, number } = splitKey(key);
  const literal = LONG_CODE.test(text) ? [key, unseparatedKey(text)] : [key];
  if (!family) {
    return [literal];
  }
  const anyPrefix = [
    familyKey(family, number),
    prefixedFamilyKey(family, number),
  ];
  const unlabelled = DISTINCT_NUMBER.test(number) ? [number] : [];
  if (prefix === '') {
    return unlabelled.length > 0 && family !== 'fault'
      ? [[...anyPrefix, ...literal]]
      : [anyPrefix, unlabelled];
  }
  if (familyOfWord(prefix) || (familyOfPrefix(prefix) && prefix.length > 2)) {
    return [literal, anyPrefix, unlabelled];
  }
  return familyOfPrefix(prefix)
    ? [literal, [familyKey(family, number)], unlabelled]
    : [literal];
}

/** A name such as "RS232" may be part of a longer one, or be spaced out. */
function looseWordings(code: AskedCode, library: Library): Wording[] {
  const isName = code.family === null && /[a-z]{2}/i.test(code.text);
  return isName || code.family === 'terminal'
    ? library.languages.map(language => ({
        terms: termsOf(code.text, language),
        strength: LOOSE_STRENGTH,
        origin: 'typed',
      }))
    : [];
}

export function codeNeed(code: AskedCode, library: Library): Need {
  const keys = readings(code).find(reading =>
    reading.some(key => library.count(codeTerm(key)) > 0),
  );
  return {
    text: code.text,
    sort: 'code',
    weight: 1,
    technical: true,
    required: code.family !== null,
    wordings: [...(keys ?? []).map(byKey), ...looseWordings(code, library)],
  };
}
