import { buffer } from 'node:stream/consumers';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { hashBytes } from '@server/media/upload';
import { BACKUP_SOURCES } from './backupSources';
import {
  BACKUP_VERSION,
  CHECKSUMS_PATH,
  formatSchema,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
} from './manifest';

/** A backup whose every entry has matched its checksum. */
export interface Archive {
  manifest: Manifest;
  /** The SHA-256 of SHA256SUMS, which identifies the content. */
  digest: string;
  readEntry(path: string): Promise<Buffer>;
  close(): void;
}

/** Far above any entry that a backup writes. */
const MAX_ENTRY_BYTES = 256 * 2 ** 20;

class NewerBackupError extends Error {
  constructor(detail: string) {
    super(
      `The backup is from a newer Serialwright (${detail}). Upgrade, then restore it.`,
    );
  }
}

async function readZipEntry(
  zip: ZipFile,
  entries: Map<string, Entry>,
  path: string,
): Promise<Buffer> {
  const entry = entries.get(path);
  if (!entry) {
    throw new Error(`${path} is missing`);
  }
  if (entry.uncompressedSize > MAX_ENTRY_BYTES) {
    throw new Error(`${path} exceeds ${MAX_ENTRY_BYTES} bytes`);
  }
  return buffer(await zip.openReadStreamPromise(entry));
}

function parseManifest(bytes: Buffer): Manifest {
  const json: unknown = JSON.parse(bytes.toString());
  const version = formatSchema.safeParse(json).data?.version ?? 0;
  if (version > BACKUP_VERSION) {
    throw new NewerBackupError(
      `format version ${version}, expected at most ${BACKUP_VERSION}`,
    );
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) {
    throw new Error(`${MANIFEST_PATH} is not a backup's manifest`);
  }
  for (const { collection: name } of manifest.recordEntries) {
    if (!BACKUP_SOURCES.some(({ collection }) => collection.name === name)) {
      throw new NewerBackupError(`unknown collection "${name}"`);
    }
  }
  return manifest;
}

async function verifyArchive(zip: ZipFile): Promise<Archive> {
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName, entry);
  }
  const checksumBytes = await readZipEntry(zip, entries, CHECKSUMS_PATH);
  const checksums = new Map(
    Array.from(
      checksumBytes.toString().matchAll(/^([0-9a-f]{64}) {2}(.+)$/gm),
      ([, checksum, path = '']) => [path, checksum],
    ),
  );

  async function readEntry(path: string): Promise<Buffer> {
    const bytes = await readZipEntry(zip, entries, path);
    if (hashBytes(bytes) !== checksums.get(path)) {
      throw new Error(`${path} does not match its checksum`);
    }
    return bytes;
  }

  const manifest = parseManifest(await readEntry(MANIFEST_PATH));
  const paths = new Set([...checksums.keys(), ...entries.keys()]);
  paths.delete(CHECKSUMS_PATH);
  for (const path of paths) {
    await readEntry(path);
  }
  const digest = hashBytes(checksumBytes);
  return { manifest, digest, readEntry, close: () => zip.close() };
}

/** Reads all of `file` once, and throws if it is damaged or too new. */
export async function openArchive(file: string): Promise<Archive> {
  let zip: ZipFile | undefined;
  try {
    zip = await yauzl.openPromise(file, { autoClose: false });
    return await verifyArchive(zip);
  } catch (cause) {
    zip?.close();
    const { message, syscall } = cause as NodeJS.ErrnoException;
    if (cause instanceof NewerBackupError || syscall) {
      throw cause;
    }
    throw new Error(
      `${file} is damaged or is not a Serialwright backup: ${message}`,
      { cause },
    );
  }
}
