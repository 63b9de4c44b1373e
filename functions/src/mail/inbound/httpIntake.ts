import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { idSchema } from '@models/common/Fields';
import { MINUTE } from '@models/common/Time';
import { MAIL_LIMITS, MAX_INBOUND_MEGABYTES } from '@models/mail/MailLimits';
import { readSecret } from '@server/mail/mailbox/mailboxStore';
import { atomically } from '@server/pipeline/atomically';
import { tryToSpend } from '@server/pipeline/rateLimit';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { ingestMail } from './ingestMail';

export interface IntakeRequest {
  method: string;
  /** "/ORGANIZATION_ID" */
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

export interface IntakeResponse {
  status: number;
  headers?: Record<string, string>;
  body: object;
}

const createError = (
  status: number,
  code: string,
  message: string,
  headers?: Record<string, string>,
): IntakeResponse => ({
  status,
  headers,
  body: { error: { code, message } },
});

async function hasValidSignature(
  server: Server,
  orgId: string,
  { headers, body }: IntakeRequest,
): Promise<boolean> {
  const store = { server, work: new UnitOfWork(server.db) };
  const secret =
    idSchema.safeParse(orgId).success &&
    (await readSecret(store, orgId, 'intakeSecret'));
  if (!secret) {
    return false;
  }
  try {
    new Webhook(secret).verify(body, headers, { jsonParse: false });
    return true;
  } catch (error) {
    if (error instanceof WebhookVerificationError) {
      return false;
    }
    throw error;
  }
}

const tryToCountRequest = (server: Server, orgId: string): Promise<boolean> =>
  atomically(server.db, work =>
    tryToSpend(
      { server, work, now: server.now() },
      {
        key: `${orgId}_mailIntake`,
        most: MAIL_LIMITS.intakeRequestsPerMinute,
        perMs: MINUTE,
      },
    ),
  );

/** Accepts a raw mail with a Standard Webhooks signature. */
export async function handleIntakeRequest(
  server: Server,
  request: IntakeRequest,
): Promise<IntakeResponse> {
  const { method, path, body: source } = request;
  const orgId = path.slice(1);
  if (method !== 'POST') {
    return createError(405, 'methodNotAllowed', 'Use POST.', { Allow: 'POST' });
  }
  if (source.length > MAIL_LIMITS.inboundBytes) {
    return createError(
      413,
      'tooLarge',
      `The body exceeds ${MAX_INBOUND_MEGABYTES} MB.`,
    );
  }
  if (source.length === 0) {
    return createError(
      400,
      'emptyBody',
      'Send the raw mail as the body, with Content-Type: message/rfc822.',
    );
  }
  if (!(await hasValidSignature(server, orgId, request))) {
    return createError(
      401,
      'invalidSignature',
      'webhook-signature does not match, or webhook-timestamp is more than 5 minutes off.',
    );
  }
  if (!(await tryToCountRequest(server, orgId))) {
    return createError(
      429,
      'rateLimited',
      `The limit is ${MAIL_LIMITS.intakeRequestsPerMinute} requests a minute.`,
      { 'Retry-After': '60' },
    );
  }
  const outcome = await ingestMail(server, orgId, {
    source,
    size: source.length,
    arrivedAt: server.now(),
  });
  return { status: 200, body: { outcome } };
}
