import { memoize } from 'es-toolkit';
import type { MachineRow } from '@models/imports/ImportPreview';
import { customers } from '@models/machines/Customer';
import { machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { addMachine } from '@models/machines/MachineOperations';
import { nameKeyOf } from '@models/machines/Named';
import { addEffect } from '@server/effects/effect';
import {
  findOrAddCustomer,
  findOrAddModel,
} from '@server/machines/namedRecords';
import { registerMachine } from '@server/machines/registration';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import type { ImportTarget } from './importTarget';

/** Concurrent calls for one new name would each add a record. */
const memoizeByName = <Result>(
  findOrAdd: (name: string) => Result,
): ((name: string) => Result) => memoize(findOrAdd, { getCacheKey: nameKeyOf });

export const machineTarget: ImportTarget<MachineRow> = {
  // Up to five documents a row. With their index entries, a commit must stay below 10 MiB.
  batchSize: 300,

  getSortKey: ({ customer, model }) => nameKeyOf(`${customer ?? ''}/${model}`),

  async findStored({ work, caller }, { serial }) {
    const key = await work.get(
      uniqueKeys,
      uniqueKeyId(caller.orgId, machines, serial),
    );
    const machine = key && (await work.get(machines, key.recordId));
    if (!machine) {
      return null;
    }
    const { modelId, customerId, installDate, site } = machine;
    const [model, customer] = await Promise.all([
      work.get(machineModels, modelId),
      customerId ? work.get(customers, customerId) : null,
    ]);
    return {
      serial,
      model: model?.name ?? '',
      customer: customer?.name ?? null,
      installDate,
      site,
    };
  },

  async addRows(context, rows) {
    const machineIdsByModel: Record<string, string[]> = {};
    const getModel = memoizeByName(name => findOrAddModel(context, name));
    const getCustomer = memoizeByName(name => findOrAddCustomer(context, name));

    async function addRow(row: MachineRow): Promise<string> {
      const [model, customer] = await Promise.all([
        getModel(row.model),
        row.customer ? getCustomer(row.customer) : null,
      ]);
      const fields = addMachine.payload.parse({
        ...row,
        modelId: model.id,
        customerId: customer?.id,
      });
      const { machineId } = await registerMachine(context, fields, 'active');
      (machineIdsByModel[model.id] ??= []).push(machineId);
      return machineId;
    }

    const machineIds = await Promise.all(rows.map(addRow));
    if (machineIds.length > 0) {
      addEffect(context, { kind: 'modelPlans', machineIdsByModel });
    }
    return machineIds;
  },
};
