import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { awaitsRating, type Ticket } from '@models/tickets/Ticket';
import { changeStatus } from '@models/tickets/TicketOperations';
import { Button, Divider, FieldError, layout, Text } from '@ui';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';
import { RatingPrompt } from './Rating';

/** Asks the customer one thing at a time: whether it is solved, then how the service was. */
export default function ResolutionPrompt({
  ticket,
}: {
  ticket: Ticket;
}): ReactElement | null {
  const isUnconfirmed = ticket.status === 'resolved';
  const Question = isUnconfirmed ? Confirmation : RatingPrompt;
  return isUnconfirmed || awaitsRating(ticket) ? (
    <>
      <Question ticket={ticket} />
      <Divider />
    </>
  ) : null;
}

function Confirmation({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('thread');
  const { date } = useFormats();
  const { run, busy, error } = useTicketCommand(changeStatus, ticket);
  return (
    <>
      <View>
        <Text variant="cardTitle">{t('resolution.question')}</Text>
        {ticket.autoCloseAt !== null && (
          <Text variant="caption">
            {t('resolution.closes', { date: date(ticket.autoCloseAt) })}
          </Text>
        )}
      </View>
      <View style={layout.wrap}>
        {(['reopen', 'close'] as const).map(move => (
          <Button
            key={move}
            compact
            variant={move === 'close' ? 'primary' : 'quiet'}
            label={t(`resolution.${move}`)}
            disabled={busy}
            onPress={() => run({ move })}
            style={styles.answer}
          />
        ))}
      </View>
      <FieldError error={error} />
    </>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
