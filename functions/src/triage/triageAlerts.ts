import { STAFF_ROLES } from '@models/accounts/User';
import { alerts } from '@models/alerts/Alert';
import { HOUR } from '@models/common/Time';
import type { TriageItem } from '@models/triage/TriageItem';
import { idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import type { Context } from '@server/pipeline/context';
import { tryToSpend } from '@server/pipeline/rateLimit';
import { alertsAbout } from '@server/tickets/ticketAlerts';

const ALERT_KINDS = [
  'triage.received',
  'triage.amber',
  'triage.breach',
] as const;

/** Per organisation and kind. Anyone can send mail, and a flood of it must not flood the alerts. */
export const MAX_TRIAGE_ALERTS_PER_HOUR = 60;

/** Alerts all staff, as for an unassigned ticket. */
export async function raiseTriageAlert(
  context: Context,
  item: TriageItem,
  kind: (typeof ALERT_KINDS)[number],
): Promise<void> {
  const { caller, actorType, now } = context;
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
  raiseAlert(
    context,
    {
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
    },
    staffIds,
  );
}

/** For an item that has left the queue. */
export async function withdrawTriageAlerts(
  { work }: Context,
  { id, orgId }: TriageItem,
): Promise<void> {
  const raised = await work.query(
    alertsAbout({ orgId, refId: id, kind: ALERT_KINDS }),
  );
  raised.forEach(alert => work.remove(alerts, alert.id));
}
