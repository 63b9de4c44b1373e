import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@ui';
import { useOwnAccountDeletion } from '@viewmodels/privacy/ErasureViewModel';

/** For a user who is in no organisation. */
export default function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('privacy');
  const { request, dialog } = useOwnAccountDeletion();
  return (
    <>
      <Button
        variant="link"
        label={t('deletion.title')}
        onPress={() => request({})}
      />
      <ConfirmDialog
        {...dialog}
        destructive
        title={t('ownAccount.title')}
        message={t('ownAccount.message')}
        confirmLabel={t('ownAccount.action')}
      />
    </>
  );
}
