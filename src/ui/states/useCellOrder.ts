import type { RefObject } from 'react';
import type { View } from 'react-native';
import { noop } from 'es-toolkit';

/** Android and iOS order focus and speech by position, so their cells need no sorting. */
export const useCellOrder: (
  ref: RefObject<View | null>,
  index: number,
) => void = noop;
