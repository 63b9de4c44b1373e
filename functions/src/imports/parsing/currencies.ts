import { memoize } from 'es-toolkit';
import { isKnownCurrency } from '@server/currencies';

const UNIQUE_SYMBOLS = new Map([
  ['€', 'EUR'],
  ['EURO', 'EUR'],
  ['EUROS', 'EUR'],
  ['£', 'GBP'],
  ['US$', 'USD'],
  ['FR.', 'CHF'],
  ['ZŁ', 'PLN'],
  ['KČ', 'CZK'],
  ['R$', 'BRL'],
  ['₹', 'INR'],
]);

/** Symbols of several currencies, with the one that is proposed. */
const SHARED_SYMBOLS = new Map([
  ['$', 'USD'],
  ['¥', null],
  ['KR', null],
]);

/** The currency that an upper-case code or symbol identifies. Null for a shared symbol such as `$`. */
export const identifyCurrency = (label: string): string | null =>
  isKnownCurrency(label) ? label : UNIQUE_SYMBOLS.get(label) ?? null;

export const proposeCurrency = (label: string): string | null =>
  identifyCurrency(label) ?? SHARED_SYMBOLS.get(label) ?? null;

export const isCurrencyLabel = (label: string): boolean =>
  identifyCurrency(label) !== null || SHARED_SYMBOLS.has(label);

const getNarrowSymbol = memoize((currency: string) =>
  new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')
    ?.value.toUpperCase(),
);

export const canDenoteCurrency = (label: string, currency: string): boolean =>
  identifyCurrency(label) === currency || getNarrowSymbol(currency) === label;

/**
 * The label in `Price (EUR)` or `$5.00`, or an empty string. Only the last word can be a code, because
 * some codes, such as ALL and TOP, are also words.
 */
export const findCurrencyLabel = (text: string): string =>
  text
    .toUpperCase()
    .match(/[A-Z]{0,2}\p{Sc}|(?<!\p{L})\p{L}{2,5}(?=\P{L}*$)/gu)
    ?.find(isCurrencyLabel) ?? '';

/** Splits `$25.27` or `12,- EUR`. Without a known label, all of `text` is the amount. */
export function splitPrice(text: string): { amount: string; label: string } {
  const price = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/(?<=\d)[.,][-–]{1,2}/, '');
  const [affix = ''] =
    /^FR\.|^[\p{L}\p{Sc}]{1,5}|[\p{L}\p{Sc}]{1,5}$/u.exec(price) ?? [];
  const label = isCurrencyLabel(affix) ? affix : '';
  return { amount: price.replace(label, '').trim(), label };
}
