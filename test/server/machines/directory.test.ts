import { beforeEach, describe, expect, test } from 'vitest';
import { createInvite } from '@models/accounts/AccountOperations';
import { importRuns } from '@models/imports/ImportRun';
import { customers } from '@models/machines/Customer';
import {
  deleteCustomer,
  deleteMachineModel,
  editCustomer,
  renameMachineModel,
} from '@models/machines/DirectoryOperations';
import {
  addCustomer,
  addMachine,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { runBeforeNextCommit } from '../../support/races';
import {
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';

let workshop: Workshop;
beforeEach(async () => {
  workshop = await openWorkshop();
});

describe.each([
  {
    kind: 'model',
    add: addMachineModel,
    edit: renameMachineModel,
    remove: deleteMachineModel,
  },
  {
    kind: 'customer',
    add: addCustomer,
    edit: editCustomer,
    remove: deleteCustomer,
  },
])('a $kind', ({ kind, add, edit, remove }) => {
  const findOrAdd = async (name: string) =>
    (await workshop.admin.run(add, { name })).id;
  const rename = (id: string, name: string) =>
    workshop.agent.run(edit, { id, name, erpRef: '' });
  const deleteRecord = (id: string) => workshop.admin.run(remove, { id });
  const addMachineWith = (id: string) =>
    workshop.admin.run(addMachine, {
      serial: 'SN-003',
      modelId: workshop.modelId,
      [`${kind}Id`]: id,
    });

  test('takes its new name and frees the old one', async () => {
    const id = await findOrAdd('Old');
    await rename(id, 'New');

    expect(await findOrAdd('NEW')).toBe(id);
    expect(await findOrAdd('Old')).not.toBe(id);
  });

  test("may change the case of its name, but not take another's", async () => {
    const [id] = [await findOrAdd('one'), await findOrAdd('Two')];

    expect(await refusalOf(rename(id, 'One'))).toBeNull();
    expect(await refusalOf(rename(id, 'two'))).toBe('nameTaken');
  });

  test('frees its name when it is deleted', async () => {
    const id = await findOrAdd('Unused');
    await deleteRecord(id);

    expect(await findOrAdd('Unused')).not.toBe(id);
  });

  test('is kept if a machine gets it during its deletion', async () => {
    const id = await findOrAdd('Unused');
    runBeforeNextCommit(() => addMachineWith(id));

    expect(await refusalOf(deleteRecord(id))).toBe(`${kind}InUse`);
  });

  test('is not given to a machine if it is deleted meanwhile', async () => {
    const id = await findOrAdd('Unused');
    runBeforeNextCommit(() => deleteRecord(id));

    expect(await refusalOf(addMachineWith(id))).toBe('notFound');
  });

  test('of another organisation is neither renamed nor deleted', async () => {
    const { id } = await (
      await openWorkshop()
    ).admin.run(add, { name: 'Unused' });

    expect(await refusalOf(rename(id, 'New'))).toBe('notFound');
    expect(await refusalOf(deleteRecord(id))).toBe('notFound');
  });
});

test('nothing is deleted while an import runs', async () => {
  const { server, admin, orgId } = workshop;
  const { id } = await admin.run(addMachineModel, { name: 'Unused' });
  await server.db.collection(importRuns.name).add({ orgId, state: 'running' });

  expect(await refusalOf(admin.run(deleteMachineModel, { id }))).toBe(
    'deletionDuringImport',
  );
});

test('a customer with only an open invitation is in use', async () => {
  const { admin } = workshop;
  const { id } = await admin.run(addCustomer, { name: 'East Plant' });
  await admin.run(createInvite, { role: 'customer', customerId: id });

  expect(await refusalOf(admin.run(deleteCustomer, { id }))).toBe(
    'customerInUse',
  );
});

test.each([
  [' 0042 ', '0042'],
  ['', null],
])('the ERP number %j is stored as %j', async (erpRef, expected) => {
  const { agent, customerId: id } = workshop;
  await agent.run(editCustomer, { id, name: 'North Plant', erpRef });

  expect((await stored(customers, id))?.erpRef).toBe(expected);
});
