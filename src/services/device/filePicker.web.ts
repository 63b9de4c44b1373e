import { chooseFiles, toLocalFile } from './fileInput.web';
import type { FilePicker } from './types';

export const filePicker: FilePicker = {
  async pickFiles({ pdfOnly, multiple }) {
    const accept = pdfOnly ? 'application/pdf,.pdf' : '';
    return (await chooseFiles({ accept, multiple })).map(toLocalFile);
  },
};
