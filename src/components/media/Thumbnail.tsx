import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { displayKind } from '@models/media/StoredFile';
import {
  corners,
  glyphs,
  Icon,
  layout,
  palette,
  space,
  Text,
  Touchable,
} from '@ui';
import {
  type Attachment,
  useAttachmentAddress,
} from '@viewmodels/media/AttachmentViewModel';

interface Props {
  file: Attachment;
  size: number;
  onPress(): void;
}

export default function Thumbnail({
  file,
  size,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('media');
  const { fileSize } = useFormats();
  const kind = displayKind(file.contentType);
  const isVideo = kind === 'video';
  const color = isVideo ? palette.white : palette.mutedOnFill;
  return (
    <Touchable
      aria-label={t(isVideo ? 'play' : 'open', { name: file.name })}
      onPress={onPress}
      style={[
        layout.centered,
        styles.tile,
        isVideo && styles.video,
        { width: size, height: size },
      ]}
    >
      {kind === 'image' ? (
        <Photo file={file} />
      ) : (
        <>
          <Icon
            name={isVideo ? 'play-circle' : glyphs.document}
            size={28}
            color={color}
          />
          <Text
            variant="meta"
            color={color}
            numberOfLines={1}
            style={styles.name}
          >
            {isVideo ? fileSize(file.size) : file.name}
          </Text>
        </>
      )}
    </Touchable>
  );
}

function Photo({ file }: Pick<Props, 'file'>): ReactElement {
  const { uri, phase, replaceCopy } = useAttachmentAddress(file);
  if (uri) {
    // Android would otherwise decode the whole photo for each thumbnail.
    return (
      <Image
        source={{ uri }}
        resizeMethod="resize"
        onError={replaceCopy}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return phase === 'loading' ? (
    <ActivityIndicator aria-hidden color={palette.muted} />
  ) : (
    <Icon
      name={phase === 'offline' ? glyphs.offline : 'image-off-outline'}
      size={28}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: 2,
    borderRadius: corners.well,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.fill,
    overflow: 'hidden',
  },
  video: { borderColor: palette.ink, backgroundColor: palette.ink },
  name: { maxWidth: '100%', paddingHorizontal: space.xs },
});
