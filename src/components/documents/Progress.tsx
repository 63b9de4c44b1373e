import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { NewestFile } from '@models/manuals/Document';
import { ProgressBar, space, Text } from '@ui';
import type { FileUpload } from '@viewmodels/media/FileUploadViewModel';

export function IndexProgress({ pages, pagesRead }: NewestFile): ReactElement {
  const { t } = useTranslation('documents');
  const stage =
    pagesRead < pages
      ? t('progress.reading', { read: pagesRead, pages })
      : t('progress.finishing');
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('state.pending')}
        value={pages && pagesRead / pages}
      />
      <Text variant="caption">{pages > 0 ? stage : t('progress.waiting')}</Text>
    </View>
  );
}

export function UploadProgress({
  file,
  progress,
  sendError,
}: FileUpload): ReactElement | null {
  const { t } = useTranslation('documents');
  const { fileSize } = useFormats();
  return file && progress !== null ? (
    <View style={styles.progress}>
      <ProgressBar
        label={t('form.uploading')}
        value={progress}
        tone={sendError ? 'warning' : 'info'}
      />
      <Text variant="caption">
        {t('form.uploaded', {
          sent: fileSize(file.size * progress),
          size: fileSize(file.size),
        })}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  progress: { gap: space.xs, alignSelf: 'stretch' },
});
