import { useMemo } from 'react';
import type { InputOf, Operation, ResultOf } from '@models/common/Operation';
import type { OutboxEntry } from '@models/common/OutboxEntry';
import { useStoreSelector } from '@store/hooks';

export type Queued<O extends Operation = Operation> = OutboxEntry<InputOf<O>> &
  ({ sent: false; result: null } | { sent: true; result: ResultOf<O> });

/**
 * One operation's outbox entries, oldest first. Those just sent stay for a moment:
 * show each until its record has arrived, and a row neither blinks nor doubles.
 */
export function useQueued<O extends Operation>(operation: O): Queued<O>[] {
  const { unsent, justSent } = useStoreSelector(state => state.outbox);
  return useMemo(
    () =>
      [
        ...justSent.map(entry => ({ ...entry, sent: true })),
        ...unsent.map(entry => ({ ...entry, sent: false, result: null })),
      ]
        .filter(({ type }) => type === operation.type)
        .sort((a, b) => a.order - b.order) as Queued<O>[],
    [unsent, justSent, operation],
  );
}
