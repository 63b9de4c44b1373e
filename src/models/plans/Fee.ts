import { z } from 'zod';

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** A comma or a point starts the decimals. Thousands are never grouped, so "1,200" cannot be misread. */
export const amountSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^\d{1,9}([.,]\d+)?$/, 'invalidAmount')
  .overwrite(typed => typed.replace(',', '.'));

const decimalsOf = (currency: string): number =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits ?? 2;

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
