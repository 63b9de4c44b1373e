import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from '../layout';
import {
  corners,
  lifts,
  palette,
  sizes,
  space,
  type Blend,
  type IconName,
} from '../tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled command that a component shows as a button of its own choosing. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

type Variant = 'primary' | 'quiet' | 'outline' | 'danger' | 'link';

interface Props extends Action {
  variant?: Variant;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LOOKS: Record<Variant, { color: string; blend?: Blend }> = {
  primary: { color: palette.white, blend: 'action' },
  danger: { color: palette.white, blend: 'danger' },
  quiet: { color: palette.mutedOnFill },
  outline: { color: palette.actionDark },
  link: { color: palette.actionDark },
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact,
  busy = false,
  disabled,
  style,
  'aria-label': spokenLabel,
}: Props): ReactElement {
  const { color, blend } = LOOKS[variant];
  const small = compact || variant === 'link';
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        layout.row,
        styles.button,
        small && styles.small,
        styles[variant],
        style,
      ]}
    >
      {blend && (
        <Gradient
          blend={blend}
          style={[StyleSheet.absoluteFill, styles.ground]}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && (
        <Icon name={icon} size={small ? 18 : 20} color={color} />
      )}
      <Text
        centered
        variant={small ? 'label' : 'cardTitle'}
        color={color}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.button,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  small: { minHeight: sizes.target, paddingHorizontal: 14, gap: space.xs },
  ground: { borderRadius: corners.control },
  primary: { backgroundColor: palette.action, boxShadow: lifts.button },
  danger: { backgroundColor: palette.danger },
  quiet: { backgroundColor: palette.fill },
  outline: {
    backgroundColor: palette.card,
    borderWidth: 1.5,
    borderColor: palette.action,
  },
  link: { paddingHorizontal: 0 },
});
