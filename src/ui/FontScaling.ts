import { createContext } from 'react';
import type { TextProps } from 'react-native';

export type FontScaling = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier'
>;

export const MAX_FONT_SCALE = 2;

/** The default `maxFontSizeMultiplier` of each `Text` below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
