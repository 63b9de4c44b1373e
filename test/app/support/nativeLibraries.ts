import { setUpTests } from 'react-native-reanimated';
import './appState';

// The libraries' own mocks.
setUpTests();
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);
jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Stand-ins for the libraries that publish none.
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem'),
);
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('./fakeCamera'),
);
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  jest.requireActual('./fakeCamera'),
);
jest.mock('react-native-webrtc', () => jest.requireActual('./fakeWebRtc'));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-audio-api', () =>
  jest.requireActual('./fakeMicrophone'),
);
jest.mock(
  '@services/device/call/NativeMicrophoneTap',
  () => jest.requireActual('./fakeMicrophone').nativeMicrophoneTap,
);
jest.mock('react-native-webview', () => jest.requireActual('./fakeWebView'));
jest.mock('react-native-keychain', () => jest.requireActual('./fakeKeychain'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true, message: '' })),
}));

beforeEach(() => {
  jest.requireActual('./fakeFileSystem').eraseDisk();
  jest.requireActual('./fakeCamera').phoneCamera.reset();
});
