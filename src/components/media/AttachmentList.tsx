import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { displayKind } from '@models/media/StoredFile';
import {
  corners,
  FieldError,
  glyphs,
  Icon,
  layout,
  palette,
  sizes,
  space,
  Text,
  Touchable,
} from '@ui';
import {
  type Attachment,
  useAttachmentSharing,
} from '@viewmodels/media/AttachmentViewModel';
import AttachmentViewer from './AttachmentViewer';
import Thumbnail from './Thumbnail';

function isVisual({ contentType }: Attachment): boolean {
  const kind = displayKind(contentType);
  return kind === 'image' || kind === 'video';
}

/** The files of a record or an outbox entry: photos and video open here, others are handed on. */
export default function AttachmentList({
  files,
}: {
  files: readonly Attachment[];
}): ReactElement | null {
  const [shownKey, show] = useState<string | null>(null);
  const visuals = files.filter(isVisual);
  return files.length === 0 ? null : (
    <View style={styles.list}>
      {visuals.length > 0 && (
        <View style={layout.wrap}>
          {visuals.map(file => (
            <Thumbnail
              key={file.key}
              file={file}
              size={96}
              onPress={() => show(file.key)}
            />
          ))}
        </View>
      )}
      {files
        .filter(file => !isVisual(file))
        .map(file => (
          <FileRow key={file.key} file={file} />
        ))}
      <AttachmentViewer files={visuals} shownKey={shownKey} onShow={show} />
    </View>
  );
}

function FileRow({ file }: { file: Attachment }): ReactElement {
  const { t } = useTranslation('media');
  const { fileSize } = useFormats();
  const { run, busy, error } = useAttachmentSharing();
  return (
    <>
      <Touchable
        aria-label={t('share', { name: file.name })}
        aria-busy={busy}
        disabled={busy}
        onPress={() => run(file)}
        style={[layout.row, styles.file]}
      >
        <Icon name={glyphs.document} size={24} color={palette.accent} />
        <View style={layout.fill}>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="caption">{fileSize(file.size)}</Text>
        </View>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette.action} />
        ) : (
          <Icon name="tray-arrow-down" color={palette.action} />
        )}
      </Touchable>
      <FieldError error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  file: {
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.inset,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
});
