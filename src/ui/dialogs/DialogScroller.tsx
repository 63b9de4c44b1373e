import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../tokens';

/** A keyboard stop only while there is something to scroll, so that focus starts on a control. */
export function DialogScroller({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      tabIndex={contentHeight > height + 1 ? 0 : undefined}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, measured) => setContentHeight(measured)}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxs,
  },
});
