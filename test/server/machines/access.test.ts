import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { scopeOf } from '@models/accounts/Access';
import type { Operation } from '@models/common/Operation';
import {
  addCustomer,
  addMachine,
  addMachineModel,
  claimMachine,
  decideClaim,
  deleteMachine,
  editMachine,
  restoreMachine,
} from '@models/machines/MachineOperations';
import {
  machinesBySerial,
  machineWithSerial,
} from '@models/machines/MachineQueries';
import { connectDevice } from '../../support/headlessApp';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';
import { claim, edit } from './support';

let ours: Workshop;
let theirs: Workshop;

beforeAll(async () => {
  [ours, theirs] = await Promise.all([openWorkshop(), openWorkshop()]);
});

const anyPayload = () => ({
  machineId: ours.machineId,
  modelId: ours.modelId,
  serial: 'X-1',
  name: 'Lathe',
  confirmed: true,
});

const REFUSED: Record<'operator' | 'agent' | 'admin', Operation[]> = {
  operator: [
    addMachine,
    decideClaim,
    editMachine,
    deleteMachine,
    restoreMachine,
    addMachineModel,
    addCustomer,
  ],
  agent: [addMachine, claimMachine, deleteMachine, restoreMachine],
  admin: [claimMachine],
};

for (const who of ['operator', 'agent', 'admin'] as const) {
  test.each(REFUSED[who])(`an ${who} may not run $type`, async operation => {
    expect(await refusalOf(ours[who].run(operation, anyPayload()))).toBe(
      'forbidden',
    );
  });
}

test.each<Operation>([decideClaim, editMachine, deleteMachine, restoreMachine])(
  '$type does not find another organisation’s machine',
  async operation => {
    expect(await refusalOf(theirs.admin.run(operation, anyPayload()))).toBe(
      'notFound',
    );
  },
);

test('a machine cannot name another organisation’s model or customer', async () => {
  const { admin, operator, modelId, machineId } = ours;
  const attempts = [
    admin.run(addMachine, { serial: 'X-1', modelId: theirs.modelId }),
    admin.run(addMachine, {
      serial: 'X-2',
      modelId,
      customerId: theirs.customerId,
    }),
    edit(admin, machineId, { modelId: theirs.modelId }),
    // The same for a free and a taken serial, so that a bad model is no quiet way to tell them apart.
    claim(operator, 'X-3', theirs.modelId),
    claim(operator, 'SN-002', theirs.modelId),
  ];
  expect(await Promise.all(attempts.map(refusalOf))).toEqual(
    attempts.map(() => 'notFound'),
  );
});

test('acceptance 11: under the rules, a customer finds only their own machines', async () => {
  const { admin, operator, orgId, modelId } = ours;
  await admin.run(addMachine, { serial: 'STOCK-1', modelId });
  const { database, disconnect } = await connectDevice(operator);
  onTestFinished(disconnect);
  const scope = scopeOf(operator);
  const found = (serial: string) =>
    database.count(machineWithSerial(scope, serial));

  expect(await database.count(machinesBySerial(scope))).toBe(1);
  expect(await Promise.all(['SN-001', 'SN-002', 'STOCK-1'].map(found))).toEqual(
    [1, 0, 0],
  );
  await expect(
    database.count(machineWithSerial({ orgId }, 'SN-002')),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
