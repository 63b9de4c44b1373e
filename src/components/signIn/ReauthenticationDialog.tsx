import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInMethod } from '@models/signIn/SignInMethod';
import { ChoiceRow, Dialog } from '@ui';
import type { Reauthentication } from '@viewmodels/signIn/ReauthenticationViewModel';
import CodeStep from './CodeStep';
import { METHOD_ICONS } from './methodIcons';
import { getMethodAddress } from './methodLabels';

interface Props {
  reauthentication: Reauthentication;
  methods: SignInMethod[];
  providerName: string | null;
}

export default function ReauthenticationDialog({
  reauthentication,
  methods,
  providerName,
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const { sent } = reauthentication.codeRequest;
  return (
    <Dialog
      visible={reauthentication.isOpen}
      hasForm={sent !== null}
      title={t('reauthentication.title')}
      message={
        sent
          ? t('code.sentTo', { address: sent.displayAddress })
          : t(`reauthentication.${methods.length > 0 ? 'choose' : 'noMethod'}`)
      }
      error={sent ? null : reauthentication.error}
      onClose={reauthentication.close}
    >
      {sent ? (
        <CodeStep
          key={sent.challengeId}
          request={reauthentication.codeRequest}
          sent={sent}
          handler={reauthentication.codeHandler}
          submitLabel={t('code.confirm')}
          backLabel={t('reauthentication.otherMethod')}
        />
      ) : (
        methods.map(method => (
          <ChoiceRow
            key={method.id}
            icon={METHOD_ICONS[method.kind]}
            label={t(`use.${method.kind}`, { provider: providerName })}
            detail={getMethodAddress(method)}
            disabled={reauthentication.busy}
            onPress={() => reauthentication.selectMethod(method)}
          />
        ))
      )}
    </Dialog>
  );
}
