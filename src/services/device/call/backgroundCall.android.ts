import { AppState } from 'react-native';
import { Mutex } from 'async-mutex';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import { onForeground } from '@services/device/foreground';
import type { BackgroundCall, CallNotification } from './types';

/** Orders starts and stops, so that a service which is still starting cannot outlast its call. */
const serviceMutex = new Mutex();
let callEnded = Promise.resolve();

// React Native runs timers in the background only while a task like this one is pending.
notifee.registerForegroundService(() => callEnded);

async function showNotification({
  title,
  channelName,
}: CallNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'call',
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'call',
    title,
    android: {
      channelId,
      asForegroundService: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

/** Returns a function that stops it. */
function startService(notification: CallNotification): () => void {
  let endTask: () => void;
  callEnded = new Promise(resolve => {
    endTask = resolve;
  });
  void serviceMutex.runExclusive(() => showNotification(notification));
  return () => {
    endTask();
    void serviceMutex.runExclusive(() => notifee.stopForegroundService());
  };
}

export const backgroundCall: BackgroundCall = {
  keepAlive(notification) {
    // Android kills an app that starts a microphone service from the background.
    let stopService =
      AppState.currentState === 'active' ? startService(notification) : null;
    const unsubscribe = onForeground(() => {
      stopService ??= startService(notification);
    });
    return () => {
      unsubscribe();
      stopService?.();
    };
  },

  // Android disconnects a background app's camera. react-native-webrtc neither reports that nor reconnects.
  onCameraLost: onForeground,
};
