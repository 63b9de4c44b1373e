import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a message as it appears on iOS, which has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
