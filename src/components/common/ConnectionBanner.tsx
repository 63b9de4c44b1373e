import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReconnectingBanner } from '@ui';
import { useConnection } from '@viewmodels/common/ConnectionViewModel';

export default function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isReconnecting, unsentCount, retry } = useConnection();
  const detail =
    unsentCount > 0 ? t('unsent', { count: unsentCount }) : t('showingSaved');
  return isReconnecting ? (
    <ReconnectingBanner detail={detail} onRetry={retry} />
  ) : null;
}
