import http from 'node:http';
import https from 'node:https';
import { Webhook } from 'standardwebhooks';
import { reasonOf } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { erpEndpoints } from '@models/erp/ErpEndpoint';
import type { WebhookOutcome } from '@models/erp/WebhookDelivery';
import { resolvePublicUrl } from '@server/network/publicHost';
import type { Attempt } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { readSigningSecret } from './signingSecret';

const DEFAULT_TIMEOUT_MS = 15 * SECOND;

interface WebhookMessage {
  id: string;
  type: string;
  /** When the event happened. */
  at: number;
  data: unknown;
}

/** Returns the status code. It follows no redirect, which could lead past the guard, and reads no body. */
async function postJson(
  { settings }: Server,
  url: URL,
  headers: Record<string, string>,
  body: string,
): Promise<number> {
  const { address, servername } = await resolvePublicUrl(url, settings);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    hostname: address,
    servername,
    agent: false,
    signal: AbortSignal.timeout(
      settings.WEBHOOK_TIMEOUT_MS ?? DEFAULT_TIMEOUT_MS,
    ),
    headers: {
      ...headers,
      Host: url.host,
      'Content-Type': 'application/json',
      'User-Agent': 'Serialwright',
    },
  });
  // The error listener must outlive the response: a malformed body emits an error after it.
  return new Promise((resolve, reject) => {
    request
      .on('response', response => {
        resolve(Number(response.statusCode));
        response.destroy();
      })
      .on('error', reject)
      .on('close', () =>
        reject(new Error('The connection closed without a response.')),
      )
      .end(body);
  });
}

function classifyStatus(statusCode: number): WebhookOutcome['failure'] {
  if (statusCode >= 200 && statusCode < 300) {
    return null;
  }
  return statusCode >= 300 && statusCode < 400 ? 'redirect' : 'errorStatus';
}

function classifyError(
  error: NodeJS.ErrnoException,
): WebhookOutcome['failure'] {
  const refusal = reasonOf(error).code;
  if (refusal === 'hostNotFound' || refusal === 'hostNotPublic') {
    return refusal;
  }
  if (
    refusal === 'httpsRequired' ||
    /TLS|SSL|CERT/i.test(`${error.code} ${error.message}`)
  ) {
    return 'tls';
  }
  return error.name === 'AbortError' ? 'timeout' : 'connection';
}

/** Makes one attempt to send a Standard Webhooks message to the organisation's endpoint. */
export async function postWebhook(
  store: Pick<Attempt, 'server' | 'work'>,
  orgId: string,
  { id, type, at, data }: WebhookMessage,
): Promise<WebhookOutcome> {
  const { server, work } = store;
  const [endpoint, secret] = await Promise.all([
    work.get(erpEndpoints, orgId),
    readSigningSecret(store, orgId),
  ]);
  if (!endpoint || !secret) {
    return { failure: endpoint ? 'noSecret' : 'noEndpoint', statusCode: null };
  }
  const body = JSON.stringify({ type, timestamp: new Date(at), data });
  // The wall clock, because the receiver compares it with its own.
  const sentAt = new Date();
  const headers = {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
  return postJson(server, new URL(endpoint.url), headers, body).then(
    statusCode => ({ failure: classifyStatus(statusCode), statusCode }),
    error => ({ failure: classifyError(error), statusCode: null }),
  );
}
