import type { ReactElement } from 'react';
import CallRequestBanner from '@components/calls/CallRequestBanner';
import ConnectionBanner from '@components/common/ConnectionBanner';
import EscalationBanner from '@components/notifications/EscalationBanner';
import { acknowledgeTicket } from '@models/alerts/EscalationOperations';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketInternals } from '@models/tickets/TicketInternals';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';

interface Props {
  ticket: Ticket;
  /** Null for customers. */
  internals: TicketInternals | null;
}

export default function TicketBanners({
  ticket,
  internals,
}: Props): ReactElement {
  const { run, busy, error } = useTicketCommand(acknowledgeTicket, ticket);
  return (
    <>
      <ConnectionBanner />
      {internals?.escalation && (
        <EscalationBanner
          escalation={internals.escalation}
          busy={busy}
          error={error}
          onAcknowledge={() => run({})}
        />
      )}
      {ticket.callRequest && (
        <CallRequestBanner ticket={ticket} callRequest={ticket.callRequest} />
      )}
    </>
  );
}
