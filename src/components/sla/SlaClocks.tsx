import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import {
  Card,
  Icon,
  layout,
  Notice,
  palette,
  Pill,
  ProgressBar,
  space,
  Text,
  Touchable,
} from '@ui';
import {
  type ClockedTicket,
  type ClockReading,
  useClocks,
} from '@viewmodels/sla/ClocksViewModel';
import { useClockWords } from '@viewmodels/sla/ClockWordsViewModel';
import { BADGE_LOOKS } from './badgeLooks';
import DeadlineDialog from './DeadlineDialog';

/** A card of a ticket's clocks, each of which explains itself on a tap. */
export default function SlaClocks({
  ticket,
}: {
  ticket: ClockedTicket;
}): ReactElement {
  const { t } = useTranslation('sla');
  const { readings, explained, explain } = useClocks(ticket);
  const { earlierMiss } = ticket.clocks;
  return (
    <Card aria-label={t('clocks')} style={styles.card}>
      {readings.map(reading => (
        <ClockRow
          key={reading.clock.name}
          {...reading}
          onPress={() => explain(reading.clock.name)}
        />
      ))}
      {earlierMiss && (
        <Notice
          tone="warning"
          message={t('earlierMiss', { clock: t(`clock.${earlierMiss}`) })}
        />
      )}
      {explained && (
        <DeadlineDialog {...explained} onClose={() => explain(null)} />
      )}
    </Card>
  );
}

function ClockRow({
  clock,
  badge,
  explanation,
  onPress,
}: ClockReading & { onPress(): void }): ReactElement {
  const { t } = useTranslation('sla');
  const formats = useFormats();
  const words = useClockWords();
  const look = BADGE_LOOKS[badge.state];
  const target = words.hours(clock.targetMinutes);
  const terms =
    badge.dueAt === null
      ? t('targetPaused', { target })
      : t('targetDue', { target, due: formats.dateTime(badge.dueAt) });
  return (
    <Touchable
      aria-label={`${words.spoken(badge)}. ${terms}. ${t('why.title')}`}
      testID={`clock-${clock.name}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[layout.wrap, layout.apart]}>
        <Text variant="label">{t(`clock.${clock.name}`)}</Text>
        <Pill {...look} label={words.standing(badge)} />
      </View>
      {clock.stoppedAt === null && (
        <ProgressBar
          label={t('used')}
          tone={look.tone}
          value={explanation.usedMs / (clock.targetMinutes * MINUTE)}
        />
      )}
      <View style={layout.row}>
        <Text variant="caption" style={layout.fill}>
          {terms}
        </Text>
        <View style={[layout.row, styles.why]}>
          <Icon name="help-circle-outline" size={16} color={palette.action} />
          <Text variant="caption" color={palette.action}>
            {t('why.short')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  row: { gap: space.xs },
  why: { gap: space.xxs },
});
