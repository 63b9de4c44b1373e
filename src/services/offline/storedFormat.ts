import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { UnreadableFile } from '@models/common/UnreadableFile';
import type { TextStorage } from '@services/device/types';

/** Raise it, with a migration in `inspectStored`, when the shape of anything stored changes. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export interface ReadableFile<T> {
  path: string;
  data: T;
}

export interface DirectoryContent<T> {
  readableFiles: ReadableFile<T>[];
  unreadableFiles: UnreadableFile[];
}

export const serializeStored = (data: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, data });

export const writeStored = (
  storage: TextStorage,
  path: string,
  data: unknown,
): Promise<void> => storage.write(path, serializeStored(data));

/** Null if the file is missing. It never rejects, and leaves the file as it is. */
export async function inspectStored<T>(
  storage: TextStorage,
  path: string,
  schema: z.ZodType<T>,
): Promise<ReadableFile<T> | UnreadableFile | null> {
  let text: string | null = null;
  try {
    text = await storage.read(path);
    if (text === null) {
      return null;
    }
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION
      ? { path, text, cause: 'newerVersion' }
      : { path, data: schema.parse(data) };
  } catch {
    return { path, text: text ?? '', cause: 'damaged' };
  }
}

/** For copies of the server's data: an unreadable file is as good as a missing one. */
export async function readStored<T>(
  storage: TextStorage,
  path: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  const file = await inspectStored(storage, path, schema);
  return file && 'data' in file ? file.data : null;
}

export async function readStoredDirectory<T>(
  storage: TextStorage,
  directory: string,
  schema: z.ZodType<T>,
): Promise<DirectoryContent<T>> {
  // The app must start even if its storage cannot be opened.
  const paths = await storage.list(directory).catch(() => null);
  if (!paths) {
    return {
      readableFiles: [],
      unreadableFiles: [{ path: directory, text: '', cause: 'inaccessible' }],
    };
  }
  const files = compact(
    await Promise.all(paths.map(path => inspectStored(storage, path, schema))),
  );
  return {
    readableFiles: files.filter(file => 'data' in file),
    unreadableFiles: files.filter(file => 'cause' in file),
  };
}
