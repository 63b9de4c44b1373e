import type { InputOf } from '@models/common/Operation';
import { MINUTE, SECOND } from '@models/common/Time';
import {
  type AlarmStatus,
  alarmsNewestFirst,
  LISTED_ALARM_STATUSES,
} from '@models/telemetry/Alarm';
import type { SenmlRecord } from '@models/telemetry/Senml';
import type { Reading } from '@models/telemetry/Sensor';
import { saveLimit } from '@models/telemetry/TelemetryOperations';
import { type WorkOrder, workOrders } from '@models/workOrders/WorkOrder';
import { type ApiClient, openApiWorkshop } from './api';
import { storedAll, type Workshop } from './workshop';

export const SERIES_START = Date.UTC(2026, 0, 5);

export const toInstant = (minute: number) => SERIES_START + minute * MINUTE;

/** Readings from values by minute after SERIES_START. */
export const createReadings = (valueByMinute: Record<number, number>) =>
  Object.entries(valueByMinute).map(([minute, value]) => ({
    at: toInstant(Number(minute)),
    value,
  }));

export const createPack = (
  readings: readonly Reading[],
  firstRecord: SenmlRecord = { bn: 'temperature', bu: 'Cel' },
): SenmlRecord[] =>
  readings.map(({ at, value }, index) => ({
    ...(index === 0 && firstRecord),
    t: at / SECOND,
    v: value,
  }));

export const sendPack = (
  api: ApiClient,
  pack: SenmlRecord[],
  serial = 'SN-001',
) => api.post(`/readings?serial=${encodeURIComponent(serial)}`, pack);

/** Sends temperatures of SN-001 by minute after SERIES_START. */
export const sendValues = (
  api: ApiClient,
  valueByMinute: Record<number, number>,
) => sendPack(api, createPack(createReadings(valueByMinute)));

type LimitFields = Partial<InputOf<typeof saveLimit>>;

/** By default the model's temperature must not fall below 50, with 60 minutes' recovery. */
export const setLimit = ({ admin, modelId }: Workshop, fields?: LimitFields) =>
  admin.run(saveLimit, {
    targetType: 'model',
    targetId: modelId,
    sensor: 'temperature',
    lower: 50,
    recoveryMinutes: 60,
    replaceExisting: true,
    ...fields,
  });

export async function openMonitoredWorkshop(limitFields?: LimitFields) {
  const workshop = await openApiWorkshop();
  await setLimit(workshop, limitFields);
  return workshop;
}

/** Oldest first. */
export const listAlarms = async (
  machineId: string,
  status: readonly AlarmStatus[] = LISTED_ALARM_STATUSES,
) => (await storedAll(alarmsNewestFirst({ machineId, status }))).reverse();

/** Oldest first. */
export const listWorkOrders = (machineId: string) =>
  storedAll<WorkOrder>({
    collection: workOrders.name,
    filters: [['machineId', '==', machineId]],
    orderBy: 'number',
    direction: 'asc',
    pageSize: 100,
  });
