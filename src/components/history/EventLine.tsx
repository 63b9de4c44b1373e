import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@models/history/EventWording';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import { faces, IconWell, space, Text } from '@ui';
import { useTelling } from '@viewmodels/history/EventViewModel';
import DetailLines from './DetailLines';
import { lookOf } from './eventLooks';

/** An event between the messages of its own ticket. */
export default function EventLine({
  event,
}: {
  event: HistoryEvent;
}): ReactElement {
  const { title, who, when, channel, quote, details } = useTelling(event);
  return (
    <View testID="event-line" style={styles.line}>
      <IconWell {...lookOf(event)} size={32} round />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {!!quote && <Text>{quote}</Text>}
        <DetailLines details={details} />
        <Text variant="meta" style={styles.byline}>
          {dotted(who, channel, when)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  words: { flex: 1, gap: 2 },
  byline: { fontFamily: faces.medium },
});
