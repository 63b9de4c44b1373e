import { defineCollection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';

/** Proof that a command was applied. Receipts are kept, as a phone may repeat one months later. */
interface Receipt {
  id: string;
  type: string;
  result: unknown;
  at: number;
  requestHash?: string;
}

export const receipts = defineCollection<Receipt>('receipts', {
  unindexed: ['type', 'result', 'at', 'requestHash'],
});

export const receiptId = (senderId: string, commandId: string): string =>
  `${senderId}_${commandId}`;

export function replayResult(receipt: Receipt, requestHash?: string): unknown {
  if (receipt.requestHash !== requestHash) {
    throw new Refusal('idempotencyKeyReused');
  }
  return receipt.result;
}
