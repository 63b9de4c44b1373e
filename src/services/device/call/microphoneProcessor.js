/* global AudioWorkletProcessor, registerProcessor */

/** 13 render quanta of 128 samples, or about a tenth of a second. */
const BLOCK_LENGTH = 13 * 128;

/** Runs on the browser's audio thread, and posts its input to microphoneTap.web.ts. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  samples = [];

  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= BLOCK_LENGTH) {
      this.port.postMessage(Float32Array.from(this.samples));
      this.samples = [];
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
