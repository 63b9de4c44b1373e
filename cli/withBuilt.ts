import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openFunctionsBundle } from '../scripts/functionsBundle';
import { projectPath } from '../scripts/projectPath';

/** Lends a module built as the server is, since only the built reader uses several cores. */
export async function withBuilt<Result>(
  entry: string,
  task: (builtFile: string) => Promise<Result>,
): Promise<Result> {
  const folder = projectPath(`functions/.cache/${randomUUID()}`);
  try {
    const bundle = await openFunctionsBundle(folder, projectPath(entry));
    await bundle.rebuild().finally(bundle.dispose);
    return await task(join(folder, 'index.js'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
