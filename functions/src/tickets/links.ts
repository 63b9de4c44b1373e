import { Refusal } from '@models/common/Refusal';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Ticket, TicketLink } from '@models/tickets/Ticket';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import type { TicketCase } from './ticketCase';

export const factsAbout = (other: Ticket): HistoryEvent['facts'] => ({
  otherId: other.id,
  otherNumber: other.number,
});

export const linkedId = (
  { links }: Ticket,
  kind: TicketLink['kind'],
): string | null => links.find(link => link.kind === kind)?.ticketId ?? null;

/** Only a link that staff made by hand can go; the others say what happened. */
export const linksWithout = ({ links }: Ticket, other: Ticket): TicketLink[] =>
  links.filter(link => link.kind !== 'related' || link.ticketId !== other.id);

export function addLink(
  ticketCase: TicketCase,
  kind: TicketLink['kind'],
  other: Ticket,
): void {
  const links = linksWithout(ticketCase.ticket, other);
  // A customer's late reply is never refused for the links that staff have made.
  if (links.length >= TICKET_LIMITS.links && kind !== 'followUp') {
    throw new Refusal('tooManyLinks', { limit: TICKET_LIMITS.links });
  }
  ticketCase.update({
    links: [...links, { kind, ticketId: other.id, number: other.number }],
  });
}
