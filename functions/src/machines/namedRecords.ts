import { randomUUID } from 'node:crypto';
import type { Collection } from '@models/common/Collection';
import { customers } from '@models/machines/Customer';
import { machineModels } from '@models/machines/MachineModel';
import {
  addCustomer,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { type Named, nameKeyOf } from '@models/machines/Named';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';

async function findOrAdd<T extends Named>(
  { work, caller: { orgId } }: Context,
  collection: Collection<T>,
  name: string,
  complete: (named: Named) => NoInfer<T>,
): Promise<{ id: string }> {
  const nameKey = nameKeyOf(name);
  const keyId = uniqueKeyId(orgId, collection, nameKey);
  const existing = await work.get(uniqueKeys, keyId);
  if (existing) {
    return { id: existing.recordId };
  }
  const id = randomUUID();
  work.put(uniqueKeys, { id: keyId, orgId, recordId: id });
  work.put(collection, complete({ id, orgId, name, nameKey }));
  return { id };
}

export const namedRecordHandlers = [
  handle(addMachineModel, {
    apply: (context, { name }) =>
      findOrAdd(context, machineModels, name, named => ({
        ...named,
        catalogueId: null,
      })),
  }),
  handle(addCustomer, {
    apply: (context, { name }) =>
      findOrAdd(context, customers, name, named => ({
        ...named,
        customerId: named.id,
        erpRef: null,
      })),
  }),
];
