import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import {
  corners,
  faces,
  glyphs,
  space,
  tones,
  type IconName,
  type Tone,
} from '../tokens';
import { Button, type Action } from './Button';
import { FirstLineIcon } from './FirstLineIcon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  neutral: glyphs.info,
  info: glyphs.info,
  warning: glyphs.warning,
  success: glyphs.success,
  danger: glyphs.error,
};

export function Notice({
  message,
  tone = 'info',
  title,
  icon = ICONS[tone],
  action,
  children,
}: Props): ReactElement {
  const { wash, solid, text } = tones[tone];
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : null);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.box, { backgroundColor: wash }]}
    >
      <View style={[styles.bar, { backgroundColor: solid }]} />
      <FirstLineIcon textVariant="label" name={icon} color={text} />
      <View style={[layout.fill, styles.words]}>
        {!!title && (
          <Text variant="label" color={text} style={styles.title}>
            {title}
          </Text>
        )}
        <Text variant="label" color={text} style={styles.message}>
          {message}
        </Text>
        {children}
        {action && <Button {...action} variant="link" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: space.sm,
    padding: space.md,
    paddingLeft: 14,
    borderRadius: corners.inset,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
  words: { gap: 2 },
  title: { fontFamily: faces.bold },
  message: { fontFamily: faces.medium },
  action: {
    alignSelf: 'flex-start',
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
