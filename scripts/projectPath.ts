import path from 'node:path';

export function projectPath(...parts: string[]): string {
  return path.resolve(__dirname, '..', ...parts);
}
