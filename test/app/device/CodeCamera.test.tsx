import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CodeCamera } from '@components/device/CodeCamera';
import { setAppState } from '../support/appState';
import { phoneCamera, VisionCamera } from '../support/fakeCamera';

const owner = {
  onCode: jest.fn(),
  onState: jest.fn(),
  onTorchAvailable: jest.fn(),
};
const states = () => owner.onState.mock.calls.flat();
const camera = () => screen.getByTestId('phone-camera');

async function show() {
  render(<CodeCamera active torch {...owner} />);
  await act(async () => undefined);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('asks for permission, starts, and reads codes only while active', async () => {
  phoneCamera.permission = 'not-determined';
  await show();
  fireEvent(camera(), 'started');
  phoneCamera.see(undefined);
  phoneCamera.see('SN-001');
  screen.rerender(<CodeCamera active={false} torch {...owner} />);
  phoneCamera.see('SN-002');

  expect(states()).toEqual(['starting', 'ready']);
  expect(owner.onCode.mock.calls).toEqual([['SN-001']]);
  expect(phoneCamera.scanner.barcodeFormats).toEqual([
    'qr-code',
    'data-matrix',
    'code-128',
    'code-39',
  ]);
});

// After a first refusal, Android still says "not-determined".
test.each(['denied', 'not-determined'])(
  'asks once when the answer is "%s", and notices a grant in Settings',
  async answer => {
    phoneCamera.permission = 'not-determined';
    phoneCamera.permissionAfterAsking = answer;
    await show();
    expect(states()).toEqual(['starting', 'denied']);

    phoneCamera.permission = 'authorized';
    await setAppState('active');
    fireEvent(camera(), 'started');
    expect(owner.onState).toHaveBeenLastCalledWith('ready');
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
  },
);

test('with no back camera it is unavailable, and asks for nothing', async () => {
  phoneCamera.device = undefined;
  phoneCamera.permission = 'not-determined';
  await show();
  expect(states()).toEqual(['starting', 'unavailable']);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('an error makes it unavailable only until it has started', async () => {
  await show();
  fireEvent(camera(), 'error', new Error('In use by another app'));
  fireEvent(camera(), 'started');
  fireEvent(camera(), 'error', new Error('The torch is too hot'));
  expect(states()).toEqual(['starting', 'unavailable', 'ready']);
});

test.each([
  [true, 'on'],
  [false, undefined],
])(
  'with hasTorch %s, sets the torch to %s once running',
  async (hasTorch, mode) => {
    phoneCamera.device = { hasTorch };
    await show();
    expect(camera().props.torchMode).toBeUndefined();
    fireEvent(camera(), 'started');
    expect(camera().props.torchMode).toBe(mode);
    expect(owner.onTorchAvailable).toHaveBeenLastCalledWith(hasTorch);
  },
);

test('releases the camera in the background', async () => {
  await show();
  await setAppState('background');
  expect(camera()).toHaveProp('isActive', false);
  await setAppState('active');
  expect(camera()).toHaveProp('isActive', true);
});
