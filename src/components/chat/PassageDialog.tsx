import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHAT_LIMITS } from '@models/manuals/Chat';
import type { Ticket } from '@models/tickets/Ticket';
import {
  Button,
  Dialog,
  EmptyState,
  ErrorState,
  glyphs,
  LoadingState,
  OfflineState,
  palette,
  SearchField,
  Text,
} from '@ui';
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
  visible,
  ...props
}: Props & { visible: boolean }): ReactElement | null {
  return visible ? <OpenPassages {...props} /> : null;
}

function OpenPassages({
  ticket,
  isNote,
  onInsert,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  const { typed, type, result, phase, error, retry } = useTicketPassages(
    ticket.id,
  );
  return (
    <Dialog
      visible
      title={t('passages.title')}
      onClose={onClose}
      header={
        <SearchField
          label={t('passages.search')}
          value={typed}
          onChangeText={type}
          maxLength={CHAT_LIMITS.questionLength}
        />
      }
    >
      {phase === 'loading' && <LoadingState label={t('searching')} />}
      {phase === 'offline' && <OfflineState message={t('passages.offline')} />}
      {phase === 'error' && <ErrorState message={error} onRetry={retry} />}
      {result?.length === 0 && (
        <EmptyState
          icon="book-search-outline"
          title={t('passages.none')}
          message={t('passages.tryOthers')}
        />
      )}
      {result?.map((passage, at) => (
        <PassageCard key={at} passage={passage}>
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
    </Dialog>
  );
}
