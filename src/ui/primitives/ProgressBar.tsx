import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, palette, tones, type Tone } from '../tokens';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** Names the bar for screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  label,
  tone = 'info',
}: Props): ReactElement {
  const percent = value > 0 ? Math.round(Math.min(value, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.done,
          { width: `${percent}%`, backgroundColor: tones[tone].solid },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: corners.round,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  done: { height: 8, borderRadius: corners.round },
});
