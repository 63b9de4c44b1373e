import type { Metafile } from 'esbuild';
import { openFunctionsBundle } from './functionsBundle';
import { projectPath } from './projectPath';

/** Bundles the command line as the server is, with each NAME.packaged.ts in place of NAME.ts. */
export async function buildCliBundle(
  outputDirectory: string,
): Promise<Metafile | undefined> {
  const bundle = await openFunctionsBundle(
    outputDirectory,
    projectPath('cli/main.ts'),
    {
      resolveExtensions: ['.packaged.ts', '.ts', '.js', '.json'],
      sourcemap: false,
    },
  );
  const { metafile } = await bundle.rebuild().finally(bundle.dispose);
  return metafile;
}
