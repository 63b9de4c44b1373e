import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '@components/device/useBackButton';
import { SIGN_IN_CODE } from '@models/accounts/AccountOperations';
import { Button, faces, layout, Notice, space, TextField } from '@ui';
import { useCodeEntry } from '@viewmodels/accounts/CodeEntryViewModel';
import type { SentCode, SignIn } from '@viewmodels/accounts/SignInViewModel';

interface Props {
  signIn: SignIn;
  sent: SentCode;
}

export default function CodeStep({ signIn, sent }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const entry = useCodeEntry(sent.challengeId);
  useBackButton(signIn.changeAddress);
  return (
    <>
      {sent.isRepeat && !signIn.error && (
        <Notice tone="success" message={t('code.sentAgain')} />
      )}
      <TextField
        autoFocus
        label={t('code.label')}
        hint={t('code.hint', SIGN_IN_CODE)}
        error={entry.error}
        value={entry.code}
        onChangeText={entry.type}
        onSubmitEditing={entry.submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      />
      <Button
        label={t('signIn.title')}
        busy={entry.busy}
        onPress={entry.submit}
      />
      {!!signIn.error && <Notice tone="danger" message={signIn.error} />}
      <View style={[layout.wrap, layout.apart, styles.links]}>
        <Button
          variant="link"
          label={t('code.sendAgain')}
          busy={signIn.sending}
          disabled={entry.busy}
          onPress={signIn.sendCode}
        />
        <Button
          variant="link"
          label={t('code.changeAddress')}
          disabled={signIn.sending || entry.busy}
          onPress={signIn.changeAddress}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: faces.extraBold,
    fontSize: 28,
    fontVariant: ['tabular-nums'],
    letterSpacing: space.sm,
    textAlign: 'center',
  },
  links: { rowGap: 0, marginVertical: -space.sm },
});
