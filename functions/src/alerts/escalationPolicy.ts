import { difference, union } from 'es-toolkit';
import { profiles } from '@models/accounts/User';
import {
  ESCALATION_LEVELS,
  type EscalationLevel,
  type EscalationReason,
  type EscalationState,
  scheduleEscalation,
} from '@models/alerts/Escalation';
import { loadOnCallAgentIds } from '@server/onCall/onCallStatus';
import type { Context } from '@server/pipeline/context';
import { isActiveStaff } from '@server/tickets/ticketAlerts';
import { idsWithRole } from './raiseAlert';

/** The system actor of escalation events. */
export const ESCALATION_RULE = 'escalation';

export interface EscalationStep {
  state: EscalationState;
  recipientIds: string[];
}

/** Each user appears only at their lowest level, so no level waits for the same person twice. */
type Responders = Record<EscalationLevel, string[]>;

async function loadResponders(
  context: Context,
  assigneeId: string | null,
): Promise<Responders> {
  const [profile, onCallIds, adminIds] = await Promise.all([
    assigneeId ? context.work.get(profiles, assigneeId) : null,
    loadOnCallAgentIds(context),
    idsWithRole(context, ['admin']),
  ]);
  const assignee =
    profile && isActiveStaff(profile, context.caller.orgId) ? [profile.id] : [];
  return {
    assignee,
    onCall: difference(onCallIds, assignee),
    admins: difference(adminIds, [...assignee, ...onCallIds]),
  };
}

const findStaffedLevel = (
  responders: Responders,
  startIndex: number,
): EscalationLevel | undefined =>
  ESCALATION_LEVELS.slice(startIndex).find(
    level => responders[level].length > 0,
  );

const listRespondersUpTo = (
  responders: Responders,
  level: EscalationLevel,
): string[] =>
  ESCALATION_LEVELS.slice(0, ESCALATION_LEVELS.indexOf(level) + 1).flatMap(
    each => responders[each],
  );

/**
 * Starts an escalation at the first level that has a responder. If `current` is already active, it
 * keeps its level, its next step is never postponed, and all levels reached so far are alerted.
 */
export async function triggerEscalation(
  context: Context,
  current: EscalationState,
  reasons: EscalationReason[],
  assigneeId: string | null,
): Promise<EscalationStep> {
  const responders = await loadResponders(context, assigneeId);
  const currentLevel = current.escalation?.level ?? 'assignee';
  const hasResponder = listRespondersUpTo(responders, currentLevel).length > 0;
  const level = hasResponder
    ? currentLevel
    : findStaffedLevel(responders, 0) ?? 'admins';
  const { escalation, escalationDueAt } = scheduleEscalation(
    {
      reasons: union(current.escalation?.reasons ?? [], reasons),
      level,
      reminderCount: 0,
    },
    context.now,
  );
  const dueTimes = [escalationDueAt, current.escalationDueAt].filter(
    dueAt => typeof dueAt === 'number',
  );
  return {
    state: { escalation, escalationDueAt: Math.min(...dueTimes) },
    recipientIds: listRespondersUpTo(responders, level),
  };
}

/**
 * Moves to the next level that has a responder; past the last level, reminds all levels.
 * Null if no step is due, as when a concurrent sweep has taken it.
 */
export async function advanceDueEscalation(
  context: Context,
  { escalation, escalationDueAt }: EscalationState,
  assigneeId: string | null,
): Promise<EscalationStep | null> {
  if (!escalation || !escalationDueAt || escalationDueAt > context.now) {
    return null;
  }
  const responders = await loadResponders(context, assigneeId);
  const nextIndex = ESCALATION_LEVELS.indexOf(escalation.level) + 1;
  const level = findStaffedLevel(responders, nextIndex);
  if (level) {
    return {
      state: scheduleEscalation({ ...escalation, level }, context.now),
      recipientIds: responders[level],
    };
  }
  const reminderCount = escalation.reminderCount + 1;
  return {
    state: scheduleEscalation(
      { ...escalation, level: 'admins', reminderCount },
      context.now,
    ),
    recipientIds: listRespondersUpTo(responders, 'admins'),
  };
}
