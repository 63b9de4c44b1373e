import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  glyphs,
  Icon,
  type IconName,
  layout,
  palette,
  sizes,
  space,
  Text,
  Touchable,
} from '@ui';

interface Props {
  label: string;
  icon: IconName;
  /** Takes a row of its own. */
  wide?: boolean;
  color?: string;
  onPress?: () => void;
  /** Says what a press does; by default, it opens a choice. */
  cue?: IconName;
  children: ReactNode;
}

/** One fact in a ticket's header, which a tap may open or change. */
export default function Property({
  label,
  icon,
  wide,
  color,
  onPress,
  cue = glyphs.expand,
  children,
}: Props): ReactElement {
  const style = [styles.cell, wide && styles.wide];
  const content = (
    <>
      <View style={styles.line}>
        <Icon name={icon} size={14} color={palette.accent} />
        <Text variant="meta" style={layout.shrink}>
          {label}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="label" color={color} style={layout.shrink}>
          {children}
        </Text>
        {onPress && <Icon name={cue} size={18} color={palette.action} />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '40%',
    minHeight: sizes.target,
    gap: 2,
  },
  wide: { flexBasis: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
