import type { ReactElement } from 'react';
import type { ResumableVideoProps } from './MediaProps';

const FILL = { flex: 1, minHeight: 0, width: '100%' };

export function ResumableVideo(props: ResumableVideoProps): ReactElement {
  return (
    <video
      controls
      autoPlay
      playsInline
      src={`${props.uri}#t=${props.startPosition}`}
      aria-label={props.label}
      style={FILL}
      onTimeUpdate={({ currentTarget }) =>
        props.onPosition(Math.floor(currentTarget.currentTime))
      }
      onEnded={props.onEnded}
      onError={props.onError}
    />
  );
}
