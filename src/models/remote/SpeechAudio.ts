/** Speech is sent as 16-bit mono PCM at this rate, after the canonical 44-byte WAV header. */
export const SPEECH_SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_BYTES = 44;
export const MAX_AUDIO_SECONDS = 10;

export function buildWavHeader(sampleCount: number): Uint8Array {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the fmt chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SPEECH_SAMPLE_RATE, true);
  view.setUint32(28, SPEECH_SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);
  return header;
}

/** `blocks` hold samples from -1 to 1 at SPEECH_SAMPLE_RATE. */
export function encodeWav(blocks: Float32Array[]): Uint8Array {
  const sampleCount = blocks.reduce((sum, { length }) => sum + length, 0);
  const wav = new Uint8Array(WAV_HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE);
  wav.set(buildWavHeader(sampleCount));
  const pcm = new Int16Array(wav.buffer, WAV_HEADER_BYTES);
  let index = 0;
  for (const block of blocks) {
    for (const sample of block) {
      pcm[index++] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
    }
  }
  return wav;
}
