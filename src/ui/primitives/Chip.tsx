import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { corners, palette, sizes, space, type IconName } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number | string | null;
  disabled?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  count = null,
  role = 'button',
  ...rest
}: Props): ReactElement {
  const color = selected ? palette.white : palette.body;
  return (
    <Touchable
      {...rest}
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={
        role === 'radio' || role === 'checkbox' ? selected : undefined
      }
      onPress={onPress}
      style={[layout.row, styles.chip, selected && styles.selected]}
    >
      {icon && (
        <Icon name={icon} size={16} color={selected ? color : palette.action} />
      )}
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
      {count !== null && (
        <View style={[styles.count, selected && styles.selectedCount]}>
          <Text centered variant="meta" color={color}>
            {count}
          </Text>
        </View>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.header,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.action },
  count: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: corners.round,
    backgroundColor: palette.fill,
  },
  selectedCount: { backgroundColor: palette.darkGlass },
});
