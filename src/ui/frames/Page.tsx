import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../layout';
import { palette } from '../tokens';
import { SidePanel } from './SidePanel';

interface Props {
  sidePanel?: ReactNode;
  children: ReactNode;
}

// Edge-to-edge Android does not resize the window for the keyboard, so both
// platforms pad. The keyboard covers the home bar, whose inset is given back.
export function Page({ sidePanel, children }: Props): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <StatusBar barStyle="light-content" />
      <View style={layout.fill}>{children}</View>
      {!!sidePanel && <SidePanel>{sidePanel}</SidePanel>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { ...layout.panes, backgroundColor: palette.page },
});
