import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, glyphs, ProgressBar } from '@ui';
import { useHistoryVerification } from '@viewmodels/history/VerifyViewModel';
import HashComparison from './HashComparison';
import VerifyResult from './VerifyResult';

interface Props {
  machineId: string;
  onClose(): void;
}

export default function VerifyDialog({
  machineId,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { report, progress, error, verify, retry } =
    useHistoryVerification(machineId);
  if (error) {
    return (
      <Dialog
        visible
        icon={glyphs.warning}
        tone="warning"
        title={t('verify.incomplete')}
        message={error}
        action={{ label: t('common:retry'), onPress: retry }}
        onClose={onClose}
      />
    );
  }
  if (!report) {
    return (
      <Dialog
        visible
        icon="shield-search"
        title={t('verify.running')}
        onClose={onClose}
      >
        <ProgressBar value={progress} label={t('verify.running')} />
      </Dialog>
    );
  }
  const { valid } = report.verification;
  return (
    <Dialog
      visible
      icon={valid ? 'shield-check-outline' : 'shield-alert-outline'}
      tone={valid ? 'success' : 'danger'}
      title={t(valid ? 'verify.intact' : 'verify.failed')}
      onClose={onClose}
    >
      <VerifyResult {...report} />
      {(valid || report.enteredHash !== null) && (
        <HashComparison onCompare={verify} />
      )}
    </Dialog>
  );
}
