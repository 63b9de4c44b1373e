import { toLocalFile } from '@services/device/fileInput.web';
import type { Recording, StartRecording } from './types';

/** About 8 MB a minute. */
const BIT_RATES = { videoBitsPerSecond: 1_000_000, audioBitsPerSecond: 64_000 };

/** MediaRecorder takes only one audio track. */
function mixAudio(
  context: AudioContext,
  streams: MediaStream[],
): MediaStreamTrack[] {
  const sources = streams.filter(stream => stream.getAudioTracks().length > 0);
  const mix = context.createMediaStreamDestination();
  sources.forEach(stream =>
    context.createMediaStreamSource(stream).connect(mix),
  );
  return sources.length > 0 ? mix.stream.getAudioTracks() : [];
}

function recordStreams(streams: MediaStream[]): Recording {
  const context = new AudioContext();
  const tracks = [
    ...streams.flatMap(stream => stream.getVideoTracks()),
    ...mixAudio(context, streams),
  ];
  const extension = MediaRecorder.isTypeSupported('video/webm')
    ? 'webm'
    : 'mp4';
  const type = `video/${extension}`;
  const recorder = new MediaRecorder(new MediaStream(tracks), {
    ...BIT_RATES,
    mimeType: type,
  });
  const recorded = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  return {
    async finish(baseName) {
      recorder.stop();
      const blob = await recorded;
      await context.close();
      const file = new File([blob], `${baseName}.${extension}`, { type });
      return file.size > 0 ? toLocalFile(file) : null;
    },
  };
}

export const startRecording: StartRecording<MediaStream> =
  'MediaRecorder' in window ? recordStreams : null;
