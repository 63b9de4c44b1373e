import type { FileSharing } from './types';

export const fileSharing: FileSharing = {
  async shareFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
};
