import type { TextSharing } from './types';

export const textSharing: TextSharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
