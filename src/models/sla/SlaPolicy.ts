import { z } from 'zod';
import {
  type BusinessCalendar,
  businessCalendarSchema,
  weeklyOpenings,
} from './BusinessCalendar';
import { MINUTE_MS, totalLength, WEEK_MS } from './Interval';

/** Least urgent first. */
export const PRIORITIES = ['low', 'normal', 'high', 'critical'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const MAX_TARGET_MINUTES = 365 * 24 * 60;
const MAX_WEEKS_TO_DUE = 520;

/** The most minutes that can be used up within ten years of this calendar. */
export function reachableMinutes(calendar: BusinessCalendar | null): number {
  const weekMs = calendar
    ? totalLength(weeklyOpenings(calendar.week))
    : WEEK_MS;
  return (weekMs / MINUTE_MS) * MAX_WEEKS_TO_DUE;
}

const minutesSchema = z
  .int('wholeMinutes')
  .min(1, 'targetTooShort')
  .max(MAX_TARGET_MINUTES, 'targetTooLong');

const slaTargetsSchema = z.object({
  responseMinutes: minutesSchema,
  nextReplyMinutes: minutesSchema.nullable(),
  resolveMinutes: minutesSchema,
});

export type SlaTargets = z.infer<typeof slaTargetsSchema>;

export const slaRulesSchema = z
  .object({
    targets: z.record(z.enum(PRIORITIES), slaTargetsSchema),
    /** Null runs the clocks 24x7. */
    calendar: businessCalendarSchema.nullable(),
  })
  .superRefine(({ targets, calendar }, context) => {
    if (context.issues.length > 0) {
      return;
    }
    const reach = reachableMinutes(calendar);
    for (const priority of PRIORITIES) {
      for (const [field, minutes] of Object.entries(targets[priority])) {
        if (minutes !== null && minutes > reach) {
          context.addIssue({
            code: 'custom',
            message: 'targetOutOfReach',
            path: ['targets', priority, field],
          });
        }
      }
    }
  });

export type SlaRules = z.infer<typeof slaRulesSchema>;

/** The rules as frozen onto a ticket, with where they came from. */
export interface SlaTerms extends SlaRules {
  policyId: string;
  planId: string | null;
  planName: string | null;
}

export const DEFAULT_SLA_RULES: SlaRules = {
  targets: {
    low: { responseMinutes: 480, nextReplyMinutes: null, resolveMinutes: 7200 },
    normal: {
      responseMinutes: 240,
      nextReplyMinutes: null,
      resolveMinutes: 2880,
    },
    high: { responseMinutes: 60, nextReplyMinutes: null, resolveMinutes: 480 },
    critical: {
      responseMinutes: 15,
      nextReplyMinutes: null,
      resolveMinutes: 240,
    },
  },
  calendar: null,
};
