import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { projectPath } from '../../scripts/projectPath';
import { memoryDisk } from './memoryStorage';

/** One set for each release, named by its version. */
export const FIXTURE_VERSIONS = readdirSync(
  projectPath('test/fixtures'),
).filter(name => /^\d/.test(name));

export function openFixtureSet(version: string) {
  const directory = projectPath(`test/fixtures/${version}`);
  const readFixture = (...names: string[]) =>
    readFileSync(path.join(directory, ...names));

  /** A fresh copy of the agent's phone. */
  function loadDisk() {
    const disk = memoryDisk();
    const filePaths = readdirSync(path.join(directory, 'device'), {
      recursive: true,
      encoding: 'utf8',
    }).filter(name => path.extname(name));
    for (const filePath of filePaths) {
      const bytes = readFixture('device', filePath);
      if (filePath.endsWith('.json')) {
        disk.textAt.set(filePath, bytes.toString());
      } else {
        disk.bytesAt.set(filePath, bytes);
      }
    }
    return disk;
  }

  return {
    directory,
    manifest: JSON.parse(readFixture('manifest.json').toString()),
    dump: readFixture('database.jsonl').toString(),
    readFixture,
    loadDisk,
  };
}
