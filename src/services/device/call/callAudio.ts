import InCallManager from 'react-native-incall-manager';
import type { MediaStream } from 'react-native-webrtc';
import type { CallAudio } from './types';

const VIBRATION_PATTERN_MS = [0, 600, 400, 600];
const UNTIL_STOPPED = -1;

export const callAudio: CallAudio<MediaStream> = {
  startRingtone() {
    InCallManager.startRingtone(
      '_DEFAULT_',
      VIBRATION_PATTERN_MS,
      'default',
      UNTIL_STOPPED,
    );
    return () => InCallManager.stopRingtone();
  },

  startCallMode() {
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },

  // react-native-webrtc plays every remote audio track by itself.
  playStream: () => () => undefined,
};
