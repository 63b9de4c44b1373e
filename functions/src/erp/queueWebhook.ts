import { randomUUID } from 'node:crypto';
import { DAY } from '@models/common/Time';
import { type ErpEndpoint, erpEndpoints } from '@models/erp/ErpEndpoint';
import {
  webhookDeliveries,
  type WebhookDelivery,
  type WebhookEvent,
} from '@models/erp/WebhookDelivery';
import { addEffect } from '@server/effects/effect';
import type { Context } from '@server/pipeline/context';

const LOG_RETENTION_MS = 30 * DAY;

export interface WebhookTask {
  kind: 'webhook';
  deliveryId: string;
}

/** Starts a new series of attempts. */
export function scheduleDelivery(
  context: Context,
  delivery: Omit<
    WebhookDelivery,
    'state' | 'effectId' | 'nextAttemptAt' | 'expireAt'
  >,
): void {
  context.work.put(webhookDeliveries, {
    ...delivery,
    state: 'pending',
    effectId: addEffect(context, { kind: 'webhook', deliveryId: delivery.id }),
    nextAttemptAt: context.now,
    expireAt: new Date(context.now + LOG_RETENTION_MS),
  });
}

/** Read it together with a command's other records, and `queueWebhook` needs no round trip. */
export const loadErpEndpoint = ({
  work,
  caller,
}: Context): Promise<ErpEndpoint | null> =>
  work.get(erpEndpoints, caller.orgId);

/** Records the webhook in the same commit as its cause, if the organisation's endpoint takes the topic. */
export async function queueWebhook(
  context: Context,
  event: WebhookEvent,
): Promise<void> {
  const endpoint = await loadErpEndpoint(context);
  if (endpoint?.topics.includes(event.topic)) {
    scheduleDelivery(context, {
      ...event,
      id: randomUUID(),
      orgId: endpoint.orgId,
      attemptCount: 0,
      lastAttempt: null,
      createdAt: context.now,
    });
  }
}

export const queueCustomerWebhook = (
  context: Context,
  recordId: string,
  action: WebhookEvent['action'],
): Promise<void> =>
  queueWebhook(context, {
    topic: 'customer',
    action,
    recordId,
    recordLabel: null,
  });
