import type { MediaStream } from 'react-native-webrtc';

export {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
} from 'react-native-webrtc';

/** Turns the device off. In react-native-webrtc, `stop` alone leaves the native track allocated. */
export function releaseStream(stream: MediaStream | null): void {
  stream?.getTracks().forEach(track => track.stop());
  stream?.release();
}
