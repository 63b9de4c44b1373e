import type { ReactElement } from 'react';
import { View } from 'react-native';
import { blends } from '../tokens';
import type { GradientProps } from './GradientProps';

export function Gradient({
  blend,
  vertical,
  style,
  ...rest
}: GradientProps): ReactElement {
  const direction = vertical ? 'to bottom' : 'to bottom right';
  const paint = {
    overflow: 'hidden',
    backgroundImage: `linear-gradient(${direction}, ${blends[blend].join()})`,
  } as const;
  return <View {...rest} style={[paint, style]} />;
}
