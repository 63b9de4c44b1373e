import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  const tabs = (
    <View
      role="tablist"
      aria-label={label}
      style={wraps ? layout.wrap : layout.row}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          icon={option.icon}
          count={option.count}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wraps) {
    return tabs;
  }
  return (
    <ScrollView
      horizontal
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
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.gutter,
    marginVertical: -space.xxs,
  },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.xxs },
});
