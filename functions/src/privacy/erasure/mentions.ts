import { cloneDeepWith, escapeRegExp, isPlainObject } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { NAME_LENGTH } from '@models/common/Fields';
import type { DataSubject } from './dataSubject';

export const ERASURE_MARK = '[…]';

/** Finds and replaces a person's identifiers in every string of a value, at any depth. */
export interface MentionMatcher {
  isFoundIn(value: unknown): boolean;
  replaceIn<T>(value: T): T;
}

type Identifiers = Pick<DataSubject, 'names' | 'addresses' | 'phones'>;

const WORD_CHARACTER = '[\\p{L}\\p{N}]';
const DIGIT_SEPARATOR = '[ ./()-]{0,3}';
/** A shorter number is an extension, and would also match part numbers and readings. */
const MIN_PHONE_DIGITS = 7;

const buildAddressPattern = (address: string): string =>
  `(?<![\\w.+-])${escapeRegExp(address)}(?![.-]?\\w)`;

/** Matches the international and the national spelling, with any grouping of the digits. */
function buildPhonePatterns(phone: string): string[] {
  const parsed = parsePhoneNumberFromString(phone);
  const digits = parsed?.nationalNumber ?? phone.replace(/\D/g, '');
  const countryCode = parsed
    ? `(?:(?:\\+|00)${parsed.countryCallingCode}${DIGIT_SEPARATOR})?`
    : '';
  const trunkPrefix = `(?:0${DIGIT_SEPARATOR})?`;
  return digits.length < MIN_PHONE_DIGITS
    ? []
    : [countryCode + trunkPrefix + [...digits].join(DIGIT_SEPARATOR)];
}

/** A name of one word, such as "Max", would also match ordinary text. */
function buildNamePatterns(name: string): string[] {
  const words = name.split(/\s+/).map(escapeRegExp);
  return words.length < 2 ? [] : [words.join('\\s+')];
}

function containsMatch(pattern: RegExp, value: unknown): boolean {
  if (typeof value === 'string') {
    return value.search(pattern) >= 0;
  }
  return (
    (Array.isArray(value) || isPlainObject(value)) &&
    Object.values(value).some(item => containsMatch(pattern, item))
  );
}

/** An empty alternation would match everywhere; `(?!)` matches nowhere. */
const buildAlternation = (patterns: string[]): string =>
  `(?:${patterns.join('|') || '(?!)'})`;

function createMatcher(source: string): MentionMatcher {
  const pattern = new RegExp(source, 'giu');
  return {
    isFoundIn: value => containsMatch(pattern, value),
    replaceIn: value =>
      cloneDeepWith(value, item =>
        typeof item === 'string'
          ? item.replace(pattern, ERASURE_MARK)
          : undefined,
      ),
  };
}

/** Matches the identifiers as whole words anywhere in a string. */
export function createMentionMatcher({
  names,
  addresses,
  phones,
}: Identifiers): MentionMatcher {
  const identifier = buildAlternation([
    ...addresses.map(buildAddressPattern),
    ...phones.flatMap(buildPhonePatterns),
    ...names.flatMap(buildNamePatterns),
  ]);
  return createMatcher(
    `(?<!${WORD_CHARACTER})${identifier}(?!${WORD_CHARACTER})`,
  );
}

/**
 * Matches only what a program wrote: `Name <address>` in a quoted mail header, and a string that is
 * just the address, which is the title of an empty mail.
 */
export function createAddressMatcher({
  names,
  addresses,
}: Identifiers): MentionMatcher {
  const name = buildAlternation(names.map(escapeRegExp));
  const address = buildAlternation(addresses.map(escapeRegExp));
  const displayName = `(?:(?:${name}|"[^"\\n]{1,${NAME_LENGTH}}")\\s?)?`;
  return createMatcher(`^${address}$|${displayName}<${address}>`);
}
