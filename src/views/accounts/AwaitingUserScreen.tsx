import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutButton from '@components/accounts/SignOutButton';
import { Button, glyphs, LaunchView, SignInFrame } from '@ui';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';

export default function AwaitingUserScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { phase, retry } = useOwnUser();
  if (phase === 'loading' || phase === 'ready') {
    return <LaunchView />;
  }
  const cause = phase === 'offline' ? 'offline' : 'error';
  return (
    <SignInFrame
      title={t(`awaiting.${cause}.title`)}
      subtitle={t(`awaiting.${cause}.message`)}
      footer={<SignOutButton variant="link" />}
    >
      <Button icon={glyphs.retry} label={t('common:retry')} onPress={retry} />
    </SignInFrame>
  );
}
