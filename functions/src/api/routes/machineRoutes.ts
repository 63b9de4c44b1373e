import { z } from 'zod';
import { scopeOf } from '@models/accounts/Access';
import { idSchema } from '@models/common/Fields';
import {
  HOLDING_SERIAL,
  machines,
  serialSchema,
} from '@models/machines/Machine';
import {
  addMachine,
  editMachine,
  machineFieldsSchema,
} from '@models/machines/MachineOperations';
import {
  machinesBySerial,
  modelsByName,
} from '@models/machines/MachineQueries';
import {
  createPageSchema,
  listRecords,
  pageQuerySchema,
} from '@server/api/paging';
import { defineRoute, getHandler } from '@server/api/route';
import { instantSchema } from '@server/api/schemas';
import { loadVisible } from '@server/pipeline/context';

const machineSchema = z
  .object({
    id: z.string(),
    serial: z.string(),
    modelId: z.string(),
    customerId: z.string().nullable(),
    installDate: z.iso.date().nullable(),
    site: z.string(),
    operatingHours: z.int(),
    state: z.enum(['claimed', 'active', 'archived', 'rejected']),
    createdAt: instantSchema,
  })
  .meta({ id: 'Machine' });

const namedRecordSchema = z
  .object({ id: z.string(), name: z.string() })
  .meta({ id: 'NamedRecord' });

const machineParams = z.object({ machineId: idSchema });
const machineBody = z
  .strictObject(machineFieldsSchema.shape)
  .meta({ id: 'MachineInput' });

export const machineRoutes = [
  defineRoute({
    operationId: 'listMachines',
    summary: 'List machines by serial, or look one serial up',
    method: 'get',
    path: '/v1/machines',
    scope: 'machines.read',
    query: pageQuerySchema.extend({ serial: serialSchema.optional() }),
    result: createPageSchema(machineSchema),
    handle: ({ context, query }) =>
      listRecords(
        context,
        machinesBySerial(
          { ...scopeOf(context.caller), state: HOLDING_SERIAL },
          { from: query.serial, to: query.serial },
        ),
        query,
      ),
  }),

  defineRoute({
    operationId: 'createMachine',
    summary: 'Add a machine',
    method: 'post',
    path: '/v1/machines',
    scope: 'machines.write',
    body: machineBody,
    status: 201,
    result: machineSchema,
    async handle({ context, body, execute }) {
      const { machineId } = await execute(getHandler(addMachine), body);
      return loadVisible(context, machines, machineId);
    },
  }),

  defineRoute({
    operationId: 'getMachine',
    summary: 'Get a machine',
    method: 'get',
    path: '/v1/machines/:machineId',
    scope: 'machines.read',
    params: machineParams,
    result: machineSchema,
    handle: ({ context, params }) =>
      loadVisible(context, machines, params.machineId),
  }),

  defineRoute({
    operationId: 'replaceMachine',
    summary: "Replace a machine's details",
    method: 'put',
    path: '/v1/machines/:machineId',
    scope: 'machines.write',
    params: machineParams,
    body: machineBody,
    result: machineSchema,
    async handle({ context, params, body, execute }) {
      await execute(getHandler(editMachine), { ...body, ...params });
      return loadVisible(context, machines, params.machineId);
    },
  }),

  defineRoute({
    operationId: 'listModels',
    summary: 'List machine models by name',
    method: 'get',
    path: '/v1/models',
    scope: 'machines.read',
    query: pageQuerySchema,
    result: createPageSchema(namedRecordSchema),
    handle: ({ context, query }) =>
      listRecords(context, modelsByName(scopeOf(context.caller)), query),
  }),
];
