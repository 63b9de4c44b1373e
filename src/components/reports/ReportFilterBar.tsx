import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, glyphs, layout } from '@ui';
import {
  PRESET_DAY_COUNTS,
  type ReportState,
} from '@viewmodels/reports/ReportViewModel';

export default function ReportFilterBar({
  state,
}: {
  state: ReportState;
}): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <ChipRow
        label={t('period.label')}
        options={PRESET_DAY_COUNTS.map(days => ({
          value: String(days),
          label: t('period.days', { days }),
        }))}
        value={state.presetDayCount?.toString() ?? null}
        onChange={value => state.selectPreset(Number(value))}
      />
      {state.filters.length > 0 && (
        <View style={layout.wrap}>
          {state.filters.map(({ dimension, label }) => (
            <Chip
              key={dimension}
              label={label}
              aria-label={t('removeFilter', { name: label })}
              trailingIcon={glyphs.close}
              onPress={() => state.removeFilter(dimension)}
            />
          ))}
        </View>
      )}
    </>
  );
}
