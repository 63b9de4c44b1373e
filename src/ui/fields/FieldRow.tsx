import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../fontScale';
import { space } from '../tokens';

const NARROWEST_FIELD = 140;

/** Sets short fields abreast, and stacks them where they would not fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = NARROWEST_FIELD * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
