import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFontScale } from './fontScale';
import { sizes, space } from './tokens';

/** Whether a list and its detail fit side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** Whether the sidebar and a side panel fit beside a page and `reservedWidth`, at the user's font scale. */
export function useIsDesktop(reservedWidth = 0): boolean {
  const width = useWindowDimensions().width - reservedWidth;
  return width / useFontScale() >= sizes.desktop;
}

/** A `numberOfLines` that shows about as many words at any font scale as `lineCount` does at 1. */
export function useLineLimit(lineCount: number): number {
  return Math.ceil(lineCount * Math.max(useFontScale(), 1));
}

const LETTER_WIDTH_IN_EMS = 0.57;

/** About how much room a text needs so that none of its words is split. */
export function longestWordWidth(text: string, fontSize: number): number {
  const letters = text
    .split(/\s/)
    .reduce((longest, word) => Math.max(longest, word.length), 0);
  return letters * fontSize * LETTER_WIDTH_IN_EMS;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  /** Lets text in a row wrap where it would otherwise overflow. */
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  apart: { justifyContent: 'space-between' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: space.md },
  /** The page's column: gutters on a phone, a readable width on a desk. */
  column: {
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
});
