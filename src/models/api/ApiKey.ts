import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';

export const API_SCOPES = [
  'readings.write',
  'readings.read',
  'tickets.write',
  'tickets.read',
  'machines.write',
  'machines.read',
  'orders.write',
  'orders.read',
  'parts.write',
  'parts.read',
  'customers.write',
  'fees.read',
] as const;
export type ApiScope = (typeof API_SCOPES)[number];

/** A key for one customer cannot have these. */
export const STAFF_ONLY_SCOPES: readonly ApiScope[] = [
  'machines.write',
  'orders.write',
  'parts.write',
  'parts.read',
  'customers.write',
  'fees.read',
];

/** What admins see of a key. The hash of its token is in a collection that only the server reads. */
export interface ApiKey {
  id: string;
  orgId: string;
  name: string;
  scopes: ApiScope[];
  /** If set, the key acts as that customer. Otherwise it acts as staff. */
  customerId: string | null;
  /** The token's last characters, to tell keys apart. */
  tokenSuffix: string;
  createdBy: string;
  createdAt: number;
  /** Accurate to a minute. */
  lastUsedAt: number | null;
  revokedAt: number | null;
}

export const apiKeys = defineCollection<ApiKey>('apiKeys');

export const apiKeysNewestFirst = defineQuery(apiKeys, {
  where: ['orgId'],
  orderBy: 'createdAt',
  direction: 'desc',
});
