import { clamp } from 'es-toolkit';
import type { FetchMessageObject, ImapFlow, MailboxObject } from 'imapflow';
import { DAY, MINUTE, SECOND } from '@models/common/Time';
import type { Mailbox, PollCursor } from '@models/mail/Mailbox';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { StoreUnavailableError } from '@server/media/s3Bucket';
import type { Server } from '@server/server';
import { ingestMail } from './ingestMail';

/** No further message is started after this time; the next poll continues. */
const IMPORT_BUDGET_MS = 40 * SECOND;
/** After this many failed attempts a message is reported as unreadable, so that it blocks no other. */
export const MAX_IMPORT_ATTEMPTS = 5;
const OVERSIZED_PREVIEW_BYTES = 256 * 1024;
const CLOCK_SKEW_MS = MINUTE;
/** A new cursor reads this far back before the last complete poll. Receipts drop the duplicates. */
const RESCAN_OVERLAP_MS = DAY;

interface InboxEntry {
  uid: number;
  size: number;
  receivedAt: number;
}

/** For the first poll, and after the server has renumbered its messages. */
async function createCursor(
  client: ImapFlow,
  inbox: MailboxObject,
  { connectedAt, lastPolledAt }: Mailbox,
): Promise<PollCursor> {
  const importFrom = Math.max(
    connectedAt - CLOCK_SKEW_MS,
    (lastPolledAt ?? 0) - RESCAN_OVERLAP_MS,
  );
  // SINCE compares whole days in the server's time zone.
  const uids = await client.search(
    { since: new Date(importFrom - DAY) },
    { uid: true },
  );
  if (!uids) {
    throw new Error('IMAP SEARCH failed.');
  }
  const firstUid = uids.reduce(
    (lowest, uid) => Math.min(lowest, uid),
    inbox.uidNext,
  );
  return {
    uidValidity: String(inbox.uidValidity),
    lastUid: firstUid - 1,
    firstNewUid: inbox.uidNext,
    importFrom,
    attemptCount: 0,
  };
}

async function listPendingEntries(
  client: ImapFlow,
  { lastUid, firstNewUid, importFrom }: PollCursor,
  now: number,
): Promise<InboxEntry[]> {
  const convertMessage = ({
    uid,
    size = 0,
    internalDate,
  }: FetchMessageObject): InboxEntry => ({
    uid,
    size,
    receivedAt: internalDate instanceof Date ? internalDate.getTime() : now,
  });
  const messages = await client.fetchAll(
    `${lastUid + 1}:*`,
    { size: true, internalDate: true },
    { uid: true },
  );
  return (
    messages
      .map(convertMessage)
      // "N:*" includes the newest message even if its UID is below N.
      .filter(({ uid }) => uid > lastUid)
      .filter(
        ({ uid, receivedAt }) => uid >= firstNewUid || receivedAt >= importFrom,
      )
      .sort((left, right) => left.uid - right.uid)
  );
}

async function fetchSource(
  client: ImapFlow,
  { uid, size }: InboxEntry,
): Promise<Buffer> {
  const source =
    size > MAIL_LIMITS.inboundBytes
      ? { maxLength: OVERSIZED_PREVIEW_BYTES }
      : true;
  const message = await client.fetchOne(String(uid), { source }, { uid: true });
  if (!message || !message.source) {
    throw new Error(`IMAP FETCH returned no source for UID ${uid}.`);
  }
  return message.source;
}

/**
 * Imports the messages after the mailbox's cursor, and returns whether none is left.
 * The INBOX is opened read-only and flags are ignored, so people can read it too.
 */
export async function importInbox(
  server: Server,
  client: ImapFlow,
  mailbox: Mailbox,
  saveCursor: (cursor: PollCursor) => Promise<void>,
): Promise<boolean> {
  const deadline = performance.now() + IMPORT_BUDGET_MS;
  const inbox = await client.mailboxOpen('INBOX', { readOnly: true });
  let { cursor } = mailbox;
  if (cursor?.uidValidity !== String(inbox.uidValidity)) {
    cursor = await createCursor(client, inbox, mailbox);
    await saveCursor(cursor);
  }
  const entries =
    inbox.exists > 0
      ? await listPendingEntries(client, cursor, server.now())
      : [];
  for (const entry of entries) {
    if (performance.now() > deadline) {
      return false;
    }
    // Counted beforehand, so that a message that crashes the process counts too.
    await saveCursor({ ...cursor, attemptCount: cursor.attemptCount + 1 });
    const source =
      cursor.attemptCount < MAX_IMPORT_ATTEMPTS
        ? await fetchSource(client, entry)
        : Buffer.alloc(0);
    const arrivedAt = clamp(
      entry.receivedAt,
      mailbox.connectedAt,
      server.now(),
    );
    try {
      await ingestMail(server, mailbox.orgId, {
        source,
        size: entry.size,
        arrivedAt,
      });
    } catch (error) {
      if (!(error instanceof StoreUnavailableError)) {
        throw error;
      }
      // The message is not at fault, so the attempt is uncounted again.
      await saveCursor(cursor);
      return false;
    }
    cursor = { ...cursor, lastUid: entry.uid, attemptCount: 0 };
    await saveCursor(cursor);
  }
  return true;
}
