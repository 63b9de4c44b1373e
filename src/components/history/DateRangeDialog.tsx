import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '@models/common/Time';
import {
  type DateRange,
  getRecentRange,
  isReversed,
} from '@models/history/DateRange';
import { Chip, DateField, Dialog, layout } from '@ui';
import { useNow } from '@viewmodels/common/SessionViewModel';

interface Props {
  initialRange: DateRange;
  applyLabel?: string;
  onApply(range: DateRange): void;
  onClose(): void;
}

const PRESET_DAY_COUNTS = [7, 30, 365];

export default function DateRangeDialog({
  initialRange,
  applyLabel,
  onApply,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('history');
  const now = useNow(MINUTE);
  const [range, setRange] = useState(initialRange);
  const applyRange = (selectedRange: DateRange): void => {
    onApply(selectedRange);
    onClose();
  };
  return (
    <Dialog
      visible
      title={t('filter.byDate')}
      onClose={onClose}
      action={{
        label: applyLabel ?? t('filter.apply'),
        disabled: isReversed(range),
        onPress: () => applyRange(range),
      }}
    >
      <View style={layout.wrap}>
        {PRESET_DAY_COUNTS.map(days => (
          <Chip
            key={days}
            label={t('filter.lastDays', { days })}
            onPress={() => applyRange(getRecentRange(days, now))}
          />
        ))}
      </View>
      <DateField
        label={t('filter.from')}
        value={range.from}
        onChange={from => setRange({ ...range, from })}
      />
      <DateField
        label={t('filter.to')}
        value={range.to}
        error={isReversed(range) ? t('filter.reversed') : undefined}
        onChange={to => setRange({ ...range, to })}
      />
    </Dialog>
  );
}
