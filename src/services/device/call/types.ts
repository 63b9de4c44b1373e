import type { LocalFile } from '@models/media/LocalFile';
import type { Size, Stroke } from '@models/remote/Annotation';

// `Stream` is react-native-webrtc's MediaStream on a phone, and the DOM's in a browser.
// `View` is likewise a native view or an element.

type Stop = () => void;

export interface MicrophoneListener {
  /** About a tenth of a second of mono samples from -1 to 1, at SPEECH_SAMPLE_RATE. */
  onSamples(samples: Float32Array): void;
  onError(): void;
}

/** Copies the audio of a call's open microphone. No samples are delivered after it is stopped. */
export type TapMicrophone<Stream> = (
  microphone: Stream,
  listener: MicrophoneListener,
) => Stop;

export interface CallAudio<Stream> {
  startRingtone(): Stop;
  /** Keeps the screen on and, on a phone, routes audio to the loudspeaker or a headset. */
  startCallMode(): Stop;
  playStream(audio: Stream): Stop;
}

/** In the user's language. */
export interface CallNotification {
  title: string;
  channelName: string;
}

export interface BackgroundCall {
  /** Keeps audio and timers running while another app is in front. Needs the microphone permission. */
  keepAlive(notification: CallNotification): Stop;
  /** Calls back when the system may have closed the camera, and it can be opened again. */
  onCameraLost(listener: () => void): Stop;
}

export interface FrameCapture<View> {
  /** The current picture of the video inside `view`, as a JPEG in Base64. */
  captureVideo(view: View, size: Size): Promise<string>;
  /** The frozen frame inside `view`, which shows it under `strokes`, as a JPEG file. */
  exportFrame(
    view: View,
    options: { name: string; size: Size; strokes: Stroke[] },
  ): Promise<LocalFile>;
}

export interface Recording {
  /** Resolves to null if nothing was recorded. `baseName` has no extension. */
  finish(baseName: string): Promise<LocalFile | null>;
}

/** Null where the platform cannot record a call. */
export type StartRecording<Stream> = ((streams: Stream[]) => Recording) | null;
