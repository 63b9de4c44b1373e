import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import DateRangeDialog from '@components/history/DateRangeDialog';
import Timeline from '@components/history/Timeline';
import { BarFrame, glyphs, IconButton } from '@ui';
import { useMachineHistory } from '@viewmodels/history/HistoryViewModel';

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { machine, events, filters, goBack } = useMachineHistory();
  const [isRangeDialogOpen, setIsRangeDialogOpen] = useState(false);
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
          onPress={() => setIsRangeDialogOpen(true)}
        />
      }
    >
      <Timeline events={events} filters={filters} />
      {isRangeDialogOpen && (
        <DateRangeDialog
          initialRange={filters.range}
          onApply={filters.setRange}
          onClose={() => setIsRangeDialogOpen(false)}
        />
      )}
    </BarFrame>
  );
}
