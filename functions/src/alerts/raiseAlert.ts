import { pick, uniq, without } from 'es-toolkit';
import { profilesByName } from '@models/accounts/AccountQueries';
import type { Role } from '@models/accounts/User';
import {
  type Alert,
  ALERT_EVENT_FIELDS,
  alerts,
  type AlertSource,
} from '@models/alerts/Alert';
import { MINUTE } from '@models/common/Time';
import type { Context } from '@server/pipeline/context';
import { enqueueAlertMessages } from './alertDelivery';

/** How long a routine alert may be read in the app before it is mailed. */
export const ROUTINE_DELIVERY_DELAY_MS = 2 * MINUTE;

const getAlertId = (userId: string, event: AlertSource): string =>
  `${userId}_${event.id}`;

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

export async function idsWithRole(
  { work, caller }: Context,
  roles: readonly Role[],
): Promise<string[]> {
  const found = await work.query(
    profilesByName({ orgId: caller.orgId, role: roles, active: true }),
  );
  return found.map(({ id }) => id);
}
