import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { Conversation } from '@models/manuals/Chat';
import type { ChatPlace } from '@models/manuals/ChatOperations';
import {
  ConfirmDialog,
  glyphs,
  IconButton,
  PagedList,
  RowCard,
  SectionHeading,
} from '@ui';
import { usePlaceName } from '@viewmodels/chat/ChatPlaceViewModel';
import { useConversations } from '@viewmodels/chat/ConversationsViewModel';

interface Props {
  /** Without one, all of the member's conversations are listed. */
  place: ChatPlace | undefined;
  header: ReactNode;
}

export default function ConversationList({
  place,
  header,
}: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { list, open, doomed, askToDelete, confirmDeletion, busy, error } =
    useConversations(place);
  const hasRows = list.items.length > 0;
  return (
    <>
      <PagedList
        // Waiting for a list that may well be empty would only distract from asking.
        list={
          hasRows || list.phase === 'error' ? list : { ...list, phase: 'ready' }
        }
        keyOf={({ id }) => id}
        renderItem={conversation => (
          <ConversationRow
            conversation={conversation}
            namesPlace={!place}
            onOpen={() => open(conversation)}
            onDelete={() => askToDelete(conversation)}
          />
        )}
        header={
          <>
            {header}
            {hasRows && <SectionHeading title={t('saved.title')} />}
          </>
        }
        empty={null}
      />
      <ConfirmDialog
        destructive
        visible={doomed !== null}
        title={t('saved.deleteTitle')}
        message={t('saved.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={confirmDeletion}
        onClose={() => askToDelete(null)}
        busy={busy}
        error={error}
      />
    </>
  );
}

interface RowProps {
  conversation: Conversation;
  namesPlace: boolean;
  onOpen(): void;
  onDelete(): void;
}

function ConversationRow({
  conversation,
  namesPlace,
  onOpen,
  onDelete,
}: RowProps): ReactElement {
  const { t } = useTranslation('chat');
  const { title, turnCount, lastAskedAt } = conversation;
  const placeName = usePlaceName(conversation);
  const when = useFormats().dateTime(lastAskedAt);
  return (
    <RowCard
      testID="conversation"
      title={title}
      subtitle={namesPlace ? placeName : undefined}
      body={`${when} · ${t('saved.questions', { count: turnCount })}`}
      onPress={onOpen}
      trailing={
        <IconButton
          icon={glyphs.remove}
          label={t('saved.delete', { title })}
          onPress={onDelete}
        />
      }
    />
  );
}
