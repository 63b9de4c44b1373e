import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { LocalNotifications } from './types';

let pressListener: ((path: string) => void) | null = null;
/** Buffers a press that starts the app until navigation has mounted. */
let pendingPath: string | null = null;

function flushPendingPress(): void {
  if (pressListener && pendingPath) {
    pressListener(pendingPath);
    pendingPath = null;
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  const path = detail.notification?.data?.path;
  if (type === EventType.PRESS && typeof path === 'string') {
    pendingPath = path;
    flushPendingPress();
  }
}

// At module scope, because a press can start the app before any component has mounted.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

const isAuthorized = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const localNotifications: LocalNotifications = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),

  async show({ id, title, body, path, urgent, channelName }) {
    const channelId = await notifee.createChannel({
      id: urgent ? 'urgent' : 'routine',
      name: channelName,
      importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { path },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  dismissAll: () => notifee.cancelDisplayedNotifications(),

  onPress(listener) {
    pressListener = listener;
    flushPendingPress();
    return () => {
      pressListener = null;
    };
  },
};
