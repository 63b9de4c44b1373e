import { defineCollection } from '@models/common/Collection';
import type { Activity, Ticket } from './Ticket';
import type { TicketInternals } from './TicketInternals';

/** A record that a user writes about themselves and one ticket. */
export interface TicketMark {
  id: string;
  orgId: string;
  userId: string;
  ticketId: string;
}

export const markId = (userId: string, ticketId: string): string =>
  `${userId}_${ticketId}`;

export interface ReadMark extends TicketMark {
  /** The `latestActivityAt` that the user has seen. It comes from the server, never the device's clock. */
  readThrough: number;
}

export const readMarks = defineCollection<ReadMark>('readMarks');

type Active = Pick<Ticket, 'lastActivity'>;
type Noted = Pick<TicketInternals, 'lastNote'> | null;

const activityOn = ({ lastActivity }: Active, internals: Noted): Activity[] =>
  internals?.lastNote ? [lastActivity, internals.lastNote] : [lastActivity];

export const latestActivityAt = (ticket: Active, internals: Noted): number =>
  Math.max(...activityOn(ticket, internals).map(({ at }) => at));

/** Whoever writes on a ticket has read what came before. Customers have no `internals`. */
export function isUnread(
  userId: string,
  ticket: Active,
  internals: Noted,
  mark: Pick<ReadMark, 'readThrough'> | null,
): boolean {
  const latest = activityOn(ticket, internals).reduce((a, b) =>
    a.at > b.at ? a : b,
  );
  return latest.by !== userId && latest.at > (mark?.readThrough ?? 0);
}
