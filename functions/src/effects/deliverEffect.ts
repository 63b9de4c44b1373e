import * as logger from 'firebase-functions/logger';
import { HOUR, MINUTE } from '@models/common/Time';
import { sendTicketMail } from '@server/mail/outbound/sendTicketMail';
import { atomically } from '@server/pipeline/atomically';
import type { Server } from '@server/server';
import { sendAlertSms } from '@server/sms/alertSms';
import { type Effect, pendingEffects } from './effect';

/** With the waits below, about three days. */
export const MAX_ATTEMPTS = 20;

const waitAfter = (attempts: number): number =>
  Math.min(MINUTE * 2 ** attempts, 6 * HOUR);

/** Plans the next attempt before making this one, so a second trigger finds nothing due. */
function claim(server: Server, id: string): Promise<Effect | null> {
  return atomically(server.db, async work => {
    const effect = await work.get(pendingEffects, id);
    if (!effect || effect.dueAt === null || effect.dueAt > server.now()) {
      return null;
    }
    const attempts = effect.attempts + 1;
    const claimed = {
      ...effect,
      attempts,
      dueAt:
        attempts < MAX_ATTEMPTS ? server.now() + waitAfter(attempts) : null,
    };
    work.put(pendingEffects, claimed);
    return claimed;
  });
}

function runTask(server: Server, effect: Effect): Promise<void> {
  const { id, task, attempts } = effect;
  switch (task.kind) {
    case 'mail':
      return server.mailer.send(task.mail, id);
    case 'ticketMail':
      return sendTicketMail(server, effect, task);
    case 'sms':
      return sendAlertSms(server, task, attempts);
  }
}

export async function deliverEffect(server: Server, id: string): Promise<void> {
  const effect = await claim(server, id);
  if (!effect) {
    return;
  }
  try {
    await runTask(server, effect);
  } catch (error) {
    const log = effect.dueAt === null ? logger.error : logger.warn;
    log('An effect was not delivered.', {
      id,
      attempts: effect.attempts,
      cause: String(error),
    });
    return;
  }
  await atomically(server.db, async work => work.remove(pendingEffects, id));
}
