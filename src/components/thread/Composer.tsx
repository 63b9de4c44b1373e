import type { ReactElement } from 'react';
import { StyleSheet, type TextInputKeyPressEvent, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AttachButton from '@components/media/AttachButton';
import AttachmentStrip from '@components/media/AttachmentStrip';
import type { Ticket } from '@models/tickets/Ticket';
import {
  corners,
  FieldError,
  glyphs,
  IconButton,
  layout,
  palette,
  sizes,
  space,
  TextBox,
  tones,
  useIsWide,
} from '@ui';
import { useComposer } from '@viewmodels/thread/ComposerViewModel';
import Citations from './Citations';
import { DeliveryNotice, OutlookLine, PresenceLine } from './ComposerNotices';
import ComposerTools from './ComposerTools';
import ResolutionPrompt from './ResolutionPrompt';
import SendRow from './SendRow';

interface Props {
  ticketId: string;
  /** Null while the ticket is itself in the outbox. */
  ticket: Ticket | null;
}

/** Ctrl+Enter or ⌘+Enter. Only a browser reports those keys. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const press: { key: string; ctrlKey?: boolean; metaKey?: boolean } =
    nativeEvent;
  return press.key === 'Enter' && Boolean(press.ctrlKey || press.metaKey);
}

export default function Composer({ ticketId, ticket }: Props): ReactElement {
  const { t } = useTranslation('thread');
  const composer = useComposer(ticketId, ticket);
  const { draft, picker, isWritten, send } = composer;
  const kind = composer.side === 'staff' ? composer.audience : 'customer';
  const isNote = kind === 'staff';
  return (
    <>
      <DeliveryNotice ticketId={ticketId} />
      <PresenceLine others={composer.others} />
      {kind === 'customer' && ticket && !isWritten && (
        <ResolutionPrompt ticket={ticket} />
      )}
      <View style={[styles.panel, isNote && styles.notePanel]}>
        {kind !== 'customer' && (
          <ComposerTools composer={composer} ticket={ticket} />
        )}
        {composer.outlook && <OutlookLine outlook={composer.outlook} />}
        <AttachmentStrip picker={picker} />
        <Citations
          citations={draft.citations}
          onRemove={composer.removeCitation}
        />
        <View style={[layout.row, styles.entry]}>
          <TextBox
            multiline
            minLines={1}
            maxLines={useIsWide() ? 10 : 4}
            icon={isNote ? glyphs.locked : undefined}
            aria-label={t(`composer.${kind}.field`)}
            placeholder={t(`composer.${kind}.placeholder`)}
            invalid={!!composer.error}
            value={draft.body}
            onChangeText={composer.setBody}
            onKeyPress={event => isSendKey(event) && send()}
            trailing={
              <View style={styles.clip}>
                <AttachButton picker={picker} />
              </View>
            }
            boxStyle={[layout.fill, isNote && styles.noteBox]}
          />
          {kind === 'customer' && (
            <IconButton
              variant="primary"
              size={sizes.field}
              icon={glyphs.send}
              label={t('composer.customer.send')}
              disabled={!composer.canSend}
              onPress={send}
            />
          )}
        </View>
        <FieldError error={composer.error} />
        {kind !== 'customer' && isWritten && <SendRow composer={composer} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.xs,
    margin: -space.sm,
    padding: space.xs,
    borderRadius: corners.tile,
    borderWidth: 2,
    borderColor: palette.clear,
  },
  notePanel: {
    borderColor: tones.warning.border,
    backgroundColor: tones.warning.tint,
  },
  noteBox: {
    borderColor: palette.warning,
    backgroundColor: tones.warning.wash,
  },
  entry: { alignItems: 'flex-end' },
  clip: { alignSelf: 'flex-end', marginHorizontal: -10, marginBottom: 1 },
});
