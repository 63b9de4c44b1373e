import type { Library } from '@server/manuals/engine/segment/Library';
import {
  type CodeFamily,
  codeKey,
  familyKey,
  familyOfPrefix,
  familyOfWord,
  prefixedFamilyKey,
  prefixKey,
  splitKey,
  unseparatedKey,
} from '@server/manuals/engine/text/codes';
import {
  codeTerm,
  entryTerm,
  termsOf,
} from '@server/manuals/engine/text/terms';
import type { AskedCode } from './askedCodes';
import type { Need, Wording } from './Need';

const LOOSE_STRENGTH = 0.7;
/** Enough digits to name one thing in a manual without a label. */
const DISTINCT_NUMBER = /\d{4}|\d\.\w/;
const LONG_CODE = /(?:\d\D?){6}/;

/** "E" and "AL" may be part of the code; "Err" and "Par" only say what it is. */
const LONGEST_DISPLAYED_PREFIX = 2;
const SHORTEST_LIST = 3;
/** People and manuals often say just "code" for a fault code. */
const STAND_INS: Partial<Record<CodeFamily, CodeFamily[]>> = {
  fault: ['code'],
  parameter: ['code'],
  code: ['fault'],
};

const byKey = (key: string): Wording => ({
  terms: [codeTerm(key)],
  strength: 1,
  origin: 'typed',
});

/** Readings from the most literal on. The first that the manuals have is the one meant. */
function readings({ text, family }: AskedCode, library: Library): string[][] {
  const key = codeKey(text);
  const { prefix, number } = splitKey(key);
  const literal = LONG_CODE.test(text) ? [key, unseparatedKey(text)] : [key];
  const abbreviates = familyOfWord(prefix) ?? familyOfPrefix(prefix);
  if (!family || (prefix !== '' && !abbreviates)) {
    return [literal];
  }
  const unlabelled = DISTINCT_NUMBER.test(number) ? [number] : [];
  if (prefix.length > 0 && prefix.length <= LONGEST_DISPLAYED_PREFIX) {
    // Where the manual lists E1 to E12, its item 13 is not E13.
    const listsPrefix =
      library.count(entryTerm(prefixKey(prefix))) >= SHORTEST_LIST;
    return listsPrefix
      ? [literal]
      : [literal, [familyKey(family, number)], unlabelled];
  }
  const numbered = (each: CodeFamily): string[] => [
    familyKey(each, number),
    prefixedFamilyKey(each, number),
  ];
  const isSelfEvident = unlabelled.length > 0 && family !== 'fault';
  return [
    [...numbered(family), ...(isSelfEvident ? [...literal, number] : [])],
    (STAND_INS[family] ?? []).flatMap(numbered),
    unlabelled,
  ];
}

function asWords(text: string, strength: number, library: Library): Wording[] {
  return library.languages.map(language => ({
    terms: termsOf(text, language),
    strength,
    origin: 'typed',
  }));
}

/** A name such as "RS232" may be part of a longer one, or be spaced out. */
function looseWordings(code: AskedCode, library: Library): Wording[] {
  const isName = code.family === null && /[a-z]-?[a-z]/i.test(code.text);
  return isName || code.family === 'terminal'
    ? asWords(code.text, LOOSE_STRENGTH, library)
    : [];
}

export function codeNeed(code: AskedCode, library: Library): Need {
  const keys = readings(code, library).find(reading =>
    reading.some(key => library.hasTerm(codeTerm(key))),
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

export function letterCodeNeed(text: string, library: Library): Need {
  return {
    text,
    sort: 'code',
    weight: 1,
    technical: true,
    required: true,
    wordings: asWords(text, 1, library),
  };
}
