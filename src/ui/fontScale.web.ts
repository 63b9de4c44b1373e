import { useSyncExternalStore } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import type { FontScaling } from './FontScaling';

// react-native-web reports a font scale of 1 and sizes text in pixels, which
// ignores the browser's font size setting. This module applies that setting.
const DEFAULT_ROOT_FONT_SIZE = 16;

const readFontScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_ROOT_FONT_SIZE;

let fontScale = readFontScale();
const listeners = new Set<() => void>();

// Browsers emit no event for the setting, but it resizes an element sized in rem.
const probe = document.body.appendChild(document.createElement('div'));
probe.style.cssText = 'position: absolute; top: 0; width: 1rem';
new ResizeObserver(() => {
  fontScale = readFontScale();
  listeners.forEach(listener => listener());
}).observe(probe);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => fontScale);
}

export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  { allowFontScaling = true, maxFontSizeMultiplier }: FontScaling,
): StyleProp<TextStyle> {
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier || Infinity);
  if (!allowFontScaling || scale === 1) {
    return style;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * scale },
    lineHeight !== undefined && { lineHeight: lineHeight * scale },
  ];
}
