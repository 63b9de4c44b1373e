import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { WebhookTopic } from './ErpEndpoint';

export const webhookOutcomeSchema = z.object({
  /** Null if the endpoint answered with a 2xx status. */
  failure: z
    .enum([
      'hostNotFound',
      'hostNotPublic',
      'connection',
      'tls',
      'timeout',
      'redirect',
      'errorStatus',
      'noEndpoint',
      'noSecret',
    ])
    .nullable(),
  /** Null if there was no response. */
  statusCode: z.int().nullable(),
});
export type WebhookOutcome = z.output<typeof webhookOutcomeSchema>;

/** What a webhook announces. Its body is built from the record at each attempt, and never stored. */
export interface WebhookEvent {
  topic: WebhookTopic;
  action: 'created' | 'updated';
  recordId: string;
  /** The order's or ticket's number. Null for a customer. */
  recordLabel: string | null;
}

export type DeliveryState = 'pending' | 'delivered' | 'failed';

export interface WebhookDelivery extends WebhookEvent {
  /** The `webhook-id` of every attempt. */
  id: string;
  orgId: string;
  state: DeliveryState;
  /** The effect that delivers it. A resend replaces it, which ends the earlier effect's retries. */
  effectId: string;
  attemptCount: number;
  lastAttempt: (WebhookOutcome & { at: number }) | null;
  nextAttemptAt: number | null;
  createdAt: number;
  expireAt: Date;
}

export const webhookDeliveries = defineCollection<WebhookDelivery>(
  'webhookDeliveries',
  {
    unindexed: ['lastAttempt', 'nextAttemptAt'],
    expires: true,
  },
);

export const deliveriesNewestFirst = defineQuery(webhookDeliveries, {
  where: ['orgId'],
  orderBy: 'createdAt',
  direction: 'desc',
});

export const deliveriesByState = defineQuery(webhookDeliveries, {
  where: ['orgId', 'state', 'recordId'],
  pageSize: 200,
});
