import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { CameraState, CodeCameraProps } from './types';
import { useBackCamera } from './useBackCamera';
import { useCameraReports } from './useCameraReports';

const FORMATS: TargetBarcodeFormat[] = [
  'qr-code',
  'data-matrix',
  'code-128',
  'code-39',
];

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = (): boolean => AppState.currentState !== 'background';

export function CodeCamera(props: CodeCameraProps): ReactElement | null {
  const { active, torch, onCode } = props;
  const camera = useBackCamera();
  const inForeground = useSyncExternalStore(watchAppState, isInForeground);
  const [session, setSession] = useState<CameraState>('starting');
  const [running, setRunning] = useState(false);

  // Once the camera has started, an error is about one frame or the torch.
  const noteError = (): void =>
    setSession(state => (state === 'ready' ? state : 'unavailable'));

  const scanner = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: codes => {
      const text = codes.find(code => code.rawValue)?.rawValue;
      if (active && text) {
        onCode(text);
      }
    },
    onError: noteError,
  });

  const blocked = typeof camera === 'string';
  const hasTorch = !blocked && camera.hasTorch;
  useCameraReports(props, blocked ? camera : session, hasTorch);
  if (blocked) {
    return null;
  }

  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      outputs={[scanner]}
      isActive={active && inForeground}
      // Android refuses even "off" from a stopped camera or one with no torch.
      torchMode={hasTorch && running ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setSession('ready');
        setRunning(true);
      }}
      onStopped={() => setRunning(false)}
      onError={noteError}
    />
  );
}
