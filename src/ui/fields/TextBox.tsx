import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { Icon } from '../primitives/Icon';
import { inputType, palette, space, type IconName } from '../tokens';
import { inputBox } from './inputBox';

export interface TextBoxProps extends TextInputProps {
  icon?: IconName;
  /** A unit or a button after the text. */
  trailing?: ReactNode;
  /** The lines that a multi-line box shows before it grows. */
  minLines?: number;
  maxLines?: number;
  invalid?: boolean;
  disabled?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const heightOf = (lines: number): number => lines * 22 + 2 * space.md;

/** An input without a visible label, so give it an `aria-label`. */
export function TextBox({
  icon,
  trailing,
  minLines = 4,
  maxLines = 12,
  invalid,
  disabled,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const height = input.multiline
    ? [
        styles.multiline,
        { minHeight: heightOf(minLines), maxHeight: heightOf(maxLines) },
      ]
    : { minHeight: heightOf(1) };
  return (
    <View style={[inputBox({ focused, invalid, disabled }), boxStyle]}>
      {icon && (
        <Icon name={icon} color={focused ? palette.action : palette.muted} />
      )}
      <TextInput
        aria-invalid={invalid}
        readOnly={disabled}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={2}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, height, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputType,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.xs,
  },
  multiline: {
    paddingTop: space.md,
    paddingBottom: space.md,
    verticalAlign: 'top',
  },
});
