import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../fontScale';
import { CardBody } from '../cards/Card';
import { longestWordWidth } from '../layout';
import { Text } from '../primitives/Text';
import { corners, lifts, palette, space, tones, type Tone } from '../tokens';

export interface Figure {
  label: string;
  value: number | string;
  tone?: Tone;
  onPress?: () => void;
}

interface Props {
  /** One to three big counts. */
  figures: readonly Figure[];
  /** Sits at the right. */
  children?: ReactNode;
}

export function SummaryCard({ figures, children }: Props): ReactElement {
  const fontScale = useFontScale();
  const roomFor = (label: string, value: Figure['value']): number =>
    2 * space.md +
    fontScale *
      Math.max(longestWordWidth(label, 13), longestWordWidth(`${value}`, 32));
  return (
    <View style={styles.card}>
      {figures.map(({ label, value, tone = 'info', onPress }) => (
        <CardBody
          key={label}
          onPress={onPress}
          style={[styles.figure, { flexBasis: roomFor(label, value) }]}
        >
          <Text
            variant="count"
            color={tones[tone].text}
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </CardBody>
      ))}
      {!!children && <View style={styles.aside}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corners.card,
    backgroundColor: palette.card,
    boxShadow: lifts.summary,
    overflow: 'hidden',
  },
  // The card clips the rules on its own edges, leaving those between figures.
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.md,
    marginLeft: -1,
    marginTop: -1,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: palette.border,
    outlineOffset: -space.xs,
  },
  aside: {
    flexShrink: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
  },
});
