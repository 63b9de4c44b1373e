import { createHash } from 'node:crypto';
import { type Collection, defineCollection } from '@models/common/Collection';

/** Holds a value for one record. Two commits cannot both create it, which settles any race. */
interface UniqueKey {
  id: string;
  orgId: string;
  recordId: string;
}

export const uniqueKeys = defineCollection<UniqueKey>('uniqueKeys');

/** Hashed, as the value may hold characters that a document id cannot. */
export const uniqueKeyId = (
  orgId: string,
  collection: Collection,
  value: string,
): string =>
  createHash('sha256')
    .update(JSON.stringify([orgId, collection.name, value]))
    .digest('hex');
