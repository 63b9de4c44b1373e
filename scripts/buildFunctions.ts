import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openFunctionsBundle } from './functionsBundle';
import { projectPath } from './projectPath';

async function buildFunctions(outdir: string): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  const bundle = await openFunctionsBundle(outdir);
  const { metafile } = await bundle.rebuild().finally(bundle.dispose);
  await writeFile(path.join(outdir, 'meta.json'), JSON.stringify(metafile));
}

void buildFunctions(projectPath('functions/lib'));
