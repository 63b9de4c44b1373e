import type { ViewProps } from 'react-native';
import type { Blend } from '../tokens';

export interface GradientProps extends ViewProps {
  blend: Blend;
  /** Runs top to bottom instead of corner to corner. */
  vertical?: boolean;
}
