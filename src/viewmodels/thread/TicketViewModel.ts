import { isStaff } from '@models/accounts/Access';
import { MINUTE } from '@models/common/Time';
import { latestActivityAt } from '@models/tickets/ReadMark';
import { sideOf, type Ticket, tickets } from '@models/tickets/Ticket';
import {
  type TicketInternals,
  ticketInternals,
} from '@models/tickets/TicketInternals';
import { type Side, statusAt } from '@models/tickets/TicketMoves';
import { openTicket } from '@models/tickets/TicketOperations';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember, useNow } from '@viewmodels/common/SessionViewModel';
import { useQueued } from '@viewmodels/outbox/QueuedViewModel';
import { useCoverageRefresh } from '@viewmodels/remote/SpokenLanguageViewModel';
import type { QueuedTicket } from '@viewmodels/tickets/TicketRowsViewModel';
import { useReadMark } from './AttentionViewModel';
import { type Thread, useThread } from './ThreadViewModel';

export interface TicketDetail extends Omit<LiveRecord<Ticket>, 'record'> {
  /** Its status is as of now, even where the sweep is late. */
  ticket: Ticket | null;
  /** Stands in for the ticket until the server has it. */
  queued: QueuedTicket | null;
  internals: TicketInternals | null;
  side: Side;
  thread: Thread;
}

export function useTicket(ticketId: string): TicketDetail {
  const member = useMember();
  const now = useNow(MINUTE);
  const queued = useQueued(openTicket).find(({ id }) => id === ticketId);
  const wentToTriage = queued?.result?.number === null;
  // The rules deny a ticket that does not exist yet.
  const storedId = queued?.sent === false ? null : ticketId;
  const { record, phase, retry } = useRecord(tickets, storedId);
  const internals = useRecord(
    ticketInternals,
    isStaff(member) ? storedId : null,
  ).record;
  const thread = useThread(ticketId);
  useCoverageRefresh();
  useReadMark(
    ticketId,
    record && thread.phase === 'ready'
      ? latestActivityAt(record, internals)
      : null,
  );

  return {
    ticket: record && { ...record, status: statusAt(record, now) },
    queued: record || wentToTriage ? null : queued ?? null,
    internals,
    side: sideOf(member),
    // An unsent ticket has no messages on the server that could be missing.
    thread: storedId ? thread : { ...thread, phase: 'ready' },
    phase,
    retry,
  };
}
