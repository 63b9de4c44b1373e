import { useMemo } from 'react';
import { isStaff, scopeOf } from '@models/accounts/Access';
import { eventsNewestFirst } from '@models/history/HistoryQueries';
import { sendMessage } from '@models/tickets/TicketOperations';
import { threadQuery } from '@models/tickets/TicketQueries';
import { type LoadPhase, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useQueued } from '@viewmodels/outbox/QueuedViewModel';
import { type QueuedMessage, type ThreadRow, weaveThread } from './threadRows';

export interface Thread {
  rows: ThreadRow[];
  phase: LoadPhase;
  /** The latest message, sent or not. */
  newestId: string | null;
  /** The latest that this user has just written. */
  justWrittenId: string | null;
  loadEarlier(): void;
  retry(): void;
}

export function useQueuedMessages(ticketId: string): QueuedMessage[] {
  const queued = useQueued(sendMessage);
  return useMemo(
    () => queued.filter(({ lane }) => lane === ticketId),
    [queued, ticketId],
  );
}

export function useThread(ticketId: string): Thread {
  const member = useMember();
  const messages = useList(threadQuery(member, ticketId));
  const events = useList(
    eventsNewestFirst({
      ...scopeOf(member),
      refId: ticketId,
      topic: isStaff(member) ? ['ticket', 'sla'] : 'ticket',
    }),
  );
  const queued = useQueuedMessages(ticketId);
  const { rows, shortest } = useMemo(
    () => weaveThread(messages, events, queued),
    [messages, events, queued],
  );
  const last = rows.at(-1);
  const justWrittenId = last?.kind === 'queued' ? last.id : null;

  return {
    rows,
    phase: messages.phase === 'ready' ? events.phase : messages.phase,
    newestId: justWrittenId ?? messages.items[0]?.id ?? null,
    justWrittenId,
    loadEarlier: () => shortest && { messages, events }[shortest].loadMore(),
    retry: messages.retry,
  };
}
