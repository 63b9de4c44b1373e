import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AttachmentViewer from '@components/media/AttachmentViewer';
import type { StoredFile } from '@models/media/StoredFile';
import { corners, layout, Notice, palette, Touchable } from '@ui';
import { useAttachmentAddress } from '@viewmodels/media/AttachmentViewModel';

export function ImagePreview({
  uri,
  onError,
}: {
  uri: string;
  onError?(): void;
}): ReactElement {
  return (
    <Image
      source={{ uri }}
      onError={onError}
      resizeMode="contain"
      resizeMethod="resize"
      style={styles.image}
    />
  );
}

/** A tap opens it on the whole screen. Key it by the file. */
export default function NodeImage({
  file,
}: {
  file: StoredFile;
}): ReactElement {
  const { t } = useTranslation(['decisionMaps', 'media', 'common']);
  const { uri, phase, retry, replaceCopy } = useAttachmentAddress(file);
  const [shownKey, setShownKey] = useState<string | null>(null);
  if (phase === 'loading') {
    return (
      <View style={[layout.centered, styles.image]}>
        <ActivityIndicator
          aria-label={t('media:loading')}
          color={palette.muted}
        />
      </View>
    );
  }
  if (!uri) {
    return (
      <Notice
        tone="warning"
        icon="image-off-outline"
        message={t(`media:notShown.${phase}`)}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('runner.enlargeImage')}
        onPress={() => setShownKey(file.key)}
      >
        <ImagePreview uri={uri} onError={replaceCopy} />
      </Touchable>
      <AttachmentViewer
        files={[file]}
        shownKey={shownKey}
        onShow={setShownKey}
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    height: 200,
    borderRadius: corners.inset,
    backgroundColor: palette.fill,
  },
});
