import { fromByteArray } from 'base64-js';
import { delay } from 'es-toolkit';
import { reasonOf, type RefusalReason } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import { captionSpeech } from '@models/remote/RemoteOperations';
import { encodeWav } from '@models/remote/SpeechAudio';
import { tapMicrophone } from '@services/device/call/microphoneTap';
import type { MediaStream } from '@services/device/call/webrtc';
import { type Api, newId } from '@services/server/api';
import type { Stop } from '@services/server/backend';
import { SpeechSegmenter } from './speechSegmenter';

/** Further segments are dropped, so that a slow server builds up no backlog. */
const MAX_PENDING_REQUESTS = 3;
const DRAIN_TIMEOUT_MS = 3 * SECOND;

/** Sends this participant's speech to the caption Function, one utterance at a time. */
export class CaptionSender {
  private readonly pendingRequests = new Set<Promise<void>>();
  private readonly segmenter = new SpeechSegmenter(blocks =>
    this.sendSegment(blocks),
  );
  private stopTap: Stop | null = null;

  /** `onResult` gets null after each segment that succeeds. */
  constructor(
    private readonly api: Api,
    private readonly call: { sessionId: string; machineId: string },
    private readonly onResult: (failure: RefusalReason | null) => void,
  ) {}

  startCapture(microphone: MediaStream): void {
    this.stopTap = tapMicrophone(microphone, {
      onSamples: samples => this.segmenter.addSamples(samples),
      onError: () => this.onResult({ code: 'audioUnreadable', values: {} }),
    });
  }

  /** Sends what was said up to now, and nothing after it. */
  stopCapture(): void {
    this.stopTap?.();
    this.stopTap = null;
    this.segmenter.flushSegment();
  }

  /** Waits briefly, so that the last words reach the transcript. */
  async drainRequests(): Promise<void> {
    this.stopCapture();
    await Promise.race([
      Promise.all(this.pendingRequests),
      delay(DRAIN_TIMEOUT_MS),
    ]);
  }

  private sendSegment(blocks: Float32Array[]): void {
    if (this.pendingRequests.size >= MAX_PENDING_REQUESTS) {
      this.onResult({ code: 'speechUnavailable', values: {} });
      return;
    }
    const audio = fromByteArray(encodeWav(blocks));
    const request = this.api
      .call(captionSpeech, { ...this.call, segmentId: newId(), audio })
      .then(({ failure }) => failure && { code: failure, values: {} }, reasonOf)
      .then(failure => {
        this.pendingRequests.delete(request);
        this.onResult(failure);
      });
    this.pendingRequests.add(request);
  }
}
