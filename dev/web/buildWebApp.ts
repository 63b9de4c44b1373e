import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { buildWithVite } from '../../scripts/buildWithVite';
import { projectPath } from '../../scripts/projectPath';
import { PHONE_SETTINGS_FILE } from './appSettings';

export const VITE_CONFIG = path.join(__dirname, 'vite.config.mts');

const BUILDS = projectPath('.cache/web');
const SOURCES = [
  'App.tsx',
  'aliases.js',
  'package-lock.json',
  'tsconfig.json',
  'dev/app',
  'dev/web',
  'src',
  'viewers',
  'web',
];
// A stack that is still running may be serving an earlier build.
const BUILDS_KEPT = 10;

/** The folder with a build of today's sources, which is made if it is missing. */
export async function buildWebApp(): Promise<string> {
  await mkdir(BUILDS, { recursive: true });
  // Vite runs one build at a time, so a second stack waits for the first one's.
  const release = await lock(BUILDS, {
    retries: { retries: 600, factor: 1, minTimeout: 1000 },
  });
  try {
    const build = path.join(BUILDS, fingerprintSources());
    if (!existsSync(build)) {
      await buildInto(build);
      await removeOldBuilds();
    }
    return build;
  } finally {
    await release();
  }
}

async function buildInto(folder: string): Promise<void> {
  const draft = path.join(BUILDS, 'draft');
  await buildWithVite(VITE_CONFIG, draft);
  await rename(draft, folder);
}

function fingerprintSources(): string {
  const hash = createHash('sha256');
  SOURCES.flatMap(source => filesUnder(projectPath(source)))
    .filter(file => file !== PHONE_SETTINGS_FILE)
    .forEach(file => hash.update(file).update(readFileSync(file)));
  return hash.digest('hex').slice(0, 16);
}

function filesUnder(source: string): string[] {
  return statSync(source).isDirectory()
    ? readdirSync(source).flatMap(name => filesUnder(path.join(source, name)))
    : [source];
}

async function removeOldBuilds(): Promise<void> {
  const old = readdirSync(BUILDS)
    .map(name => path.join(BUILDS, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs)
    .slice(BUILDS_KEPT);
  await Promise.all(
    old.map(each => rm(each, { recursive: true, force: true })),
  );
}
