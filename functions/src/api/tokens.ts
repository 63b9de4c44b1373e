import { createHash, timingSafeEqual } from 'node:crypto';
import { defineCollection } from '@models/common/Collection';

/** Its id is the key's. A token holds 256 random bits, so a fast hash is enough. */
interface ApiKeyHash {
  id: string;
  tokenHash: string;
}

export const apiKeyHashes = defineCollection<ApiKeyHash>('apiKeyHashes');

const TOKEN_PATTERN = /^swk_([0-9a-f-]{36})_[\w-]{43}$/;

export const hashText = (text: string): string =>
  createHash('sha256').update(text).digest('hex');

export const formatToken = (keyId: string, secret: Buffer): string =>
  `swk_${keyId}_${secret.toString('base64url')}`;

export const parseKeyId = (token: string): string | undefined =>
  TOKEN_PATTERN.exec(token)?.[1];

export const matchesHash = (token: string, stored: ApiKeyHash): boolean =>
  timingSafeEqual(Buffer.from(hashText(token)), Buffer.from(stored.tokenHash));
