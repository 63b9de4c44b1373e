import type { ReactElement } from 'react';
import type { MediaProps } from './MediaProps';

const FILL = { flex: 1, minHeight: 0, width: '100%' };

export function VideoPlayer({ uri, label }: MediaProps): ReactElement {
  return (
    <video
      controls
      autoPlay
      playsInline
      src={uri}
      aria-label={label}
      style={FILL}
    />
  );
}
