import type { ReactElement } from 'react';
import { useNavigator, useParams } from '@navigation/hooks';
import { useIsDesktop } from '@ui';
import TicketPane from './TicketPane';

export default function TicketScreen(): ReactElement {
  const { ticketId } = useParams<'Ticket'>();
  return (
    <TicketPane
      ticketId={ticketId}
      hasSidePanel={useIsDesktop()}
      onBack={useNavigator().goBack}
    />
  );
}
