import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';

/** A mobile number that its user has verified by code. Its id is the user's. Only the server writes it. */
export interface SmsNumber {
  id: string;
  userId: string;
  /** E.164. */
  phone: string;
  verifiedAt: number;
}

export const smsNumbers = defineCollection<SmsNumber>('smsNumbers');

/** A query, because the rules deny a listener on a missing document. */
export const smsNumberOfUser = defineQuery(smsNumbers, {
  where: ['userId'],
  pageSize: 1,
});
