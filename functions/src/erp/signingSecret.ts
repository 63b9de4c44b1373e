import { attempt } from 'es-toolkit';
import { defineCollection } from '@models/common/Collection';
import {
  createWebhookSecret,
  decryptSecret,
  encryptSecret,
} from '@server/encryption';
import type { Attempt } from '@server/pipeline/context';

type Store = Pick<Attempt, 'server' | 'work'>;

/** The encrypted signing secret, under the organisation's id. No rule lets a client read it. */
export const erpSecrets = defineCollection<{ id: string; secret: string }>(
  'erpSecrets',
);

const getScope = (orgId: string): string => `erp/${orgId}/secret`;

/** Stores a new secret and returns it. */
export function replaceSigningSecret(
  { server, work }: Store,
  orgId: string,
): string {
  const secret = createWebhookSecret();
  work.merge(erpSecrets, orgId, {
    secret: encryptSecret(server, getScope(orgId), secret),
  });
  return secret;
}

/** Null if none is stored, or if it cannot be decrypted because SIGNING_SECRET has changed. */
export async function readSigningSecret(
  { server, work }: Store,
  orgId: string,
): Promise<string | null> {
  const stored = await work.get(erpSecrets, orgId);
  const [, secret] = attempt(
    () => stored && decryptSecret(server, getScope(orgId), stored.secret),
  );
  return secret;
}
