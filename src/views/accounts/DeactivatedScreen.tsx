import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutButton from '@components/accounts/SignOutButton';
import { SignInFrame } from '@ui';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';

export default function DeactivatedScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'privacy']);
  const reason = useOwnUser().record?.erasedAt
    ? 'privacy:deleted'
    : 'deactivated';
  return (
    <SignInFrame title={t(`${reason}.title`)} subtitle={t(`${reason}.message`)}>
      <SignOutButton variant="outline" />
    </SignInFrame>
  );
}
