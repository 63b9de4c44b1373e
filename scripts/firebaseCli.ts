import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import envPaths from 'env-paths';
import which from 'which';

// Version 15 needs Java 21.
const FIREBASE_TOOLS = 'firebase-tools@14.27.0';

/** The Firebase CLI on PATH, else a copy in the user's cache directory, installed on first use. */
export async function findFirebaseCli(): Promise<string> {
  const { cache } = envPaths('serialwright', { suffix: '' });
  const directory = path.join(cache, FIREBASE_TOOLS);
  const cachedCopy = { path: path.join(directory, 'node_modules/.bin') };
  const found =
    which.sync('firebase', { nothrow: true }) ??
    which.sync('firebase', { ...cachedCopy, nothrow: true });
  if (found) {
    return found;
  }

  process.stderr.write('Installing the Firebase CLI…\n');
  mkdirSync(directory, { recursive: true });
  const npm = spawn(
    // Its optional re2, which only Firebase Hosting uses, can take minutes to compile.
    `npm install ${FIREBASE_TOOLS} --prefix . --omit=optional --no-audit --no-fund --loglevel=error`,
    { cwd: directory, shell: true, stdio: ['ignore', 2, 2] },
  );
  const [status] = await once(npm, 'exit');
  if (status !== 0) {
    throw new Error(`Could not install ${FIREBASE_TOOLS}.`);
  }
  return which.sync('firebase', cachedCopy);
}
