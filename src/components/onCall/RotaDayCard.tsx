import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { CALL_ICONS } from '@components/calls/callIcons';
import { useFormats } from '@i18n/formats';
import type { Period } from '@models/onCall/OnCallShift';
import type { RotaDay, RotaEntry } from '@models/onCall/Rota';
import {
  Card,
  corners,
  glyphs,
  Icon,
  type IconName,
  layout,
  sizes,
  space,
  Text,
  type Tone,
  tones,
  Touchable,
} from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import type { RotaWeek } from '@viewmodels/onCall/RotaViewModel';

interface Props {
  day: RotaDay;
  rota: RotaWeek;
}

export default function RotaDayCard({ day, rota }: Props): ReactElement {
  const { i18n } = useTranslation();
  const { date } = useFormats();
  const { weekdayLong } = DateTime.fromMillis(day.start, {
    locale: i18n.language,
  });
  return (
    <Card testID="rota-day" style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {`${weekdayLong}, ${date(day.start)}`}
      </Text>
      {day.entries.map(entry => (
        <EntryRow
          key={entry.type === 'shift' ? entry.shift.id : entry.period.start}
          entry={entry}
          day={day}
          rota={rota}
        />
      ))}
    </Card>
  );
}

/** Labels the part of `period` that lies within `day`. */
function usePeriodLabel({ start, end }: Period, day: Period): string {
  const { t } = useTranslation('onCall');
  const { time } = useFormats();
  if (start <= day.start) {
    return end >= day.end
      ? t('rota.allDay')
      : t('rota.until', { time: time(end) });
  }
  return end >= day.end
    ? t('rota.from', { time: time(start) })
    : `${time(start)} – ${time(end)}`;
}

function EntryRow({
  entry,
  day,
  rota,
}: Props & { entry: RotaEntry }): ReactElement {
  const { t } = useTranslation('onCall');
  const period = usePeriodLabel(entry.period, day);
  const name = usePersonName(
    entry.type === 'shift' ? entry.shift.agentId : null,
  );
  switch (entry.type) {
    case 'gap':
      return (
        <Row
          tone="warning"
          icon={CALL_ICONS.nobody}
          title={t('rota.gap')}
          detail={period}
          actionIcon={glyphs.add}
          actionLabel={t('rota.fillGap', { period })}
          onPress={() => rota.fillGap(entry.period, day)}
        />
      );
    case 'overlap':
      return (
        <Row
          tone="info"
          icon="account-multiple-outline"
          title={t('rota.overlap')}
          detail={period}
        />
      );
    case 'shift':
      return (
        <Row
          tone={entry.isAgentActive ? 'success' : 'danger'}
          icon={entry.isAgentActive ? glyphs.person : 'account-off-outline'}
          title={name}
          detail={entry.isAgentActive ? period : t('rota.inactive')}
          actionIcon={glyphs.edit}
          actionLabel={t('rota.editShift', { name, period })}
          onPress={rota.getShiftEditor(entry.shift)}
        />
      );
  }
}

interface RowProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
  actionIcon?: IconName;
  actionLabel?: string;
  onPress?: () => void;
}

function Row({ tone, onPress, ...row }: RowProps): ReactElement {
  const { wash, text } = tones[tone];
  const style = [layout.row, styles.row, { backgroundColor: wash }];
  const content = (
    <>
      <Icon name={row.icon} color={text} />
      <View style={layout.fill}>
        <Text variant="label">{row.title}</Text>
        <Text variant="caption" color={text}>
          {row.detail}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={row.actionLabel} onPress={onPress} style={style}>
      {content}
      {row.actionIcon && <Icon name={row.actionIcon} color={text} />}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: {
    minHeight: sizes.target,
    gap: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: corners.inset,
  },
});
