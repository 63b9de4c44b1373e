import { escape } from 'es-toolkit';
import express, { type Request, type Router } from 'express';
import { Webhook } from 'standardwebhooks';

export interface ReceivedWebhook {
  id: string;
  type: string;
  timestamp: string;
  data: Record<string, unknown>;
}

export interface ErpReceiver {
  router: Router;
  /** Without `secret` no signature is checked. With `apiKey`, each new order is confirmed. */
  settings: { secret?: string; apiKey?: string };
  /** Each accepted webhook, once, by its id. */
  webhooks: Map<string, ReceivedWebhook>;
}

export const ERP_RECEIVER_PATH = '/erp-receiver';

function renderPage(
  { settings, webhooks }: Omit<ErpReceiver, 'router'>,
  request: Request,
): string {
  const endpointUrl = `http://${request.host}${request.baseUrl}/webhooks`;
  const renderField = (name: keyof typeof settings, label: string): string =>
    `<p><label>${label} <input name="${name}" size="60" value="${escape(
      settings[name] ?? '',
    )}"></label>`;
  const newestFirst = [...webhooks.values()].reverse();
  return `<!doctype html>
    <html lang="en"><title>Trial ERP</title><h1>Trial ERP</h1>
    <p>Enter <code>${escape(endpointUrl)}</code> under Settings › ERP and CRM.
    <form method="post">
      ${renderField('secret', 'Signing key, to check signatures')}
      ${renderField('apiKey', 'API key, to confirm orders')}
      <button>Save</button>
    </form>
    <h2>Received</h2><pre>${escape(
      JSON.stringify(newestFirst, null, 2),
    )}</pre>`;
}

function hasValidSignature(
  secret: string,
  { body, headers }: Request,
): boolean {
  try {
    new Webhook(secret).verify(body, headers as Record<string, string>);
    return true;
  } catch {
    return false;
  }
}

const confirmOrder = (
  apiUrl: string,
  apiKey: string,
  order: ReceivedWebhook['data'],
): Promise<Response> =>
  fetch(`${apiUrl}/orders/${encodeURIComponent(String(order.id))}`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${apiKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ status: 'confirmed', erpRef: `SO-${order.number}` }),
  });

/** A stand-in for an ERP that follows docs/erp.md. It keeps everything in memory. */
export function createErpReceiver(apiUrl: string): ErpReceiver {
  const settings: ErpReceiver['settings'] = {};
  const webhooks: ErpReceiver['webhooks'] = new Map();

  /** Returns the status code to answer with. */
  async function receiveWebhook(request: Request): Promise<number> {
    const { secret, apiKey } = settings;
    if (secret && !hasValidSignature(secret, request)) {
      return 401;
    }
    const webhook: ReceivedWebhook = {
      id: request.get('webhook-id'),
      ...JSON.parse(request.body),
    };
    const isNewOrder =
      !webhooks.has(webhook.id) &&
      webhook.type === 'order.created' &&
      webhook.data.status === 'submitted';
    if (
      isNewOrder &&
      apiKey &&
      !(await confirmOrder(apiUrl, apiKey, webhook.data)).ok
    ) {
      return 502;
    }
    webhooks.set(webhook.id, webhook);
    return 204;
  }

  const router = express
    .Router()
    .get('/', (request, response) =>
      response.send(renderPage({ settings, webhooks }, request)),
    )
    .post('/', express.urlencoded(), (request, response) => {
      settings.secret = request.body.secret?.trim();
      settings.apiKey = request.body.apiKey?.trim();
      response.redirect(303, ERP_RECEIVER_PATH);
    })
    .post(
      '/webhooks',
      express.text({ type: 'application/json', limit: '1mb' }),
      async (request, response) =>
        response.sendStatus(await receiveWebhook(request)),
    );
  return { router, settings, webhooks };
}
