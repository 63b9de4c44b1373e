import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { Direction, Reading } from './Sensor';

/** One stretch of readings beyond a threshold. Its times are the sensor's. */
export interface Episode {
  triggeredAt: number;
  triggerValue: number;
  lastBreach: Reading;
  /** The recovery time in force when `lastBreach` arrived. */
  recoveryMinutes: number;
  /** The first reading within the limit at least `recoveryMinutes` after `lastBreach`. */
  recoveredAt: number | null;
}

/** `merged`: late readings joined it to another alarm. `dismissed`: its sensor was removed, or the machine changed customer. */
export const ALARM_STATUSES = [
  'active',
  'recovered',
  'merged',
  'dismissed',
] as const;
export type AlarmStatus = (typeof ALARM_STATUSES)[number];

export const LISTED_ALARM_STATUSES: readonly AlarmStatus[] = [
  'active',
  'recovered',
  'dismissed',
];

export interface Alarm extends Episode {
  id: string;
  orgId: string;
  customerId: string | null;
  machineId: string;
  sensor: string;
  unit: string | null;
  direction: Direction;
  threshold: number;
  status: AlarmStatus;
  /** Machine, sensor and direction. Null once readings can no longer change the alarm. */
  seriesKey: string | null;
  mergedInto: string | null;
  ticketId: string | null;
  /** Null where the maintenance module was off. */
  workOrderId: string | null;
  createdAt: number;
}

export const alarms = defineCollection<Alarm>('alarms', {
  unindexed: ['lastBreach'],
});

export const alarmsNewestFirst = defineQuery(alarms, {
  where: ['orgId', 'customerId', 'machineId', 'status', 'seriesKey'],
  orderBy: 'triggeredAt',
  direction: 'desc',
});

export const alarmsOfTicket = defineQuery(alarms, {
  where: ['orgId', 'customerId', 'machineId', 'ticketId'],
});
