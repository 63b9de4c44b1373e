import { countBy } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { HOUR } from '@models/common/Time';
import { eventId, historyEvents } from '@models/history/HistoryEvent';
import { addCustomer, editMachine } from '@models/machines/MachineOperations';
import {
  RESTAMP_BATCH_SIZE,
  restampRecords,
} from '@server/machines/transfer/restamp';
import { openServer } from '@server/openServer';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { runSweep } from '@server/sweep/runSweep';
import { appendEvents } from '../../support/history';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { getServerAt, listRecords } from '../../support/serviceMailbox';
import { sendTransfer } from '../../support/transfer';
import { openWorkshop, type Workshop } from '../../support/workshop';
import { verifyAs } from '../history/support';

let workshop: Workshop;
beforeEach(async () => {
  workshop = await openWorkshop(openServer({ db: isolatedDatabase() }));
});

const addWorkOrderEvents = (count: number) =>
  appendEvents(
    workshop,
    Array(count).fill({ kind: 'workOrder.created', refId: 'work-order-1' }),
  );

async function countEventsByCustomer() {
  const events = await listRecords(workshop, historyEvents);
  return countBy(
    events.filter(({ topic }) => topic === 'workOrder'),
    ({ customerId }) => String(customerId),
  );
}

const restampFrom = (fromCustomerId: string) =>
  restampRecords(workshop.server, {
    kind: 'restamp',
    machineId: workshop.machineId,
    fromCustomerId,
  });

test('the sweep finishes a restamp that failed after its first batch', async () => {
  const { server, machineId, customerId, other } = workshop;
  await addWorkOrderEvents(RESTAMP_BATCH_SIZE + 10);
  await sendTransfer(workshop);
  const failure = vi
    .spyOn(UnitOfWork.prototype, 'guard')
    .mockReturnValueOnce()
    .mockImplementation(() => {
      throw new Error('Worker killed');
    });
  await runSweep(server);
  failure.mockRestore();
  expect(await countEventsByCustomer()).toEqual({
    [other.customerId]: RESTAMP_BATCH_SIZE,
    [customerId]: 10,
  });

  await runSweep(getServerAt(workshop, Date.now() + HOUR));

  expect(await countEventsByCustomer()).toEqual({
    [other.customerId]: RESTAMP_BATCH_SIZE + 10,
  });
  expect(await verifyAs(other.operator, machineId)).toMatchObject({
    valid: true,
  });
});

test('restamps of two resales that run in reverse order end at the last buyer', async () => {
  const { admin, customerId, other } = workshop;
  const { id: lastBuyerId } = await admin.run(addCustomer, {
    name: 'East Plant',
  });
  await addWorkOrderEvents(3);
  await sendTransfer(workshop);
  await sendTransfer(workshop, {
    fromCustomerId: other.customerId,
    toCustomerId: lastBuyerId,
  });
  await restampFrom(other.customerId);
  await restampFrom(customerId);

  expect(await countEventsByCustomer()).toEqual({ [lastBuyerId]: 3 });
});

test('records follow a machine that is taken back and then given a customer', async () => {
  const { server, agent, machineId, modelId, other } = workshop;
  await addWorkOrderEvents(3);
  await sendTransfer(workshop, { reason: 'takeBack' });
  await runSweep(server);
  await agent.run(editMachine, {
    machineId,
    serial: 'SN-001',
    modelId,
    customerId: other.customerId,
  });
  await runSweep(server);

  expect(await countEventsByCustomer()).toEqual({ [other.customerId]: 3 });
  const added = await new UnitOfWork(server.db).get(
    historyEvents,
    eventId(machineId, 1),
  );
  expect(added?.customerId).toBe(workshop.customerId);
});
