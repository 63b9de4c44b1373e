import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { sumBy } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import pMap, { pMapIterable } from 'p-map';
import { organizations } from '@models/accounts/Organization';
import { partBounds } from '@models/media/StoredFile';
import { requirePartStore } from '@server/media/fileBytes';
import { hashBytes, type Upload, uploads } from '@server/media/upload';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { ArchiveWriter } from './archiveWriter';
import { readOrganization } from './backupSources';
import { getSecretFingerprint, listFileSegments } from './manifest';
import { prepareRecord } from './prepareRecord';

export interface BackupOptions {
  orgId: string;
  file: string;
  /** The instant to back up. The default is now. */
  at?: Date;
  onProgress?(message: string): void;
}

export interface BackupResult {
  orgId: string;
  readTime: string;
  documentCount: number;
  fileCount: number;
  fileBytes: number;
  /** Files that were deleted between `readTime` and their turn, and are not in the backup. */
  deletedFiles: string[];
}

const FILE_CONCURRENCY = 4;

async function readVerifiedPart(
  server: Server,
  upload: Upload,
  part: number,
): Promise<Buffer> {
  const { start, end } = partBounds(upload.size, part);
  const partStore = requirePartStore(server, upload);
  const bytes = await partStore.readPart(upload, part, 0, end - start);
  if (hashBytes(bytes) !== upload.partDigests[part]) {
    throw new Error(
      `Part ${part} of upload ${upload.id} does not match its digest.`,
    );
  }
  return bytes;
}

/** Returns false if the file has been deleted. Stores keep no earlier versions to read. */
async function tryToCopyFile(
  server: Server,
  archive: ArchiveWriter,
  upload: Upload,
): Promise<boolean> {
  try {
    for (const { path, parts } of listFileSegments(upload)) {
      const buffers = await pMap(
        parts,
        part => readVerifiedPart(server, upload, part),
        { concurrency: 2 },
      );
      await archive.addFileSegment(path, Buffer.concat(buffers));
    }
    return true;
  } catch (error) {
    const current = await new UnitOfWork(server.db).get(uploads, upload.id);
    if (current && !current.discarded) {
      throw error;
    }
    return false;
  }
}

async function writeBackup(
  server: Server,
  archive: ArchiveWriter,
  { orgId, at, onProgress }: BackupOptions,
): Promise<BackupResult> {
  const { db } = server;
  const organizationRef = db.collection(organizations.name).doc(orgId);
  const readTime = at
    ? Timestamp.fromDate(at)
    : (await organizationRef.get()).readTime;
  const organization = await db.runTransaction(
    transaction => transaction.get(organizationRef),
    { readOnly: true, readTime },
  );
  if (!organization.exists) {
    throw new Error(`There is no organisation ${orgId}.`);
  }

  // Files come last, because Firestore serves a read time for only an hour.
  const attachments: Upload[] = [];
  const pages = readOrganization({ db, orgId, readTime });
  for await (const { collection, records } of pages) {
    onProgress?.(`Reading ${collection.name}…`);
    for (const stored of records) {
      const record = prepareRecord(collection, stored);
      if (record && collection === uploads) {
        attachments.push(record as Upload);
      } else if (record) {
        await archive.addRecord(collection, record);
      }
    }
  }

  const copiedFiles: Upload[] = [];
  const deletedFiles: string[] = [];
  const copies = pMapIterable(
    attachments,
    async upload => ({
      upload,
      isCopied: await tryToCopyFile(server, archive, upload),
    }),
    { concurrency: FILE_CONCURRENCY },
  );
  for await (const { upload, isCopied } of copies) {
    if (isCopied) {
      await archive.addRecord(uploads, upload);
      copiedFiles.push(upload);
      onProgress?.(
        `Copied ${copiedFiles.length} of ${attachments.length} files`,
      );
    } else {
      deletedFiles.push(upload.id);
    }
  }

  const manifest = await archive.close({
    orgId,
    organizationName: organization.get('name'),
    readTime: readTime.toDate().toISOString(),
    signingSecretFingerprint: getSecretFingerprint(server),
  });
  return {
    orgId,
    readTime: manifest.readTime,
    documentCount: sumBy(manifest.recordEntries, ({ count }) => count),
    fileCount: copiedFiles.length,
    fileBytes: sumBy(copiedFiles, ({ size }) => size),
    deletedFiles,
  };
}

/** Writes one organisation, as it was at one instant, to a new file. `file` appears only when complete. */
export async function backUpOrganization(
  server: Server,
  options: BackupOptions,
): Promise<BackupResult> {
  const { file } = options;
  if (existsSync(file)) {
    throw new Error(`${file} exists already.`);
  }
  const partialFile = `${file}.${process.pid}.partial`;
  const stream = createWriteStream(partialFile, { mode: 0o600, flush: true });
  await once(stream, 'open');
  try {
    const archive = new ArchiveWriter(Writable.toWeb(stream));
    const result = await writeBackup(server, archive, options);
    await rename(partialFile, file);
    return result;
  } finally {
    stream.destroy();
    await rm(partialFile, { force: true });
  }
}
