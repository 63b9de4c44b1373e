import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormScrollView } from '../frames/FormScrollView';
import { palette, space } from '../tokens';

/** A keyboard stop only while there is something to scroll, so that focus starts on a control. */
export function DialogScroller({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > height + 1;
  return (
    <FormScrollView
      tabIndex={isScrollable ? 0 : undefined}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, measured) => setContentHeight(measured)}
      alwaysBounceVertical={false}
      style={[styles.scroller, isScrollable && styles.scrollable]}
      contentContainerStyle={styles.content}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  // Shows where the content is cut off. A border would change the measured height.
  scrollable: {
    boxShadow: `0 -1px 0 ${palette.border}, 0 1px 0 ${palette.border}`,
  },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxs,
  },
});
