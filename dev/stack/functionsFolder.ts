import { existsSync } from 'node:fs';
import { copyFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { projectPath } from '../../scripts/projectPath';

type Settings = Record<string, string>;

/**
 * Makes `folder` a Firebase project around the bundle in its functions/lib,
 * so that a stack reads none of the checkout's deploy settings.
 */
export async function layOutFunctions(
  folder: string,
  settings: Settings,
  secrets: Settings,
): Promise<void> {
  for (const modules of ['node_modules', 'functions/node_modules']) {
    if (existsSync(projectPath(modules))) {
      await symlink(projectPath(modules), path.join(folder, modules));
    }
  }
  const manifest = 'functions/package.json';
  await copyFile(projectPath(manifest), path.join(folder, manifest));
  await writeSettings(path.join(folder, 'functions/.env.local'), settings);
  await writeSettings(path.join(folder, 'functions/.secret.local'), secrets);
}

function writeSettings(file: string, settings: Settings): Promise<void> {
  const lines = Object.entries(settings).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  return writeFile(file, lines.join(''));
}
