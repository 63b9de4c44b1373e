import { expect, test } from 'vitest';
import { machines } from '@models/machines/Machine';
import {
  addMachine,
  addMachineModel,
  claimMachine,
  decideClaim,
  restoreMachine,
} from '@models/machines/MachineOperations';
import { machineWithSerial } from '@models/machines/MachineQueries';
import {
  historyOf,
  openWorkshop,
  refusalOf,
  stored,
  storedAll,
} from '../../support/workshop';
import {
  alertKindsOf,
  claim,
  entitled,
  eventKindsOf,
  stateOf,
} from './support';

test('a claim entitles to nothing until staff confirm it, and each side is told', async () => {
  const { admin, agent, operator, customerId } = await openWorkshop();
  const { id: modelId } = await admin.run(addMachineModel, { name: 'Lathe' });

  const machineId = await claim(operator, ' l-1 ', modelId);
  expect(await stored(machines, machineId)).toMatchObject({
    serial: 'L-1',
    state: 'claimed',
    customerId,
  });
  expect(await entitled(customerId, modelId)).toBeNull();
  expect(await alertKindsOf(agent)).toEqual(['machine.claimed']);

  await agent.run(decideClaim, { machineId, confirmed: true });
  expect(await stateOf(machineId)).toBe('active');
  expect(await entitled(customerId, modelId)).toEqual({ none: 1 });
  expect(await eventKindsOf(machineId)).toEqual([
    'machine.claimed',
    'machine.confirmed',
  ]);
  expect(await alertKindsOf(operator)).toEqual(['machine.confirmed']);
});

test('a claim cannot set its own customer, state or plan', async () => {
  const { operator, other, customerId, modelId } = await openWorkshop();
  const payload = {
    serial: 'X-1',
    modelId,
    customerId: other.customerId,
    state: 'active',
    subscriptionId: 'gold',
  };
  const { machineId } = await operator.run(claimMachine, payload);

  expect(await stored(machines, machineId!)).toMatchObject({
    customerId,
    state: 'claimed',
    subscriptionId: null,
  });
});

test('a rejected claim frees the serial and never hides the real machine', async () => {
  const { admin, operator, other, orgId, customerId, modelId } =
    await openWorkshop();
  const machineId = await claim(operator, 'X-1', modelId);
  await admin.run(decideClaim, { machineId, confirmed: false });
  expect(await entitled(customerId, modelId)).toEqual({ none: 1 });
  expect(await alertKindsOf(operator)).toEqual(['machine.rejected']);

  const realId = await claim(other.operator, 'X-1', modelId);
  expect(await storedAll(machineWithSerial({ orgId }, 'X-1'))).toMatchObject([
    { id: realId },
  ]);
  expect(await refusalOf(admin.run(restoreMachine, { machineId }))).toBe(
    'duplicateSerial',
  );
});

test('a rejection can be taken back while the serial is free', async () => {
  const { admin, operator, other, customerId, modelId } = await openWorkshop();
  const machineId = await claim(operator, 'X-1', modelId);
  await admin.run(decideClaim, { machineId, confirmed: false });
  await admin.run(restoreMachine, { machineId });

  expect(await entitled(customerId, modelId)).toEqual({ none: 2 });
  expect(await claim(other.operator, 'X-1', modelId)).toBeNull();
});

test('claiming another customer’s serial changes nothing, gives no detail and tells only staff', async () => {
  const { admin, operator, other, customerId, modelId } = await openWorkshop();
  const before = await stored(machines, other.machineId);

  expect(
    await operator.run(claimMachine, { serial: 'sn-002', modelId }),
  ).toEqual({ machineId: null });
  expect(await stored(machines, other.machineId)).toEqual(before);
  expect((await historyOf(other.machineId)).at(-1)).toMatchObject({
    kind: 'machine.claimContested',
    audience: 'staff',
    facts: { claimantCustomerId: customerId },
  });
  expect(await alertKindsOf(admin)).toEqual(['machine.claimContested']);
  expect(await alertKindsOf(other.operator)).toEqual([]);
});

test('a machine in stock cannot be claimed, and one’s own is a duplicate', async () => {
  const { admin, operator, modelId } = await openWorkshop();
  await admin.run(addMachine, { serial: 'STOCK-1', modelId });

  expect(await claim(operator, 'STOCK-1', modelId)).toBeNull();
  expect(await refusalOf(claim(operator, 'SN-001', modelId))).toBe(
    'duplicateSerial',
  );
});

test('of two customers who claim one serial at once, one gets it', async () => {
  const { operator, other, modelId } = await openWorkshop();
  const ids = await Promise.all(
    [operator, other.operator].map(actor => claim(actor, 'X-1', modelId)),
  );

  const won = ids.filter(Boolean);
  expect(won).toHaveLength(1);
  expect(await eventKindsOf(won[0])).toEqual([
    'machine.claimed',
    'machine.claimContested',
  ]);
});

test('of a confirmation and a rejection at once, one holds', async () => {
  const { admin, agent, operator, modelId } = await openWorkshop();
  const machineId = await claim(operator, 'X-1', modelId);
  const [confirming, rejecting] = await Promise.all([
    refusalOf(admin.run(decideClaim, { machineId, confirmed: true })),
    refusalOf(agent.run(decideClaim, { machineId, confirmed: false })),
  ]);

  expect([confirming, rejecting].filter(Boolean)).toEqual(['claimDecided']);
  expect(await stateOf(machineId)).toBe(confirming ? 'rejected' : 'active');
});
