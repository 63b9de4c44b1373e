import { Share } from 'react-native';
import type { TextSharing } from './types';

export const textSharing: TextSharing = {
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
