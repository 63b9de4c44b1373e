import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { glyphs, inputType, palette, space, type IconName } from '../tokens';
import type { FieldProps } from './Field';
import { inputBox } from './inputBox';

export interface PickerProps extends FieldProps {
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props extends PickerProps {
  /** The chosen value in words. */
  text?: string | null;
  onPress: () => void;
}

/** Looks like an input and opens a picker. It goes inside a `Field`. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  error,
  disabled,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('ui');
  const shown = text || (placeholder ?? t('choose'));
  const open = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      aria-haspopup="dialog"
      disabled={disabled}
      onPress={open}
      style={inputBox({ invalid: !!error })}
    >
      {icon && <Icon name={icon} />}
      <Text
        numberOfLines={3}
        color={text ? palette.ink : palette.muted}
        style={styles.text}
      >
        {shown}
      </Text>
      <Icon name={glyphs.expand} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minWidth: 0,
    marginVertical: space.sm,
    fontSize: inputType.fontSize,
  },
});
