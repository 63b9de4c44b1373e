import { type ReactElement, useEffect, useRef } from 'react';
import type { CallVideoProps } from './types';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function CallVideo({
  stream,
  onAspectRatio,
}: CallVideoProps<MediaStream>): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) {
      video.current.srcObject = stream;
    }
  }, [stream]);
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onResize={({ currentTarget: { videoWidth, videoHeight } }) =>
        videoHeight > 0 && onAspectRatio?.(videoWidth / videoHeight)
      }
      style={FILL}
    />
  );
}
