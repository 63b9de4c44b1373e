import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormText, glyphs, Notice } from '@ui';
import type { SignIn } from '@viewmodels/accounts/SignInViewModel';

export default function AddressStep({
  signIn,
}: {
  signIn: SignIn;
}): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <>
      {signIn.hasExpired && (
        <Notice tone="warning" message={t('signIn.expired')} />
      )}
      <FormText
        control={signIn.control}
        name="email"
        label={t('email')}
        icon={glyphs.mail}
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={signIn.sendCode}
      />
      {!!signIn.error && <Notice tone="danger" message={signIn.error} />}
      <Button
        label={t(signIn.error ? 'common:retry' : 'signIn.sendCode')}
        busy={signIn.sending}
        onPress={signIn.sendCode}
      />
    </>
  );
}
