import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useIsWide } from '../layout';
import { palette, sizes } from '../tokens';

interface Props {
  list: ReactNode;
  /** Shown only on a wide screen. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: Props): ReactElement {
  const wide = useIsWide();
  return (
    <View style={layout.panes}>
      <View style={wide ? styles.listPane : layout.fill}>{list}</View>
      {wide && <View style={layout.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  listPane: {
    width: sizes.listPane,
    borderRightWidth: 1,
    borderRightColor: palette.border,
  },
});
