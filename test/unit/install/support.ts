import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { bin, dependencies, files } from '../../../package.json';
import { buildCliBundle } from '../../../scripts/cliBundle';
import { PREBUILT, PREBUILT_DIRECTORY } from '../../../scripts/prebuilt';
import { projectPath } from '../../../scripts/projectPath';

/** Its path contains a space. */
export function createTemporaryDirectory(registerCleanup = onTestFinished) {
  const directory = mkdtempSync(path.join(tmpdir(), 'install test-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return realpathSync(directory);
}

/** Lays the package's `files`, CLI and `dependencies` out in `directory` as npm would, without running npm. */
export async function layOutPackage(directory: string) {
  const modulesDirectory = path.join(directory, 'node_modules');
  const getInstalledPath = (checkoutPath: string) =>
    path.join(
      modulesDirectory,
      'serialwright',
      path.relative(projectPath(), checkoutPath),
    );

  for (const name of Object.keys(dependencies)) {
    const link = path.join(modulesDirectory, name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(projectPath('node_modules', name), link);
  }
  files
    .map(file => projectPath(file))
    .filter(file => file !== PREBUILT_DIRECTORY)
    .forEach(file => cpSync(file, getInstalledPath(file), { recursive: true }));
  const metafile = await buildCliBundle(getInstalledPath(PREBUILT.cli));

  return {
    cliFile: getInstalledPath(projectPath(bin.serialwright)),
    metafile,
    getInstalledPath,
  };
}
