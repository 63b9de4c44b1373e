import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '../layout';
import {
  corners,
  palette,
  sizes,
  space,
  tones,
  type IconName,
} from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  plain: { ground: palette.clear, color: palette.mutedOnFill },
  quiet: { ground: palette.fill, color: palette.mutedOnFill },
  tinted: { ground: palette.actionTint, color: palette.actionDark },
  primary: { ground: palette.action, color: palette.white },
  danger: { ground: tones.danger.tint, color: palette.danger },
  onHeader: { ground: palette.lightGlass, color: palette.white },
  overlay: { ground: palette.heavyScrim, color: palette.white },
};
const LARGEST_COUNT = 99;

interface Props {
  icon: IconName;
  /** What a screen reader says; the count is added to it. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  count?: number;
  size?: number;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  size = sizes.target,
  busy = false,
  disabled,
  style,
}: Props): ReactElement {
  const { ground, color } = LOOKS[variant];
  const shape = {
    width: size,
    height: size,
    borderRadius: variant === 'overlay' ? corners.round : corners.well,
    backgroundColor: ground,
  };
  return (
    <Touchable
      aria-label={count > 0 ? `${label} (${count})` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[layout.centered, shape, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      {count > 0 && (
        <View style={[layout.centered, styles.dot]}>
          <Text variant="meta" color={palette.white} allowFontScaling={false}>
            {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -space.xxs,
    right: -space.xxs,
    minWidth: 20,
    height: 20,
    paddingHorizontal: space.xxs,
    borderRadius: corners.round,
    backgroundColor: tones.danger.solid,
  },
});
