import type { BackgroundCall } from './types';

/** Browsers need neither. On iOS, the `audio` background mode keeps the call, and the camera resumes by itself. */
export const backgroundCall: BackgroundCall = {
  keepAlive: () => () => undefined,
  onCameraLost: () => () => undefined,
};
