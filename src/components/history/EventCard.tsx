import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { dotted } from '@models/history/EventWording';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import {
  Card,
  faces,
  glyphs,
  Icon,
  IconWell,
  layout,
  palette,
  Pill,
  space,
  Text,
} from '@ui';
import { useTelling } from '@viewmodels/history/EventViewModel';
import { useRecordOpener } from '@viewmodels/history/RecordLinkViewModel';
import DetailLines from './DetailLines';
import { lookOf } from './eventLooks';

interface Props {
  event: HistoryEvent;
  /** Omits the date, for a card under a day heading. */
  timeOnly?: boolean;
}

const PREVIEW_LINE_COUNT = 3;

export default function EventCard({ event, timeOnly }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { time } = useFormats();
  const { title, subject, who, when, channel, quote, details } =
    useTelling(event);
  const openRecord = useRecordOpener(event);
  // Text is truncated only if the record that holds all of it can be opened.
  const lineLimit = openRecord && PREVIEW_LINE_COUNT;
  return (
    <Card testID="event-card" onPress={openRecord} style={styles.card}>
      <IconWell {...lookOf(event)} size={36} round />
      <View style={styles.content}>
        <Text variant="caption" color={palette.action}>
          {dotted(subject, timeOnly ? time(event.at) : when)}
        </Text>
        <Text variant="cardTitle">{title}</Text>
        {!!quote && <Text numberOfLines={lineLimit}>{quote}</Text>}
        <DetailLines details={details} linesEach={lineLimit} />
        <View style={[layout.wrap, styles.footer]}>
          <Text variant="meta" style={[layout.shrink, styles.byline]}>
            {dotted(who, channel, t('entry', { seq: event.seq }))}
          </Text>
          {event.audience === 'staff' && (
            <Pill tone="warning" icon={glyphs.locked} label={t('staffOnly')} />
          )}
        </View>
      </View>
      {openRecord && (
        <View style={styles.chevron}>
          <Icon name={glyphs.forward} size={22} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 14 },
  content: { flex: 1, gap: 2 },
  footer: { marginTop: space.xxs, rowGap: space.xxs },
  byline: { fontFamily: faces.medium },
  chevron: { alignSelf: 'center', marginHorizontal: -space.xs },
});
