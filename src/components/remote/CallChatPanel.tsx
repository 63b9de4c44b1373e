import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Composer from '@components/thread/Composer';
import CorrectionDialog from '@components/thread/CorrectionDialog';
import { SentCard, UnsentCard } from '@components/thread/ThreadCards';
import ThreadList from '@components/thread/ThreadList';
import {
  corners,
  glyphs,
  IconButton,
  layout,
  type PagedListRef,
  palette,
  PinnedArea,
  sizes,
  space,
  Text,
  useIsWide,
} from '@ui';
import type { CallChat } from '@viewmodels/remote/CallChatViewModel';
import type { QueuedMessage, ThreadRow } from '@viewmodels/thread/threadRows';

interface Props {
  ticketId: string;
  chat: CallChat;
}

export default function CallChatPanel({ ticketId, chat }: Props): ReactElement {
  const { t } = useTranslation('remote');
  const list = useRef<PagedListRef<ThreadRow>>(null);
  const [editedEntry, setEditedEntry] = useState<QueuedMessage | null>(null);

  function renderRow(row: ThreadRow): ReactNode {
    if (row.kind === 'queued') {
      return <UnsentCard entry={row.entry} onEdit={setEditedEntry} />;
    }
    return (
      row.kind === 'message' && (
        <SentCard
          message={row.message}
          sourceLanguage={chat.getSourceLanguage(row.message)}
        />
      )
    );
  }

  return (
    <View
      testID="call-chat"
      style={[styles.panel, useIsWide() ? styles.beside : styles.below]}
    >
      <PinnedArea style={[layout.row, styles.heading]}>
        <Text role="heading" aria-level={2} variant="bar" style={layout.fill}>
          {t('chat.title')}
        </Text>
        <IconButton
          icon={glyphs.close}
          label={t('chat.close')}
          onPress={chat.toggleChat}
        />
      </PinnedArea>
      <ThreadList
        listRef={list}
        thread={chat.thread}
        header={<Text variant="caption">{t('chat.hint')}</Text>}
        footer={null}
        pinnedSummary={null}
        renderRow={renderRow}
      />
      <PinnedArea style={styles.composer}>
        <Composer ticketId={ticketId} ticket={chat.ticket} />
      </PinnedArea>
      {editedEntry && (
        <CorrectionDialog
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: corners.header,
    backgroundColor: palette.page,
  },
  below: { flex: 3, borderTopRightRadius: corners.header },
  beside: { width: sizes.listPane },
  heading: { paddingLeft: space.gutter, padding: space.xs },
  composer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
});
