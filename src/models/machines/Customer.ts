import { defineCollection } from '@models/common/Collection';
import type { Referenced } from './Named';

export interface Customer extends Referenced {
  /** Its own id, so that it is scoped like every other record of this customer. */
  customerId: string;
  erpRef: string | null;
}

export const customers = defineCollection<Customer>('customers');
