import { toByteArray } from 'base64-js';
import type { MediaStream } from 'react-native-webrtc';
import NativeMicrophoneTap from './NativeMicrophoneTap';
import type { TapMicrophone } from './types';

/** Android may give a second recorder only silence, so this reads the samples that WebRTC itself records. */
export const tapMicrophone: TapMicrophone<MediaStream> = (_, { onSamples }) => {
  const subscription = NativeMicrophoneTap.onSamples(base64 => {
    const pcm = new Int16Array(toByteArray(base64).buffer);
    onSamples(Float32Array.from(pcm, sample => sample / 0x8000));
  });
  NativeMicrophoneTap.setEnabled(true);
  return () => {
    subscription.remove();
    NativeMicrophoneTap.setEnabled(false);
  };
};
