import { randomUUID } from 'node:crypto';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { DAY } from '@models/common/Time';
import type { OffboardingTask } from '@server/accounts/offboarding';
import type { WebhookTask } from '@server/erp/queueWebhook';
import type { RestampTask } from '@server/machines/transfer/restamp';
import type { Mail } from '@server/mail/mailer';
import type { TicketMailTask } from '@server/mail/outbound/ticketMailTask';
import type { ModelPlansTask } from '@server/maintenance/laterMachines';
import type { Context } from '@server/pipeline/context';
import type { ErasureTask } from '@server/privacy/erasure/erasureJobs';
import type { ExportTask } from '@server/privacy/export/exportHandlers';
import type { AlertSmsTask } from '@server/sms/alertSms';

export type EffectTask =
  | ErasureTask
  | ExportTask
  | TicketMailTask
  | WebhookTask
  | AlertSmsTask
  | RestampTask
  | OffboardingTask
  | ModelPlansTask
  | { kind: 'mail'; mail: Mail };

/** Work that follows a commit: it leaves the system, or is too large for one batch. It is deleted once done. */
export interface Effect {
  id: string;
  orgId: string;
  task: EffectTask;
  attempts: number;
  /** Null once delivery has been given up. */
  dueAt: number | null;
  expireAt: Date;
}

export const EFFECT_RETENTION_MS = 30 * DAY;

export const pendingEffects = defineCollection<Effect>('effects', {
  unindexed: ['task'],
  expires: true,
});

export const effectsByDueTime = defineQuery(pendingEffects, {
  where: [],
  orderBy: 'dueAt',
  pageSize: 100,
});

/** Records the effect in the same commit as its cause, and returns its id. */
export function addEffect(
  { work, caller, now }: Pick<Context, 'work' | 'caller' | 'now'>,
  task: EffectTask,
): string {
  const id = randomUUID();
  work.put(pendingEffects, {
    id,
    orgId: caller.orgId,
    task,
    attempts: 0,
    dueAt: now,
    expireAt: new Date(now + EFFECT_RETENTION_MS),
  });
  return id;
}
