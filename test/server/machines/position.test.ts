import { expect, test } from 'vitest';
import { machines } from '@models/machines/Machine';
import { addMachine, editMachine } from '@models/machines/MachineOperations';
import { NO_POSITION } from '@models/machines/Position';
import {
  historyOf,
  openWorkshop,
  refusalOf,
  stored,
} from '../../support/workshop';

const POSITION = { lat: 0, lng: -11.575 };

async function addLocatedMachine(position = POSITION) {
  const { admin, modelId } = await openWorkshop();
  const fields = { serial: 'SN-003', modelId };
  const { machineId } = await admin.run(addMachine, { ...fields, position });
  return { admin, fields: { ...fields, machineId } };
}

test('a position enters the history only as an erasable text', async () => {
  const { fields } = await addLocatedMachine();
  const [{ texts, changes, facts }] = await historyOf(fields.machineId);

  expect(texts.position.value).toBe('0.00000, -11.57500');
  expect(JSON.stringify([changes, facts])).not.toContain('11.575');
});

test.each([
  [undefined, POSITION],
  [null, NO_POSITION],
])('an edit with the position %s leaves %j', async (position, expected) => {
  const { admin, fields } = await addLocatedMachine();
  await admin.run(editMachine, { ...fields, position });

  expect(await stored(machines, fields.machineId)).toMatchObject(expected);
});

test('a latitude beyond the pole is refused', async () => {
  expect(await refusalOf(addLocatedMachine({ lat: 91, lng: 0 }))).toBe(
    'invalid',
  );
});
