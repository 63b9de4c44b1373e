import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { displayKind } from '@models/media/StoredFile';
import {
  Button,
  glyphs,
  IconButton,
  layout,
  Notice,
  palette,
  space,
  Text,
} from '@ui';
import {
  type Attachment,
  useAttachmentAddress,
  useAttachmentSharing,
} from '@viewmodels/media/AttachmentViewModel';
import { VideoPlayer } from './VideoPlayer';
import ZoomablePhoto from './ZoomablePhoto';

interface Props {
  files: readonly Attachment[];
  shownKey: string | null;
  /** Null closes the viewer. */
  onShow(key: string | null): void;
}

/** One file on the whole screen. It closes by itself when that file is removed or redacted. */
export default function AttachmentViewer(props: Props): ReactElement | null {
  const file = props.files.find(({ key }) => key === props.shownKey);
  return file ? <OpenViewer {...props} file={file} /> : null;
}

function OpenViewer({
  files,
  file,
  onShow,
}: Props & { file: Attachment }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const insets = useSafeAreaInsets();
  const sharing = useAttachmentSharing();
  const [loadCount, setLoadCount] = useState(0);
  const index = files.indexOf(file);
  const close = (): void => onShow(null);
  const stepTo = (other: Attachment | undefined) => ({
    variant: 'onHeader' as const,
    disabled: !other,
    onPress: () => other && onShow(other.key),
  });
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={file.name}
      onRequestClose={close}
    >
      <View onAccessibilityEscape={close} style={styles.page}>
        <View style={[styles.safe, insets]}>
          <View style={[layout.row, styles.bar]}>
            <IconButton
              variant="onHeader"
              icon={glyphs.close}
              label={t('common:close')}
              onPress={close}
            />
            <Text
              centered
              variant="label"
              color={palette.white}
              numberOfLines={1}
              style={layout.fill}
            >
              {file.name}
            </Text>
            <IconButton
              variant="onHeader"
              icon={glyphs.share}
              label={t('share', { name: file.name })}
              busy={sharing.busy}
              onPress={() => sharing.run(file)}
            />
          </View>
          {!!sharing.error && (
            <View style={layout.column}>
              <Notice tone="danger" message={sharing.error} />
            </View>
          )}
          <Content
            key={`${file.key}:${loadCount}`}
            file={file}
            onReload={() => setLoadCount(loadCount + 1)}
          />
          {files.length > 1 && (
            <View style={[layout.row, layout.centered, styles.bar]}>
              <IconButton
                {...stepTo(files[index - 1])}
                icon="chevron-left"
                label={t('previous')}
              />
              <Text variant="label" color={palette.white}>
                {t('position', { index: index + 1, total: files.length })}
              </Text>
              <IconButton
                {...stepTo(files[index + 1])}
                icon={glyphs.forward}
                label={t('next')}
              />
            </View>
          )}
        </View>
      </View>
    </Modal>
  );
}

interface ContentProps {
  file: Attachment;
  /** Mounts it again, which also replaces a signed URL that has expired. */
  onReload(): void;
}

function Content({ file, onReload }: ContentProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const address = useAttachmentAddress(file);
  const [hasFailed, setHasFailed] = useState(false);
  const uri = hasFailed ? null : address.uri;
  const phase = hasFailed ? 'error' : address.phase;
  const kind = displayKind(file.contentType);
  if (uri && kind === 'image') {
    return <ZoomablePhoto uri={uri} label={file.name} />;
  }
  if (uri && kind === 'video') {
    return (
      <VideoPlayer
        uri={uri}
        label={file.name}
        onError={() => setHasFailed(true)}
      />
    );
  }
  return (
    <View style={[layout.fill, layout.centered, styles.bar]}>
      {phase === 'loading' ? (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={palette.white}
        />
      ) : (
        <Text centered color={palette.white}>
          {address.isStoreDisconnected
            ? t('refusals.fileStoreNotConfigured')
            : t(`notShown.${phase}`)}
        </Text>
      )}
      {phase === 'error' && (
        <Button
          compact
          icon={glyphs.retry}
          label={t('common:retry')}
          onPress={onReload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.black },
  safe: { position: 'absolute' },
  bar: { gap: space.lg, padding: space.md },
});
