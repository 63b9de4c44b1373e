import { setUpTests } from 'react-native-reanimated';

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
jest.mock('react-native-webview', () => jest.requireActual('./fakeWebView'));
jest.mock('react-native-keychain', () => jest.requireActual('./fakeKeychain'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true, message: '' })),
}));

beforeEach(() => {
  jest.requireActual('./fakeFileSystem').eraseDisk();
  jest.requireActual('./fakeCamera').phoneCamera.reset();
});
