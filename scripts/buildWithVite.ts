import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { projectPath } from './projectPath';

export async function buildWithVite(
  configFile: string,
  outputDirectory: string,
): Promise<void> {
  await promisify(execFile)(
    projectPath('node_modules/.bin/vite'),
    [
      'build',
      `--config=${configFile}`,
      `--outDir=${outputDirectory}`,
      '--logLevel=error',
    ],
    { cwd: projectPath(), env: { ...process.env, NODE_ENV: 'production' } },
  );
}
