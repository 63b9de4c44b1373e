import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { InlineConfig } from 'vite';

const NEVER_SHIPPED = ['dev', 'test', 'bench'];

/** Throws if any of a bundle's modules, given as absolute paths, is for development only. */
export function assertShippable(
  bundle: string,
  modules: string[],
  root: string,
): void {
  const files = modules.map(module => path.relative(root, module));
  const inFolder = (folder: string): string[] =>
    files.filter(file => file.startsWith(folder + path.sep));

  const strays = NEVER_SHIPPED.flatMap(inFolder);
  if (strays.length > 0) {
    throw new Error(`The ${bundle} bundle holds ${strays.join(', ')}.`);
  }
  // Otherwise a list whose paths were misread would pass.
  if (inFolder('src').length === 0) {
    throw new Error(`The ${bundle} bundle lists no module from src/.`);
  }
}

export async function modulesInSourceMap(file: string): Promise<string[]> {
  const map: { sources: string[] } = JSON.parse(await readFile(file, 'utf8'));
  return map.sources.map(source => path.resolve(path.dirname(file), source));
}

export async function modulesInMetafile(
  file: string,
  root: string,
): Promise<string[]> {
  const meta: { inputs: object } = JSON.parse(await readFile(file, 'utf8'));
  return Object.keys(meta.inputs).map(input => path.resolve(root, input));
}

/** Builds with Vite. Its source maps would leave out assets and inlined constants. */
export async function modulesInViteBuild(
  config: InlineConfig,
): Promise<string[]> {
  const { build } = await import('vite');
  const modules: string[] = [];
  await build({
    ...config,
    logLevel: 'error',
    plugins: [
      {
        name: 'list-modules',
        buildEnd() {
          modules.push(...this.getModuleIds());
        },
      },
    ],
  });
  return modules;
}
