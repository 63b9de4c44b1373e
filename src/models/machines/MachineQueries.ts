import { defineQuery } from '@models/common/Query';
import { customers } from './Customer';
import { machines } from './Machine';
import { machineModels } from './MachineModel';

export const machinesBySerial = defineQuery(machines, {
  where: ['orgId', 'customerId', 'state', 'modelId', 'subscriptionId'],
  orderBy: 'serial',
});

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
