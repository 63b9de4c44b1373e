import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { projectPath } from './projectPath';

/**
 * Has npm prune the project's lock file to the dependencies of functions/package.json,
 * so that Cloud Build installs the versions that were tested.
 */
export async function writeFunctionsLockFile(file: string): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'serialwright-lock-'));
  const lockFile = path.join(directory, 'package-lock.json');
  try {
    await copyFile(projectPath('package-lock.json'), lockFile);
    await copyFile(
      projectPath('functions/package.json'),
      path.join(directory, 'package.json'),
    );
    await promisify(execFile)(
      'npm',
      // The last two flags override those that an outer npm passes on through the environment.
      ['install', '--package-lock-only', '--offline', '--save', '--no-dry-run'],
      { cwd: directory },
    );
    await copyFile(lockFile, file);
  } finally {
    await rm(directory, { recursive: true });
  }
}
