import { defineCollection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { type Mailbox, mailboxes } from '@models/mail/Mailbox';
import { decryptSecret, encryptSecret } from '@server/encryption';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import type { Server } from '@server/server';

type SecretName = 'password' | 'intakeSecret';
type Store = Pick<Attempt, 'server' | 'work'>;

/** Encrypted values under the organisation's id. No rule lets a client read this collection. */
export const mailboxSecrets = defineCollection<
  { id: string } & Partial<Record<SecretName, string | null>>
>('mailboxSecrets');

const getScope = (orgId: string, name: SecretName): string =>
  `mailbox/${orgId}/${name}`;

export function writeSecret(
  { server, work }: Store,
  orgId: string,
  name: SecretName,
  value: string | null,
): void {
  work.merge(mailboxSecrets, orgId, {
    [name]: value && encryptSecret(server, getScope(orgId, name), value),
  });
}

/** Null if none is stored, or if it cannot be decrypted because SIGNING_SECRET has changed. */
export async function readSecret(
  { server, work }: Store,
  orgId: string,
  name: SecretName,
): Promise<string | null> {
  const encrypted = (await work.get(mailboxSecrets, orgId))?.[name];
  try {
    return encrypted
      ? decryptSecret(server, getScope(orgId, name), encrypted)
      : null;
  } catch {
    return null;
  }
}

export type MailboxAccount = Mailbox & { password: string };

/** Reads both documents in one snapshot, so that a password is never paired with another host. */
export async function findMailboxAccount(
  store: Store,
  orgId: string,
): Promise<MailboxAccount | null> {
  const [mailbox, password] = await Promise.all([
    store.work.get(mailboxes, orgId),
    readSecret(store, orgId, 'password'),
  ]);
  return mailbox && { ...mailbox, password: password ?? '' };
}

export function requirePassword(password: string): string {
  if (!password) {
    throw new Refusal('passwordRequired');
  }
  return password;
}

/** Applies `getChanges` to the current record. Does nothing if it returns null or the mailbox is deleted. */
export const updateMailbox = (
  server: Server,
  orgId: string,
  getChanges: (mailbox: Mailbox) => Partial<Mailbox> | null,
): Promise<void> =>
  atomically(server.db, async work => {
    const mailbox = await work.get(mailboxes, orgId);
    const changes = mailbox && getChanges(mailbox);
    if (mailbox && changes) {
      work.put(mailboxes, { ...mailbox, ...changes });
    }
  });
