import type { Audience } from '@models/accounts/Access';
import type { Ticket, TicketLink } from '@models/tickets/Ticket';
import type { Side } from '@models/tickets/TicketMoves';

export type Outlook =
  | { kind: 'goesTo'; link: TicketLink }
  | { kind: 'closed' | 'opensFollowUp' | 'reopens' | 'awaited' };

/** What the writer should know before sending; null where the message is simply added. */
export function outlookOf(
  { status, links }: Pick<Ticket, 'status' | 'links'>,
  side: Side,
  audience: Audience,
): Outlook | null {
  const isPublic = audience === 'everyone';
  const link = links.find(
    ({ kind }) => kind === 'mergedInto' || (isPublic && kind === 'followUp'),
  );
  if (link) {
    return { kind: 'goesTo', link };
  }
  if (side === 'staff') {
    return isPublic && status === 'closed' ? { kind: 'closed' } : null;
  }
  switch (status) {
    case 'closed':
      return { kind: 'opensFollowUp' };
    case 'resolved':
      return { kind: 'reopens' };
    case 'waiting_customer':
      return { kind: 'awaited' };
    default:
      return null;
  }
}
