import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { Chip, ChipRow, glyphs, layout, Text } from '@ui';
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
  const formats = useFormats();
  const { from, to } = state.period;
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
      <Text variant="label">{`${formats.date(from)} – ${formats.date(
        to,
      )}`}</Text>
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
