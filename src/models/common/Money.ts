import { groupBy, memoize } from 'es-toolkit';
import { z } from 'zod';

export interface Money {
  /** A decimal string with all of the currency's decimals, as `exactAmount` returns it. */
  amount: string;
  /** ISO 4217. */
  currency: string;
}

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** A comma or a point starts the decimals. Thousands are never grouped, so "1,200" cannot be misread. */
export const amountSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^\d{1,9}([.,]\d+)?$/, 'invalidAmount')
  .overwrite(typed => typed.replace(',', '.'));

const decimalsOf = memoize(
  (currency: string): number =>
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
    }).resolvedOptions().maximumFractionDigits ?? 2,
);

/** The amount with all of the currency's decimals, or null if it has more than that. */
export function exactAmount(amount: string, currency: string): string | null {
  const [whole, fraction = ''] = amount.split('.');
  const decimals = decimalsOf(currency);
  if (fraction.length > decimals) {
    return null;
  }
  return `${Number(whole)}${decimals > 0 ? '.' : ''}${fraction.padEnd(
    decimals,
    '0',
  )}`;
}

const toMinorUnits = ({ amount }: Money): bigint =>
  BigInt(amount.replace('.', ''));

/** `minorUnits` in the currency and with the decimals of `template`. */
function fromMinorUnits(minorUnits: bigint, template: Money): Money {
  const decimals = template.amount.split('.')[1]?.length ?? 0;
  const digits = String(minorUnits).padStart(decimals + 1, '0');
  const amount =
    decimals > 0
      ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`
      : digits;
  return { amount, currency: template.currency };
}

export const multiplyMoney = (money: Money, quantity: number): Money =>
  fromMinorUnits(toMinorUnits(money) * BigInt(quantity), money);

const addMoney = (a: Money, b: Money): Money =>
  fromMinorUnits(toMinorUnits(a) + toMinorUnits(b), a);

/** One total per currency. Nothing is converted. */
export const sumByCurrency = (amounts: readonly Money[]): Money[] =>
  Object.values(groupBy(amounts, ({ currency }) => currency)).map(group =>
    group.reduce(addMoney),
  );
