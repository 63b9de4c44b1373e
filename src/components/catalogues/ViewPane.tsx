import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { layout, Notice, palette, PinnedArea, space, useIsWide } from '@ui';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

interface Props {
  isLoading: boolean;
  /** Buttons over the top right corner. */
  tools?: ReactNode;
  children: ReactNode;
}

/** Holds a 3D view or picture. On a phone it yields its space to the keyboard, and stays mounted. */
export function ViewPane({ isLoading, tools, children }: Props): ReactElement {
  const { t } = useTranslation('media');
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  const isCollapsed = !useIsWide() && isKeyboardVisible;
  return (
    <View style={[styles.pane, isCollapsed && styles.collapsed]}>
      {children}
      {isLoading ? (
        <ActivityIndicator
          aria-label={t('loading')}
          color={palette.muted}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.tools}>{tools}</View>
      )}
    </View>
  );
}

/** Replaces a `ViewPane`, and leaves the rest of the screen to the list. */
export function ViewFailure({
  message,
  onRetry,
}: {
  message: string;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isBesideList = useIsWide();
  return (
    <PinnedArea style={[styles.failure, isBesideList && layout.fill]}>
      <Notice
        tone="warning"
        message={message}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </PinnedArea>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: palette.fill },
  collapsed: { maxHeight: 0 },
  tools: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    gap: space.sm,
  },
  failure: { padding: space.gutter, paddingBottom: 0 },
});
