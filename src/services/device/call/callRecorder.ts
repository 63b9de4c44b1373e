import type { MediaStream } from 'react-native-webrtc';
import type { StartRecording } from './types';

/** react-native-webrtc has no MediaRecorder. A phone can still allow the other side to record. */
export const startRecording: StartRecording<MediaStream> = null;
