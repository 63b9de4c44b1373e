import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UnsentRow from '@components/outbox/UnsentRow';
import { ticketLabel } from '@models/tickets/Ticket';
import { Pill, StripCard } from '@ui';
import { useUnsentTicketCard } from '@viewmodels/tickets/TicketCardViewModel';
import type {
  QueuedTicket,
  TicketRow,
} from '@viewmodels/tickets/TicketRowsViewModel';
import TicketCard, { type CardControls } from './TicketCard';
import TicketLines from './TicketLines';
import { PRIORITY_LOOKS } from './ticketLooks';

/** One row of `useTicketRows`, whether or not the server has the ticket yet. */
export default function TicketRowCard({
  row,
  ...controls
}: CardControls & { row: TicketRow }): ReactElement {
  return row.ticket ? (
    <TicketCard {...controls} ticket={row.ticket} />
  ) : (
    <UnsentTicketCard {...controls} entry={row.queued} />
  );
}

function UnsentTicketCard({
  entry,
  onPress,
  current,
}: CardControls & { entry: QueuedTicket }): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { edit, ...lines } = useUnsentTicketCard(entry);
  const { title, priority = 'normal' } = entry.payload;
  return (
    <UnsentRow entry={entry} onEdit={edit}>
      <StripCard
        testID="ticket-card"
        tone={entry.refusal ? 'danger' : 'neutral'}
        id={
          entry.result?.number
            ? ticketLabel({ number: entry.result.number })
            : t('card.unnumbered')
        }
        badge={
          <Pill
            {...PRIORITY_LOOKS[priority]}
            label={t(`common:priority.${priority}`)}
          />
        }
        title={title}
        current={current}
        onPress={onPress}
      >
        <TicketLines {...lines} />
      </StripCard>
    </UnsentRow>
  );
}
