import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '@components/device/useBackButton';
import { LONG_SIGN_IN_CODE } from '@models/signIn/SignInMethod';
import { Button, faces, layout, Notice, space, TextField } from '@ui';
import {
  type CodeHandler,
  useCodeEntry,
} from '@viewmodels/signIn/CodeEntryViewModel';
import type {
  CodeRequest,
  SentCode,
} from '@viewmodels/signIn/CodeRequestViewModel';

interface Props {
  request: CodeRequest;
  sent: SentCode;
  handler: CodeHandler;
  submitLabel: string;
  backLabel?: string;
}

export default function CodeStep({
  request,
  sent,
  handler,
  submitLabel,
  backLabel,
}: Props): ReactElement {
  const { t } = useTranslation(['signIn', 'accounts']);
  const entry = useCodeEntry(sent, handler);
  const { digits, minutes } = sent.format;
  const isLong = sent.format === LONG_SIGN_IN_CODE;
  useBackButton(request.reset);
  return (
    <>
      {isLong && <Notice tone="warning" message={t('code.long', { digits })} />}
      {!isLong && sent.isRepeat && !request.error && (
        <Notice tone="success" message={t('code.sentAgain')} />
      )}
      <TextField
        autoFocus
        label={t('accounts:code.label')}
        hint={t(`code.hint.${sent.kind}`, { digits, minutes })}
        error={entry.error}
        value={entry.code}
        onChangeText={entry.type}
        onSubmitEditing={entry.submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        style={[styles.code, !isLong && styles.shortCode]}
      />
      <Button label={submitLabel} busy={entry.busy} onPress={entry.submit} />
      {!!request.error && <Notice tone="danger" message={request.error} />}
      <View style={[layout.wrap, layout.apart, styles.links]}>
        <Button
          variant="link"
          label={t('accounts:code.sendAgain')}
          busy={request.busy}
          disabled={entry.busy}
          onPress={() => request.sendCode(sent.kind)}
        />
        <Button
          variant="link"
          label={backLabel ?? t(`code.change.${sent.kind}`)}
          disabled={request.busy || entry.busy}
          onPress={request.reset}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: faces.extraBold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  shortCode: { fontSize: 28, letterSpacing: space.sm },
  links: { rowGap: 0, marginVertical: -space.sm },
});
