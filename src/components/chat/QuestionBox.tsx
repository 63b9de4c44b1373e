import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CHAT_LIMITS } from '@models/manuals/Chat';
import { glyphs, IconButton, layout, Notice, sizes, TextBox } from '@ui';
import type { Asking } from '@viewmodels/chat/AskingViewModel';

interface Props {
  asking: Asking;
  isOnline: boolean;
}

export default function QuestionBox({
  asking: { text, type, send, busy, error },
  isOnline,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  const submit = (): void => {
    // The keyboard would cover most of the answer.
    Keyboard.dismiss();
    send();
  };
  return (
    <>
      {!isOnline && (
        <Notice tone="neutral" icon={glyphs.offline} message={t('offline')} />
      )}
      {isOnline && !!error && <Notice tone="danger" message={error} />}
      <View style={[layout.row, styles.entry]}>
        <TextBox
          multiline
          minLines={1}
          maxLines={4}
          // Unlike submitBehavior, this also makes Enter submit in the browser.
          blurOnSubmit
          aria-label={t('question')}
          placeholder={t('question')}
          value={text}
          onChangeText={type}
          onSubmitEditing={isOnline ? submit : undefined}
          enterKeyHint="send"
          maxLength={CHAT_LIMITS.questionLength}
          boxStyle={layout.fill}
        />
        <IconButton
          variant="primary"
          size={sizes.field}
          icon={glyphs.send}
          label={t('ask')}
          busy={busy}
          disabled={!isOnline || text.trim() === ''}
          onPress={submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ entry: { alignItems: 'flex-end' } });
