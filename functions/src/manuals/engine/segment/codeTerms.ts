import {
  type CodeFamily,
  codeKey,
  type CodeMention,
  codeMentions,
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
  FAULT_ENTRY_TERM,
} from '@server/manuals/engine/text/terms';
import { leadingUnit } from '@server/manuals/engine/text/units';

/** "E 01" and "Err 3" are one code each; "of 3" is not. */
const DETACHED_PREFIX = /^(?:[A-Z]{1,5}|[A-Za-z][a-z]?[A-Z]|[A-Z][a-z]{1,2})$/;
const SHORT_NUMBER = /^\d{1,2}$|^\d+,\d+$/;
const DECIMAL = /^\d+[.,]\d+$/;

const hasDetachedPrefix = ({ label, text }: CodeMention): boolean =>
  DETACHED_PREFIX.test(label) && /^\d/.test(text);

/** Every key under which the mention may be asked for. */
function keysOf(
  mention: CodeMention,
  listedAs: CodeFamily[],
  parameterPrefixes: Set<string>,
): string[] {
  const { text, label } = mention;
  const written = [text];
  if (hasDetachedPrefix(mention)) {
    written.unshift(label + text);
  }
  const keys = written.flatMap(code =>
    DECIMAL.test(code)
      ? [codeKey(code)]
      : [codeKey(code), unseparatedKey(code)],
  );

  const { prefix, number } = splitKey(keys[0] ?? '');
  const isPrefixed = prefix !== '' && !familyOfWord(prefix);
  const named =
    familyOfWord(label) ??
    familyOfWord(prefix) ??
    (parameterPrefixes.has(prefix) ? 'parameter' : familyOfPrefix(prefix));
  for (const family of named ? [named, ...listedAs] : listedAs) {
    keys.push((isPrefixed ? prefixedFamilyKey : familyKey)(family, number));
  }
  return [...new Set(keys)];
}

function opensEntry(
  sentence: string,
  mention: CodeMention,
  listedAs: CodeFamily[],
): boolean {
  const isIntroduced =
    hasDetachedPrefix(mention) || familyOfWord(mention.label);
  const before = sentence.slice(
    0,
    isIntroduced ? mention.labelStart : mention.start,
  );
  const after = sentence.slice(mention.end);
  // The legend of a parts drawing is numbered like steps.
  const isStep = /^[.)]/.test(after) && !listedAs.includes('part');
  const isStepOrValue =
    !isIntroduced &&
    /^[\d.,]+$/.test(mention.text) &&
    (isStep || leadingUnit(after) !== '');
  return !/[\p{L}\d]/u.test(before) && !isStepOrValue;
}

/**
 * The code terms of a sentence or cell. `listedAs` is what the table or section
 * lists, which makes the "14" that opens a row of alarms "alarm 14".
 */
export function codeTerms(
  sentence: string,
  listedAs: CodeFamily[],
  parameterPrefixes: Set<string>,
): string[] {
  return codeMentions(sentence).flatMap(mention => {
    if (opensEntry(sentence, mention, listedAs)) {
      const keys = keysOf(mention, listedAs, parameterPrefixes);
      const { prefix, number } = splitKey(keys[0] ?? '');
      const isFault =
        keys.includes(familyKey('fault', number)) ||
        keys.includes(prefixedFamilyKey('fault', number));
      return [
        ...keys.map(codeTerm),
        ...keys.map(entryTerm),
        ...(familyOfPrefix(prefix) ? [entryTerm(prefixKey(prefix))] : []),
        ...(isFault ? [FAULT_ENTRY_TERM] : []),
      ];
    }
    const isPlainNumber =
      mention.label === '' && SHORT_NUMBER.test(mention.text);
    return isPlainNumber
      ? []
      : keysOf(mention, [], parameterPrefixes).map(codeTerm);
  });
}
