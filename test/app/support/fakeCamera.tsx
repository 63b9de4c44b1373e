import { useCallback, useEffect, useState } from 'react';
import { AppState, View } from 'react-native';

const A_WORKING_CAMERA = {
  device: { id: 'back', hasTorch: true },
  permission: 'authorized',
  permissionAfterAsking: 'authorized',
};

/** The phone's camera, reset before each test. */
export const phoneCamera = {
  ...A_WORKING_CAMERA,
  scanner: null,
  /** Holds a code in front of the lens. Call it inside `act`. */
  see(rawValue) {
    this.scanner.onBarcodeScanned([{ rawValue }]);
  },
  reset() {
    Object.assign(this, A_WORKING_CAMERA);
    VisionCamera.requestCameraPermission.mockClear();
  },
};

export const VisionCamera = {
  get cameraPermissionStatus() {
    return phoneCamera.permission;
  },
  requestCameraPermission: jest.fn(async () => {
    if (phoneCamera.permission === 'not-determined') {
      phoneCamera.permission = phoneCamera.permissionAfterAsking;
    }
    return phoneCamera.permission === 'authorized';
  }),
};

export const getDefaultCameraDevice = async () => phoneCamera.device;

export function useCameraPermission() {
  const [status, setStatus] = useState(phoneCamera.permission);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setStatus(phoneCamera.permission),
    );
    return () => subscription.remove();
  }, []);
  const requestPermission = useCallback(async () => {
    const granted = await VisionCamera.requestCameraPermission();
    setStatus(phoneCamera.permission);
    return granted;
  }, []);
  return {
    requestPermission,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
  };
}

export function useBarcodeScannerOutput(options) {
  phoneCamera.scanner = options;
  return options;
}

export const Camera = props => <View testID="phone-camera" {...props} />;
