import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormPhone from '@components/calls/FormPhone';
import type { AddressKind } from '@models/signIn/SignInMethod';
import { Button, FormText, Notice } from '@ui';
import type { CodeRequest } from '@viewmodels/signIn/CodeRequestViewModel';
import { METHOD_ICONS } from './methodIcons';

interface Props {
  kind: AddressKind;
  request: CodeRequest;
}

export default function AddressStep({ kind, request }: Props): ReactElement {
  const { t } = useTranslation(['accounts', 'common', 'signIn']);
  const sendCode = (): void => request.sendCode(kind);
  const fieldProps = {
    label: t(`signIn:kind.${kind}`),
    icon: METHOD_ICONS[kind],
    enterKeyHint: 'send',
    onSubmitEditing: sendCode,
  } as const;

  return (
    <>
      {kind === 'email' ? (
        <FormText
          {...fieldProps}
          control={request.emailControl}
          name="email"
          placeholder={t('signIn.emailExample')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <FormPhone
          {...fieldProps}
          control={request.phoneControl}
          name="phone"
          required={false}
        />
      )}
      {!!request.error && <Notice tone="danger" message={request.error} />}
      <Button
        label={t(request.error ? 'common:retry' : 'signIn.sendCode')}
        busy={request.busy}
        onPress={sendCode}
      />
    </>
  );
}
