import { PathStore } from './pathStore.web';
import type { TextStorage } from './types';

const texts = new PathStore<string>('texts');

export const textStorage: TextStorage = {
  read: path => texts.read(path),
  write: (path, text) => texts.write(path, text),
  list: folder => texts.list(folder),
  remove: pathOrFolder => texts.remove(pathOrFolder),
};
