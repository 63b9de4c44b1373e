import { SPEECH_SAMPLE_RATE } from '@models/remote/SpeechAudio';
import processorUrl from './microphoneProcessor.js?url&no-inline';
import type { TapMicrophone } from './types';

export const tapMicrophone: TapMicrophone<MediaStream> = (
  microphone,
  { onSamples, onError },
) => {
  const context = new AudioContext({ sampleRate: SPEECH_SAMPLE_RATE });
  let isStopped = false;

  async function connectProcessor(): Promise<void> {
    await context.audioWorklet.addModule(processorUrl);
    const processor = new AudioWorkletNode(context, 'microphone', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    processor.port.onmessage = ({ data }) => isStopped || onSamples(data);
    context.createMediaStreamSource(microphone).connect(processor);
  }

  connectProcessor().catch(() => isStopped || onError());
  return () => {
    isStopped = true;
    void context.close();
  };
};
