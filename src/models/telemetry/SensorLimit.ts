import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { idSchema } from '@models/common/Fields';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@models/common/Language';
import { defineQuery } from '@models/common/Query';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { checklistSchema } from '@models/workOrders/Checklist';
import { type Direction, sensorNameSchema } from './Sensor';

export const MAX_RECOVERY_MINUTES = 24 * 60;

export const limitTargetSchema = z.object({
  targetType: z.enum(['model', 'machine']),
  targetId: idSchema,
});
export type LimitTarget = z.output<typeof limitTargetSchema>;

export const sensorLimitShape = {
  sensor: sensorNameSchema,
  lower: z.number().nullable().default(null),
  upper: z.number().nullable().default(null),
  /** How long after its last breach a reading within the limit ends an alarm. */
  recoveryMinutes: z.int().min(0).max(MAX_RECOVERY_MINUTES),
  /** Null where an alarm opens no ticket by itself. */
  ticketPriority: z.enum(PRIORITIES).nullable().default(null),
  /** Copied to the work order of each alarm. */
  checklist: checklistSchema.default([]),
  /** The language of the titles of its tickets and work orders. */
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
};
export type SensorLimit = z.output<z.ZodObject<typeof sensorLimitShape>>;

/** The limits of one model or one machine. Its id is that record's. */
export interface LimitSet {
  id: string;
  orgId: string;
  targetType: LimitTarget['targetType'];
  /** Sorted by sensor. */
  limits: SensorLimit[];
}

export const limitSets = defineCollection<LimitSet>('limitSets', {
  unindexed: ['limits'],
});

export const limitSetsInOrganization = defineQuery(limitSets, {
  where: ['orgId'],
});

export interface AppliedLimit extends SensorLimit, LimitTarget {}

/** The limit for `sensor` in the first of `sets` that has one. */
export function findLimit(
  sets: readonly LimitSet[],
  sensor: string,
): AppliedLimit | null {
  for (const { id: targetId, targetType, limits } of sets) {
    const limit = limits.find(candidate => candidate.sensor === sensor);
    if (limit) {
      return { ...limit, targetId, targetType };
    }
  }
  return null;
}

export const getThreshold = (
  { lower, upper }: Pick<SensorLimit, 'lower' | 'upper'>,
  direction: Direction,
): number | null => (direction === 'below' ? lower : upper);

/** A value equal to the threshold is within the limit. */
export const isBreach = (
  value: number,
  direction: Direction,
  threshold: number | null,
): boolean =>
  threshold !== null &&
  (direction === 'below' ? value < threshold : value > threshold);
