import type { ReactElement } from 'react';
import { palette } from '../tokens';
import { Icon } from './Icon';

export function TickBox({ checked }: { checked: boolean }): ReactElement {
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={checked ? palette.action : palette.muted}
    />
  );
}
