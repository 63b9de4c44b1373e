// Runs before anything is installed, so it uses Node alone.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const lockFile = new URL('package-lock.json', root);
const stampFile = new URL('node_modules/.installed-lock', root);
/** npm writes this list of installed packages when an install succeeds. */
const hiddenLockFile = new URL('node_modules/.package-lock.json', root);

const readPackages = file => JSON.parse(readFileSync(file, 'utf8')).packages;

function isLockFileInstalled() {
  if (!existsSync(hiddenLockFile)) {
    return false;
  }
  const installed = readPackages(hiddenLockFile);
  return Object.entries(readPackages(lockFile))
    .filter(([location, { optional }]) => location !== '' && !optional)
    .every(
      ([location, { version }]) => installed[location]?.version === version,
    );
}

function installPackages() {
  console.error('Installing packages…');
  const { status } = spawnSync(
    // `npm pack --dry-run` would pass its flag on through the environment.
    'npm ci --include=dev --no-dry-run --no-audit --no-fund --loglevel=error',
    // npm's output goes to standard error: the CLI's standard output is JSON.
    { cwd: root, shell: true, stdio: ['ignore', 2, 2] },
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const stamp = createHash('sha256').update(readFileSync(lockFile)).digest('hex');
if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
  if (!isLockFileInstalled()) {
    installPackages();
  }
  writeFileSync(stampFile, stamp);
}
