import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressKind } from '@models/signIn/SignInMethod';
import { Dialog } from '@ui';
import type { CodeHandler } from '@viewmodels/signIn/CodeEntryViewModel';
import { useCodeRequest } from '@viewmodels/signIn/CodeRequestViewModel';
import AddressStep from './AddressStep';
import CodeStep from './CodeStep';

interface Props {
  kind: AddressKind;
  title: string;
  handler: CodeHandler;
  onClose(): void;
}

export default function LinkAddressDialog({
  kind,
  title,
  handler,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const request = useCodeRequest();
  const { sent } = request;
  return (
    <Dialog
      visible
      hasForm
      title={title}
      message={sent && t('code.sentTo', { address: sent.displayAddress })}
      onClose={onClose}
    >
      {sent ? (
        <CodeStep
          key={sent.challengeId}
          request={request}
          sent={sent}
          handler={handler}
          submitLabel={t('code.confirm')}
        />
      ) : (
        <AddressStep kind={kind} request={request} />
      )}
    </Dialog>
  );
}
