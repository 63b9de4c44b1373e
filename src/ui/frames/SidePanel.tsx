import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../fontScale';
import { palette, sizes, space } from '../tokens';
import { StatusBarBackground } from './StatusBarBackground';

/** A column at the right of a page, which scrolls independently of it. */
export function SidePanel({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const width = sizes.sidePanel * useFontScale();
  return (
    <View role="complementary" style={[styles.panel, { width }]}>
      <StatusBarBackground />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + space.md },
        ]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderLeftWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.fill,
  },
  content: { gap: space.md, padding: space.md },
});
