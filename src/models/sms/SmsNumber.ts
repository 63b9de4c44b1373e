import { defineCollection } from '@models/common/Collection';

/** A mobile number that its user has verified by code. Its id is the user's. Only the server writes it. */
export interface SmsNumber {
  id: string;
  /** E.164. */
  phone: string;
  verifiedAt: number;
}

export const smsNumbers = defineCollection<SmsNumber>('smsNumbers');
