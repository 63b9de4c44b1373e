import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderBanner from '@components/common/HeaderBanner';
import { Button } from '@ui';
import { useCallRejoin } from '@viewmodels/remote/TicketCallViewModel';

/** Leads back into a call, for example after the app has restarted. */
export default function RejoinBanner({
  ticketId,
}: {
  ticketId: string;
}): ReactElement | null {
  const { t } = useTranslation('remote');
  const rejoinCall = useCallRejoin(ticketId);
  return (
    rejoinCall && (
      <HeaderBanner tone="success" title={t('title')} detail={t('inProgress')}>
        <Button compact label={t('rejoin')} onPress={rejoinCall} />
      </HeaderBanner>
    )
  );
}
