import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddressStep from '@components/accounts/AddressStep';
import CodeStep from '@components/accounts/CodeStep';
import { SignInFrame } from '@ui';
import { useSignIn } from '@viewmodels/accounts/SignInViewModel';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const signIn = useSignIn();
  const { sent } = signIn;
  return sent ? (
    <SignInFrame
      title={t('code.title')}
      subtitle={t('code.sentTo', { email: sent.email })}
    >
      <CodeStep key={sent.challengeId} signIn={signIn} sent={sent} />
    </SignInFrame>
  ) : (
    <SignInFrame title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      <AddressStep signIn={signIn} />
    </SignInFrame>
  );
}
