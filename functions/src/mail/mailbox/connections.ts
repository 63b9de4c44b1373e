import type { ImapFlow } from 'imapflow';
import type { Transporter } from 'nodemailer';
import { reasonOf } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import type {
  ConnectionFailure,
  MailboxFields,
  MailServer,
} from '@models/mail/Mailbox';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import {
  type CheckedHost,
  resolvePublicHost,
} from '@server/network/publicHost';
import type { Server } from '@server/server';
import { requirePassword } from './mailboxStore';

type Credentials = Pick<MailboxFields, 'username' | 'password'>;
export type Endpoint = CheckedHost & Omit<MailServer, 'host'> & Credentials;

const TIMEOUTS = {
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 30 * SECOND,
};

export async function resolveEndpoint(
  { settings }: Server,
  { host, port, security }: MailServer,
  { username, password }: Credentials,
): Promise<Endpoint> {
  return {
    ...(await resolvePublicHost(host, settings)),
    port,
    security,
    username,
    password: requirePassword(password),
  };
}

/** The options that imapflow and nodemailer have in common. */
const getConnectionOptions = (endpoint: Endpoint) => ({
  ...TIMEOUTS,
  host: endpoint.address,
  port: endpoint.port,
  servername: endpoint.servername,
  secure: endpoint.security === 'tls',
  auth: { user: endpoint.username, pass: endpoint.password },
});

const requiresStartTls = ({ security, requiresTls }: Endpoint): boolean =>
  security === 'starttls' && requiresTls;

/** Runs `task` on a logged-in connection, which is closed after `timeoutMs` at the latest. */
export async function withImapClient<Result>(
  endpoint: Endpoint,
  timeoutMs: number,
  task: (client: ImapFlow) => Promise<Result>,
): Promise<Result> {
  const imapflow = await import('imapflow');
  const client = new imapflow.ImapFlow({
    ...getConnectionOptions(endpoint),
    doSTARTTLS: requiresStartTls(endpoint) || undefined,
    disableAutoIdle: true,
    logger: false,
    maxResponseSize: 2 * MAIL_LIMITS.inboundBytes,
  });
  // A socket error also fails the running command. Without a listener it would end the process.
  client.on('error', () => undefined);
  const timer = setTimeout(() => client.close(), timeoutMs);
  try {
    await client.connect();
    const result = await task(client);
    await client.logout();
    return result;
  } finally {
    clearTimeout(timer);
    client.close();
  }
}

export async function createSmtpTransport(
  endpoint: Endpoint,
): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport({
    ...getConnectionOptions(endpoint),
    requireTLS: requiresStartTls(endpoint),
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}

/** The fields that imapflow and nodemailer add to their errors. */
export interface MailServerError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
  authenticationFailed?: boolean;
  tlsFailed?: boolean;
}

/** Gives a category only: the server's own words could turn the test button into a banner grabber. */
export function classifyFailure(error: unknown): ConnectionFailure {
  const refusal = reasonOf(error).code;
  const { code, command, message, authenticationFailed, tlsFailed } =
    error as MailServerError;
  if (refusal === 'hostNotFound' || refusal === 'hostNotPublic') {
    return refusal;
  }
  if (
    authenticationFailed ||
    code === 'EAUTH' ||
    refusal === 'passwordRequired'
  ) {
    return 'login';
  }
  if (tlsFailed || /TLS|SSL|certificate/i.test(`${code} ${message}`)) {
    return 'tls';
  }
  return command === 'MAIL FROM' ? 'senderRejected' : 'connection';
}
