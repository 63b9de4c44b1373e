import { randomUUID } from 'node:crypto';
import type { Collection, Stored } from '@models/common/Collection';
import type { InputOf } from '@models/common/Operation';
import { addMachine } from '@models/machines/MachineOperations';
import { submitOrder } from '@models/orders/OrderOperations';
import { addPart } from '@models/parts/PartOperations';
import { movementsNewestFirst } from '@models/parts/StockMovement';
import { assignPlan, savePlan } from '@models/plans/PlanOperations';
import { readPage } from '@server/pipeline/runQuery';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Actor } from '../../dev/sample/actors';
import { openWorkshop, type Workshop } from './workshop';

export const FILTER = {
  number: 'HF-2040',
  name: 'Return filter',
  price: '48.90',
  currency: 'EUR',
};

export const addTestPart = async (
  { admin }: Workshop,
  fields: Partial<InputOf<typeof addPart>> = {},
) => (await admin.run(addPart, { ...FILTER, ...fields })).partId;

/** A workshop with `onHand` of FILTER in stock. */
export async function openPartsWorkshop(
  onHand: number,
  server?: Workshop['server'],
) {
  const workshop = await openWorkshop(server);
  return { ...workshop, partId: await addTestPart(workshop, { onHand }) };
}

export type PartsWorkshop = Awaited<ReturnType<typeof openPartsWorkshop>>;

/** At FILTER's price. */
export const createLine = (partId: string, quantity: number) => ({
  partId,
  quantity,
  price: FILTER.price,
  currency: FILTER.currency,
});

export const createSubmission = (
  { machineId, partId }: PartsWorkshop,
  quantity: number,
) => ({
  cartId: randomUUID(),
  machineId,
  lines: [createLine(partId, quantity)],
  deliverySite: 'Goods inwards, gate 2',
});

/** Orders FILTER for SN-001, by default as its operator. Returns the order's id. */
export async function placeOrder(
  workshop: PartsWorkshop,
  quantity: number,
  {
    actor = workshop.operator,
    ...fields
  }: Partial<InputOf<typeof submitOrder>> & { actor?: Actor } = {},
) {
  const submission = { ...createSubmission(workshop, quantity), ...fields };
  return (await actor.run(submitOrder, submission)).orderId;
}

/** Reads the workshop's own database, which may be an isolated one. */
export const loadRecord = <T extends Stored>(
  { server }: Workshop,
  collection: Collection<T>,
  id: string,
) => new UnitOfWork(server.db).get(collection, id);

/** Oldest first. */
export const listMovements = ({ server, partId }: PartsWorkshop) =>
  readPage(server.db, {
    ...movementsNewestFirst({ partId }),
    direction: 'asc',
    pageSize: 1000,
  });

/** Puts the machines on a new plan that covers the parts module, at 249.00 EUR a month. */
export async function assignTestPlan(
  { admin }: Workshop,
  machineIds: string[],
) {
  const { planId } = await admin.run(savePlan, {
    name: 'Premium care',
    coveredModules: ['parts'],
    ownPolicy: false,
    monthlyFee: '249',
    currency: 'EUR',
  });
  for (const machineId of machineIds) {
    await admin.run(assignPlan, { planId, machineId });
  }
  return planId;
}

/** More machines for the operator. Sequential, because each one writes the same entitlement. */
export async function addTestMachines(
  { admin, modelId, customerId }: Workshop,
  count: number,
) {
  const added: { machineId: string }[] = [];
  for (let index = 0; index < count; index++) {
    added.push(
      await admin.run(addMachine, {
        serial: `M-${index}`,
        modelId,
        customerId,
      }),
    );
  }
  return added;
}
