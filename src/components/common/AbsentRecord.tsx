import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, OfflineState } from '@ui';
import type { LiveRecord } from '@viewmodels/common/LiveViewModel';

/** Stands in a screen's body for a record that cannot be shown, and says why. */
export default function AbsentRecord({
  phase,
  retry,
}: Omit<LiveRecord<unknown>, 'record'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (phase) {
    case 'offline':
      return <OfflineState onRetry={retry} />;
    case 'error':
      return <ErrorState onRetry={retry} />;
    case 'missing':
      return (
        <EmptyState
          icon="file-question-outline"
          title={t('notFound')}
          message={t('refusals.notFound')}
          secondaryAction={{
            label: t('goHome'),
            onPress: () => navigation.dispatch(StackActions.popToTop()),
          }}
        />
      );
    default:
      return <LoadingState />;
  }
}
