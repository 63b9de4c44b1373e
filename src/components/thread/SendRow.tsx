import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceDialog, glyphs, IconButton, layout, tones } from '@ui';
import type { Composing } from '@viewmodels/thread/ComposerViewModel';
import { useReplyStatusChoice } from './useReplyStatusChoice';

/** For staff. The button's words say exactly what a tap does. */
export default function SendRow({
  composer,
}: {
  composer: Composing;
}): ReactElement {
  const { t } = useTranslation('thread');
  const [isChoosing, setIsChoosing] = useState(false);
  const { audience, draft, setStatus } = composer;
  const isNote = audience === 'staff';
  return (
    <View style={layout.row}>
      <Button
        compact
        variant={isNote ? 'quiet' : 'primary'}
        icon={isNote ? glyphs.locked : glyphs.send}
        label={t(
          draft.status
            ? `composer.sendAnd.${draft.status}`
            : `composer.${audience}.send`,
        )}
        disabled={!composer.canSend}
        onPress={composer.send}
        style={[layout.fill, isNote && styles.note]}
      />
      {composer.takesStatus && (
        <IconButton
          variant="tinted"
          icon={glyphs.expand}
          label={t('composer.status')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <ChoiceDialog
        {...useReplyStatusChoice(draft.status, setStatus)}
        visible={isChoosing}
        title={t('composer.status')}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { backgroundColor: tones.warning.border },
});
