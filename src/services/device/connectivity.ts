import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './foreground';
import type { Connectivity } from './types';

// Left on, the library's reachability probe would call a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS reports no change that happens while the app is in the background.
onForeground(() => NetInfo.refresh());

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reported: boolean | null = null;
    return NetInfo.addEventListener(({ isConnected }) => {
      // Unknown counts as online, so that sending is at least tried.
      const online = isConnected !== false;
      if (online !== reported) {
        reported = online;
        listener(online);
      }
    });
  },
};
