import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@ui';

export default function ListsFailed({
  retry,
}: {
  retry: (() => void) | undefined;
}): ReactNode {
  const { t } = useTranslation(['sla', 'common']);
  return (
    retry && (
      <Notice
        tone="warning"
        message={t('policy.listsFailed')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    )
  );
}
