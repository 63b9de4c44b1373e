import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Sends Android's event through the real BackHandler, so navigation's own listener takes part. */
export const pressBackButton = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
