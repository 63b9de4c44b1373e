import { beforeAll, expect, test } from 'vitest';
import { parts } from '@models/parts/Part';
import { countPart, editPart, restockPart } from '@models/parts/PartOperations';
import { addTestPart, FILTER, openPartsWorkshop } from '../../support/orders';
import { refusalOf, stored } from '../../support/workshop';

let workshop;
beforeAll(async () => {
  workshop = await openPartsWorkshop(3);
});

test('a number is trimmed and upper-cased, and keeps its zeros', async () => {
  const partId = await addTestPart(workshop, { number: ' 007/a ' });
  expect((await stored(parts, partId)).number).toBe('007/A');
});

test('of two parts added at once with one number, one is refused', async () => {
  const refusals = await Promise.all(
    ['race-1', 'RACE-1'].map(number =>
      refusalOf(addTestPart(workshop, { number })),
    ),
  );
  expect(new Set(refusals)).toEqual(new Set([null, 'duplicatePartNumber']));
});

test("a part cannot take another part's number", async () => {
  const partId = await addTestPart(workshop, { number: 'OTHER' });
  expect(
    await refusalOf(workshop.agent.run(editPart, { ...FILTER, partId })),
  ).toBe('duplicatePartNumber');
});

test('renumbering a part frees its old number', async () => {
  const partId = await addTestPart(workshop, { number: 'OLD' });
  await workshop.agent.run(editPart, { ...FILTER, partId, number: 'NEW' });
  expect(await refusalOf(addTestPart(workshop, { number: 'OLD' }))).toBeNull();
});

test('an unknown currency is refused', async () => {
  expect(
    await refusalOf(addTestPart(workshop, { number: 'X', currency: 'EUX' })),
  ).toBe('invalid');
});

test.each([
  [restockPart, 0],
  [restockPart, 1.5],
  [countPart, -1],
])(
  'stock change %# with an invalid quantity is refused',
  async (operation, quantity) => {
    const { agent, partId } = workshop;
    expect(await refusalOf(agent.run(operation, { partId, quantity }))).toBe(
      'invalid',
    );
  },
);
