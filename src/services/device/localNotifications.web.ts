import type { LocalNotifications } from './types';

// Safari on iOS has no Notification API in a browser tab.
const isSupported = 'Notification' in window;

const displayed = new Map<string, Notification>();
let pressListener: ((path: string) => void) | null = null;

export const localNotifications: LocalNotifications = {
  hasPermission: async () =>
    isSupported && Notification.permission === 'granted',
  requestPermission: async () =>
    isSupported && (await Notification.requestPermission()) === 'granted',

  async show({ id, title, body, path, urgent }) {
    // The tag makes several open tabs show one notification.
    const notification = new Notification(title, {
      body,
      tag: id,
      requireInteraction: urgent,
    });
    displayed.set(id, notification);
    notification.onclose = () => displayed.delete(id);
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressListener?.(path);
    };
  },

  async dismissAll() {
    displayed.forEach(notification => notification.close());
  },

  onPress(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
