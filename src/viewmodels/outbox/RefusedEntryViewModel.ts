import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '@context/ServicesContext';
import { refusalText } from '@i18n/messages';
import type { OutboxEntry } from '@models/common/OutboxEntry';
import { openTicket } from '@models/tickets/TicketOperations';
import { useStoreSelector } from '@store/hooks';
import { useTask } from '@viewmodels/common/OperationViewModel';

export interface RefusedEntry {
  reason: string;
  sendAgain(): void;
  /** How many later entries would be discarded with it. */
  dependents: number;
  isAsking: boolean;
  ask(isAsking: boolean): void;
  discard(): void;
  busy: boolean;
  discardError: string | undefined;
}

export function useRefusedEntry(
  entry: OutboxEntry,
  onDiscarded?: () => void,
): RefusedEntry {
  const { i18n } = useTranslation();
  const { outbox } = useUserSession();
  const unsent = useStoreSelector(state => state.outbox.unsent);
  // By id, because a list hands this row's state on to other entries.
  const [askedAbout, setAskedAbout] = useState<string | null>(null);

  // Messages to a ticket that will never exist have nowhere to go.
  const doomed =
    entry.type === openTicket.type
      ? unsent.filter(({ lane }) => lane === entry.lane)
      : [entry];
  const resend = useTask(() => outbox.sendAgain(entry.id));
  const removal = useTask(async () => {
    await outbox.discard(doomed.map(({ id }) => id));
    onDiscarded?.();
  });

  return {
    reason:
      resend.error ?? (entry.refusal ? refusalText(i18n, entry.refusal) : ''),
    sendAgain: resend.run,
    dependents: doomed.length - 1,
    isAsking: askedAbout === entry.id,
    ask: isAsking => setAskedAbout(isAsking ? entry.id : null),
    discard: removal.run,
    busy: resend.busy || removal.busy,
    discardError: removal.error,
  };
}
