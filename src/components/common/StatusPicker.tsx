import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  corners,
  glyphs,
  Icon,
  type IconName,
  layout,
  Pill,
  sizes,
  space,
  Text,
  type Tone,
  tones,
  Touchable,
} from '@ui';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
  testID: string;
  busy?: boolean;
  /** Without it the status is only shown. */
  onPress?: () => void;
}

export default function StatusPicker({
  label,
  icon,
  tone,
  testID,
  busy,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('thread');
  const { text, wash, solid } = tones[tone];
  if (!onPress) {
    return (
      <View testID={testID} style={layout.shrink}>
        <Pill icon={icon} tone={tone} variant="solid" label={label} />
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      aria-label={t('status.button', { status: label })}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: wash, borderColor: solid }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="label" color={text} style={layout.shrink}>
        {label}
      </Text>
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon name={glyphs.expand} color={text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: corners.control,
    borderWidth: 1.5,
  },
});
