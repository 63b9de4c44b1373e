import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Checkbox, ConfirmDialog, glyphs, Notice } from '@ui';
import { useSignOut } from '@viewmodels/accounts/SignOutViewModel';

export default function SignOutButton({
  variant,
}: {
  variant: 'link' | 'outline';
}): ReactElement {
  const { t } = useTranslation('accounts');
  const signOut = useSignOut();
  const { unsentCount: count, discardsUnsent } = signOut;
  return (
    <>
      <Button
        variant={variant}
        icon={glyphs.signOut}
        label={t('signOut.action')}
        onPress={signOut.ask}
      />
      <ConfirmDialog
        visible={signOut.isAsking}
        icon={glyphs.signOut}
        destructive={discardsUnsent}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        busy={signOut.busy}
        error={signOut.error}
        onConfirm={signOut.confirm}
        onClose={signOut.cancel}
      >
        {count > 0 && (
          <>
            <Notice
              tone={discardsUnsent ? 'danger' : 'warning'}
              message={t(discardsUnsent ? 'signOut.lost' : 'signOut.kept', {
                count,
              })}
            />
            <Checkbox
              label={t('signOut.discard')}
              value={discardsUnsent}
              onChange={signOut.setDiscardsUnsent}
            />
          </>
        )}
      </ConfirmDialog>
    </>
  );
}
