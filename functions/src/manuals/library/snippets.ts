import { buffer } from 'node:stream/consumers';
import { groupBy } from 'es-toolkit';
import pMap from 'p-map';
import { Refusal } from '@models/common/Refusal';
import { readSnippets } from '@models/manuals/DocumentOperations';
import type {
  ByteRange,
  Snippet,
} from '@models/manuals/DocumentViewerMessages';
import { PART_BYTES } from '@models/media/StoredFile';
import { readBytes } from '@server/media/fileBytes';
import { type Upload, uploads } from '@server/media/upload';
import { loadInOrganization } from '@server/pipeline/context';
import { handle, type Handler } from '@server/pipeline/handler';
import type { FileAccess } from '@server/pipeline/subject';
import type { Server } from '@server/server';
import { requirePublishedFile } from './editions';

async function readNeighbours(
  server: Server,
  upload: Upload,
  ranges: ByteRange[],
): Promise<Snippet[]> {
  const from = Math.min(...ranges.map(({ start }) => start));
  const to = Math.max(...ranges.map(({ end }) => end));
  const bytes = await buffer(readBytes(server, upload, from, to));
  return ranges.map(({ start, end }) => ({
    start,
    base64: bytes.toString('base64', start - from, end - from),
  }));
}

/** Serves byte ranges of the files that `checkAccess` admits. */
export const handleSnippets = (
  operation: typeof readSnippets,
  checkAccess: FileAccess,
): Handler =>
  handle(operation, {
    reads: ({ fileKey }) => [[uploads, fileKey]],
    async apply(context, { fileKey, ranges }) {
      const upload = await loadInOrganization(context, uploads, fileKey);
      if (!upload.holder || upload.discarded) {
        throw new Refusal('notFound');
      }
      await checkAccess(context, upload.holder.id, fileKey);
      const byPart = groupBy(ranges, ({ start }) =>
        Math.floor(start / PART_BYTES),
      );
      const snippets = await pMap(
        Object.values(byPart),
        near => readNeighbours(context.server, upload, near),
        {
          concurrency: 4,
        },
      );
      return snippets.flat();
    },
  });

export const snippetRequest = handleSnippets(
  readSnippets,
  requirePublishedFile,
);
