import type { DecimalMark } from '@models/imports/ImportOptions';

const MAX_NUMBER_LENGTH = 40;

/** Groups: the integer part with any thousands separators, the decimals and the exponent. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?(e[+-]\d{1,2})?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?(e[+-]\d{1,2})?$/i,
};

/** Returns a non-negative number as JavaScript writes it, such as `1234.5`. */
export function parseNumber(text: string, mark: DecimalMark): string | null {
  const match =
    text.length <= MAX_NUMBER_LENGTH &&
    NUMBER_PATTERNS[mark].exec(text.normalize('NFKC'));
  const [, whole = '', decimals = '', exponent = ''] = match || [];
  return whole || decimals
    ? String(Number(`${whole.replace(/\D/g, '')}.${decimals}${exponent}`))
    : null;
}
