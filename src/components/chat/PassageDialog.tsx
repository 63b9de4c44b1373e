import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PassageSearchDialog from '@components/knowledge/PassageSearchDialog';
import type { Ticket } from '@models/tickets/Ticket';
import { Button, glyphs, palette, Text } from '@ui';
import {
  type Insertion,
  insertionOf,
  useTicketPassages,
} from '@viewmodels/chat/TicketPassagesViewModel';
import PassageCard from './PassageCard';

interface Props {
  ticket: Pick<Ticket, 'id'>;
  /** Only a note takes a passage that the customer may not read. */
  isNote: boolean;
  onInsert(insertion: Insertion): void;
  /** Also called after an insertion. */
  onClose(): void;
}

export default function PassageDialog({
  ticket,
  isNote,
  onInsert,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  const search = useTicketPassages(ticket.id);
  return (
    <PassageSearchDialog
      title={t('passages.title')}
      search={search}
      onClose={onClose}
      results={(search.result ?? []).map((passage, index) => (
        <PassageCard key={index} passage={passage}>
          {!passage.shared && (
            <Text variant="caption" color={palette.warning}>
              {t('passages.notesOnly')}
            </Text>
          )}
          <Button
            compact
            variant="outline"
            icon={glyphs.add}
            label={t('passages.insert')}
            disabled={!passage.shared && !isNote}
            onPress={() => {
              onInsert(insertionOf(passage));
              onClose();
            }}
          />
        </PassageCard>
      ))}
    />
  );
}
