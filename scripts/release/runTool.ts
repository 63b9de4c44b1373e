import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { projectPath } from '../projectPath';

/** Gives the tool's output. If it fails, the error holds what it complained of. */
export async function runTool(tool: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(tool, args, {
    cwd: projectPath(),
    maxBuffer: Infinity,
  });
  return stdout;
}

export const reactNative = (...args: string[]): Promise<string> =>
  runTool(projectPath('node_modules/.bin/react-native'), args);
