import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, space } from './tokens';

/** Whether a list and its detail fit side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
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
