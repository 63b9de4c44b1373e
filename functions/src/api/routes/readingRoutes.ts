import { z } from 'zod';
import { scopeOf } from '@models/accounts/Access';
import { type Machine, serialSchema } from '@models/machines/Machine';
import {
  ALARM_STATUSES,
  alarmsNewestFirst,
  LISTED_ALARM_STATUSES,
} from '@models/telemetry/Alarm';
import {
  type ResolvedPack,
  resolvePack,
  SenmlError,
  senmlPackSchema,
  type SenmlRecord,
} from '@models/telemetry/Senml';
import {
  DIRECTIONS,
  isStale,
  machineTelemetry,
  sensorNameSchema,
} from '@models/telemetry/Sensor';
import { createValidationError } from '@server/api/errors';
import {
  createPage,
  createPageSchema,
  decodeCursor,
  listRecords,
  pageQuerySchema,
} from '@server/api/paging';
import { defineRoute } from '@server/api/route';
import { instantInputSchema, instantSchema } from '@server/api/schemas';
import { requireModule } from '@server/machines/loadMachine';
import type { Context } from '@server/pipeline/context';
import { MAX_CHUNK_TIME } from '@server/telemetry/chunks';
import { ingestHandler } from '@server/telemetry/ingest';
import { limitToVisible, readSeries } from '@server/telemetry/readSeries';
import { loadMachineBySerial } from './serials';

const readingSchema = z
  .object({ at: instantSchema, value: z.number() })
  .meta({ id: 'Reading' });

const sensorSchema = z
  .object({
    name: z.string(),
    unit: z.string().nullable(),
    latest: readingSchema,
    stale: z.boolean(),
  })
  .meta({ id: 'Sensor' });

const alarmSchema = z
  .object({
    id: z.string(),
    machineId: z.string(),
    sensor: z.string(),
    unit: z.string().nullable(),
    direction: z.enum(DIRECTIONS),
    threshold: z.number(),
    status: z.enum(ALARM_STATUSES),
    triggeredAt: instantSchema,
    triggerValue: z.number(),
    lastBreach: readingSchema,
    recoveredAt: instantSchema.nullable(),
    ticketId: z.string().nullable(),
    workOrderId: z.string().nullable(),
  })
  .meta({ id: 'Alarm' });

const ingestResultSchema = z.object({
  stored: z.int(),
  duplicates: z.int().describe('Already stored with the same value.'),
  conflicts: z
    .int()
    .describe('Already stored with another value, which stays.'),
  ignored: z.int().describe('Records with only a string, data or a sum.'),
  alarmsRaised: z.int(),
});

const serialShape = { serial: serialSchema };

function resolveBody(pack: SenmlRecord[], now: number): ResolvedPack {
  try {
    return resolvePack(pack, now);
  } catch (error) {
    throw error instanceof SenmlError
      ? createValidationError([
          { path: `body.${error.recordIndex}`, message: error.message },
        ])
      : error;
  }
}

/** The machine with `serial`, if the key may read its telemetry. */
async function loadMonitoredMachine(
  context: Context,
  serial: string,
): Promise<Machine> {
  const machine = await loadMachineBySerial(context, serial);
  await requireModule(context, machine, 'iot');
  return machine;
}

export const readingRoutes = [
  defineRoute({
    operationId: 'ingestReadings',
    summary: "Store a SenML pack (RFC 8428) of one machine's readings",
    method: 'post',
    path: '/v1/readings',
    scope: 'readings.write',
    channel: 'iot',
    query: z.strictObject(serialShape),
    body: senmlPackSchema,
    mediaType: 'application/senml+json',
    result: ingestResultSchema,
    async handle({ context, query, body, execute }) {
      const { batches, ignoredCount } = resolveBody(body, context.now);
      const machine = await loadMachineBySerial(context, query.serial);
      const { id: machineId, orgId, modelId } = machine;
      const payload = { machineId, orgId, modelId, batches };
      const counts = await execute(ingestHandler, payload);
      return { ...counts, ignored: ignoredCount };
    },
  }),

  defineRoute({
    operationId: 'listReadings',
    summary: "List a sensor's readings, oldest first",
    method: 'get',
    path: '/v1/readings',
    scope: 'readings.read',
    query: pageQuerySchema.extend({
      ...serialShape,
      sensor: sensorNameSchema,
      from: instantInputSchema.optional().describe('Inclusive.'),
      to: instantInputSchema.optional().describe('Inclusive.'),
      limit: z.coerce.number().int().min(1).max(5000).default(1000),
    }),
    result: createPageSchema(readingSchema),
    async handle({ context, query }) {
      const { sensor, from = 0, to = MAX_CHUNK_TIME, limit, cursor } = query;
      const lastSentAt = decodeCursor(z.int(), cursor) ?? -1;
      const machine = await loadMonitoredMachine(context, query.serial);
      const range = { from: Math.max(from, lastSentAt + 1), to };
      const fetched = await readSeries(
        context,
        { machineId: machine.id, sensor },
        limitToVisible(context, machine, range),
        limit + 1,
      );
      return createPage(fetched, limit, ({ at }) => at);
    },
  }),

  defineRoute({
    operationId: 'listSensors',
    summary: "List a machine's sensors with their latest readings",
    method: 'get',
    path: '/v1/sensors',
    scope: 'readings.read',
    query: z.strictObject(serialShape),
    result: z.object({ items: z.array(sensorSchema) }),
    async handle({ context, query }) {
      const { id } = await loadMonitoredMachine(context, query.serial);
      const telemetry = await context.work.get(machineTelemetry, id);
      const items = (telemetry?.sensors ?? []).map(sensor => ({
        ...sensor,
        stale: isStale(sensor, context.now),
      }));
      return { items };
    },
  }),

  defineRoute({
    operationId: 'listAlarms',
    summary: "List a machine's alarms, newest first",
    method: 'get',
    path: '/v1/alarms',
    scope: 'readings.read',
    query: pageQuerySchema.extend(serialShape),
    result: createPageSchema(alarmSchema),
    async handle({ context, query }) {
      const alarmQuery = alarmsNewestFirst({
        ...scopeOf(context.caller),
        machineId: (await loadMonitoredMachine(context, query.serial)).id,
        status: LISTED_ALARM_STATUSES,
      });
      return listRecords(context, alarmQuery, query);
    },
  }),
];
