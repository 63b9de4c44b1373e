import {
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import type { FontScaling } from './FontScaling';

/** The multiplier of the user's text size setting. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Returns `style` unchanged, because Android and iOS apply the font scale themselves. */
export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  _scaling: FontScaling,
): StyleProp<TextStyle> {
  return style;
}
