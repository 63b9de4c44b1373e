import { useEffect, useState } from 'react';
import {
  type CameraDevice,
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import type { CameraState } from './types';

/** The back camera once it may be used, or else the reason why not. */
export function useBackCamera(): CameraDevice | Exclude<CameraState, 'ready'> {
  // The library reads the permission again whenever the app returns from Settings.
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const [asked, setAsked] = useState(false);
  const [device, setDevice] = useState<
    CameraDevice | 'starting' | 'unavailable'
  >('starting');

  // The library's own hook cannot tell "still looking" from "there is none".
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => setDevice(found ?? 'unavailable'),
      () => setDevice('unavailable'),
    );
  }, []);

  const exists = typeof device !== 'string';
  const shouldAsk = exists && canRequestPermission && !asked;
  useEffect(() => {
    if (shouldAsk) {
      const done = (): void => setAsked(true);
      requestPermission().then(done, done);
    }
  }, [shouldAsk, requestPermission]);

  if (!exists || hasPermission) {
    return device;
  }
  return shouldAsk ? 'starting' : 'denied';
}
