import { Refusal } from '@models/common/Refusal';
import {
  HOLDING_SERIAL,
  type Machine,
  machines,
} from '@models/machines/Machine';
import {
  entitlementId,
  entitlements,
  NO_PLAN,
} from '@models/plans/Entitlement';
import { haveSameStableFields } from '@models/prefetch/Prefetch';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { invalidateBundle } from '@server/prefetch/bundles';

const serialKeyOf = (machine: Machine | null): string | null =>
  machine && HOLDING_SERIAL.includes(machine.state)
    ? uniqueKeyId(machine.orgId, machines, machine.serial)
    : null;

async function moveSerial(
  work: UnitOfWork,
  before: Machine | null,
  after: Machine | null,
): Promise<void> {
  const [released, taken] = [serialKeyOf(before), serialKeyOf(after)];
  if (released === taken) {
    return;
  }
  if (after && taken) {
    if (await work.get(uniqueKeys, taken)) {
      throw new Refusal('duplicateSerial', { serial: after.serial });
    }
    work.put(uniqueKeys, { id: taken, orgId: after.orgId, recordId: after.id });
  }
  if (released) {
    work.remove(uniqueKeys, released);
  }
}

async function countEntitled(
  work: UnitOfWork,
  machine: Machine | null,
  step: 1 | -1,
): Promise<void> {
  if (machine?.state !== 'active' || !machine.customerId) {
    return;
  }
  const { orgId, customerId, modelId, subscriptionId } = machine;
  const id = entitlementId(customerId, modelId);
  await work.get(entitlements, id);

  const plan = subscriptionId ?? NO_PLAN;
  const { [plan]: count = 0, ...others } =
    work.current(entitlements, id)?.machinesByPlan ?? {};
  const machinesByPlan =
    count + step > 0 ? { ...others, [plan]: count + step } : others;
  if (Object.keys(machinesByPlan).length > 0) {
    work.put(entitlements, { id, orgId, customerId, modelId, machinesByPlan });
  } else {
    work.remove(entitlements, id);
  }
}

function invalidateCustomerBundle(
  work: UnitOfWork,
  machine: Machine | null,
): void {
  if (machine?.customerId) {
    invalidateBundle(work, machine);
  }
}

/** The one way to add, change or remove a machine: its serial, entitlement and prefetch bundle follow. */
export async function saveMachine(
  work: UnitOfWork,
  before: Machine | null,
  after: Machine | null,
): Promise<void> {
  await Promise.all([
    moveSerial(work, before, after),
    countEntitled(work, after, 1),
    countEntitled(work, before, -1),
  ]);
  if (!haveSameStableFields(before, after)) {
    invalidateCustomerBundle(work, before);
    invalidateCustomerBundle(work, after);
  }
  if (after) {
    work.put(machines, after);
  } else if (before) {
    work.remove(machines, before.id);
  }
}
