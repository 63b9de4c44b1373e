import * as logger from 'firebase-functions/logger';
import { smsNumbers } from '@models/sms/SmsNumber';
import { atomically } from '@server/pipeline/atomically';
import type { Server } from '@server/server';
import { type SmsUsage, tryConsumeSmsQuota } from './smsQuota';

/** Holds no phone number: each attempt resolves the number that the user has verified by then. */
export interface AlertSmsTask extends Omit<SmsUsage, 'phone'> {
  kind: 'sms';
  text: string;
  /** A retry after this instant discards the message. */
  validUntil: number;
}

/** Throws only for failures that a retry may fix. Retries consume no further quota. */
export async function sendAlertSms(
  server: Server,
  task: AlertSmsTask,
  attemptCount: number,
): Promise<void> {
  const { userId, orgId, purpose, text, validUntil } = task;
  const logDiscard = (reason: string): void =>
    logger.warn('Alert SMS discarded.', { reason, orgId, userId, purpose });
  const now = server.now();
  if (!server.smsSender || now > validUntil) {
    return logDiscard(server.smsSender ? 'expired' : 'no gateway configured');
  }
  const destination = await atomically(server.db, async work => {
    const phone = (await work.get(smsNumbers, userId))?.phone;
    const isAllowed =
      phone &&
      (attemptCount > 1 ||
        (await tryConsumeSmsQuota({ server, work, now }, { ...task, phone })));
    return isAllowed ? phone : null;
  });
  if (!destination) {
    return logDiscard('quota exhausted or number removed');
  }
  await server.smsSender.send({ to: destination, text });
}
