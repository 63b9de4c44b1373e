import type { LocalFile } from '@models/media/LocalFile';
import { createUri } from './objectUrls.web';
import { UNKNOWN_CONTENT_TYPE } from './pickedFiles';

interface FileChoice {
  accept: string;
  multiple?: boolean;
  fromCamera?: boolean;
}

/** Opens the browser's file dialog. Cancelling gives an empty list. */
export function chooseFiles(choice: FileChoice): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = choice.accept;
  input.multiple = choice.multiple ?? false;
  if (choice.fromCamera) {
    input.setAttribute('capture', 'environment');
  }
  // Safari sends no events to an input that is outside the document.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export function toLocalFile(file: File): LocalFile {
  return {
    uri: createUri(file),
    name: file.name,
    contentType: file.type || UNKNOWN_CONTENT_TYPE,
    size: file.size,
  };
}
