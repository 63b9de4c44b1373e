import { SPEECH_SAMPLE_RATE } from '@models/remote/SpeechAudio';

// Durations are in seconds.
const PRE_ROLL = 0.3;
const MIN_SPEECH = 0.2;
const CLOSING_PAUSE = 0.6;
/** Past this length, a segment ends at the next gap between words. */
const LONG_SEGMENT = 5;
const MAX_SEGMENT = 8;
const NOISE_WINDOW = 3;

/** The RMS level of speech is above both this and a multiple of the recent minimum. */
const MIN_SPEECH_LEVEL = 0.008;
const NOISE_FACTOR = 2;

interface Block {
  samples: Float32Array;
  level: number;
}

const getDuration = (blocks: Block[]): number =>
  blocks.reduce((sum, { samples }) => sum + samples.length, 0) /
  SPEECH_SAMPLE_RATE;

const getRmsLevel = (samples: Float32Array): number =>
  Math.sqrt(
    samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length,
  );

function trimToLatest(blocks: Block[], seconds: number): void {
  while (getDuration(blocks.slice(1)) >= seconds) {
    blocks.shift();
  }
}

/** Cuts microphone audio into utterances, and drops silence and steady machine noise. */
export class SpeechSegmenter {
  private readonly recentBlocks: Block[] = [];
  private segment: Block[] = [];
  private speechSeconds = 0;
  private pauseSeconds = 0;

  constructor(private readonly onSegment: (blocks: Float32Array[]) => void) {}

  /** `samples` is about a tenth of a second at SPEECH_SAMPLE_RATE. */
  addSamples(samples: Float32Array): void {
    const block = { samples, level: getRmsLevel(samples) };
    const seconds = getDuration([block]);
    this.segment.push(block);
    if (this.detectSpeech(block)) {
      this.speechSeconds += seconds;
      this.pauseSeconds = 0;
    } else if (this.speechSeconds > 0) {
      this.pauseSeconds += seconds;
    } else {
      trimToLatest(this.segment, PRE_ROLL);
    }
    if (this.isSegmentComplete()) {
      this.flushSegment();
    }
  }

  flushSegment(): void {
    if (this.speechSeconds >= MIN_SPEECH) {
      this.onSegment(this.segment.map(({ samples }) => samples));
    }
    this.segment = [];
    this.speechSeconds = 0;
    this.pauseSeconds = 0;
  }

  private detectSpeech(block: Block): boolean {
    this.recentBlocks.push(block);
    trimToLatest(this.recentBlocks, NOISE_WINDOW);
    const noiseLevel = Math.min(...this.recentBlocks.map(({ level }) => level));
    return block.level > Math.max(MIN_SPEECH_LEVEL, NOISE_FACTOR * noiseLevel);
  }

  private isSegmentComplete(): boolean {
    const seconds = getDuration(this.segment);
    return (
      this.pauseSeconds >= CLOSING_PAUSE ||
      (seconds >= LONG_SEGMENT && this.pauseSeconds > 0) ||
      seconds >= MAX_SEGMENT
    );
  }
}
