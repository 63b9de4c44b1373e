import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext, type BuildOptions } from 'esbuild';
import manifest from '../package.json';
import { projectPath } from './projectPath';

const SOURCES = projectPath('functions/src');

/**
 * Plain JavaScript that every cold start loads. Node resolves a package's hundreds
 * of files one by one, and the bundle holds only the functions that are used.
 */
const INLINED_PACKAGES = [
  '@noble/hashes',
  'canonicalize',
  'content-disposition',
  'dataloader',
  'es-toolkit',
  'ipaddr.js',
  'iso-639-1',
  'libphonenumber-js',
  'lru-cache',
  'luxon',
  'p-map',
  'p-retry',
  'path-to-regexp',
  'range-parser',
  'standardwebhooks',
  'zod',
  // Loaded on demand, but it must share the inlined copy of zod.
  'zod-openapi',
];

const EXTERNAL_PACKAGES = Object.keys({
  ...manifest.dependencies,
  ...manifest.devDependencies,
}).filter(name => !INLINED_PACKAGES.includes(name));

/**
 * Prepares the bundle of the server. Everything lands side by side in
 * `outdir`, so any module finds a worker at
 * `new URL('./NAME.worker.js', import.meta.url)`.
 */
export async function openFunctionsBundle(
  outdir: string,
  entry = path.join(SOURCES, 'index.ts'),
  overrides: BuildOptions = {},
): Promise<BuildContext> {
  await mkdir(outdir, { recursive: true });
  await writeFile(path.join(outdir, 'package.json'), '{"type":"module"}\n');

  const workers = (await readdir(SOURCES, { recursive: true }))
    .filter(file => file.endsWith('.worker.ts'))
    .map(file => ({
      in: path.join(SOURCES, file),
      out: path.basename(file, '.ts'),
    }));

  return context({
    absWorkingDir: projectPath(),
    entryPoints: [{ in: entry, out: 'index' }, ...workers],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    // Splitting keeps what stands behind `await import()` out of a cold start.
    format: 'esm',
    splitting: true,
    sourcemap: true,
    metafile: true,
    logLevel: 'warning',
    ...overrides,
  });
}
