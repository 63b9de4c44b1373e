import { buffer } from 'node:stream/consumers';
import { groupBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { Refusal } from '@models/common/Refusal';
import { readSnippets } from '@models/manuals/DocumentOperations';
import type {
  ByteRange,
  Snippet,
} from '@models/manuals/DocumentViewerMessages';
import { PART_BYTES } from '@models/media/StoredFile';
import { readBytes } from '@server/media/firestoreParts';
import { type Upload, uploads } from '@server/media/upload';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { requirePublishedFile } from './editions';

async function readNeighbours(
  db: Firestore,
  upload: Upload,
  ranges: ByteRange[],
): Promise<Snippet[]> {
  const from = Math.min(...ranges.map(({ start }) => start));
  const to = Math.max(...ranges.map(({ end }) => end));
  const bytes = await buffer(readBytes(db, upload, from, to));
  return ranges.map(({ start, end }) => ({
    start,
    base64: bytes.toString('base64', start - from, end - from),
  }));
}

export const snippetRequest = handle(readSnippets, {
  reads: ({ fileKey }) => [[uploads, fileKey]],
  async apply(context, { fileKey, ranges }) {
    const upload = await loadInOrganization(context, uploads, fileKey);
    if (!upload.holder) {
      throw new Refusal('notFound');
    }
    await requirePublishedFile(context, upload.holder.id, fileKey);
    const byPart = groupBy(ranges, ({ start }) =>
      Math.floor(start / PART_BYTES),
    );
    const snippets = await pMap(
      Object.values(byPart),
      near => readNeighbours(context.server.db, upload, near),
      {
        concurrency: 4,
      },
    );
    return snippets.flat();
  },
});
