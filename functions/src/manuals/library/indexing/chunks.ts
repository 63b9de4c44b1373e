import { deflateSync, inflateSync } from 'node:zlib';
import { groupBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { ManualDocument } from '@models/manuals/Document';
import type { Passage } from '@models/manuals/Passage';
import { readPages } from '@server/pipeline/runQuery';

/** What was read on one page. */
export interface DocChunk {
  id: string;
  orgId: string;
  documentId: string;
  runId: string;
  page: number;
  text: string;
  /** Passage[] as deflated JSON. */
  passages: Uint8Array;
}

export const docChunks = defineCollection<DocChunk>('docChunks', {
  unindexed: ['text', 'passages'],
});

export const chunksByPage = defineQuery(docChunks, {
  where: ['runId'],
  orderBy: 'page',
  pageSize: 200,
});

export function chunksOf(
  { id: documentId, orgId, runId }: ManualDocument,
  passages: Passage[],
): DocChunk[] {
  return Object.entries(groupBy(passages, ({ page }) => page)).map(
    ([page, onPage]) => ({
      id: `${runId}_${page}`,
      orgId,
      documentId,
      runId,
      page: Number(page),
      text: onPage.map(({ text }) => text).join('\n\n'),
      passages: deflateSync(JSON.stringify(onPage)),
    }),
  );
}

export async function savedPassages(
  db: Firestore,
  runId: string,
): Promise<Passage[]> {
  const pages: Passage[][] = [];
  for await (const chunks of readPages(db, chunksByPage({ runId }))) {
    pages.push(
      ...chunks.map(chunk =>
        JSON.parse(inflateSync(chunk.passages).toString()),
      ),
    );
  }
  return pages.flat();
}
