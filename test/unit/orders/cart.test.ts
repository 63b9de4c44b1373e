import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createCart, parseQuantity, putLine } from '@models/orders/Cart';
import { ORDER_LIMITS } from '@models/orders/Order';

const EMPTY_CART = createCart('cart', 'machine');
const createOffer = id => ({
  id,
  number: id,
  name: 'Seal',
  price: null,
  currency: null,
  stock: 0,
});

test.each([
  ['1', 1],
  [' 999 ', 999],
  ['007', 7],
])('"%s" is the quantity %i', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test.each(['', '0', '1000', '1,000', '1.000', '1.5', '-1', '1e2', '0x10'])(
  '"%s" is not a quantity',
  text => {
    expect(parseQuantity(text)).toBeNull();
  },
);

test('adding a part again keeps its quantity', () => {
  const cart = putLine(EMPTY_CART, createOffer('a'), '4');
  expect(putLine(cart, createOffer('a')).lines).toMatchObject([
    { partId: 'a', quantityText: '4' },
  ]);
});

test('a full cart takes no further part', () => {
  const cart = range(ORDER_LIMITS.lineCount + 1).reduce(
    (current, index) => putLine(current, createOffer(`part-${index}`)),
    EMPTY_CART,
  );
  expect(cart.lines).toHaveLength(ORDER_LIMITS.lineCount);
});
