import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AttachButton from '@components/media/AttachButton';
import AttachmentStrip from '@components/media/AttachmentStrip';
import { refusalText } from '@i18n/messages';
import { Checkbox, Dialog, glyphs, space, TextField } from '@ui';
import { useCorrection } from '@viewmodels/thread/CorrectionViewModel';
import type { QueuedMessage } from '@viewmodels/thread/threadRows';
import Citations from './Citations';

export default function CorrectionDialog({
  entry,
  onClose,
}: {
  entry: QueuedMessage;
  onClose(): void;
}): ReactElement {
  const { t, i18n } = useTranslation('thread');
  const correction = useCorrection(entry, onClose);
  const { kind, draft, picker, setIsNote } = correction;
  return (
    <Dialog
      visible
      title={t('correction.title')}
      message={entry.refusal && refusalText(i18n, entry.refusal)}
      action={{
        label: t(`composer.${kind}.send`),
        icon: kind === 'staff' ? glyphs.locked : undefined,
        busy: correction.busy,
        onPress: correction.send,
      }}
      onClose={correction.cancel}
    >
      <TextField
        multiline
        label={t(`composer.${kind}.field`)}
        error={correction.error}
        value={draft.body}
        onChangeText={correction.setBody}
        trailing={
          <View style={styles.attachButton}>
            <AttachButton picker={picker} />
          </View>
        }
      />
      <AttachmentStrip picker={picker} />
      <Citations
        citations={draft.citations}
        onRemove={correction.removeCitation}
      />
      {setIsNote && (
        <Checkbox
          label={t('correction.asNote')}
          value={kind === 'staff'}
          onChange={setIsNote}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  attachButton: { alignSelf: 'flex-end', marginHorizontal: -space.sm },
});
