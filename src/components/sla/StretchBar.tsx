import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { STRETCH_KINDS, wholeMinutes } from '@models/plans/WholeMinutes';
import type { DeadlineExplanation } from '@models/sla/DeadlineExplanation';
import { corners, Divider, layout, palette, space, Text, tones } from '@ui';
import { useClockWords } from '@viewmodels/sla/ClockWordsViewModel';

/** More would be thinner than a point each, so the bar then shows the three totals. */
const MOST_STRETCHES = 200;

export default function StretchBar({
  explanation,
}: {
  explanation: DeadlineExplanation;
}): ReactElement {
  const { t } = useTranslation('sla');
  const words = useClockWords();
  const { stretches, totals } = explanation;
  const minutes = wholeMinutes(explanation);
  const kinds = STRETCH_KINDS.filter(
    kind => kind === 'counted' || totals[kind] > 0,
  );
  const parts =
    stretches.length > MOST_STRETCHES
      ? kinds.map(kind => ({ kind, ms: totals[kind] }))
      : stretches.map(({ kind, from, to }) => ({ kind, ms: to - from }));
  const wholeMs = explanation.to - explanation.from;
  return (
    <View style={styles.whole}>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ kind, ms }, index) => (
          <View
            key={index}
            style={[styles[kind], { width: `${(100 * ms) / wholeMs}%` }]}
          />
        ))}
      </View>
      {kinds.map(kind => (
        <View
          accessible
          key={kind}
          testID={`stretch-${kind}`}
          style={layout.row}
        >
          <View style={[styles[kind], styles.swatch]} />
          <Text variant="caption" color={palette.body} style={layout.fill}>
            {t(`why.stretch.${kind}`)}
          </Text>
          <Text variant="label">{words.hours(minutes[kind])}</Text>
        </View>
      ))}
      <Divider />
      <View accessible testID="stretch-total" style={layout.row}>
        <Text variant="label" style={layout.fill}>
          {t('why.total')}
        </Text>
        <Text variant="label">{words.hours(minutes.total)}</Text>
      </View>
    </View>
  );
}

// Each kind has a height of its own, so that the bar reads without colour.
const styles = StyleSheet.create({
  whole: { gap: space.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 18,
    borderRadius: corners.tag,
    backgroundColor: palette.fill,
    overflow: 'hidden',
  },
  counted: { height: 18, backgroundColor: palette.action },
  paused: { height: 10, backgroundColor: tones.warning.solid },
  closed: { height: 3, backgroundColor: palette.muted },
  swatch: { width: 18, borderRadius: 3 },
});
