import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { dimming } from '../tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  const unavailable = rest.disabled && !rest['aria-busy'];
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        unavailable && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: dimming.pressed },
  disabled: { opacity: dimming.disabled },
});
