import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, faces, palette, space } from '../tokens';
import { Text } from './Text';

export function IdTag({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.tag}>
      <Text variant="meta" color={palette.body} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: corners.tag,
    backgroundColor: palette.fill,
  },
  label: { fontFamily: faces.extraBold, letterSpacing: 0.3 },
});
