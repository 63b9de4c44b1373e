import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { projectPath } from '../../../scripts/projectPath';
import { runProgram } from './programs';

/** A repository like a fresh clone, but with the checkout's uncommitted changes. */
async function createRepository(directory: string) {
  const listing = await runProgram(projectPath(), 'git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  ]);
  for (const file of listing.split('\0')) {
    if (file && existsSync(projectPath(file))) {
      await cp(projectPath(file), path.join(directory, file));
    }
  }
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.test'];
  await runProgram(directory, 'git', ['init']);
  await runProgram(directory, 'git', ['add', '--force', '.']);
  await runProgram(directory, 'git', [...author, 'commit', '--message=Test']);
}

/** Returns the argument for `npm install`. */
export async function createPackageSource(kind: string, directory: string) {
  await createRepository(directory);
  if (kind === 'git') {
    return `git+${pathToFileURL(directory)}`;
  }
  const tarballName = await runProgram(directory, 'npm', ['pack', '--silent']);
  return path.join(directory, tarballName.trim());
}
