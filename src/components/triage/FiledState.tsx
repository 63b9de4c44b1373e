import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, glyphs } from '@ui';

export default function FiledState({
  onOpenTicket,
}: {
  onOpenTicket(): void;
}): ReactElement {
  const { t } = useTranslation('triage');
  return (
    <EmptyState
      icon={glyphs.success}
      tone="success"
      title={t('filed.title')}
      action={{ label: t('filed.open'), onPress: onOpenTicket }}
    />
  );
}
