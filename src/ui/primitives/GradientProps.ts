import type { ViewProps } from 'react-native';
import type { Blend } from '../tokens';

export interface GradientProps extends ViewProps {
  blend: Blend;
  towards?: 'right' | 'bottom' | 'bottom right';
}
