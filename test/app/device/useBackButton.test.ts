import { BackHandler } from 'react-native';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { useBackButton } from '@components/device/useBackButton';

const removeListener = jest.fn();
const addListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => {
  jest.clearAllMocks();
  addListener.mockReturnValue({ remove: removeListener });
});

test('the back button calls onPress and does not exit the app', async () => {
  const onPress = jest.fn();
  await renderHook(() => useBackButton(onPress));
  const [, listener] = addListener.mock.calls[0];

  expect(listener()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the listener is removed on unmount', async () => {
  const { unmount } = await renderHook(() => useBackButton(jest.fn()));
  await unmount();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
