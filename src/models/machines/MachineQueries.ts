import type { Scoped } from '@models/accounts/Access';
import { defineQuery, type Query } from '@models/common/Query';
import { customers } from './Customer';
import { HOLDING_SERIAL, type Machine, machines } from './Machine';
import { machineModels } from './MachineModel';

export const machinesBySerial = defineQuery(machines, {
  where: ['orgId', 'customerId', 'state', 'modelId', 'subscriptionId'],
  orderBy: 'serial',
});

export const machinesByFormerCustomer = defineQuery(machines, {
  where: [],
  contains: 'formerCustomerIds',
});

/** Leaves out rejected claims, which keep the text of a serial that may be another machine's by now. */
export const machineWithSerial = (
  scope: Scoped,
  serial: string,
): Query<Machine> =>
  machinesBySerial(
    { ...scope, state: HOLDING_SERIAL },
    { from: serial, to: serial },
  );

export const modelsByName = defineQuery(machineModels, {
  where: ['orgId'],
  orderBy: 'nameKey',
  pageSize: 50,
});

export const customersByName = defineQuery(customers, {
  where: ['orgId', 'customerId'],
  orderBy: 'nameKey',
  pageSize: 50,
});

export const customersByErpRef = defineQuery(customers, {
  where: ['orgId', 'erpRef'],
  pageSize: 1,
});
