import { randomUUID } from 'node:crypto';
import { Refusal } from '@models/common/Refusal';
import { erpEndpoints } from '@models/erp/ErpEndpoint';
import {
  deleteErpEndpoint,
  resendWebhooks,
  rotateErpSecret,
  saveErpEndpoint,
  testErpEndpoint,
} from '@models/erp/ErpOperations';
import {
  deliveriesByState,
  webhookDeliveries,
} from '@models/erp/WebhookDelivery';
import { resolvePublicUrl } from '@server/network/publicHost';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { postWebhook } from './postWebhook';
import { loadErpEndpoint, scheduleDelivery } from './queueWebhook';
import { erpSecrets, replaceSigningSecret } from './signingSecret';

export const endpointHandlers = [
  handle(saveErpEndpoint, {
    async apply(context, { url, topics }) {
      const { orgId } = context.caller;
      if (!URL.canParse(url)) {
        throw new Refusal('invalid', { field: 'url' });
      }
      const [stored] = await Promise.all([
        loadErpEndpoint(context),
        resolvePublicUrl(new URL(url), context.server.settings),
      ]);
      context.work.put(erpEndpoints, { id: orgId, orgId, url, topics });
      return { secret: stored ? null : replaceSigningSecret(context, orgId) };
    },
  }),

  handle(rotateErpSecret, {
    async apply(context) {
      const { orgId } = context.caller;
      await loadInOrganization(context, erpEndpoints, orgId);
      return { secret: replaceSigningSecret(context, orgId) };
    },
  }),

  handle(testErpEndpoint, {
    apply: context =>
      postWebhook(context, context.caller.orgId, {
        id: randomUUID(),
        type: 'endpoint.test',
        at: context.now,
        data: {},
      }),
  }),

  handle(deleteErpEndpoint, {
    async apply({ work, caller }) {
      work.remove(erpEndpoints, caller.orgId);
      work.remove(erpSecrets, caller.orgId);
      return null;
    },
  }),

  handle(resendWebhooks, {
    async apply(context, { deliveryId }) {
      const { work, caller } = context;
      const deliveries = deliveryId
        ? [await loadInOrganization(context, webhookDeliveries, deliveryId)]
        : await work.query(
            deliveriesByState({ orgId: caller.orgId, state: 'failed' }),
          );
      deliveries.forEach(delivery => scheduleDelivery(context, delivery));
      return null;
    },
  }),
];
