import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Card, layout, palette, Text } from '@ui';

/** Covers its parent. */
export function ViewerSpinner({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <View
      role="status"
      style={[
        StyleSheet.absoluteFill,
        layout.centered,
        layout.stack,
        styles.cover,
      ]}
    >
      <ActivityIndicator aria-hidden size="large" color={palette.white} />
      <Text variant="caption" color={palette.white}>
        {label ?? t('viewer.opening')}
      </Text>
    </View>
  );
}

/** Sets a page state on a card, as those are drawn for a light ground. */
export function ViewerMessage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={[layout.column, styles.middle]}>
      <Card>{children}</Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: palette.black },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
