import { Linking } from 'react-native';

/** Opens the system dialer with an E.164 number. Rejects on a device that has none. */
export const openDialer = (phone: string): Promise<void> =>
  Linking.openURL(`tel:${phone}`);
