import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout, useIsWide } from '../layout';
import { space } from '../tokens';
import { Chip } from './Chip';
import type { Choice } from './Choice';

interface Props<Value extends string> {
  /** Names the row for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Tabs that swap a list in place. Inside the page's column, they scroll out to its edges. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  // A mouse cannot swipe sideways, so wide screens wrap the chips.
  const wraps = useIsWide();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const [room, setRoom] = useState(0);
  const [rowWidth, setRowWidth] = useState(0);
  const animated = !useReducedMotion();
  // A link may choose a tab that lies past the edge, and counts that arrive later push it along.
  useEffect(() => {
    if (row.current && room > 0 && rowWidth > room) {
      chosen.current?.measureLayout(row.current, (left, _top, width) =>
        scroller.current?.scrollTo({
          x: Math.max(0, space.gutter + left - (room - width) / 2),
          animated,
        }),
      );
    }
  }, [value, room, rowWidth, animated]);

  const tabs = (
    <View
      ref={row}
      role="tablist"
      aria-label={label}
      style={wraps ? [layout.wrap, styles.wrapped] : layout.row}
    >
      {options.map(option => (
        <View
          key={option.value}
          ref={option.value === value ? chosen : undefined}
          collapsable={false}
          style={styles.tab}
        >
          <Chip
            role="tab"
            label={option.label}
            icon={option.icon}
            count={option.count}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
  if (wraps) {
    return tabs;
  }
  return (
    <ScrollView
      ref={scroller}
      horizontal
      onLayout={event => setRoom(event.nativeEvent.layout.width)}
      onContentSizeChange={width => setRowWidth(width)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {tabs}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { gap: space.xs },
  tab: { maxWidth: '100%' },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.gutter,
    marginVertical: -space.xxs,
  },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.xxs },
});
