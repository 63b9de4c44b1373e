import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  exactAmount,
  multiplyMoney,
  sumByCurrency,
} from '@models/common/Money';
import { partFieldsSchema } from '@models/parts/Part';

const parsePrice = (price, currency) =>
  partFieldsSchema.safeParse({ number: 'A', name: 'Seal', price, currency });

test.each([
  ['0.10', 3, 'EUR', '0.30'],
  ['0.00', 5, 'EUR', '0.00'],
  ['1200', 7, 'JPY', '8400'],
  ['0.005', 999, 'KWD', '4.995'],
  ['999999999.99', 999, 'EUR', '998999999990.01'],
])('%s × %i %s is %s', (amount, quantity, currency, expected) => {
  expect(multiplyMoney({ amount, currency }, quantity)).toEqual({
    amount: expected,
    currency,
  });
});

test('each currency has its own total', () => {
  expect(
    sumByCurrency([
      { amount: '0.10', currency: 'EUR' },
      { amount: '500', currency: 'JPY' },
      { amount: '0.20', currency: 'EUR' },
    ]),
  ).toEqual([
    { amount: '0.30', currency: 'EUR' },
    { amount: '500', currency: 'JPY' },
  ]);
});

test('a product equals the sum of its repeated amount', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{1,9}\.\d{1,2}$/),
      fc.integer({ min: 1, max: 999 }),
      (text, quantity) => {
        const money = { amount: exactAmount(text, 'EUR'), currency: 'EUR' };
        expect(sumByCurrency(Array(quantity).fill(money))).toEqual([
          multiplyMoney(money, quantity),
        ]);
      },
    ),
    { seed: 8 },
  );
});

test.each([
  ['12,5', 'EUR', { price: '12.50', currency: 'EUR' }],
  ['0', 'EUR', { price: '0.00', currency: 'EUR' }],
  [null, 'EUR', { price: null, currency: null }],
])('the price %s %s is stored as %o', (price, currency, expected) => {
  expect(parsePrice(price, currency).data).toMatchObject(expected);
});

test.each([
  ['1,200', 'EUR', 'price'],
  ['10.5', 'JPY', 'price'],
  ['-1', 'EUR', 'price'],
  ['10', 'euro', 'currency'],
  ['10', null, 'currency'],
])('the price %s %s is refused at %s', (price, currency, field) => {
  expect(parsePrice(price, currency).error.issues[0].path).toEqual([field]);
});
