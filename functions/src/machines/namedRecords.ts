import { randomUUID } from 'node:crypto';
import type { Collection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { type Customer, customers } from '@models/machines/Customer';
import {
  deleteCustomer,
  deleteMachineModel,
  type DirectoryRefusal,
  editCustomer,
  renameMachineModel,
} from '@models/machines/DirectoryOperations';
import { machineModels } from '@models/machines/MachineModel';
import {
  addCustomer,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { customersByErpRef } from '@models/machines/MachineQueries';
import { type Named, nameKeyOf } from '@models/machines/Named';
import { queueCustomerWebhook } from '@server/erp/queueWebhook';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import {
  CUSTOMER_REFERENCES,
  isReferenced,
  MODEL_REFERENCES,
  type Reference,
  requireNoRunningImport,
} from './references';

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

export const findOrAddModel = (
  context: Context,
  name: string,
): Promise<{ id: string }> =>
  findOrAdd(context, machineModels, name, named => ({
    ...named,
    catalogueId: null,
  }));

export async function findOrAddCustomer(
  context: Context,
  name: string,
  erpRef: string | null = null,
): Promise<{ id: string }> {
  let isNew = false;
  const { id } = await findOrAdd(context, customers, name, named => {
    isNew = true;
    return { ...named, customerId: named.id, erpRef };
  });
  if (isNew) {
    await queueCustomerWebhook(context, id, 'created');
  }
  return { id };
}

/** Moves the unique key to `name`, and returns the renamed record for the caller to store. */
async function prepareRename<T extends Named>(
  context: Context,
  collection: Collection<T>,
  { id, name }: Pick<Named, 'id' | 'name'>,
): Promise<T> {
  const { work } = context;
  const { orgId } = context.caller;
  const nameKey = nameKeyOf(name);
  const keyId = uniqueKeyId(orgId, collection, nameKey);
  const [record, holder] = await Promise.all([
    loadInOrganization(context, collection, id),
    work.get(uniqueKeys, keyId),
  ]);
  if (record.nameKey !== nameKey) {
    if (holder) {
      throw new Refusal('nameTaken', { name });
    }
    work.remove(uniqueKeys, uniqueKeyId(orgId, collection, record.nameKey));
    work.put(uniqueKeys, { id: keyId, orgId, recordId: id });
  }
  return { ...record, name, nameKey };
}

export async function findCustomerByErpRef(
  { work, caller }: Context,
  erpRef: string,
): Promise<Customer | null> {
  const query = customersByErpRef({ orgId: caller.orgId, erpRef });
  return (await work.query(query))[0] ?? null;
}

/** Writes and announces nothing if neither field changes. */
export async function updateCustomer(
  context: Context,
  { id, name, erpRef }: Pick<Customer, 'id' | 'name' | 'erpRef'>,
): Promise<void> {
  const stored = await loadInOrganization(context, customers, id);
  if (stored.name === name && stored.erpRef === erpRef) {
    return;
  }
  const holder = erpRef && (await findCustomerByErpRef(context, erpRef));
  if (holder && holder.id !== id) {
    throw new Refusal('erpRefConflict', { name: holder.name, erpRef });
  }
  const renamed = await prepareRename(context, customers, { id, name });
  context.work.put(customers, { ...renamed, erpRef });
  await queueCustomerWebhook(context, id, 'updated');
}

async function deleteUnused(
  context: Context,
  collection: Collection<Named>,
  id: string,
  {
    references,
    refusal,
  }: { references: Reference[]; refusal: DirectoryRefusal },
): Promise<null> {
  const { orgId, nameKey } = await loadInOrganization(context, collection, id);
  await requireNoRunningImport(context);
  // Queried after the record was read: a reference that this misses has changed the record since.
  if (await isReferenced(context, references, id)) {
    throw new Refusal(refusal);
  }
  context.work.remove(collection, id);
  context.work.remove(uniqueKeys, uniqueKeyId(orgId, collection, nameKey));
  return null;
}

export const namedRecordHandlers = [
  handle(addMachineModel, {
    apply: (context, { name }) => findOrAddModel(context, name),
  }),
  handle(addCustomer, {
    apply: (context, { name }) => findOrAddCustomer(context, name),
  }),
  handle(renameMachineModel, {
    async apply(context, fields) {
      const model = await prepareRename(context, machineModels, fields);
      context.work.put(machineModels, model);
      return null;
    },
  }),
  handle(editCustomer, {
    async apply(context, fields) {
      await updateCustomer(context, {
        ...fields,
        erpRef: fields.erpRef || null,
      });
      return null;
    },
  }),
  handle(deleteMachineModel, {
    apply: (context, { id }) =>
      deleteUnused(context, machineModels, id, {
        references: MODEL_REFERENCES,
        refusal: 'modelInUse',
      }),
  }),
  handle(deleteCustomer, {
    apply: (context, { id }) =>
      deleteUnused(context, customers, id, {
        references: CUSTOMER_REFERENCES,
        refusal: 'customerInUse',
      }),
  }),
];
