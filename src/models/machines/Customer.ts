import { defineCollection } from '@models/common/Collection';
import type { Named } from './Named';

export interface Customer extends Named {
  /** Its own id, so that it is scoped like every other record of this customer. */
  customerId: string;
  erpRef: string | null;
}

export const customers = defineCollection<Customer>('customers');
