import { expect, test } from 'vitest';
import { maySee } from '@models/accounts/Access';
import {
  addCustomer,
  addMachine,
  addMachineModel,
  deleteMachine,
  restoreMachine,
} from '@models/machines/MachineOperations';
import { historyOf, openWorkshop, refusalOf } from '../../support/workshop';
import { claim, edit, entitled, eventKindsOf, stateOf } from './support';

test('an edit records old and new values, and one that changes nothing records nothing', async () => {
  const { agent, machineId } = await openWorkshop();
  const fields = { installDate: '2024-02-29', site: 'Hall 2' };
  await edit(agent, machineId, fields);
  await edit(agent, machineId, fields);

  expect(await historyOf(machineId)).toMatchObject([
    { kind: 'machine.added' },
    {
      kind: 'machine.edited',
      actor: { id: agent.id },
      changes: { installDate: { from: null, to: '2024-02-29' } },
      texts: { site: { value: 'Hall 2' } },
    },
  ]);
  expect(
    await refusalOf(edit(agent, machineId, { installDate: '2025-02-29' })),
  ).toBe('invalid');
});

test('a machine gets its customer once, who then reads its past but not the staff’s', async () => {
  const { admin, operator, other, customerId, modelId } = await openWorkshop();
  const { machineId } = await admin.run(addMachine, { serial: 'S-1', modelId });
  await claim(other.operator, 'S-1', modelId);
  await edit(admin, machineId, { customerId });

  const visible = (await historyOf(machineId)).filter(event =>
    maySee(operator, event),
  );
  expect(visible.map(({ kind }) => kind)).toEqual([
    'machine.added',
    'machine.edited',
  ]);
  for (const next of [other.customerId, null]) {
    expect(await refusalOf(edit(admin, machineId, { customerId: next }))).toBe(
      'ownerIsFixed',
    );
  }
});

test('entitlements count a customer’s machines of each model', async () => {
  const { admin, customerId, modelId, machineId } = await openWorkshop();
  const added = await Promise.all(
    ['A', 'B', 'C'].map(serial =>
      admin.run(addMachine, { serial, modelId, customerId }),
    ),
  );
  expect(await entitled(customerId, modelId)).toEqual({ none: 4 });

  const lathe = await admin.run(addMachineModel, { name: 'Lathe' });
  await edit(admin, machineId, { modelId: lathe.id });
  await edit(admin, machineId, { site: 'Hall 2' });
  expect(await entitled(customerId, modelId)).toEqual({ none: 3 });
  expect(await entitled(customerId, lathe.id)).toEqual({ none: 1 });

  await Promise.all(added.map(machine => admin.run(deleteMachine, machine)));
  expect(await entitled(customerId, modelId)).toBeNull();
});

test('deleting a machine with no history leaves nothing and frees its serial', async () => {
  const { admin, modelId, machineId } = await openWorkshop();

  expect(await admin.run(deleteMachine, { machineId })).toEqual({
    archived: false,
  });
  expect(await stateOf(machineId)).toBeNull();
  expect(await historyOf(machineId)).toEqual([]);
  expect(
    await refusalOf(admin.run(addMachine, { serial: 'SN-001', modelId })),
  ).toBeNull();
});

test('deleting a machine with a history archives it until it is restored', async () => {
  const { admin, customerId, modelId, machineId } = await openWorkshop();
  await edit(admin, machineId, { site: 'Hall 2' });

  expect(await admin.run(deleteMachine, { machineId })).toEqual({
    archived: true,
  });
  expect(await entitled(customerId, modelId)).toBeNull();
  expect(await refusalOf(edit(admin, machineId, { site: '' }))).toBe(
    'machineArchived',
  );
  expect(await refusalOf(admin.run(deleteMachine, { machineId }))).toBe(
    'machineArchived',
  );
  expect(
    await refusalOf(admin.run(addMachine, { serial: 'SN-001', modelId })),
  ).toBe('duplicateSerial');

  await admin.run(restoreMachine, { machineId });
  await admin.run(restoreMachine, { machineId });
  expect(await entitled(customerId, modelId)).toEqual({ none: 1 });
  expect(await eventKindsOf(machineId)).toEqual([
    'machine.added',
    'machine.edited',
    'machine.archived',
    'machine.restored',
  ]);
});

test.each([addMachineModel, addCustomer])(
  '$type gives one record per name, even at once',
  async operation => {
    const { agent } = await openWorkshop();
    const added = await Promise.all(
      ['Line  7', ' line 7', 'LINE 7', 'Line 8'].map(name =>
        agent.run(operation, { name }),
      ),
    );

    expect(new Set(added.map(({ id }) => id)).size).toBe(2);
    expect(await refusalOf(agent.run(operation, { name: ' ' }))).toBe(
      'invalid',
    );
  },
);
