import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useLineLimit } from '../layout';
import { IdTag } from '../primitives/IdTag';
import { Text } from '../primitives/Text';
import { TickBox } from '../primitives/TickBox';
import { Touchable } from '../primitives/Touchable';
import { corners, lifts, palette, space, tones, type Tone } from '../tokens';
import { FactBoxes, type Fact } from './FactBoxes';

interface Props {
  title: string;
  onPress: () => void;
  onLongPress?: () => void;
  tone?: Tone;
  id?: string;
  /** Small marks after the id. */
  marks?: ReactNode;
  /** The pill that faces the id. */
  badge?: ReactNode;
  subtitle?: string;
  facts?: readonly Fact[];
  /** Outlines the card that is open beside the list. */
  current?: boolean;
  /** When set, the card is a checkbox. */
  checked?: boolean;
  'aria-label'?: string;
  testID?: string;
  /** Text and pills only: the card itself is the button. */
  children?: ReactNode;
}

export function StripCard({
  title,
  onPress,
  tone = 'info',
  id,
  marks,
  badge,
  subtitle,
  facts,
  current,
  checked,
  children,
  ...rest
}: Props): ReactElement {
  const lineLimit = useLineLimit(2);
  const selectable = checked !== undefined;
  return (
    <Touchable
      {...rest}
      role={selectable ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-current={current || undefined}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.strip, { backgroundColor: tones[tone].solid }]} />
      <View style={styles.content}>
        {!!(selectable || id || marks || badge) && (
          <View style={[layout.wrap, layout.apart]}>
            <View style={[layout.wrap, layout.shrink]}>
              {selectable && <TickBox checked={checked} />}
              {!!id && <IdTag label={id} />}
              {marks}
            </View>
            {badge}
          </View>
        )}
        <View style={styles.words}>
          <Text variant="cardTitle" numberOfLines={lineLimit}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!facts?.length && <FactBoxes facts={facts} />}
        {children}
      </View>
      {(current || checked) && (
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderRadius: corners.card,
    backgroundColor: palette.card,
    boxShadow: lifts.card,
    overflow: 'hidden',
  },
  strip: { width: 5 },
  content: { flex: 1, gap: 10, padding: space.lg, paddingLeft: 14 },
  words: { gap: 2 },
  outline: {
    borderWidth: 2,
    borderColor: palette.action,
    borderRadius: corners.card,
    pointerEvents: 'none',
  },
});
