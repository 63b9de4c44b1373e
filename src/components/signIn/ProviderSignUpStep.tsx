import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '@components/device/useBackButton';
import { Button, Notice } from '@ui';
import type { PendingSignUp, SignIn } from '@viewmodels/signIn/SignInViewModel';
import AddressKindButton from './AddressKindButton';
import AddressStep from './AddressStep';

interface Props {
  signIn: SignIn;
  signUp: PendingSignUp;
}

export default function ProviderSignUpStep({
  signIn,
  signUp,
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  useBackButton(signUp.cancel);
  return (
    <>
      {signIn.addressKind && (
        <AddressStep kind={signIn.addressKind} request={signIn.codeRequest} />
      )}
      <AddressKindButton signIn={signIn} />
      {!!signUp.error && <Notice tone="danger" message={signUp.error} />}
      <Button
        variant="link"
        label={t('signUp.skip')}
        busy={signUp.busy}
        onPress={signUp.skipAddress}
      />
    </>
  );
}
