import {
  type ReactElement,
  type RefObject,
  useLayoutEffect,
  useRef,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useCellOrder } from './useCellOrder';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after the list has shrunk, and
 * the handler for the removed index would throw: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...props }: Props): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  useCellOrder(props.ref, index);
  return (
    <View {...props} onLayout={event => currentOnLayout.current?.(event)} />
  );
}
