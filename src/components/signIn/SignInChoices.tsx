import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Divider, layout, Notice, Text } from '@ui';
import type { SignIn } from '@viewmodels/signIn/SignInViewModel';
import AddressKindButton from './AddressKindButton';
import AddressStep from './AddressStep';
import MethodButton from './MethodButton';

interface Props {
  signIn: SignIn;
  providerName: string | null;
}

export default function SignInChoices({
  signIn,
  providerName,
}: Props): ReactElement {
  const { t } = useTranslation(['signIn', 'accounts']);
  const { addressKind, provider, passkey } = signIn;
  const hasAlternatives = !!(
    providerName ||
    passkey ||
    signIn.otherAddressKind
  );
  return (
    <>
      {signIn.hasExpired && (
        <Notice tone="warning" message={t('accounts:signIn.expired')} />
      )}
      {addressKind && (
        <AddressStep kind={addressKind} request={signIn.codeRequest} />
      )}
      {addressKind && hasAlternatives && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Divider />
          </View>
          <Text variant="caption">{t('or')}</Text>
          <View style={layout.fill}>
            <Divider />
          </View>
        </View>
      )}
      {!!providerName && (
        <MethodButton
          kind="provider"
          label={t('use.provider', { provider: providerName })}
          isPrimary={!addressKind}
          status={provider}
          onPress={provider.run}
        />
      )}
      {passkey && (
        <MethodButton
          kind="passkey"
          label={t('use.passkey')}
          status={passkey}
          onPress={passkey.run}
        />
      )}
      <AddressKindButton signIn={signIn} />
    </>
  );
}
