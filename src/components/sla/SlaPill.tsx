import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SlaBadge } from '@models/sla/SlaBadge';
import type { TicketClocks } from '@models/sla/SlaClock';
import { Pill } from '@ui';
import { useSlaBadge } from '@viewmodels/sla/ClocksViewModel';
import { useClockWords } from '@viewmodels/sla/ClockWordsViewModel';
import { BADGE_LOOKS } from './badgeLooks';

/** A ticket's most pressing clock, counting down on the server's time. */
export default function SlaPill({
  clocks,
}: {
  clocks: TicketClocks;
}): ReactElement {
  return <BadgePill badge={useSlaBadge(clocks)} />;
}

export function BadgePill({ badge }: { badge: SlaBadge }): ReactElement {
  const words = useClockWords();
  return (
    <View
      accessible
      role="timer"
      aria-label={words.spoken(badge)}
      testID={`sla-${badge.state}`}
      style={styles.holder}
    >
      <Pill {...BADGE_LOOKS[badge.state]} label={words.standing(badge)} />
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
});
