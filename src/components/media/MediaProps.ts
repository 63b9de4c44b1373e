/** A photo or video that fills the free space. */
export interface MediaProps {
  uri: string;
  /** Names it for screen readers. */
  label: string;
}

export interface VideoProps extends MediaProps {
  onError(): void;
}

/** A streamed video that reports its playback. Positions are whole seconds. */
export interface ResumableVideoProps extends VideoProps {
  startPosition: number;
  onPosition(position: number): void;
  onEnded(): void;
}
