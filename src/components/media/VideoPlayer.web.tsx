import type { ReactElement } from 'react';
import type { VideoProps } from './MediaProps';

const FILL = { flex: 1, minHeight: 0, width: '100%' };

export function VideoPlayer({ uri, label, onError }: VideoProps): ReactElement {
  return (
    <video
      controls
      autoPlay
      playsInline
      src={uri}
      aria-label={label}
      style={FILL}
      onError={onError}
    />
  );
}
