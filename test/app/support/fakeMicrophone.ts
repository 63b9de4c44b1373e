const listeners = new Set<(samples: Float32Array) => void>();

/** Delivers a block to whatever is capturing, through the interface of either platform. */
export const emitSamples = (samples: Float32Array) =>
  listeners.forEach(listener => listener(samples));

/** Android's MicrophoneTapModule. */
export const nativeMicrophoneTap = {
  setEnabled: jest.fn(),
  onSamples(onBase64: (base64: string) => void) {
    const listener = (samples: Float32Array) => {
      const pcm = Int16Array.from(samples, sample => sample * 0x8000);
      onBase64(Buffer.from(pcm.buffer).toString('base64'));
    };
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

// The parts of react-native-audio-api that iOS uses.

export const AudioManager = { disableSessionManagement: jest.fn() };

export class AudioRecorder {
  private listener = (_: Float32Array) => {};
  start = async () => ({ status: 'success' });
  stop = async () => ({ status: 'success' });

  onAudioReady(_format: object, callback: (event: object) => void) {
    this.listener = samples =>
      callback({
        buffer: { getChannelData: () => samples },
        numFrames: samples.length,
      });
    listeners.add(this.listener);
  }

  clearOnAudioReady() {
    listeners.delete(this.listener);
  }
}
