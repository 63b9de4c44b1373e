import { Refusal } from '@models/common/Refusal';
import {
  buildWavHeader,
  BYTES_PER_SAMPLE,
  MAX_AUDIO_SECONDS,
  SPEECH_SAMPLE_RATE,
  WAV_HEADER_BYTES,
} from '@models/remote/SpeechAudio';

/**
 * Refuses anything but the exact format that the app writes. The header is compared and not parsed,
 * so no parser, here or on the speech server, meets chunks that a caller has chosen.
 */
export function decodeSpeechAudio(base64: string): Buffer {
  const wav = Buffer.from(base64, 'base64');
  const sampleCount = Math.floor(
    (wav.length - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE,
  );
  if (sampleCount > MAX_AUDIO_SECONDS * SPEECH_SAMPLE_RATE) {
    throw new Refusal('audioTooLong', { seconds: MAX_AUDIO_SECONDS });
  }
  const header = wav.subarray(0, WAV_HEADER_BYTES);
  if (sampleCount <= 0 || !header.equals(buildWavHeader(sampleCount))) {
    throw new Refusal('audioUnreadable');
  }
  return wav;
}
