import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { DAY, HOUR } from '@models/common/Time';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { sensorNameSchema } from './Sensor';
import { limitTargetSchema, sensorLimitShape } from './SensorLimit';

export type TelemetryRefusal =
  | 'tooManySensors'
  | 'tooManyReadings'
  | 'batchTooLarge'
  | 'unitMismatch'
  | 'invalidHourMeter'
  | 'limitExists';

const machineSensor = z.object({
  machineId: idSchema,
  sensor: sensorNameSchema,
});

export const saveLimit = defineCommand({
  type: 'limit.save',
  roles: STAFF_ROLES,
  module: 'iot',
  payload: limitTargetSchema
    .extend({
      ...sensorLimitShape,
      /** Unless set, an existing limit for the same target and sensor refuses the command. */
      replaceExisting: z.boolean().default(false),
    })
    .refine(({ lower, upper }) => lower !== null || upper !== null, {
      path: ['lower'],
      message: 'thresholdRequired',
    })
    .refine(({ lower, upper }) => (lower ?? -Infinity) <= (upper ?? Infinity), {
      path: ['upper'],
      message: 'upperBelowLower',
    }),
  result: z.null(),
});

export const deleteLimit = defineCommand({
  type: 'limit.delete',
  roles: STAFF_ROLES,
  module: 'iot',
  payload: z.object({ targetId: idSchema, sensor: sensorNameSchema }),
  result: z.null(),
});

/** Takes a sensor off the panel and dismisses its active alarms. Its next reading adds it again. */
export const removeSensor = defineCommand({
  type: 'sensor.remove',
  roles: STAFF_ROLES,
  module: 'iot',
  payload: machineSensor,
  result: z.null(),
});

/** Returns the existing ticket where the alarm has one. */
export const createAlarmTicket = defineCommand({
  type: 'alarm.createTicket',
  roles: ROLES,
  module: 'iot',
  payload: z.object({
    machineId: idSchema,
    alarmId: idSchema,
    priority: z.enum(PRIORITIES),
  }),
  result: z.object({ ticketId: idSchema }),
});

export const CHART_SPANS = { hour: HOUR, day: DAY, week: 7 * DAY } as const;
export type ChartSpan = keyof typeof CHART_SPANS;

export const getSensorChart = defineRequest({
  type: 'sensor.chart',
  roles: ROLES,
  module: 'iot',
  perMinute: 120,
  payload: machineSensor.extend({
    spanMs: z.int().min(CHART_SPANS.hour).max(CHART_SPANS.week),
    /** Null ends the chart at the sensor's latest reading. */
    endAt: z.int().nonnegative().nullable(),
  }),
  result: z.object({
    from: z.int(),
    to: z.int(),
    /** Downsampled, and split wherever the sensor was stale. */
    segments: z.array(z.array(z.object({ at: z.int(), value: z.number() }))),
    lower: z.number().nullable(),
    upper: z.number().nullable(),
  }),
});
