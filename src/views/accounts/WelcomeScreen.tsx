import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import SignOutButton from '@components/accounts/SignOutButton';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DeleteAccountButton from '@components/privacy/DeleteAccountButton';
import { getUserAddress } from '@models/accounts/User';
import {
  Button,
  ChoiceRow,
  FormText,
  glyphs,
  layout,
  Notice,
  SignInFrame,
  space,
  Text,
} from '@ui';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';
import { useWelcome } from '@viewmodels/accounts/WelcomeViewModel';

const WAYS = [
  { way: 'join', icon: 'key-outline' },
  { way: 'create', icon: glyphs.company },
  { way: 'recover', icon: 'lock-reset' },
] as const;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'signIn']);
  const address = getUserAddress(useOwnUser().record ?? {});
  const welcome = useWelcome();
  const { join, create } = welcome;
  const { error, submit } = welcome[welcome.way];
  const ownName = {
    name: 'displayName',
    label: t('yourName'),
    autoComplete: 'name',
    autoCapitalize: 'words',
  } as const;
  const lastField = {
    enterKeyHint: 'go',
    onSubmitEditing: welcome.busy ? undefined : submit,
  } as const;

  const codeField = {
    ...lastField,
    name: 'code',
    placeholder: 'XXXX-XXXX-XXXX',
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  } as const;

  return (
    <SignInFrame
      title={t('welcome.title')}
      banner={<ConnectionBanner />}
      footer={
        <View style={layout.centered}>
          {!!address && (
            <Text centered variant="caption" style={styles.address}>
              {t('signedInAs', { email: address })}
            </Text>
          )}
          <SignOutButton variant="link" />
          <DeleteAccountButton />
        </View>
      }
    >
      <View
        role="radiogroup"
        aria-label={t('welcome.title')}
        style={styles.ways}
      >
        {WAYS.map(({ way, icon }) => (
          <ChoiceRow
            key={way}
            role="radio"
            icon={icon}
            label={t(`welcome.${way}.label`)}
            detail={t(`welcome.${way}.detail`)}
            selected={way === welcome.way}
            disabled={welcome.busy}
            onPress={() => welcome.choose(way)}
          />
        ))}
      </View>
      {welcome.way === 'join' && (
        <>
          <FormText {...ownName} control={join.control} />
          <FormText
            {...codeField}
            control={join.control}
            label={t('inviteCode')}
          />
        </>
      )}
      {welcome.way === 'create' && (
        <>
          <FormText {...ownName} control={create.control} />
          <FormText
            control={create.control}
            name="name"
            label={t('welcome.organizationName')}
            autoCapitalize="words"
            {...lastField}
          />
        </>
      )}
      {welcome.way === 'recover' && (
        <FormText
          {...codeField}
          control={welcome.recover.control}
          label={t('signIn:recovery.code')}
        />
      )}
      {!!error && <Notice tone="danger" message={error} />}
      <Button
        label={t(`welcome.${welcome.way}.action`)}
        busy={welcome.busy}
        onPress={submit}
      />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.sm },
  address: { alignSelf: 'stretch', marginTop: space.sm },
});
