import path from 'node:path';
import { ROOT_DIRECTORY } from './installation';

export function projectPath(...parts: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...parts);
}
