import { useLocalNotifications } from '@viewmodels/notifications/LocalNotificationsViewModel';

/** Mount it after the navigator, so that a buffered press can navigate. */
export default function LocalNotifier(): null {
  useLocalNotifications();
  return null;
}
