import filenamify from 'filenamify';
import { readBytes } from '@server/media/fileBytes';
import { type Upload, uploads } from '@server/media/upload';
import { readScanPage, SCAN_TIME_SLICE_MS, type ScanCursor } from '../scan';
import type { Exporter, ExportSource } from './exportSource';
import { ZipArchive } from './zipArchive';

/** A volume ends with the record or file that reaches this many uncompressed bytes. */
export const VOLUME_BYTES = 64 * 2 ** 20;

export interface VolumePlan extends Exporter {
  sources: ExportSource[];
  cursor: ScanCursor;
  volumeNumber: number;
  /** The content of `export-N.json`. */
  manifest: object;
}

/** Writes a ZIP file to `sink`, and returns the cursor of the next volume, or null after the last source. */
export async function writeVolume(
  sink: WritableStream<Uint8Array>,
  plan: VolumePlan,
): Promise<ScanCursor | null> {
  const { server, member, sources, volumeNumber } = plan;
  const zip = new ZipArchive(sink);
  const deadline = server.now() + SCAN_TIME_SLICE_MS;
  let { cursor } = plan;
  let byteCount = 0;

  // A volume always advances the cursor, so an export ends however slow the database is.
  const isFull = (): boolean =>
    cursor !== plan.cursor &&
    (byteCount >= VOLUME_BYTES || server.now() >= deadline);

  async function* readValues(source: ExportSource): AsyncGenerator<object> {
    const { index } = cursor;
    while (cursor.index === index) {
      const { records, nextCursor } = await readScanPage(
        server.db,
        source.collection,
        source.getFilters(member),
        cursor,
      );
      for (const record of records) {
        if (isFull()) {
          return;
        }
        const value = await source.convert(record, plan);
        if (value) {
          yield value;
        }
        cursor = { index, afterId: record.id };
      }
      cursor = nextCursor;
    }
  }

  async function* serializeValues(
    source: ExportSource,
  ): AsyncGenerator<Buffer> {
    let separator = '\n';
    yield Buffer.from('[');
    for await (const value of readValues(source)) {
      const line = Buffer.from(separator + JSON.stringify(value));
      byteCount += line.length;
      separator = ',\n';
      yield line;
    }
    yield Buffer.from('\n]\n');
  }

  async function addRecords(source: ExportSource): Promise<void> {
    const path = `records/${source.collection.name}-${volumeNumber}.json`;
    await zip.addText(path, serializeValues(source));
  }

  async function addFiles(source: ExportSource): Promise<void> {
    for await (const value of readValues(source)) {
      const upload = value as Upload;
      const path = `files/${upload.id}/${filenamify(upload.name)}`;
      await zip.addMedia(path, readBytes(server, upload));
      byteCount += upload.size;
    }
  }

  let source = sources[cursor.index];
  while (source && !isFull()) {
    await (source.collection === uploads ? addFiles : addRecords)(source);
    source = sources[cursor.index];
  }
  const manifest = { ...plan.manifest, volumeNumber, isLastVolume: !source };
  await zip.addText(`export-${volumeNumber}.json`, [
    Buffer.from(JSON.stringify(manifest, null, 2)),
  ]);
  await zip.close();
  return source ? cursor : null;
}
