import {
  type CodeFamily,
  codeKey,
  type CodeMention,
  codeMentions,
  familyOfPrefix,
  familyOfWord,
  splitKey,
} from '@server/manuals/engine/text/codes';
import { isFunctionWord } from '@server/manuals/engine/text/functionWords';
import type { Language } from '@server/manuals/engine/text/languages';
import { leadingUnit } from '@server/manuals/engine/text/units';

/** A fault code, parameter, part number or other designation in a question. */
export interface AskedCode {
  /** With its prefix, where that was typed apart: "E 01". */
  text: string;
  family: CodeFamily | null;
  /** Where the word that names its family begins; else the same as `start`. */
  labelStart: number;
  start: number;
  end: number;
}

const PLAIN_NUMBER = /^\d+(?:[.,]\d+)?$/;
const LONG_NUMBER = /^\d{4,}[1-9]$|^\d{6,}$/;
const DIGIT_GROUPS = /^\d{2,}(?: \d{2,})+$/;
const ORDINAL_OR_COUNT = /^[1-9]\d*(?:st|nd|rd|th|x|d|ph|x\d+|-[a-z]{3,})$/i;

function isMeasure(question: string, mention: CodeMention): boolean {
  const number = /^\d[\d.,-]*/.exec(mention.text)?.[0];
  return (
    !!number &&
    leadingUnit(question.slice(mention.start + number.length)) !== ''
  );
}

function hasDetachedPrefix(
  { label, text }: CodeMention,
  language: Language,
): boolean {
  if (!/^\d/.test(text) || familyOfWord(label)) {
    return false;
  }
  const isCapitals = /^[A-Z]{1,3}$/.test(label);
  const isWord = isFunctionWord(label.toLowerCase(), language);
  return familyOfPrefix(label) ? isCapitals || !isWord : isCapitals && !isWord;
}

function askedCode(
  question: string,
  mention: CodeMention,
  language: Language,
): AskedCode | null {
  const labelled = familyOfWord(mention.label);
  if (
    labelled !== 'fault' &&
    labelled !== 'part' &&
    isMeasure(question, mention)
  ) {
    return null;
  }
  const detached = hasDetachedPrefix(mention, language);
  const text = detached ? `${mention.label} ${mention.text}` : mention.text;
  const start = detached ? mention.labelStart : mention.start;
  const { prefix } = splitKey(codeKey(text));
  const family =
    labelled ?? familyOfWord(prefix) ?? familyOfPrefix(prefix) ?? null;
  const isMereNumber =
    (PLAIN_NUMBER.test(text) && !LONG_NUMBER.test(text)) ||
    ORDINAL_OR_COUNT.test(text);
  return isMereNumber && !family
    ? null
    : {
        text,
        family,
        labelStart: labelled ? mention.labelStart : start,
        start,
        end: mention.end,
      };
}

/** Joins the digit groups of a part number that was typed with spaces: "part no. 4711 0815". */
function mergeDigitGroups(
  question: string,
  mentions: CodeMention[],
): CodeMention[] {
  const merged: CodeMention[] = [];
  for (const mention of mentions) {
    const previous = merged.at(-1);
    const text = question.slice(previous?.start, mention.end);
    if (
      previous &&
      familyOfWord(previous.label) === 'part' &&
      DIGIT_GROUPS.test(text) &&
      !isMeasure(question, mention)
    ) {
      merged[merged.length - 1] = { ...previous, text, end: mention.end };
    } else {
      merged.push(mention);
    }
  }
  return merged;
}

export function askedCodes(question: string, language: Language): AskedCode[] {
  return mergeDigitGroups(question, codeMentions(question)).flatMap(
    mention => askedCode(question, mention, language) ?? [],
  );
}
