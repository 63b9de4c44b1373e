import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import type { Choice } from '../primitives/Choice';
import { Icon } from '../primitives/Icon';
import { IconWell } from '../primitives/IconWell';
import { Text } from '../primitives/Text';
import { TickBox } from '../primitives/TickBox';
import { Touchable } from '../primitives/Touchable';
import {
  corners,
  faces,
  glyphs,
  palette,
  sizes,
  space,
  tones,
  type Tone,
} from '../tokens';

interface Props extends Omit<Choice, 'value' | 'count'> {
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** Colours a selected radio row. */
  selectedTone?: Tone;
  onPress: () => void;
}

const CHECK_SIZE = 22;

export function ChoiceRow({
  label,
  detail,
  icon,
  tone,
  disabled,
  role = 'button',
  selected = false,
  selectedTone = 'success',
  onPress,
}: Props): ReactElement {
  const ticked = selected && role === 'radio';
  const shades = tones[selectedTone];
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        layout.row,
        styles.row,
        ticked && { borderColor: shades.border, backgroundColor: shades.wash },
      ]}
    >
      {role === 'checkbox' && <TickBox checked={selected} />}
      {icon && <IconWell icon={icon} tone={tone} size={34} />}
      <View style={layout.fill}>
        <Text color={palette.ink} style={styles.label}>
          {label}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
      {role === 'radio' && (
        <View style={styles.checkSlot}>
          {ticked && (
            <Icon name={glyphs.check} size={CHECK_SIZE} color={shades.text} />
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.border,
  },
  // Reserved while unselected too, so that selecting does not rewrap the label.
  checkSlot: { width: CHECK_SIZE },
  label: { fontFamily: faces.semiBold },
});
