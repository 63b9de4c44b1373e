import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { layout } from '../layout';
import { Button, type Action } from '../primitives/Button';
import { IconWell } from '../primitives/IconWell';
import { Text } from '../primitives/Text';
import {
  glyphs,
  palette,
  sizes,
  space,
  type IconName,
  type Tone,
} from '../tokens';

export interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  title,
  message,
  icon = glyphs.empty,
  tone = 'neutral',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[layout.centered, styles.state]}>
      <IconWell round icon={icon} tone={tone} size={88} />
      <View style={styles.words}>
        <Text centered role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        {!!message && (
          <Text centered color={palette.muted}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="link" />}
    </View>
  );
}

interface FailureProps {
  title?: string;
  message?: string | null;
  onRetry?: () => void;
}

export function useRetryAction(onPress?: () => void): Action | undefined {
  const { t } = useTranslation();
  return onPress && { label: t('retry'), icon: glyphs.retry, onPress };
}

export function ErrorState(props: FailureProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      tone="danger"
      icon={glyphs.error}
      title={props.title ?? t('error.loadTitle')}
      message={props.message ?? t('error.message')}
      action={useRetryAction(props.onRetry)}
    />
  );
}

export function OfflineState(props: FailureProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      tone="warning"
      icon={glyphs.offline}
      title={props.title ?? t('offline.title')}
      message={props.message ?? t('offline.message')}
      action={useRetryAction(props.onRetry)}
    />
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View role="status" style={[layout.centered, styles.state]}>
      <ActivityIndicator aria-hidden size="large" color={palette.action} />
      <Text centered variant="caption">
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    gap: space.lg,
    paddingVertical: 32,
    paddingHorizontal: space.md,
  },
  words: { width: '100%', maxWidth: sizes.dialog, gap: space.xs },
  action: { paddingHorizontal: space.xl },
});
