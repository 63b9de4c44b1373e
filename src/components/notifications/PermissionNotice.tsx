import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { glyphs, Notice } from '@ui';
import { useNotificationPermission } from '@viewmodels/notifications/NotificationPermissionViewModel';

/** Renders nothing once the system allows notifications. */
export default function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { isGranted, wasRequested, requestPermission, openSettings } =
    useNotificationPermission();
  if (isGranted) {
    return null;
  }
  if (!wasRequested) {
    return (
      <Notice
        icon={glyphs.alerts}
        message={t('permission.undetermined')}
        action={{ label: t('permission.allow'), onPress: requestPermission }}
      />
    );
  }
  const label = t('permission.openSettings');
  return (
    <Notice
      tone="warning"
      message={t('permission.denied')}
      action={openSettings ? { label, onPress: openSettings } : undefined}
    />
  );
}
