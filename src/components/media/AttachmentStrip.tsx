import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  corners,
  glyphs,
  Icon,
  layout,
  Notice,
  palette,
  sizes,
  space,
  Touchable,
} from '@ui';
import type { AttachmentPicker } from '@viewmodels/media/AttachmentPickerViewModel';
import AttachmentViewer from './AttachmentViewer';
import Thumbnail from './Thumbnail';

/** A draft's files, each removable, and why any was not added. Empty, it takes no room. */
export default function AttachmentStrip({
  picker: { files, remove, problem, openSettings },
}: {
  picker: AttachmentPicker;
}): ReactElement {
  const { t } = useTranslation('media');
  const [shownKey, show] = useState<string | null>(null);
  return (
    <>
      {files.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
        >
          {files.map(file => (
            <View key={file.key} style={styles.item}>
              <Thumbnail file={file} size={80} onPress={() => show(file.key)} />
              <Touchable
                aria-label={t('remove', { name: file.name })}
                onPress={() => remove(file)}
                style={styles.remove}
              >
                <View style={[layout.centered, styles.disc]}>
                  <Icon name={glyphs.close} size={14} color={palette.white} />
                </View>
              </Touchable>
            </View>
          ))}
        </ScrollView>
      )}
      {!!problem && (
        <Notice
          tone="danger"
          message={problem}
          action={
            openSettings
              ? { label: t('camera.openSettings'), onPress: openSettings }
              : undefined
          }
        />
      )}
      <AttachmentViewer files={files} shownKey={shownKey} onShow={show} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  item: { paddingTop: space.sm, paddingRight: space.md },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    paddingRight: space.xxs,
  },
  disc: {
    width: 26,
    height: 26,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.body,
  },
});
