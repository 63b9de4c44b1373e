import * as logger from 'firebase-functions/logger';
import { HOUR, MINUTE } from '@models/common/Time';
import { offboardUser } from '@server/accounts/offboarding';
import {
  deliverWebhook,
  failWebhookDelivery,
} from '@server/erp/deliverWebhook';
import { restampRecords } from '@server/machines/transfer/restamp';
import {
  reportUndeliveredMail,
  sendTicketMail,
} from '@server/mail/outbound/sendTicketMail';
import { copyPlansToImportedMachines } from '@server/maintenance/laterMachines';
import { atomically } from '@server/pipeline/atomically';
import { MAX_LOST_JOBS } from '@server/pipeline/jobQueue';
import type { Server } from '@server/server';
import { sendAlertSms } from '@server/sms/alertSms';
import {
  type Effect,
  EFFECT_RETENTION_MS,
  type EffectTask,
  pendingEffects,
} from './effect';

/** With the waits below, about three days. */
export const MAX_ATTEMPTS = 20;

export const MAX_ATTEMPTS_BY_KIND: Record<EffectTask['kind'], number> = {
  erasure: MAX_ATTEMPTS,
  mail: MAX_ATTEMPTS,
  sms: MAX_ATTEMPTS,
  ticketMail: MAX_ATTEMPTS,
  webhook: MAX_ATTEMPTS,
  // Its user is waiting for the result.
  dataExport: MAX_LOST_JOBS,
  // These complete a command that has been acknowledged.
  modelPlans: Infinity,
  offboarding: Infinity,
  restamp: Infinity,
};

const waitAfter = (attempts: number): number =>
  Math.min(MINUTE * 2 ** attempts, 6 * HOUR);

/** Plans the next attempt before making this one, so a second trigger finds nothing due. */
function claim(server: Server, id: string): Promise<Effect | null> {
  return atomically(server.db, async work => {
    const effect = await work.get(pendingEffects, id);
    const now = server.now();
    if (!effect || effect.dueAt === null || effect.dueAt > now) {
      return null;
    }
    const attempts = effect.attempts + 1;
    const claimed = { ...effect, attempts, dueAt: now + waitAfter(attempts) };
    if (MAX_ATTEMPTS_BY_KIND[effect.task.kind] === Infinity) {
      claimed.expireAt = new Date(now + EFFECT_RETENTION_MS);
    }
    work.put(pendingEffects, claimed);
    return claimed;
  });
}

async function runTask(server: Server, effect: Effect): Promise<void> {
  const { id, task, attempts } = effect;
  switch (task.kind) {
    // These two are imported on demand, to keep them out of a cold start.
    case 'dataExport': {
      const { runExport } = await import('@server/privacy/export/runExport');
      return runExport(server, task);
    }
    case 'erasure': {
      const { runErasure } = await import('@server/privacy/erasure/runErasure');
      return runErasure(server, task);
    }
    case 'mail':
      return server.mailer?.send(task.mail, id);
    case 'ticketMail':
      return sendTicketMail(server, effect, task);
    case 'modelPlans':
      return copyPlansToImportedMachines(server, effect.orgId, task);
    case 'offboarding':
      return offboardUser(server, effect.orgId, task);
    case 'restamp':
      return restampRecords(server, task);
    case 'sms':
      return sendAlertSms(server, task, attempts);
    case 'webhook':
      return deliverWebhook(server, effect, task);
  }
}

async function tryTask(server: Server, effect: Effect): Promise<boolean> {
  try {
    await runTask(server, effect);
    return true;
  } catch (error) {
    logger.warn('An effect was not delivered.', {
      id: effect.id,
      attempts: effect.attempts,
      cause: String(error),
    });
    return false;
  }
}

/** Marks the record on which a user sees the effect's outcome. It is idempotent. */
async function recordFailure(server: Server, effect: Effect): Promise<void> {
  const { task } = effect;
  switch (task.kind) {
    case 'dataExport': {
      const { failExport } = await import('@server/privacy/export/runExport');
      return failExport(server, task);
    }
    case 'ticketMail':
      return reportUndeliveredMail(server, effect, task);
    case 'webhook':
      return failWebhookDelivery(server, effect, task);
  }
}

async function abandonEffect(server: Server, effect: Effect): Promise<void> {
  const { id, task } = effect;
  logger.error('An effect was abandoned.', { id, kind: task.kind });
  await recordFailure(server, effect);
  await atomically(server.db, async work => {
    const current = await work.get(pendingEffects, id);
    if (current) {
      work.put(pendingEffects, { ...current, dueAt: null });
    }
  });
}

export async function deliverEffect(server: Server, id: string): Promise<void> {
  const effect = await claim(server, id);
  if (!effect) {
    return;
  }
  // `attempts` exceeds the limit if the worker was killed during the last attempt.
  const maxAttempts = MAX_ATTEMPTS_BY_KIND[effect.task.kind];
  if (effect.attempts <= maxAttempts && (await tryTask(server, effect))) {
    await atomically(server.db, async work => work.remove(pendingEffects, id));
  } else if (effect.attempts >= maxAttempts) {
    await abandonEffect(server, effect);
  }
}
