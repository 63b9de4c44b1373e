import { randomBytes, randomUUID } from 'node:crypto';
import { profiles } from '@models/accounts/User';
import { apiKeys } from '@models/api/ApiKey';
import { createApiKey, revokeApiKey } from '@models/api/ApiKeyOperations';
import { customers } from '@models/machines/Customer';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { apiKeyHashes, formatToken, hashText } from './tokens';

const SECRET_BYTES = 32;
const SUFFIX_LENGTH = 4;

export const apiKeyHandlers = [
  handle(createApiKey, {
    async apply(context, fields) {
      const { work, caller, now } = context;
      const { orgId } = caller;
      if (fields.customerId) {
        await loadInOrganization(context, customers, fields.customerId);
      }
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
