import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { User } from '@models/accounts/User';
import { Notice } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';

/** Renders nothing for an account that was never recovered. */
export default function RecoveryNotice({
  user: { recovery },
}: {
  user: User;
}): ReactElement | null {
  const { t } = useTranslation('signIn');
  const { dateTime } = useFormats();
  const name = usePersonName(recovery?.adminId);
  return recovery ? (
    <Notice
      message={t('recovery.notice', { name, time: dateTime(recovery.at) })}
    />
  ) : null;
}
