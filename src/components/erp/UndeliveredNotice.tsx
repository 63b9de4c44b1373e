import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@ui';
import { useIsUndelivered } from '@viewmodels/erp/DeliveriesViewModel';

/** Tells staff that the ERP lacks the record's latest state. */
export default function UndeliveredNotice({
  recordId,
}: {
  recordId: string;
}): ReactNode {
  const { t } = useTranslation('erp');
  return (
    useIsUndelivered(recordId) && (
      <Notice tone="warning" message={t('undelivered')} />
    )
  );
}
