import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Protocol, SECURITY_MODES } from '@models/mail/Mailbox';
import { ChipsField, FormText } from '@ui';
import type { MailboxForm } from '@viewmodels/mail/MailboxFormViewModel';

interface Props {
  form: MailboxForm;
  protocol: Protocol;
}

export default function ServerFields({
  form: { control, setSecurity },
  protocol,
}: Props): ReactElement {
  const { t } = useTranslation('mail');
  const security = useWatch({ control, name: `${protocol}.security` });
  return (
    <>
      <FormText
        required
        control={control}
        name={`${protocol}.host`}
        label={t(`${protocol}.host`)}
        placeholder={`${protocol}.example.com`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipsField
        label={t(`${protocol}.security`)}
        options={SECURITY_MODES.map(value => ({
          value,
          label: t(`security.${value}`),
        }))}
        value={security}
        onChange={value => setSecurity(protocol, value)}
      />
      <FormText
        required
        control={control}
        name={`${protocol}.port`}
        label={t(`${protocol}.port`)}
        inputMode="numeric"
      />
    </>
  );
}
