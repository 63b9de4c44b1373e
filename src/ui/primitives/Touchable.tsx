import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { dimming } from '../tokens';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

// react-native-web answers the space bar only on buttons, but people also
// press it on checkboxes, radios and tabs.
function spaceBarProps({
  role = 'button',
  disabled,
  onPress,
}: TouchableProps): object | null {
  if (Platform.OS !== 'web' || role === 'button' || disabled) {
    return null;
  }
  return {
    onKeyDown: (event: KeyEvent) => {
      if (event.key === ' ') {
        event.preventDefault();
        onPress?.();
      }
    },
  };
}

export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  const unavailable = rest.disabled && !rest['aria-busy'];
  return (
    <Pressable
      role="button"
      {...rest}
      {...spaceBarProps(rest)}
      onPress={() => rest.onPress?.()}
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
