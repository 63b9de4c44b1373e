import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { type DateRange, UNBOUNDED_RANGE } from '@models/history/DateRange';
import { Chip, ChipRow, glyphs, layout } from '@ui';
import type { HistoryFilters } from '@viewmodels/history/HistoryViewModel';

/** Null for an unbounded range. */
function useRangeLabel({ from, to }: DateRange): string | null {
  const { t } = useTranslation('history');
  const { date } = useFormats();
  if (from && to) {
    return from === to ? date(from) : `${date(from)} – ${date(to)}`;
  }
  if (from) {
    return t('filter.since', { date: date(from) });
  }
  return to && t('filter.until', { date: date(to) });
}

export default function HistoryFilterBar({
  filters,
}: {
  filters: HistoryFilters;
}): ReactElement {
  const { t } = useTranslation('history');
  const rangeLabel = useRangeLabel(filters.range);
  return (
    <>
      <ChipRow
        label={t('filter.byKind')}
        options={filters.topicOptions}
        value={filters.topic}
        onChange={filters.setTopic}
      />
      {!!rangeLabel && (
        <View style={layout.wrap}>
          <Chip
            label={rangeLabel}
            aria-label={t('filter.remove', { name: rangeLabel })}
            icon={glyphs.date}
            trailingIcon={glyphs.close}
            onPress={() => filters.setRange(UNBOUNDED_RANGE)}
          />
        </View>
      )}
    </>
  );
}
