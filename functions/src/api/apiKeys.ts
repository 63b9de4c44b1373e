import { randomBytes, randomUUID } from 'node:crypto';
import { profiles, type User, users } from '@models/accounts/User';
import { apiKeys } from '@models/api/ApiKey';
import { createApiKey, revokeApiKey } from '@models/api/ApiKeyOperations';
import { defineQuery } from '@models/common/Query';
import { customers } from '@models/machines/Customer';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { apiKeyHashes, formatToken, hashText } from './tokens';

const SECRET_BYTES = 32;
const SUFFIX_LENGTH = 4;

export const apiKeysOfCreator = defineQuery(apiKeys, {
  where: ['orgId', 'createdBy', 'revokedAt'],
  pageSize: 200,
});

/** Revokes one page of the keys that `createdBy` made, and returns how many. Only their creator has seen a token. */
export async function revokeApiKeysOf(
  { work, caller: { orgId }, now }: Context,
  createdBy: string,
): Promise<number> {
  const keys = await work.query(
    apiKeysOfCreator({ orgId, createdBy, revokedAt: null }),
  );
  keys.forEach(({ id }) => work.update(apiKeys, id, { revokedAt: now }));
  return keys.length;
}

export const apiKeyHandlers = [
  handle(createApiKey, {
    async apply(context, fields) {
      const { work, caller, now } = context;
      const { orgId } = caller;
      if (fields.customerId) {
        await loadInOrganization(context, customers, fields.customerId);
      }
      // A key must not commit after its creator has lost the admin role.
      work.guard(users, work.current(users, caller.id) as User);
      const id = randomUUID();
      const token = formatToken(id, randomBytes(SECRET_BYTES));
      work.put(apiKeyHashes, { id, tokenHash: hashText(token) });
      work.put(apiKeys, {
        ...fields,
        id,
        orgId,
        tokenSuffix: token.slice(-SUFFIX_LENGTH),
        createdBy: caller.id,
        createdAt: now,
        lastUsedAt: null,
        revokedAt: null,
      });
      // Names the key in threads and history. Being inactive keeps it out of pickers and alerts.
      work.put(profiles, {
        id,
        orgId,
        role: 'apiKey',
        customerId: null,
        displayName: fields.name,
        active: false,
      });
      return { keyId: id, token };
    },
  }),

  handle(revokeApiKey, {
    reads: ({ keyId }) => [[apiKeys, keyId]],
    async apply(context, { keyId }) {
      const key = await loadInOrganization(context, apiKeys, keyId);
      const revokedAt = key.revokedAt ?? context.now;
      context.work.put(apiKeys, { ...key, revokedAt });
      return null;
    },
  }),
];
