import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutButton from '@components/accounts/SignOutButton';
import { SignInFrame } from '@ui';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';

export default function DeactivatedScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const email = useOwnUser().record?.email;
  return (
    <SignInFrame
      title={t('deactivated.title')}
      subtitle={t('deactivated.message', { email })}
    >
      <SignOutButton variant="outline" />
    </SignInFrame>
  );
}
