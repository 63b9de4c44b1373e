import type { ReactElement } from 'react';
import CallRequestBanner from '@components/calls/CallRequestBanner';
import ConnectionBanner from '@components/common/ConnectionBanner';
import EscalationBanner from '@components/notifications/EscalationBanner';
import RejoinBanner from '@components/remote/RejoinBanner';
import { acknowledgeTicket } from '@models/alerts/EscalationOperations';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketInternals } from '@models/tickets/TicketInternals';

interface Props {
  ticket: Ticket;
  /** Null for customers. */
  internals: TicketInternals | null;
}

export default function TicketBanners({
  ticket,
  internals,
}: Props): ReactElement {
  return (
    <>
      <ConnectionBanner />
      <RejoinBanner ticketId={ticket.id} />
      {internals?.escalation && (
        <EscalationBanner
          escalation={internals.escalation}
          operation={acknowledgeTicket}
          payload={{ ticketId: ticket.id, machineId: ticket.machineId }}
        />
      )}
      {ticket.callRequest && (
        <CallRequestBanner ticket={ticket} callRequest={ticket.callRequest} />
      )}
    </>
  );
}
