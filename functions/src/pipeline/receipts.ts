import { defineCollection } from '@models/common/Collection';

/** Proof that a command was applied. Receipts are kept, as a phone may repeat one months later. */
interface Receipt {
  id: string;
  type: string;
  result: unknown;
  at: number;
}

export const receipts = defineCollection<Receipt>('receipts', {
  unindexed: ['type', 'result', 'at'],
});

export const receiptId = (senderId: string, commandId: string): string =>
  `${senderId}_${commandId}`;
