import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import which from 'which';
import { projectPath } from '../../scripts/projectPath';

// Version 15 needs Java 21.
const FIREBASE_TOOLS = 'firebase-tools@14.27.0';

export function requireJava(): void {
  // macOS has a `java` on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'The Firestore emulator needs Java 11 or later. Install it (apt install default-jre-headless, or brew install --cask temurin) and try again.',
    );
  }
}

/** The Firebase CLI on PATH, else a copy of our own, installed on first use. */
export async function findFirebaseCli(): Promise<string> {
  const folder = projectPath('.cache/firebase-tools');
  const ownCopy = { path: path.join(folder, 'node_modules/.bin') };
  const found =
    which.sync('firebase', { nothrow: true }) ??
    which.sync('firebase', { ...ownCopy, nothrow: true });
  if (found) {
    return found;
  }

  console.error('Installing the Firebase CLI…');
  mkdirSync(folder, { recursive: true });
  const npm = spawn(
    `npm install ${FIREBASE_TOOLS} --prefix . --no-audit --no-fund --loglevel=error`,
    { cwd: folder, shell: true, stdio: ['ignore', 2, 2] },
  );
  const [status] = await once(npm, 'exit');
  if (status !== 0) {
    throw new Error(`Could not install ${FIREBASE_TOOLS}.`);
  }
  return which.sync('firebase', ownCopy);
}
