import { expect, test } from 'vitest';
import { machines } from '@models/machines/Machine';
import { addMachine } from '@models/machines/MachineOperations';
import { machinesBySerial } from '@models/machines/MachineQueries';
import {
  historyOf,
  openWorkshop,
  refusalOf,
  stored,
  storedAll,
} from '../../support/workshop';
import { edit } from './support';

test('ten simultaneous registrations of one serial leave one machine', async () => {
  const { admin, modelId, orgId } = await openWorkshop();
  const outcomes = await Promise.all(
    Array.from({ length: 10 }, () =>
      refusalOf(admin.run(addMachine, { serial: ' a/007 ', modelId })),
    ),
  );

  expect(outcomes.filter(code => code === 'duplicateSerial')).toHaveLength(9);
  const found = await storedAll(
    machinesBySerial({ orgId }, { from: 'A/007', to: 'A/007' }),
  );
  expect(found).toHaveLength(1);
  expect(await historyOf(found[0].id)).toMatchObject([
    { seq: 1, kind: 'machine.added' },
  ]);
});

test('serials are text: zeros, slashes and dots are kept and tell machines apart', async () => {
  const { admin, modelId } = await openWorkshop();
  for (const serial of [
    '7',
    '007',
    '7.0',
    '24/007',
    '24//007',
    '/',
    '..',
    '__ID__',
    'Ü 1',
  ]) {
    const { machineId } = await admin.run(addMachine, { serial, modelId });
    expect(await stored(machines, machineId)).toMatchObject({
      serial,
      state: 'active',
    });
  }
});

test('acceptance 3: a second SN-001 is refused, however it is typed', async () => {
  const { admin, modelId } = await openWorkshop();
  for (const serial of ['SN-001', ' sn-001 ', 'SN-001\n', 'SN-\u200b001']) {
    expect(await refusalOf(admin.run(addMachine, { serial, modelId }))).toBe(
      'duplicateSerial',
    );
  }
});

test('an empty, overlong or unprintable serial is refused', async () => {
  const { admin, modelId } = await openWorkshop();
  for (const serial of [
    ' ',
    '\u200b',
    'A'.repeat(81),
    'ß'.repeat(41),
    'A\u001dB',
  ]) {
    expect(await refusalOf(admin.run(addMachine, { serial, modelId }))).toBe(
      'invalid',
    );
  }
});

test('changing a serial frees the old one and cannot take another machine’s', async () => {
  const { admin, modelId, machineId } = await openWorkshop();
  expect(await refusalOf(edit(admin, machineId, { serial: 'sn-002' }))).toBe(
    'duplicateSerial',
  );

  await edit(admin, machineId, { serial: 'sn-003' });
  const adding = (serial: string) =>
    refusalOf(admin.run(addMachine, { serial, modelId }));
  expect(await adding('SN-003')).toBe('duplicateSerial');
  expect(await adding('SN-001')).toBeNull();
});
