import { existsSync, readFileSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

// The emulators delete an export before they replace it, so saving takes turns
// between two folders, and a mark is written into one once it is whole.
const FOLDERS = ['export-a', 'export-b'] as const;
const MARK = 'whole';

function wholeSnapshots(dataFolder: string) {
  return FOLDERS.map(name => path.join(dataFolder, name))
    .filter(folder => existsSync(path.join(folder, MARK)))
    .map(folder => ({
      folder,
      number: Number(readFileSync(path.join(folder, MARK), 'utf8')),
    }))
    .sort((a, b) => b.number - a.number);
}

export function newestSnapshot(dataFolder: string): string | undefined {
  return wholeSnapshots(dataFolder)[0]?.folder;
}

export async function saveSnapshot(
  dataFolder: string,
  exportTo: (folder: string) => Promise<void>,
): Promise<void> {
  const [newest] = wholeSnapshots(dataFolder);
  const first = path.join(dataFolder, FOLDERS[0]);
  const folder =
    newest?.folder === first ? path.join(dataFolder, FOLDERS[1]) : first;

  await rm(path.join(folder, MARK), { force: true });
  await exportTo(folder);
  await writeFile(path.join(folder, MARK), String((newest?.number ?? 0) + 1));
}
