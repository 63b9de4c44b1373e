import type { Collection, Stored } from '@models/common/Collection';
import { hashBytes } from '@server/media/upload';
import { ZipArchive } from '@server/privacy/export/zipArchive';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CHECKSUMS_PATH,
  type Manifest,
  MANIFEST_PATH,
  type RecordEntry,
} from './manifest';
import { encodeRecord } from './recordJson';

/** An entry ends with the record that reaches either limit, so a restore can write it at once. */
const ENTRY_BYTES = 4_000_000;
const ENTRY_RECORD_COUNT = 1000;

/** Streams a backup to `sink`, entry by entry. */
export class ArchiveWriter {
  private readonly zip: ZipArchive;
  private readonly checksumLines: string[] = [];
  private readonly recordEntries: RecordEntry[] = [];
  private pending = { collection: '', lines: [] as Buffer[], byteCount: 0 };

  constructor(sink: WritableStream<Uint8Array>) {
    this.zip = new ZipArchive(sink);
  }

  async addRecord({ name }: Collection, record: Stored): Promise<void> {
    const { collection, lines, byteCount } = this.pending;
    const isFull =
      byteCount >= ENTRY_BYTES || lines.length >= ENTRY_RECORD_COUNT;
    if (collection !== name || isFull) {
      await this.flushRecords();
      this.pending = { collection: name, lines: [], byteCount: 0 };
    }
    const line = encodeRecord(record);
    this.pending.lines.push(line);
    this.pending.byteCount += line.length;
  }

  /** Calls may overlap. */
  async addFileSegment(path: string, bytes: Buffer): Promise<void> {
    this.addChecksum(path, bytes);
    await this.zip.addMedia(path, [bytes]);
  }

  async close(
    fields: Omit<Manifest, 'format' | 'version' | 'recordEntries'>,
  ): Promise<Manifest> {
    await this.flushRecords();
    const manifest: Manifest = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      ...fields,
      recordEntries: this.recordEntries,
    };
    const manifestBytes = Buffer.from(JSON.stringify(manifest, null, 2));
    this.addChecksum(MANIFEST_PATH, manifestBytes);
    await this.zip.addText(MANIFEST_PATH, [manifestBytes]);
    await this.zip.addText(CHECKSUMS_PATH, [
      Buffer.from(this.checksumLines.join('')),
    ]);
    await this.zip.close();
    return manifest;
  }

  private addChecksum(path: string, bytes: Buffer): void {
    this.checksumLines.push(`${hashBytes(bytes)}  ${path}\n`);
  }

  private async flushRecords(): Promise<void> {
    const { collection, lines } = this.pending;
    if (lines.length === 0) {
      return;
    }
    const path = `records/${collection}-${this.recordEntries.length}.jsonl`;
    const bytes = Buffer.concat(lines);
    this.recordEntries.push({ path, collection, count: lines.length });
    this.addChecksum(path, bytes);
    await this.zip.addText(path, [bytes]);
  }
}
