import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderBanner from '@components/common/HeaderBanner';
import {
  extractTypedText,
  type UnreadableFile,
} from '@models/common/UnreadableFile';
import { Button, Dialog, Notice, Text } from '@ui';
import {
  useIsSaveFailing,
  useUnreadableFiles,
} from '@viewmodels/common/StorageViewModel';

export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsSaveFailing() ? (
    <HeaderBanner
      tone="danger"
      title={t('saveFailure.title')}
      detail={t('saveFailure.detail')}
    />
  ) : null;
}

export function UnreadableFilesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { files, discarding } = useUnreadableFiles();
  const [isOpen, setIsOpen] = useState(false);
  if (files.length === 0) {
    return null;
  }
  if (files.some(({ cause }) => cause === 'inaccessible')) {
    return (
      <HeaderBanner
        tone="danger"
        title={t('unreadable.inaccessible')}
        detail={t('unreadable.restart')}
      />
    );
  }
  const title = t('unreadable.title', { count: files.length });
  return (
    <HeaderBanner tone="danger" title={title} detail={t('unreadable.detail')}>
      <Button
        compact
        variant="outline"
        label={t('unreadable.show')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        destructive
        visible={isOpen}
        title={title}
        cancelLabel={t('unreadable.keep')}
        action={{
          label: t('discard'),
          busy: discarding.busy,
          onPress: discarding.run,
        }}
        error={discarding.error}
        onClose={() => setIsOpen(false)}
      >
        {files.map(file => (
          <UnreadableFileNotice key={file.path} file={file} />
        ))}
      </Dialog>
    </HeaderBanner>
  );
}

function UnreadableFileNotice({
  file,
}: {
  file: UnreadableFile;
}): ReactElement {
  const { t } = useTranslation();
  const typedText = extractTypedText(file);
  return (
    <Notice tone="neutral" message={t(`unreadable.${file.cause}`)}>
      {!!typedText && <Text selectable>{typedText}</Text>}
    </Notice>
  );
}
