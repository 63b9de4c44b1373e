import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@ui';
import type { LeaveGuard } from '@viewmodels/common/FormViewModel';

export default function LeaveDialog({
  guard,
}: {
  guard: LeaveGuard;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      visible={guard.isAsking}
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('leave.stay')}
      onConfirm={guard.discard}
      onClose={guard.stay}
    />
  );
}
