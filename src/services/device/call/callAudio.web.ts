import type { CallAudio } from './types';

const RING_TONE = { frequency: 425, gain: 0.2, seconds: 1, periodMs: 3000 };

export const callAudio: CallAudio<MediaStream> = {
  // Browsers keep it silent until the user has interacted with the page.
  startRingtone() {
    const context = new AudioContext();
    const volume = new GainNode(context, { gain: RING_TONE.gain });
    volume.connect(context.destination);
    function playTone(): void {
      const tone = new OscillatorNode(context, {
        frequency: RING_TONE.frequency,
      });
      tone.connect(volume);
      tone.start();
      tone.stop(context.currentTime + RING_TONE.seconds);
    }
    playTone();
    // A suspended context would play all of its queued tones at once.
    const timer = setInterval(
      () => context.state === 'running' && playTone(),
      RING_TONE.periodMs,
    );
    return () => {
      clearInterval(timer);
      void context.close();
    };
  },

  startCallMode() {
    // A browser may refuse the lock, for example in a hidden tab.
    const wakeLock = navigator.wakeLock?.request('screen').catch(() => null);
    return () => {
      void wakeLock?.then(lock => lock?.release());
    };
  },

  playStream(audio) {
    const element = new Audio();
    element.autoplay = true;
    element.srcObject = audio;
    return () => {
      element.srcObject = null;
    };
  },
};
