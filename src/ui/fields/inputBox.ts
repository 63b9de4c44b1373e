import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../layout';
import { corners, lifts, palette, sizes, space, tones } from '../tokens';

interface InputState {
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
}

/** The outline that every kind of input shares. */
export function inputBox({
  focused,
  invalid,
  disabled,
}: InputState): StyleProp<ViewStyle> {
  return [
    layout.row,
    styles.box,
    focused && styles.focused,
    invalid && styles.invalid,
    invalid && focused && styles.invalidFocused,
    disabled && styles.disabled,
  ];
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.action, boxShadow: lifts.focus },
  invalid: { borderColor: tones.danger.solid },
  invalidFocused: { boxShadow: lifts.invalidFocus },
  disabled: { borderColor: palette.border, backgroundColor: palette.page },
});
