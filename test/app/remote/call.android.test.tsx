import { screen } from '@testing-library/react-native';
import notifee from 'react-native-notify-kit';
import { backgroundCall } from '@services/device/call/backgroundCall';
import { setAppState } from '../support/appState';
import { pressBackButton } from '../support/backButton';
import { deniedKinds, openedStreams } from '../support/fakeWebRtc';
import {
  advanceTime,
  listOpenKinds,
  pressButton,
  renderCall,
} from './renderCall';

const [runServiceTask] = notifee.registerForegroundService.mock.lastCall;
const NOTIFICATION = { title: 'Call in progress', channelName: 'Video call' };

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime();
}

test('a call starts the foreground service', async () => {
  await renderCall();

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'Call in progress', android: { asForegroundService: true } }],
  ]);
});

test('hanging up stops the service', async () => {
  await renderCall();
  notifee.stopForegroundService.mockClear();

  await pressButton('End call');

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('the service does not start without the microphone permission', async () => {
  deniedKinds.add('audio');

  await renderCall();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the service does not start until the app is in the foreground', async () => {
  await setAppState('background');
  const stopService = backgroundCall.keepAlive(NOTIFICATION);
  await advanceTime();
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  await setAppState('active');
  await leaveAndReturn();
  stopService();

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('the service task is pending until the call ends', async () => {
  const onTaskEnded = jest.fn();
  const stopService = backgroundCall.keepAlive(NOTIFICATION);
  runServiceTask().then(onTaskEnded);
  await advanceTime();
  expect(onTaskEnded).not.toHaveBeenCalled();

  stopService();
  await advanceTime();

  expect(onTaskEnded).toHaveBeenCalled();
});

test('a shared camera is reopened on return from the background', async () => {
  await renderCall();
  await pressButton('Share camera');

  await leaveAndReturn();

  expect(openedStreams).toHaveLength(3);
  expect(listOpenKinds()).toEqual(['audio', 'video']);
});

test('a camera that is not shared stays closed on return from the background', async () => {
  await renderCall();

  await leaveAndReturn();

  expect(listOpenKinds()).toEqual(['audio']);
});

test('the back button asks before it ends a call', async () => {
  await renderCall();

  await pressBackButton();

  expect(screen.getByText('End the call?')).toBeOnTheScreen();
});

test('the back button closes the chat first', async () => {
  await renderCall();
  await pressButton(/chat/i);

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Mute' })).toBeOnTheScreen();
  expect(screen.queryByText('End the call?')).toBeNull();
});
