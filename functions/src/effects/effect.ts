import { randomUUID } from 'node:crypto';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { DAY } from '@models/common/Time';
import type { Mail } from '@server/mail/mailer';
import type { TicketMailTask } from '@server/mail/outbound/ticketMailTask';
import type { Context } from '@server/pipeline/context';
import type { AlertSmsTask } from '@server/sms/alertSms';

export type EffectTask =
  | TicketMailTask
  | AlertSmsTask
  | { kind: 'mail'; mail: Mail };

/** Something that leaves the system. It is deleted once delivered. */
export interface Effect {
  id: string;
  orgId: string;
  task: EffectTask;
  attempts: number;
  /** Null once delivery has been given up. */
  dueAt: number | null;
  expireAt: Date;
}

export const pendingEffects = defineCollection<Effect>('effects', {
  unindexed: ['task'],
  expires: true,
});

export const effectsByDueTime = defineQuery(pendingEffects, {
  where: [],
  orderBy: 'dueAt',
  pageSize: 100,
});

/** Records the effect in the same commit as its cause. */
export function addEffect(
  { work, caller, now }: Pick<Context, 'work' | 'caller' | 'now'>,
  task: EffectTask,
): void {
  work.put(pendingEffects, {
    id: randomUUID(),
    orgId: caller.orgId,
    task,
    attempts: 0,
    dueAt: now,
    expireAt: new Date(now + 30 * DAY),
  });
}
