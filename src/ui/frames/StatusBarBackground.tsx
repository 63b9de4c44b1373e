import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../tokens';

/** Keeps the status bar's white text readable where no header lies behind it. */
export function StatusBarBackground(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.background, { height: top }]} />;
}

const styles = StyleSheet.create({
  background: { backgroundColor: palette.action },
});
