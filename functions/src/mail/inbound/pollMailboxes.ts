import * as logger from 'firebase-functions/logger';
import { defineQuery } from '@models/common/Query';
import { MINUTE, SECOND } from '@models/common/Time';
import {
  type ConnectionFailure,
  type Mailbox,
  mailboxes,
} from '@models/mail/Mailbox';
import {
  classifyFailure,
  resolveEndpoint,
  withImapClient,
} from '@server/mail/mailbox/connections';
import {
  findMailboxAccount,
  type MailboxAccount,
  updateMailbox,
} from '@server/mail/mailbox/mailboxStore';
import { atomically } from '@server/pipeline/atomically';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { importInbox } from './importInbox';

/** Shorter than the sweep's period, so that every sweep polls. */
const POLL_INTERVAL_MS = 10 * SECOND;
/** Providers lock an account after frequent failed logins. */
const LOGIN_RETRY_MS = 10 * MINUTE;
const SESSION_TIMEOUT_MS = 2 * MINUTE;
const LEASE_MS = SESSION_TIMEOUT_MS + MINUTE;

export const mailboxesByPollTime = defineQuery(mailboxes, {
  where: [],
  orderBy: 'pollAt',
  pageSize: 100,
});

/** Moves `pollAt` to the end of the lease, so that a concurrent sweep skips this mailbox. */
const acquireLease = (
  server: Server,
  orgId: string,
): Promise<MailboxAccount | null> =>
  atomically(server.db, async work => {
    const account = await findMailboxAccount({ server, work }, orgId);
    if (!account || account.pollAt === null || account.pollAt > server.now()) {
      return null;
    }
    const { password, ...mailbox } = {
      ...account,
      pollAt: server.now() + LEASE_MS,
    };
    work.put(mailboxes, mailbox);
    return { ...mailbox, password };
  });

/** Imports new mail if a poll is due. A failure is stored on the mailbox, not thrown. */
export async function pollMailbox(
  server: Server,
  orgId: string,
): Promise<void> {
  const startedAt = server.now();
  const account = await acquireLease(server, orgId);
  if (!account?.imap) {
    return;
  }
  // Saving the settings changes `pollAt`, which ends the lease.
  const updateIfLeased = (
    getChanges: (mailbox: Mailbox) => Partial<Mailbox>,
  ): Promise<void> =>
    updateMailbox(server, orgId, mailbox =>
      mailbox.pollAt === account.pollAt ? getChanges(mailbox) : null,
    );

  let isComplete = false;
  let failure: ConnectionFailure | null = null;
  try {
    const endpoint = await resolveEndpoint(server, account.imap, account);
    isComplete = await withImapClient(endpoint, SESSION_TIMEOUT_MS, client =>
      importInbox(server, client, account, cursor =>
        updateIfLeased(() => ({ cursor })),
      ),
    );
  } catch (error) {
    failure = classifyFailure(error);
    logger.warn('A mailbox poll failed.', { orgId, cause: String(error) });
  }
  const delayMs = failure === 'login' ? LOGIN_RETRY_MS : POLL_INTERVAL_MS;
  await updateIfLeased(({ failures, lastPolledAt }) => ({
    pollAt: startedAt + delayMs,
    lastPolledAt: isComplete ? startedAt : lastPolledAt,
    failures: { ...failures, imap: failure },
  }));
}

export const pollMailboxes = (server: Server): Promise<void> =>
  forEachDue(server, mailboxesByPollTime, ({ id }) => pollMailbox(server, id));
