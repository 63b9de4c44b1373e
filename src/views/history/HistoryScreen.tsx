import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DateRangeDialog from '@components/history/DateRangeDialog';
import ExportDialog from '@components/history/ExportDialog';
import Timeline from '@components/history/Timeline';
import VerifyDialog from '@components/history/VerifyDialog';
import ActionPair from '@components/machines/ActionPair';
import { BarFrame, glyphs, IconButton } from '@ui';
import { useMachineHistory } from '@viewmodels/history/HistoryViewModel';

type DialogName = 'range' | 'verify' | 'export';

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { machine, events, filters, goBack } = useMachineHistory();
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const closeDialog = (): void => setDialog(null);
  const frame = {
    title: t('title'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  if (!machine.record) {
    return (
      <BarFrame {...frame}>
        <AbsentRecord {...machine} />
      </BarFrame>
    );
  }
  return (
    <BarFrame
      {...frame}
      body="list"
      subtitle={machine.record.serial}
      actions={
        <IconButton
          variant="onHeader"
          icon={glyphs.date}
          label={t('filter.byDate')}
          onPress={() => setDialog('range')}
        />
      }
      footer={
        <ActionPair
          second={{
            label: t('export.action'),
            icon: glyphs.share,
            onPress: () => setDialog('export'),
          }}
          main={{
            label: t('verify.action'),
            icon: 'shield-check-outline',
            onPress: () => setDialog('verify'),
          }}
        />
      }
    >
      <Timeline events={events} filters={filters} />
      {dialog === 'range' && (
        <DateRangeDialog
          initialRange={filters.range}
          onApply={filters.setRange}
          onClose={closeDialog}
        />
      )}
      {dialog === 'verify' && (
        <VerifyDialog machineId={machine.record.id} onClose={closeDialog} />
      )}
      {dialog === 'export' && (
        <ExportDialog
          machineId={machine.record.id}
          range={filters.range}
          onClose={closeDialog}
        />
      )}
    </BarFrame>
  );
}
