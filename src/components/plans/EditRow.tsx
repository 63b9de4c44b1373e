import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  corners,
  glyphs,
  Icon,
  layout,
  palette,
  sizes,
  space,
  Touchable,
} from '@ui';

interface Props {
  label: string;
  onPress(): void;
  children: ReactNode;
}

/** Shows a part of a form that is edited in a dialog. */
export default function EditRow({
  label,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-haspopup="dialog"
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>{children}</View>
      <Icon name={glyphs.edit} size={18} color={palette.action} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: corners.well,
    backgroundColor: palette.page,
    borderColor: palette.border,
    borderWidth: 1,
  },
});
