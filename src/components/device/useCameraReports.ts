import { useEffect, useEffectEvent } from 'react';
import type { CameraState, CodeCameraProps } from './types';

/** Tells the camera's owner of each change once, however often it renders. */
export function useCameraReports(
  { onState, onTorchAvailable }: CodeCameraProps,
  state: CameraState,
  hasTorch: boolean,
): void {
  const reportState = useEffectEvent(onState);
  const reportTorch = useEffectEvent((available: boolean) =>
    onTorchAvailable?.(available),
  );
  const torchAvailable = hasTorch && state === 'ready';

  useEffect(() => {
    reportState(state);
  }, [state]);
  useEffect(() => {
    reportTorch(torchAvailable);
  }, [torchAvailable]);
}
