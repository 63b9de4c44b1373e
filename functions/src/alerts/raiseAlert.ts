import { pick, uniq, without } from 'es-toolkit';
import type { Role } from '@models/accounts/User';
import {
  type Alert,
  ALERT_EVENT_FIELDS,
  alerts,
  alertsAbout,
  type AlertSource,
} from '@models/alerts/Alert';
import { DAY, MINUTE } from '@models/common/Time';
import { loadStaffRoster } from '@server/accounts/staffRoster';
import type { Context } from '@server/pipeline/context';
import { enqueueAlertMessages } from './alertDelivery';

/** How long a routine alert may be read in the app before it is mailed. */
export const ROUTINE_DELIVERY_DELAY_MS = 2 * MINUTE;

const ALERT_RETENTION_MS = 90 * DAY;

export const getAlertId = (
  userId: string,
  event: Pick<AlertSource, 'id'>,
): string => `${userId}_${event.id}`;

/** One alert per distinct user, except for the actor of the event. */
function buildAlerts(event: AlertSource, userIds: readonly string[]): Alert[] {
  return without(uniq(userIds), event.actor.id).map(userId => ({
    ...pick(event, ALERT_EVENT_FIELDS),
    id: getAlertId(userId, event),
    userId,
    read: false,
    urgent: false,
    deliverAt: null,
    mailedSeparately: false,
    expireAt: new Date(event.at + ALERT_RETENTION_MS),
  }));
}

/** Alerts users who may see the event. */
export function raiseAlert(
  { work, now }: Context,
  event: AlertSource,
  userIds: readonly string[],
): void {
  for (const alert of buildAlerts(event, userIds)) {
    work.put(alerts, {
      ...alert,
      deliverAt: now + ROUTINE_DELIVERY_DELAY_MS,
    });
  }
}

export function withdrawAlerts(
  { work }: Context,
  event: Pick<AlertSource, 'id'>,
  userIds: readonly string[],
): void {
  userIds.forEach(userId => work.remove(alerts, getAlertId(userId, event)));
}

/** For users who get another mail about these events. It applies to the alerts that this commit raised. */
export function suppressAlertMail(
  { work }: Context,
  events: readonly AlertSource[],
  userIds: readonly string[],
): void {
  const alertIds = events.flatMap(event =>
    userIds.map(userId => getAlertId(userId, event)),
  );
  for (const alert of alertIds.flatMap(id => work.current(alerts, id) ?? [])) {
    work.put(alerts, { ...alert, mailedSeparately: true });
  }
}

/** Adds the mail and SMS effects in this commit. It replaces a routine alert that this commit raised for the event. */
export async function raiseUrgentAlert(
  context: Context,
  event: AlertSource,
  userIds: readonly string[],
): Promise<void> {
  await Promise.all(
    buildAlerts(event, userIds).map(fields => {
      const alert = { ...fields, urgent: true };
      context.work.put(alerts, alert);
      return enqueueAlertMessages(context, alert.userId, [alert]);
    }),
  );
}

/** Deletes every user's alerts of these kinds about the record `refId`. */
export async function withdrawAlertsAbout(
  { work, caller: { orgId } }: Context,
  refId: string,
  kinds: readonly Alert['kind'][],
): Promise<void> {
  const raised = await work.query(alertsAbout({ orgId, refId, kind: kinds }));
  raised.forEach(alert => work.remove(alerts, alert.id));
}

/** The active staff who have one of `roles`. */
export async function idsWithRole(
  { work, caller }: Context,
  roles: readonly Role[],
): Promise<string[]> {
  const { members } = await loadStaffRoster(work, caller.orgId);
  return members.filter(({ role }) => roles.includes(role)).map(({ id }) => id);
}

/** Alerts the other admins to something that the caller did, and that belongs to no machine. */
export async function alertAdmins(
  context: Context,
  kind: Alert['kind'],
  refId: string,
): Promise<void> {
  const { caller, now } = context;
  const source: AlertSource = {
    id: `${refId}_${kind}_${now}`,
    orgId: caller.orgId,
    customerId: null,
    audience: 'staff',
    machineId: '',
    kind,
    refId,
    actor: { type: 'user', id: caller.id },
    at: now,
    changes: {},
    facts: {},
  };
  raiseAlert(context, source, await idsWithRole(context, ['admin']));
}
