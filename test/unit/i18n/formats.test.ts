import { afterEach, expect, test, vi } from 'vitest';
import { formatsFor } from '@i18n/formats';
import { createTranslator } from '@i18n/translator';
import { getFormatLocale } from '@models/common/Language';

const createFormats = language =>
  formatsFor(language, createTranslator(language).t);

const normalizeSpaces = text => text.replace(/\s/g, ' ');

function setDeviceLocale(locale) {
  vi.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({
    locale,
  });
}

afterEach(() => vi.restoreAllMocks());

test.each([
  ['en', 'Mar 10, 2026'],
  ['de', '10. März 2026'],
  ['es', '10 mar 2026'],
  ['fr', '10 mars 2026'],
  ['it', '10 mar 2026'],
])('"%s" writes a date as %s', (language, expected) => {
  expect(createFormats(language).date('2026-03-10')).toBe(expected);
});

test.each([
  ['en', '12499.50', 'EUR', '€12,499.50'],
  ['de', '12499.50', 'EUR', '12.499,50 €'],
  ['es', '12499.50', 'EUR', '12.499,50 €'],
  ['fr', '12499.50', 'EUR', '12 499,50 €'],
  ['it', '12499.50', 'EUR', '12.499,50 €'],
  ['en', '1200', 'JPY', '¥1,200'],
  ['en', '1.005', 'KWD', 'KWD 1.005'],
  ['en', '9999999999999.99', 'USD', '$9,999,999,999,999.99'],
])('"%s" writes %s %s as %s', (language, amount, currency, expected) => {
  const text = createFormats(language).money(amount, currency);
  expect(normalizeSpaces(text)).toBe(expected);
});

test('French writes file sizes in octets', () => {
  expect(createFormats('fr').fileSize(1.5 * 2 ** 20)).toBe('1,5 Mo');
});

test.each([
  ['es', 'es-MX', 'es-MX'],
  ['fr', 'es-MX', 'fr'],
])(
  '"%s" on a device set to %s formats as %s',
  (language, deviceLocale, expected) => {
    setDeviceLocale(deviceLocale);
    expect(getFormatLocale(language)).toBe(expected);
  },
);

test("a number inside a string follows the device's region", () => {
  setDeviceLocale('es-MX');
  const { t } = createTranslator('es');
  expect(t('documents:pages', { count: 12_500 })).toBe('12,500 páginas');
});
