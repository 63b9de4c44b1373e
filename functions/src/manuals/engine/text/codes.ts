import codeLabels from '@server/manuals/engine/vocabulary/codeLabels.json';
import { withoutAccents } from './languages';
import { isIdeographic } from './words';

/** What a number is the number of. */
export type CodeFamily = keyof typeof codeLabels;

/** A run of letters and digits such as "E-04", with the word that introduces it. */
export interface CodeMention {
  text: string;
  start: number;
  end: number;
  /** The word before it, past any "no." or "#"; empty if there is none. */
  label: string;
  labelStart: number;
}

const CODE =
  /\b(?:\d{1,4}(?: \d{3}){2,}|\d{3} \d{3})\b(?![.,]\d)|\$?(?<![\p{Script=Latin}\d])[a-z\d]+(?:[-_.][a-z\d]+|(?<=\d),\d+)*/giu;
const LABEL =
  /(\p{Script=Latin}[\p{Script=Latin}/]*)(?:[ .-]+(?:no|nr|n°|n|num|number|nummer|número|numéro|numero|code))?[ .:#°"'(-]{1,4}$/iu;
const HEX_MARK = /^0x|(?<=^\d[\da-f]+)h$/;
/** Not those after another number: parameter 6-01 is not section 6.1. */
const LEADING_ZEROS = /(?<!\d[-.,]?)0+(?=\d)/g;
const LONGEST_LABEL = 32;

function familiesBy(list: 'words' | 'prefixes'): Map<string, CodeFamily> {
  const families = Object.keys(codeLabels) as CodeFamily[];
  return new Map(
    families.flatMap(family =>
      (codeLabels[family][list].match(/\S+/g) ?? [])
        .flatMap(word => [word, withoutAccents(word)])
        .map(word => [word, family] as const),
    ),
  );
}

const FAMILY_BY_WORD = familiesBy('words').set('p/n', 'part');
const FAMILY_BY_PREFIX = familiesBy('prefixes');

const UNSPACED_LABELS = [...FAMILY_BY_WORD.keys()]
  .filter(isIdeographic)
  .join('|');
const UNSPACED_LABEL = new RegExp(`(${UNSPACED_LABELS})[ :]{0,2}$`);
const LABEL_WORD = new RegExp(`${UNSPACED_LABELS}|\\p{Script=Latin}+`, 'gu');

/** The words of a heading or column header, with the labels among its Chinese or Japanese. */
export const labelWords = (text: string): string[] =>
  text.toLowerCase().match(LABEL_WORD) ?? [];

export const familyOfWord = (word: string): CodeFamily | undefined =>
  FAMILY_BY_WORD.get(word.toLowerCase());

export const familyOfPrefix = (prefix: string): CodeFamily | undefined =>
  FAMILY_BY_PREFIX.get(prefix.toLowerCase());

/** The label at the end of `gap`, and the length of the text from its start. */
function findLabel(gap: string): { label: string; length: number } {
  const [text = '', label = ''] =
    LABEL.exec(gap) ?? UNSPACED_LABEL.exec(gap) ?? [];
  // The label of "error code 4" is "error", but that of "stops with code 4" is "code".
  const codeIndex = familyOfWord(label) ? -1 : text.search(/\bcode\b/i);
  return codeIndex < 0
    ? { label, length: text.length }
    : { label: 'code', length: text.length - codeIndex };
}

export function codeMentions(text: string): CodeMention[] {
  const mentions: CodeMention[] = [];
  for (const { 0: found, index: start } of text.matchAll(CODE)) {
    if (/[\d_]/.test(found)) {
      const from = Math.max(mentions.at(-1)?.end ?? 0, start - LONGEST_LABEL);
      const { label, length } = findLabel(text.slice(from, start));
      const labelStart = start - length;
      mentions.push({
        text: found,
        start,
        end: start + found.length,
        label,
        labelStart,
      });
    }
  }
  return mentions;
}

/** The same for every way to type one code: "E-04", "e4" and "E 004" are "e.4". */
export function codeKey(code: string): string {
  const pieces = code
    .toLowerCase()
    .replace(HEX_MARK, '')
    .replace(/(?<=\d) (?=\d)/g, '')
    .replace(LEADING_ZEROS, '')
    .match(/[a-z$]+|\d+/g);
  return (pieces ?? []).join('.');
}

/** The key of a code typed without its separators: "14-03" as "1403". */
export function unseparatedKey(code: string): string {
  return codeKey(code.replace(/[-_. ]/g, ''));
}

/** "e.4" is the prefix "e" and the number "4"; "4.14" has no prefix. */
export function splitKey(key: string): { prefix: string; number: string } {
  const [, prefix = '', number = key] = /^([a-z$]+)\.(\d.*)$/.exec(key) ?? [];
  return { prefix, number };
}

/** Present where a manual lists any code that begins with these letters. */
export const prefixKey = (prefix: string): string => `${prefix}*`;

/** "Alarm 4", or a plain 4 in a table of alarms. */
export const familyKey = (family: CodeFamily, number: string): string =>
  `${family} ${number}`;

/** "E4" as one of the alarms numbered 4. Kept apart so that "F4" never finds it. */
export const prefixedFamilyKey = (family: CodeFamily, number: string): string =>
  `${family}+${number}`;
