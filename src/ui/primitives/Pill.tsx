import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import {
  corners,
  palette,
  space,
  tones,
  type IconName,
  type Tone,
} from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  variant?: 'tinted' | 'solid' | 'onHeader';
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  variant = 'tinted',
}: PillProps): ReactElement {
  const shades = tones[tone];
  const { ground, color } = {
    tinted: { ground: shades.tint, color: shades.text },
    solid: { ground: shades.solid, color: shades.onSolid },
    onHeader: { ground: palette.darkGlass, color: palette.white },
  }[variant];
  return (
    <View style={[layout.row, styles.pill, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="meta" color={color} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    gap: space.xxs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: corners.control,
  },
});
