import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { AtomicFolder } from './atomicFolder';
import type { TextStorage } from './types';

const texts = new AtomicFolder('texts');

export const textStorage: TextStorage = {
  read: path => texts.open(path, file => readFile(file, 'utf8')),
  write: (path, text) =>
    texts.replace(path, draft => writeFile(draft, text, 'utf8')),
  list: folder => texts.list(folder),
  remove: pathOrFolder => texts.remove(pathOrFolder),
};
