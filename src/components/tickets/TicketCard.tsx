import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import SlaPill from '@components/sla/SlaPill';
import { type Ticket, ticketLabel } from '@models/tickets/Ticket';
import { layout, Pill, StripCard } from '@ui';
import { useTicketCard } from '@viewmodels/tickets/TicketCardViewModel';
import TicketLines from './TicketLines';
import { PRIORITY_LOOKS, STATUS_LOOKS } from './ticketLooks';

export type CardControls = Pick<
  ComponentProps<typeof StripCard>,
  'onPress' | 'onLongPress' | 'current' | 'checked'
>;

export default function TicketCard({
  ticket,
  ...controls
}: CardControls & { ticket: Ticket }): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { status, unread, assignee, ...lines } = useTicketCard(ticket);
  return (
    <StripCard
      {...controls}
      testID="ticket-card"
      tone={STATUS_LOOKS[status].tone}
      id={ticketLabel(ticket)}
      marks={
        unread && (
          <Pill tone="info" icon="circle-medium" label={t('card.unread')} />
        )
      }
      badge={
        <Pill
          {...STATUS_LOOKS[status]}
          variant="solid"
          label={t(`common:status.${status}`)}
        />
      }
      title={ticket.title || t('card.redactedTitle')}
    >
      <TicketLines
        {...lines}
        assignee={ticket.assigneeId ? assignee : t('unassigned')}
      />
      <View style={layout.wrap}>
        <SlaPill clocks={ticket.clocks} />
        <Pill
          {...PRIORITY_LOOKS[ticket.priority]}
          label={t(`common:priority.${ticket.priority}`)}
        />
      </View>
    </StripCard>
  );
}
