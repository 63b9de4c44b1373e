import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CodeStep from '@components/signIn/CodeStep';
import ProviderSignUpStep from '@components/signIn/ProviderSignUpStep';
import SignInChoices from '@components/signIn/SignInChoices';
import type { SignInOptions } from '@models/signIn/SignInMethod';
import { Button, LoadingState, Notice, SignInFrame } from '@ui';
import { useSignInOptions } from '@viewmodels/signIn/SignInOptionsViewModel';
import { useSignIn } from '@viewmodels/signIn/SignInViewModel';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { options, error, retry } = useSignInOptions();
  if (options) {
    return <SignInSteps options={options} />;
  }
  return (
    <SignInFrame title={t('signIn.title')}>
      {error ? (
        <>
          <Notice tone="danger" message={error} />
          <Button label={t('common:retry')} onPress={retry} />
        </>
      ) : (
        <LoadingState />
      )}
    </SignInFrame>
  );
}

function SignInSteps({ options }: { options: SignInOptions }): ReactElement {
  const { t } = useTranslation(['signIn', 'accounts']);
  const signIn = useSignIn(options);
  const { codeRequest, signUp } = signIn;
  const { sent } = codeRequest;

  if (sent) {
    return (
      <SignInFrame
        title={t(`code.title.${sent.kind}`)}
        subtitle={t('code.sentTo', { address: sent.displayAddress })}
      >
        <CodeStep
          key={sent.challengeId}
          request={codeRequest}
          sent={sent}
          handler={signIn.codeHandler}
          submitLabel={t('accounts:signIn.title')}
        />
      </SignInFrame>
    );
  }
  if (signUp) {
    return (
      <SignInFrame
        title={t('signUp.title')}
        subtitle={t('signUp.message', { provider: options.providerName })}
        onBack={signUp.cancel}
      >
        <ProviderSignUpStep signIn={signIn} signUp={signUp} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame title={t('accounts:signIn.title')} subtitle={t('subtitle')}>
      <SignInChoices signIn={signIn} providerName={options.providerName} />
    </SignInFrame>
  );
}
