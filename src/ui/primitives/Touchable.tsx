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

// react-native-web handles Space only on buttons, and leaves Enter on a link to
// the browser, which ignores a link without an href.
function getKeyboardProps({
  role = 'button',
  disabled,
  onPress,
}: TouchableProps): object | null {
  if (Platform.OS !== 'web' || role === 'button' || disabled) {
    return null;
  }
  return {
    onKeyDown: (event: KeyEvent) => {
      if (event.key === (role === 'link' ? 'Enter' : ' ')) {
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
      {...getKeyboardProps(rest)}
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
