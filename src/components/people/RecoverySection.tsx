import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@models/accounts/User';
import { RECOVERY_CODE_HOURS } from '@models/signIn/RecoveryOperations';
import { Button, Card, ConfirmDialog, Dialog, Notice, Text } from '@ui';
import { useRecoveryCode } from '@viewmodels/people/MemberViewModel';

const RECOVERY_ICON = 'lock-reset';

export default function RecoverySection({
  user,
}: {
  user: User;
}): ReactElement {
  const { t } = useTranslation(['signIn', 'ui']);
  const { code, hideCode, request, dialog } = useRecoveryCode();
  const values = { name: user.displayName, hours: RECOVERY_CODE_HOURS };

  return (
    <>
      <Button
        variant="outline"
        icon={RECOVERY_ICON}
        label={t('recovery.action')}
        onPress={() => request({ userId: user.id })}
      />
      <ConfirmDialog
        {...dialog}
        icon={RECOVERY_ICON}
        title={t('recovery.action')}
        message={t('recovery.message', values)}
        confirmLabel={t('recovery.create')}
      />
      <Dialog
        visible={code !== null}
        icon={RECOVERY_ICON}
        title={t('recovery.code')}
        message={t('recovery.instructions', values)}
        cancelLabel={null}
        action={{ label: t('ui:done'), onPress: hideCode }}
        onClose={hideCode}
      >
        <Card tone="info">
          <Text centered selectable testID="recovery-code" variant="section">
            {code}
          </Text>
        </Card>
        <Notice tone="warning" message={t('recovery.warning', values)} />
      </Dialog>
    </>
  );
}
