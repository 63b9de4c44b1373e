import { useEffect, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { localNotifications } from '@services/device/localNotifications';
import { systemSettings } from '@services/device/systemSettings';

interface NotificationPermission {
  isGranted: boolean;
  /** Android reports no difference between "not asked yet" and "denied" until the app has asked. */
  wasRequested: boolean;
  requestPermission(): void;
  /** Null in a browser. */
  openSettings: (() => void) | null;
}

export function useNotificationPermission(): NotificationPermission {
  const { onForeground } = useServices();
  const [isGranted, setIsGranted] = useState(true);
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    function refreshPermission(): void {
      void localNotifications.hasPermission().then(setIsGranted);
    }
    refreshPermission();
    return onForeground(refreshPermission);
  }, [onForeground]);

  return {
    isGranted,
    wasRequested,
    async requestPermission() {
      setIsGranted(await localNotifications.requestPermission());
      setWasRequested(true);
    },
    openSettings: systemSettings.open,
  };
}
