import { existsSync } from 'node:fs';
import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { omit, pick } from 'es-toolkit';
import { CREDENTIAL_SETTINGS, type SECRET_NAMES } from '@server/settings';
import { dependencies } from '../functions/package.json';
import { copyWritable } from './copyWritable';
import { projectPath } from './projectPath';

export type Variables = Record<string, string>;
export type Secrets = Record<(typeof SECRET_NAMES)[number], string>;

const MANIFEST_FILE = projectPath('functions/package.json');

/** `require.resolve` cannot do this, because a package's `exports` may hide its package.json. */
function findPackageDirectory(name: string): string {
  const directory = createRequire(MANIFEST_FILE)
    .resolve.paths(name)
    ?.map(modulesDirectory => path.join(modulesDirectory, name))
    .find(existsSync);
  if (!directory) {
    throw new Error(`The package ${name} is not installed. Run npm install.`);
  }
  return directory;
}

/** Adds package.json and links to the installed dependencies, so that the Firebase CLI can load `directory`. */
export async function linkFunctionsDependencies(
  directory: string,
): Promise<void> {
  await copyWritable(MANIFEST_FILE, path.join(directory, 'package.json'));
  for (const name of Object.keys(dependencies)) {
    const link = path.join(directory, 'node_modules', name);
    await mkdir(path.dirname(link), { recursive: true });
    await symlink(findPackageDirectory(name), link);
  }
}

/** Divides the server's settings between plain environment variables and Secret Manager. */
export function splitSettings(
  settings: Variables & Pick<Secrets, 'SIGNING_SECRET'>,
): { variables: Variables; secrets: Secrets } {
  const { SIGNING_SECRET, ...otherSettings } = settings;
  return {
    variables: omit(otherSettings, CREDENTIAL_SETTINGS),
    secrets: {
      SIGNING_SECRET,
      SERVER_CREDENTIALS: JSON.stringify(
        pick(otherSettings, CREDENTIAL_SETTINGS),
      ),
    },
  };
}

export function writeEnvFile(
  file: string,
  variables: Variables,
): Promise<void> {
  const lines = Object.entries(variables).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  return writeFile(file, lines.join(''));
}
