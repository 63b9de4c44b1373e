import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { emailSchema, lineSchema } from '@models/common/Fields';
import { defineQuery } from '@models/common/Query';

/** `tls` is TLS from the first byte; `starttls` upgrades the connection before the login. */
export const SECURITY_MODES = ['tls', 'starttls'] as const;

export const PROTOCOLS = ['imap', 'smtp'] as const;
export type Protocol = (typeof PROTOCOLS)[number];

export const DEFAULT_PORTS = {
  imap: { tls: 993, starttls: 143 },
  smtp: { tls: 465, starttls: 587 },
} as const;

const mailServerSchema = z.object({
  host: z.string().trim().toLowerCase().min(1).pipe(z.hostname('host')),
  port: z.coerce
    .number<string | number>('port')
    .int('port')
    .min(1, 'port')
    .max(65_535, 'port'),
  security: z.enum(SECURITY_MODES),
});
export type MailServer = z.output<typeof mailServerSchema>;

export const mailboxFieldsSchema = z.object({
  address: emailSchema,
  username: lineSchema(254).min(1),
  /** Empty keeps the stored password. */
  password: z
    .string()
    .max(1000)
    .regex(/^\P{Cc}*$/u),
  /** Null where mail arrives only through the HTTP intake. */
  imap: mailServerSchema.nullable(),
  smtp: mailServerSchema,
});
export type MailboxFields = z.output<typeof mailboxFieldsSchema>;

export const CONNECTION_FAILURES = [
  'hostNotFound',
  'hostNotPublic',
  'connection',
  'tls',
  'login',
  'senderRejected',
] as const;
export type ConnectionFailure = (typeof CONNECTION_FAILURES)[number];

/** How far the INBOX has been imported. */
export interface PollCursor {
  uidValidity: string;
  lastUid: number;
  /** Messages with a lower UID predate this cursor, and count only if they arrived at `importFrom` or later. */
  firstNewUid: number;
  importFrom: number;
  /** How often the import of the message after `lastUid` has been started. */
  attemptCount: number;
}

/** The organisation's service mailbox, under the organisation's id. Its secrets are stored separately. */
export interface Mailbox extends Omit<MailboxFields, 'password'> {
  id: string;
  orgId: string;
  hasIntakeSecret: boolean;
  /** Mail that arrived earlier is not imported. */
  connectedAt: number;
  cursor: PollCursor | null;
  /** When the next poll is due; null without IMAP. */
  pollAt: number | null;
  /** The start of the last poll that imported every message. */
  lastPolledAt: number | null;
  /** Why the last poll or delivery failed. */
  failures: Record<Protocol, ConnectionFailure | null>;
}

export const mailboxes = defineCollection<Mailbox>('mailboxes');

export const mailboxByOrganization = defineQuery(mailboxes, {
  where: ['orgId'],
});
