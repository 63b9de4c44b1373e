import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../primitives/Touchable';
import { corners, lifts, palette, space, tones, type Tone } from '../tokens';

interface Props {
  children: ReactNode;
  /** Washes the whole card in a colour. */
  tone?: Tone;
  /** Makes the card one button, so it must then hold no other. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, style, ...rest }: Props): ReactElement {
  const look = [
    styles.card,
    tone && {
      backgroundColor: tones[tone].wash,
      borderColor: tones[tone].border,
    },
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View
      {...rest}
      role={rest['aria-label'] ? 'group' : undefined}
      style={look}
    />
  );
}

interface BodyProps {
  children: ReactNode;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
}

/** The part of a card that opens it, kept beside the card's other buttons and never round them. */
export function CardBody({ onPress, ...rest }: BodyProps): ReactElement {
  return onPress ? (
    <Touchable {...rest} onPress={onPress} />
  ) : (
    <View {...rest} />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: lifts.row,
  },
  divider: { alignSelf: 'stretch', height: 1, backgroundColor: palette.border },
});
