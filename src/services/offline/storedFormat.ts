import type { TextStorage } from '@services/device/types';

/** Raise it, with a migration in `readStored`, when the shape of anything stored changes. */
const FORMAT_VERSION = 1;

export function writeStored(
  storage: TextStorage,
  path: string,
  data: unknown,
): Promise<void> {
  return storage.write(path, JSON.stringify({ version: FORMAT_VERSION, data }));
}

/** Null for a file that is missing, damaged or from a later release. The file is left as it is. */
export async function readStored<T>(
  storage: TextStorage,
  path: string,
): Promise<T | null> {
  try {
    const stored: { version: number; data: T } | null = JSON.parse(
      (await storage.read(path)) ?? 'null',
    );
    return stored?.version === FORMAT_VERSION ? stored.data : null;
  } catch {
    return null;
  }
}

export async function readStoredFolder<T>(
  storage: TextStorage,
  folder: string,
): Promise<T[]> {
  const all = await Promise.all(
    (await storage.list(folder)).map(path => readStored<T>(storage, path)),
  );
  return all.filter(data => data !== null);
}
