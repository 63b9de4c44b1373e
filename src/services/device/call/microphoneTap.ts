import { Mutex } from 'async-mutex';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import type { MediaStream } from 'react-native-webrtc';
import { SPEECH_SAMPLE_RATE } from '@models/remote/SpeechAudio';
import type { TapMicrophone } from './types';

const FORMAT = {
  sampleRate: SPEECH_SAMPLE_RATE,
  bufferLength: SPEECH_SAMPLE_RATE / 10,
  channelCount: 1,
};

/** Recorders share one audio engine, so one must have stopped before the next starts. */
const recorderMutex = new Mutex();

/** For iOS, where WebRTC exposes no samples. A second recorder joins the call's audio session. */
export const tapMicrophone: TapMicrophone<MediaStream> = (
  _,
  { onSamples, onError },
) => {
  // Otherwise the library would reconfigure and deactivate the session that WebRTC uses.
  AudioManager.disableSessionManagement();
  const recorder = new AudioRecorder();
  recorder.onAudioReady(FORMAT, ({ buffer, numFrames }) =>
    onSamples(buffer.getChannelData(0).slice(0, numFrames)),
  );
  recorderMutex
    .runExclusive(() => recorder.start())
    .then(({ status }) => status === 'error' && onError(), onError);
  return () => {
    recorder.clearOnAudioReady();
    void recorderMutex.runExclusive(() => recorder.stop());
  };
};
