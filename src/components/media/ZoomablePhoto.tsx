import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { layout } from '@ui';
import type { MediaProps } from './MediaProps';

export default function ZoomablePhoto({
  uri,
  label,
}: MediaProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      aria-label={label}
      resizeMode="contain"
      style={layout.fill}
    />
  );
}
