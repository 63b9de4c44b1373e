import { maySee } from '@models/accounts/Access';
import { organizations } from '@models/accounts/Organization';
import { memberOf, users } from '@models/accounts/User';
import type { Alert } from '@models/alerts/Alert';
import {
  type AlertChannel,
  alertPreferences,
  isChannelEnabled,
} from '@models/alerts/AlertPreferences';
import { summarizeAlert } from '@models/alerts/AlertSummary';
import { supportedLanguage } from '@models/common/Language';
import { HOUR } from '@models/common/Time';
import { topicOf } from '@models/history/HistoryEvent';
import { machines } from '@models/machines/Machine';
import { smsNumbers } from '@models/sms/SmsNumber';
import { addEffect } from '@server/effects/effect';
import type { Attempt } from '@server/pipeline/context';
import { tryToSpend } from '@server/pipeline/rateLimit';
import {
  type AlertEntry,
  composeAlertMail,
  composeAlertSms,
} from './alertMessages';

/** Per user, counted separately for urgent and routine mail. */
const MAX_ALERT_MAILS_PER_HOUR = 60;
const SMS_VALIDITY_MS = HOUR;

/** Anyone can cause triage alerts by sending mail, so they must not exhaust the quota of urgent tickets. */
const usesUrgentQuota = ({ urgent, kind }: Alert): boolean =>
  urgent && topicOf(kind) !== 'triage';

/**
 * Adds at most one mail and one SMS effect for these alerts of `userId`. Access is checked again,
 * because the user's role or organisation may have changed since the alerts were raised.
 */
export async function enqueueAlertMessages(
  attempt: Attempt,
  userId: string,
  userAlerts: Alert[],
): Promise<void> {
  const { server, work, now } = attempt;
  const [user, preferences, smsNumber] = await Promise.all([
    work.get(users, userId),
    work.get(alertPreferences, userId),
    work.get(smsNumbers, userId),
    ...userAlerts.map(({ orgId }) => work.get(organizations, orgId)),
    ...userAlerts.map(
      ({ machineId }) => machineId && work.get(machines, machineId),
    ),
  ]);
  const member = user && memberOf(user);
  if (!member) {
    return;
  }
  const { orgId } = member;
  const language = supportedLanguage(user.language);
  const urgent = userAlerts.some(alert => alert.urgent);
  const options = {
    language,
    urgent,
    appUrl: server.settings.APP_URL,
    organizationName: work.current(organizations, orgId)?.name ?? '',
  };
  const listEntries = (channel: AlertChannel): AlertEntry[] =>
    userAlerts
      .filter(alert => maySee(member, alert))
      .filter(alert => isChannelEnabled(preferences, channel, alert))
      .filter(alert => channel !== 'email' || !alert.mailedSeparately)
      .map(alert => ({
        ...summarizeAlert(alert, language),
        serial: work.current(machines, alert.machineId)?.serial ?? null,
      }));
  const purpose = userAlerts.some(usesUrgentQuota)
    ? 'urgentAlert'
    : 'routineAlert';
  const effectContext = { work, now, caller: member };

  const mailEntries = listEntries('email');
  const mailLimit = {
    key: `${userId}_${purpose}Mail`,
    most: MAX_ALERT_MAILS_PER_HOUR,
    perMs: HOUR,
  };
  if (
    mailEntries.length > 0 &&
    user.email &&
    server.mailer &&
    (await tryToSpend(attempt, mailLimit))
  ) {
    const mail = { to: user.email, ...composeAlertMail(mailEntries, options) };
    addEffect(effectContext, { kind: 'mail', mail });
  }

  const smsEntries = listEntries('sms');
  if (smsEntries.length > 0 && smsNumber && server.smsSender) {
    addEffect(effectContext, {
      kind: 'sms',
      purpose,
      userId,
      orgId,
      text: composeAlertSms(smsEntries, options),
      validUntil: now + SMS_VALIDITY_MS,
    });
  }
}
