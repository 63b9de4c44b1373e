import { DAY, MINUTE } from '@models/common/Time';

export const ESCALATION_LEVELS = ['assignee', 'onCall', 'admins'] as const;
export type EscalationLevel = (typeof ESCALATION_LEVELS)[number];

export const ESCALATION_REASONS = [
  'callRequested',
  'critical',
  'atRisk',
] as const;
export type EscalationReason = (typeof ESCALATION_REASONS)[number];

export interface Escalation {
  /** Never empty. */
  reasons: EscalationReason[];
  /** The highest level that has been alerted. */
  level: EscalationLevel;
  /** Alerts repeated since the last level was reached. */
  reminderCount: number;
}

/** The fields of a record that can escalate. Both are null while nothing awaits acknowledgement. */
export interface EscalationState {
  escalation: Escalation | null;
  /** Also null after the last reminder. */
  escalationDueAt: number | null;
}

export const NO_ESCALATION: EscalationState = {
  escalation: null,
  escalationDueAt: null,
};

export const ESCALATION_TIMEOUT_MS = 10 * MINUTE;
export const FIRST_REMINDER_DELAY_MS = 30 * MINUTE;
/** With the backoff below, about a week. */
export const MAX_REMINDER_COUNT = 12;

/** Sets the due time of the next step, counted from `now` so that a late sweep skips no level. */
export function scheduleEscalation(
  escalation: Escalation,
  now: number,
): EscalationState {
  const { level, reminderCount } = escalation;
  const delay =
    level === 'admins'
      ? Math.min(FIRST_REMINDER_DELAY_MS * 2 ** reminderCount, DAY)
      : ESCALATION_TIMEOUT_MS;
  return {
    escalation,
    escalationDueAt: reminderCount < MAX_REMINDER_COUNT ? now + delay : null,
  };
}
