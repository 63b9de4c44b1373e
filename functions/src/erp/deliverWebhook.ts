import {
  webhookDeliveries,
  type WebhookDelivery,
  type WebhookOutcome,
} from '@models/erp/WebhookDelivery';
import { customers } from '@models/machines/Customer';
import { orders } from '@models/orders/Order';
import { tickets } from '@models/tickets/Ticket';
import {
  customerSchema,
  loadOrderResource,
  orderSchema,
  ticketSchema,
  toTicketResource,
} from '@server/api/resources';
import type { Effect } from '@server/effects/effect';
import { atomically } from '@server/pipeline/atomically';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { postWebhook } from './postWebhook';
import type { WebhookTask } from './queueWebhook';

/** The record as the API would return it now, so a late retry carries no outdated or erased text. */
async function loadResource(
  work: UnitOfWork,
  { topic, recordId }: WebhookDelivery,
  now: number,
): Promise<object | null> {
  switch (topic) {
    case 'order': {
      const order = await work.get(orders, recordId);
      return order && orderSchema.parse(await loadOrderResource(work, order));
    }
    case 'ticket': {
      const ticket = await work.get(tickets, recordId);
      return ticket && ticketSchema.parse(toTicketResource(ticket, now));
    }
    case 'customer': {
      const customer = await work.get(customers, recordId);
      return customer && customerSchema.parse(customer);
    }
  }
}

/** Changes nothing if the delivery has been resent, and so has another effect. */
const updateDelivery = (
  server: Server,
  effect: Effect,
  deliveryId: string,
  getChanges: (delivery: WebhookDelivery) => Partial<WebhookDelivery>,
): Promise<void> =>
  atomically(server.db, async work => {
    const delivery = await work.get(webhookDeliveries, deliveryId);
    if (delivery?.effectId === effect.id && delivery.state === 'pending') {
      work.put(webhookDeliveries, { ...delivery, ...getChanges(delivery) });
    }
  });

const recordAttempt = (
  server: Server,
  effect: Effect,
  deliveryId: string,
  outcome: WebhookOutcome,
): Promise<void> =>
  updateDelivery(server, effect, deliveryId, ({ attemptCount }) => ({
    state: outcome.failure ? 'pending' : 'delivered',
    attemptCount: attemptCount + 1,
    lastAttempt: { ...outcome, at: server.now() },
    nextAttemptAt: outcome.failure ? effect.dueAt : null,
  }));

export const failWebhookDelivery = (
  server: Server,
  effect: Effect,
  { deliveryId }: WebhookTask,
): Promise<void> =>
  updateDelivery(server, effect, deliveryId, () => ({
    state: 'failed',
    nextAttemptAt: null,
  }));

/** Makes one attempt and logs it. Throws if it failed, so that the effect is retried. */
export async function deliverWebhook(
  server: Server,
  effect: Effect,
  { deliveryId }: WebhookTask,
): Promise<void> {
  const work = new UnitOfWork(server.db);
  const delivery = await work.get(webhookDeliveries, deliveryId);
  if (delivery?.effectId !== effect.id || delivery.state !== 'pending') {
    return;
  }
  const data = await loadResource(work, delivery, server.now());
  if (!data) {
    // The record was deleted, so there is nothing left to announce.
    work.remove(webhookDeliveries, deliveryId);
    await work.commit();
    return;
  }
  const outcome = await postWebhook({ server, work }, delivery.orgId, {
    id: deliveryId,
    type: `${delivery.topic}.${delivery.action}`,
    at: delivery.createdAt,
    data,
  });
  await recordAttempt(server, effect, deliveryId, outcome);
  if (outcome.failure) {
    throw new Error(`Webhook ${deliveryId} failed: ${JSON.stringify(outcome)}`);
  }
}
