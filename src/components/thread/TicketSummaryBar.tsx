import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import SlaPill from '@components/sla/SlaPill';
import type { Ticket } from '@models/tickets/Ticket';
import { layout, palette, PinnedArea, sizes, space, Text } from '@ui';

/** Keeps the title and the deadline in view once the ticket's header has scrolled away. */
export default function TicketSummaryBar({
  ticket,
}: {
  ticket: Ticket;
}): ReactElement {
  const { t } = useTranslation('tickets');
  return (
    <PinnedArea testID="ticket-summary" style={styles.bar}>
      <View style={[layout.column, layout.row, styles.content]}>
        <Text variant="label" numberOfLines={2} style={layout.fill}>
          {ticket.title || t('card.redactedTitle')}
        </Text>
        <View style={styles.badge}>
          <SlaPill clocks={ticket.clocks} />
        </View>
      </View>
    </PinnedArea>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: { minHeight: sizes.target, paddingVertical: space.xs },
  badge: { maxWidth: '55%' },
});
