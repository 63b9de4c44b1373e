import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { Notice } from '@ui';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

/** Renders nothing unless a deletion is scheduled. */
export default function OrganizationDeletionNotice({
  onOpenPrivacy,
}: {
  onOpenPrivacy?(): void;
}): ReactElement | null {
  const { t } = useTranslation('privacy');
  const { dateTime } = useFormats();
  const dueAt = useOrganization()?.deletionDueAt;
  return dueAt ? (
    <Notice
      tone="danger"
      message={t('organization.scheduled', { time: dateTime(dueAt) })}
      action={onOpenPrivacy && { label: t('title'), onPress: onOpenPrivacy }}
    />
  ) : null;
}
