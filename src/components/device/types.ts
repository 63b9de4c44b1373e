import type { Ref } from 'react';

// Each phone component and its .web twin take the same props from here.

export type CameraState = 'starting' | 'ready' | 'denied' | 'unavailable';

/** Fills its parent, and reads QR, Data Matrix, Code 128 and Code 39. */
export interface CodeCameraProps {
  active: boolean;
  torch: boolean;
  /** Called again and again while the camera is active and a code is in view. */
  onCode(text: string): void;
  onState(state: CameraState): void;
  onTorchAvailable?(available: boolean): void;
}

export interface EmbeddedPageHandle {
  /** Lost unless the page is listening, so wait for its first message. */
  post(text: string): void;
}

/** Fills the free space with one self-contained page of the app's own. */
export interface EmbeddedPageProps {
  html: string;
  /** Names the page for screen readers. */
  title: string;
  onMessage(text: string): void;
  /** The page is gone, most often for lack of memory. Mount it anew to retry. */
  onLost?(): void;
  ref?: Ref<EmbeddedPageHandle>;
}

/** Fills its parent with the whole picture. `Stream` is the platform's MediaStream. */
export interface CallVideoProps<Stream> {
  stream: Stream;
  /** Reports the upright picture's width over its height. Reliable only for this device's camera. */
  onAspectRatio?(aspectRatio: number): void;
}
