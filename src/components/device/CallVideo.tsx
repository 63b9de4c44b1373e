import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import {
  Dimensions,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { type MediaStream, RTCView } from 'react-native-webrtc';
import type { Size } from '@models/remote/Annotation';
import type { CallVideoProps } from './types';

/** Android reports a frame's size before rotation. Its cameras have their long edge along the screen's. */
function getUprightAspectRatio({ width, height }: Size): number {
  const screen = Dimensions.get('screen');
  const isRotated =
    Platform.OS === 'android' &&
    width > height !== screen.width > screen.height;
  return isRotated ? height / width : width / height;
}

export function CallVideo({
  stream,
  onAspectRatio,
}: CallVideoProps<MediaStream>): ReactElement {
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  // Renders again when the device rotates.
  useWindowDimensions();
  const aspectRatio = frameSize && getUprightAspectRatio(frameSize);
  const reportAspectRatio = useEffectEvent((ratio: number) =>
    onAspectRatio?.(ratio),
  );
  useEffect(() => {
    if (aspectRatio) {
      reportAspectRatio(aspectRatio);
    }
  }, [aspectRatio]);

  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="contain"
      onDimensionsChange={({ nativeEvent }) => setFrameSize(nativeEvent)}
      style={StyleSheet.absoluteFill}
    />
  );
}
