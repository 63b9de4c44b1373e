import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';

export const WEBHOOK_TOPICS = ['order', 'ticket', 'customer'] as const;
export type WebhookTopic = (typeof WEBHOOK_TOPICS)[number];

/** Where an organisation's webhooks go. Its id is the organisation's. */
export interface ErpEndpoint {
  id: string;
  orgId: string;
  url: string;
  topics: WebhookTopic[];
}

export const erpEndpoints = defineCollection<ErpEndpoint>('erpEndpoints', {
  unindexed: ['url'],
});

export const endpointByOrganization = defineQuery(erpEndpoints, {
  where: ['orgId'],
  pageSize: 1,
});
