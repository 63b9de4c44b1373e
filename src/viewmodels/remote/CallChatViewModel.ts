import { useState } from 'react';
import { type ArSession, getOtherSide } from '@models/remote/ArSession';
import { sideOf, type Ticket, tickets } from '@models/tickets/Ticket';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { type Thread, useThread } from '@viewmodels/thread/ThreadViewModel';

export interface CallChat {
  isOpen: boolean;
  unreadCount: number;
  ticket: Ticket | null;
  /** The ticket's messages, so that what is typed in a call stays on the ticket. */
  thread: Thread;
  /** The language of what the peer has typed in this call, where this user reads another. */
  getSourceLanguage(message: TicketMessage): string | undefined;
  toggleChat(): void;
}

export function useCallChat(session: ArSession): CallChat {
  const { ticketId, languages, participants, startedAt } = session;
  const side = sideOf(useMember());
  const peerSide = getOtherSide(side);
  const thread = useThread(ticketId);
  const [isOpen, setIsOpen] = useState(false);
  const [readThrough, setReadThrough] = useState(0);

  const isFromPeer = ({ authorId, createdAt }: TicketMessage): boolean =>
    authorId === participants[peerSide] && createdAt >= startedAt;
  const receivedTimes = thread.rows.flatMap(row =>
    row.kind === 'message' && isFromPeer(row.message)
      ? row.message.createdAt
      : [],
  );

  return {
    isOpen,
    unreadCount: isOpen
      ? 0
      : receivedTimes.filter(at => at > readThrough).length,
    ticket: useRecord(tickets, ticketId).record,
    thread: {
      ...thread,
      rows: thread.rows.filter(
        ({ kind }) => kind === 'message' || kind === 'queued',
      ),
    },
    getSourceLanguage: message =>
      isFromPeer(message) && languages[peerSide] !== languages[side]
        ? languages[peerSide]
        : undefined,
    toggleChat() {
      setIsOpen(!isOpen);
      setReadThrough(receivedTimes.at(-1) ?? 0);
    },
  };
}
