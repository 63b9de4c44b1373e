import type { ReactElement } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { palette, type IconName } from '../tokens';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the text or control beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = palette.muted,
}: Props): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
