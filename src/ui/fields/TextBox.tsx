import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useState,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useFontScale, useScaledTextStyle } from '../fontScale';
import { MaxFontScaleContext } from '../FontScaling';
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

const LINE_HEIGHT = 22;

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
  const defaultMaxScale = useContext(MaxFontScaleContext);
  const maxFontSizeMultiplier = input.maxFontSizeMultiplier ?? defaultMaxScale;
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier);
  const getHeight = (lineCount: number): number =>
    lineCount * LINE_HEIGHT * fontScale + 2 * space.md;
  const height = input.multiline
    ? [
        styles.multiline,
        { minHeight: getHeight(minLines), maxHeight: getHeight(maxLines) },
      ]
    : { minHeight: getHeight(1) };
  const scaledStyle = useScaledTextStyle([styles.input, height, style], {
    maxFontSizeMultiplier,
  });
  return (
    <View style={[inputBox({ focused, invalid, disabled }), boxStyle]}>
      {icon && (
        <Icon name={icon} color={focused ? palette.action : palette.muted} />
      )}
      <TextInput
        aria-invalid={invalid}
        readOnly={disabled}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        {...input}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={scaledStyle}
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
