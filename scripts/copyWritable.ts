import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** `fs.cp` keeps file modes, so its copy of a read-only package could not be changed or deleted. */
export async function copyWritable(
  source: string,
  destination: string,
): Promise<void> {
  if ((await stat(source)).isFile()) {
    await mkdir(path.dirname(destination), { recursive: true });
    return writeFile(destination, await readFile(source));
  }
  for (const name of await readdir(source)) {
    await copyWritable(path.join(source, name), path.join(destination, name));
  }
}
