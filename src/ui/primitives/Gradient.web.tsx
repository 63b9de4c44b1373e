import type { ReactElement } from 'react';
import { View } from 'react-native';
import { blends } from '../tokens';
import type { GradientProps } from './GradientProps';

export function Gradient({
  blend,
  towards = 'bottom right',
  style,
  ...rest
}: GradientProps): ReactElement {
  const paint = {
    overflow: 'hidden',
    backgroundImage: `linear-gradient(to ${towards}, ${blends[blend].join()})`,
  } as const;
  return <View {...rest} style={[paint, style]} />;
}
