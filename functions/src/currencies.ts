import { once } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';

const getCurrencyCodes = once(
  () => new Set(Intl.supportedValuesOf('currency')),
);

export const isKnownCurrency = (currency: string): boolean =>
  getCurrencyCodes().has(currency);

/** Not part of the shared schemas, because Hermes has no list of currencies. */
export function requireKnownCurrency(currency: string): void {
  if (!isKnownCurrency(currency)) {
    throw new Refusal('invalid', { field: 'currency' });
  }
}
