import { STAFF_ROLES } from '@models/accounts/User';
import type { AlertSource } from '@models/alerts/Alert';
import { HOUR } from '@models/common/Time';
import { type TriageItem, triageItems } from '@models/triage/TriageItem';
import { triggerEscalation } from '@server/alerts/escalationPolicy';
import {
  idsWithRole,
  raiseAlert,
  raiseUrgentAlert,
  withdrawAlertsAbout,
} from '@server/alerts/raiseAlert';
import type { Context } from '@server/pipeline/context';
import { tryToSpend } from '@server/pipeline/rateLimit';

const ALERT_KINDS = [
  'triage.received',
  'triage.amber',
  'triage.breach',
  'triage.escalated',
] as const;
type TriageAlertKind = (typeof ALERT_KINDS)[number];

/** Per organisation and kind. Anyone can send mail, and a flood of it must not flood the alerts. */
export const MAX_TRIAGE_ALERTS_PER_HOUR = 60;

export const buildTriageEvent = (
  { caller, actorType, now }: Context,
  item: TriageItem,
  kind: TriageAlertKind,
): AlertSource => ({
  id: `${item.id}_${kind}`,
  orgId: item.orgId,
  customerId: null,
  audience: 'staff',
  machineId: '',
  kind,
  refId: item.id,
  actor: { type: actorType, id: caller.id },
  at: now,
  changes: {},
  facts: { responseDueAt: item.clock.dueAt },
});

/** Alerts all staff, and escalates a critical or at-risk item, as for an unassigned ticket. `item` must be current. */
export async function raiseTriageAlert(
  context: Context,
  item: TriageItem,
  kind: TriageAlertKind,
): Promise<void> {
  const [isWithinLimit, staffIds] = await Promise.all([
    tryToSpend(context, {
      key: `${item.orgId}_${kind}`,
      most: MAX_TRIAGE_ALERTS_PER_HOUR,
      perMs: HOUR,
    }),
    idsWithRole(context, STAFF_ROLES),
  ]);
  if (!isWithinLimit) {
    return;
  }
  const event = buildTriageEvent(context, item, kind);
  raiseAlert(context, event, staffIds);

  const isAtRisk = kind !== 'triage.received';
  if (isAtRisk || item.priority === 'critical') {
    const reason = isAtRisk ? 'atRisk' : 'critical';
    const step = await triggerEscalation(context, item, [reason], null);
    context.work.put(triageItems, { ...item, ...step.state });
    await raiseUrgentAlert(context, event, step.recipientIds);
  }
}

/** For an item that has left the queue. */
export const withdrawTriageAlerts = (
  context: Context,
  { id }: TriageItem,
): Promise<void> => withdrawAlertsAbout(context, id, ALERT_KINDS);
