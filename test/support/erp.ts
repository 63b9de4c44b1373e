import { createServer } from 'node:http';
import express, { type RequestHandler } from 'express';
import { WEBHOOK_TOPICS } from '@models/erp/ErpEndpoint';
import { saveErpEndpoint } from '@models/erp/ErpOperations';
import { createErpReceiver } from '../../dev/erp/erpReceiver';
import { loopbackUrl } from '../../dev/stack/addresses';
import { close, listen } from '../../dev/stack/listen';
import { createApiClient, getApiUrl } from './api';
import type { Workshop } from './workshop';

/** The trial ERP on a loopback port of its own. Call `stop` when done. */
export async function startErp() {
  const { router, settings, webhooks } = createErpReceiver(getApiUrl(''));
  const attemptIds: string[] = [];
  let fault: RequestHandler | null = null;
  const app = express().use((request, response, next) => {
    attemptIds.push(String(request.get('webhook-id')));
    (fault ?? router)(request, response, next);
  });
  const server = createServer(app);
  const port = await listen(server, 0);
  return {
    url: `${loopbackUrl(port)}/webhooks`,
    settings,
    /** The `webhook-id` of every request, accepted or not. */
    attemptIds,
    /** Each accepted webhook, once. */
    listWebhooks: () => [...webhooks.values()],
    /** `handler` answers in place of the ERP, until it is set to null. */
    setFault(handler: RequestHandler | null) {
      fault = handler;
    },
    stop: () => close(server),
    restart: () => listen(server, port),
  };
}

/** Starts the trial ERP as the workshop's endpoint. With `confirmsOrders`, it confirms ORD-n as "SO-n". */
export async function connectErp(
  workshop: Workshop,
  { confirmsOrders = false, topics = [...WEBHOOK_TOPICS] } = {},
) {
  const erp = await startErp();
  const { secret } = await workshop.admin.run(saveErpEndpoint, {
    url: erp.url,
    topics,
  });
  erp.settings.secret = secret ?? undefined;
  if (confirmsOrders) {
    const { token } = await createApiClient(workshop, {
      name: 'Trial ERP',
      scopes: ['orders.write'],
    });
    erp.settings.apiKey = token;
  }
  return erp;
}
