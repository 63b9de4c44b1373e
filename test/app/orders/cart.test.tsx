import { screen, userEvent } from '@testing-library/react-native';
import { Refusal } from '@models/common/Refusal';
import { OPERATOR, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const { orgId, customerId } = OPERATOR;
const MACHINE = {
  id: 'press',
  orgId,
  customerId,
  serial: 'SN-001',
  site: 'Hall 2',
  state: 'active',
};
const OFFER = {
  id: 'filter',
  number: 'HF-2040',
  name: 'Return filter',
  price: '0.10',
  currency: 'EUR',
  stock: 2,
};

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

/** The server refuses each submission with the next of `refusalCodes`. */
const openCart = (refusalCodes = []) =>
  renderApp({
    path: `machines/${MACHINE.id}/cart?partId=${OFFER.id}&workOrderId=repair`,
    records: { machines: [MACHINE] },
    answer({ type }) {
      if (type === 'order.submit') {
        throw new Refusal(refusalCodes.shift());
      }
      return type === 'part.getOffers' ? [OFFER] : null;
    },
  });

test("the cart submits the link's part and source at the shown price, to the machine's site", async () => {
  const { commands } = await openCart(['unreachable']);
  await pressButton('One more');
  await pressButton('Submit order');
  expect(commands()[0].payload).toMatchObject({
    workOrderId: 'repair',
    deliverySite: 'Hall 2',
    lines: [{ partId: 'filter', quantity: 2, price: '0.10', currency: 'EUR' }],
  });
});

test('a cart keeps its id until the user is told that it was already ordered', async () => {
  const { commands } = await openCart([
    'unreachable',
    'cartAlreadyOrdered',
    'unreachable',
  ]);
  await pressButton('Submit order');
  await pressButton('One more');
  await pressButton('Submit order');
  await screen.findByText(/already ordered/);
  await pressButton('Submit order');

  const [first, second, third] = commands().map(
    ({ payload }) => payload.cartId,
  );
  expect(second).toBe(first);
  expect(third).toEqual(expect.not.stringMatching(first));
});
