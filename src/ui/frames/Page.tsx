import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../tokens';

// Edge-to-edge Android does not resize the window for the keyboard, so both
// platforms pad. The keyboard covers the home bar, whose inset is given back.
export function Page({ children }: { children: ReactNode }): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <StatusBar barStyle="light-content" />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
