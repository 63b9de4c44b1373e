import { useState } from 'react';
import type { ReplyStatus } from '@models/tickets/TicketStatus';
import type { QueuedMessage } from './threadRows';
import { useQueuedMessages } from './ThreadViewModel';

interface Surprise {
  id: string;
  /** The other ticket that the message went to. */
  wentTo: { ticketId: string; number: number } | null;
  skippedStatus: ReplyStatus | null;
}

function surprisesIn({ id, payload, result }: QueuedMessage): Surprise[] {
  const wentTo =
    result?.number && result.ticketId !== payload.ticketId
      ? { ticketId: result.ticketId, number: result.number }
      : null;
  const skippedStatus = (result?.statusSkipped && payload.status) || null;
  return wentTo || skippedStatus ? [{ id, wentTo, skippedStatus }] : [];
}

/** The latest message that did not arrive as written. It stays until it is dismissed. */
export function useDeliverySurprise(
  ticketId: string,
): (Surprise & { dismiss(): void }) | null {
  const latest = useQueuedMessages(ticketId).flatMap(surprisesIn).at(-1);
  const [shown, show] = useState<Surprise>();
  const [dismissedId, setDismissedId] = useState<string>();
  if (latest && latest.id !== shown?.id) {
    show(latest);
  }
  return shown && shown.id !== dismissedId
    ? { ...shown, dismiss: () => setDismissedId(shown.id) }
    : null;
}
