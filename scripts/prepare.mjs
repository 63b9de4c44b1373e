// npm runs `prepare` before it packs a checkout or a git dependency (which gets no `prepack`), but
// also after every `npm ci` and `npm install`. It sets npm_package_resolved only in the first case.
import { spawnSync } from 'node:child_process';

// The variable is not passed on, because the build may run `npm ci` and so this script.
const { npm_package_resolved: packedDirectory, ...env } = process.env;

if (packedDirectory) {
  // `npm pack` prints the tarball's name on standard output.
  const { status } = spawnSync('npm run -s build:package', {
    env,
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  process.exitCode = status ?? 1;
}
