import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import { projectPath } from './projectPath';

const SOURCES = projectPath('functions/src');

/**
 * Prepares the bundle of the server. Everything lands side by side in
 * `outdir`, so any module finds a worker at
 * `new URL('./NAME.worker.js', import.meta.url)`.
 */
export async function openFunctionsBundle(
  outdir: string,
  entry = path.join(SOURCES, 'index.ts'),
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
    packages: 'external',
    // Splitting keeps what stands behind `await import()` out of a cold start.
    format: 'esm',
    splitting: true,
    sourcemap: true,
    metafile: true,
    logLevel: 'warning',
  });
}
