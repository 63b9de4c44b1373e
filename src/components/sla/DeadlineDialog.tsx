import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Dialog, layout, Notice, Text, ValueRows } from '@ui';
import type { ClockReading } from '@viewmodels/sla/ClocksViewModel';
import { useDeadlineStory } from '@viewmodels/sla/DeadlineViewModel';
import { BADGE_LOOKS } from './badgeLooks';
import StretchBar from './StretchBar';

export default function DeadlineDialog({
  onClose,
  ...reading
}: ClockReading & { onClose(): void }): ReactElement {
  const { t } = useTranslation('sla');
  const { promise, verdict, start, end, terms, holidays, notes } =
    useDeadlineStory(reading);
  return (
    <Dialog visible title={t('why.title')} message={promise} onClose={onClose}>
      <Notice {...BADGE_LOOKS[reading.badge.state]} message={verdict} />
      <View style={styles.ends}>
        <View accessible style={layout.fill}>
          <Text variant="overline">{start.label}</Text>
          <Text variant="label">{start.value}</Text>
        </View>
        <View accessible style={layout.fill}>
          <Text variant="overline" style={styles.end}>
            {end.label}
          </Text>
          <Text variant="label" style={styles.end}>
            {end.value}
          </Text>
        </View>
      </View>
      <StretchBar explanation={reading.explanation} />
      {holidays.length > 0 && (
        <View>
          <Text role="heading" aria-level={3} variant="overline">
            {t('why.holidays')}
          </Text>
          <ValueRows rows={holidays} />
        </View>
      )}
      <View>
        <Text role="heading" aria-level={3} variant="overline">
          {t('why.terms')}
        </Text>
        <ValueRows rows={terms} />
      </View>
      <Text variant="caption">{notes}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: 'row' },
  end: { textAlign: 'right' },
});
