import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SaveFailureBanner,
  UnreadableFilesBanner,
} from '@components/outbox/StorageBanners';
import { ReconnectingBanner } from '@ui';
import { useConnection } from '@viewmodels/common/ConnectionViewModel';

/** Whatever keeps the user's work from reaching the server or the disk. */
export default function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  const { isReconnecting, unsentCount, retry } = useConnection();
  const detail =
    unsentCount > 0 ? t('unsent', { count: unsentCount }) : t('showingSaved');
  return (
    <>
      {isReconnecting && <ReconnectingBanner detail={detail} onRetry={retry} />}
      <SaveFailureBanner />
      <UnreadableFilesBanner />
    </>
  );
}
