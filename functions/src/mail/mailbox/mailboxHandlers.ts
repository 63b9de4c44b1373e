import { withTimeout } from 'es-toolkit';
import { SECOND } from '@models/common/Time';
import {
  type ConnectionFailure,
  type MailboxFields,
  mailboxes,
} from '@models/mail/Mailbox';
import {
  deleteMailbox,
  disableIntake,
  rotateIntakeSecret,
  saveMailbox,
  testMailbox,
} from '@models/mail/MailOperations';
import { createWebhookSecret } from '@server/encryption';
import { resolvePublicHost } from '@server/network/publicHost';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { Server } from '@server/server';
import {
  classifyFailure,
  createSmtpTransport,
  resolveEndpoint,
  withImapClient,
} from './connections';
import {
  findMailboxAccount,
  mailboxSecrets,
  requirePassword,
  writeSecret,
} from './mailboxStore';

const TEST_TIMEOUT_MS = 25 * SECOND;

const listHosts = ({ imap, smtp }: MailboxFields): string[] =>
  imap ? [imap.host, smtp.host] : [smtp.host];

/** The stored password is reused only for its own hosts; otherwise an admin could send it to theirs. */
async function resolvePassword(
  context: Context,
  fields: MailboxFields,
): Promise<string> {
  const stored = await findMailboxAccount(context, context.caller.orgId);
  const isSameAccount =
    stored?.username === fields.username &&
    listHosts(fields).every(host => listHosts(stored).includes(host));
  return requirePassword(
    fields.password || (isSameAccount ? stored.password : ''),
  );
}

async function verifyImap(
  server: Server,
  fields: MailboxFields,
): Promise<void> {
  if (fields.imap) {
    const endpoint = await resolveEndpoint(server, fields.imap, fields);
    await withImapClient(endpoint, TEST_TIMEOUT_MS, client =>
      client.mailboxOpen('INBOX', { readOnly: true }),
    );
  }
}

async function verifySmtp(
  server: Server,
  fields: MailboxFields,
): Promise<void> {
  const endpoint = await resolveEndpoint(server, fields.smtp, fields);
  const transport = await createSmtpTransport(endpoint);
  await withTimeout(() => transport.verify(), TEST_TIMEOUT_MS);
}

const getFailure = (check: Promise<void>): Promise<ConnectionFailure | null> =>
  check.then(() => null, classifyFailure);

async function setIntakeSecret(
  context: Context,
  secret: string | null,
): Promise<void> {
  const { orgId } = context.caller;
  const mailbox = await loadInOrganization(context, mailboxes, orgId);
  context.work.put(mailboxes, { ...mailbox, hasIntakeSecret: secret !== null });
  writeSecret(context, orgId, 'intakeSecret', secret);
}

export const mailboxHandlers = [
  handle(saveMailbox, {
    async apply(context, fields) {
      const { server, work, now } = context;
      const { orgId } = context.caller;
      const { address, username, imap, smtp } = fields;
      const password = await resolvePassword(context, fields);
      await Promise.all(
        listHosts(fields).map(host => resolvePublicHost(host, server.settings)),
      );
      const stored = work.current(mailboxes, orgId);
      // Correcting a host or username must not skip the mail that arrived in the meantime.
      const sameAddress = stored?.address === address ? stored : null;
      const isSameInbox =
        stored?.username === username && stored.imap?.host === imap?.host;
      work.put(mailboxes, {
        id: orgId,
        orgId,
        address,
        username,
        imap,
        smtp,
        hasIntakeSecret: stored?.hasIntakeSecret ?? false,
        connectedAt: sameAddress?.connectedAt ?? now,
        lastPolledAt: sameAddress?.lastPolledAt ?? null,
        cursor: isSameInbox ? stored.cursor : null,
        pollAt: imap ? now : null,
        failures: { imap: null, smtp: null },
      });
      writeSecret(context, orgId, 'password', password);
      return null;
    },
  }),

  handle(testMailbox, {
    async apply(context, fields) {
      const password = await resolvePassword(context, fields);
      const [imap, smtp] = await Promise.all([
        getFailure(verifyImap(context.server, { ...fields, password })),
        getFailure(verifySmtp(context.server, { ...fields, password })),
      ]);
      return { imap, smtp };
    },
  }),

  handle(deleteMailbox, {
    async apply({ work, caller }) {
      work.remove(mailboxes, caller.orgId);
      work.remove(mailboxSecrets, caller.orgId);
      return null;
    },
  }),

  handle(rotateIntakeSecret, {
    async apply(context) {
      const secret = createWebhookSecret();
      await setIntakeSecret(context, secret);
      return { secret };
    },
  }),

  handle(disableIntake, {
    async apply(context) {
      await setIntakeSecret(context, null);
      return null;
    },
  }),
];
