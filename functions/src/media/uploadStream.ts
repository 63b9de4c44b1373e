import { PART_BYTES, type StoredFile } from '@models/media/StoredFile';
import { atomically } from '@server/pipeline/atomically';
import type { Server } from '@server/server';
import { requirePartStore } from './fileBytes';
import { type Upload, uploads } from './upload';

/**
 * Stores a file whose size is known only at its end. `upload.size` is an upper bound until then,
 * so that the sweep finds every part of an abandoned file.
 */
export async function storeStream<Result>(
  server: Server,
  upload: Upload,
  writeContent: (sink: WritableStream<Uint8Array>) => Promise<Result>,
): Promise<{ file: StoredFile; result: Result }> {
  const { db } = server;
  const partStore = requirePartStore(server, upload);
  const { id: key, name, contentType } = upload;
  let buffered = Buffer.alloc(0);
  let partIndex = 0;
  let size = 0;

  async function flushPart(): Promise<void> {
    const bytes = buffered.subarray(0, PART_BYTES);
    size += bytes.length;
    if (size > upload.size) {
      throw new Error(
        `Upload ${key} exceeds its bound of ${upload.size} bytes.`,
      );
    }
    await partStore.writePart(upload, partIndex, bytes);
    buffered = buffered.subarray(bytes.length);
    partIndex += 1;
  }

  await atomically(db, async work => work.put(uploads, upload));
  const result = await writeContent(
    new WritableStream({
      async write(bytes) {
        buffered = Buffer.concat([buffered, bytes]);
        while (buffered.length > PART_BYTES) {
          await flushPart();
        }
      },
    }),
  );
  await flushPart();
  await db.collection(uploads.name).doc(key).update({ size });
  return { file: { key, name, contentType, size }, result };
}
