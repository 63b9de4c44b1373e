import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { Collection } from '@models/common/Collection';
import { buildEqualityQuery } from '@models/common/Query';
import { indexParts } from '@server/manuals/library/sources/records';
import { purgeUpload } from '@server/media/attachments';
import { atomically } from '@server/pipeline/atomically';
import { readAllIds } from '@server/pipeline/runQuery';
import type { Server } from '@server/server';
import { docChunks } from './chunks';
import { type Clearing, type IndexJob, indexJobs } from './jobs';

/** A few at a time, as a commit's size limit counts the documents that it deletes. */
async function deleteOfRun(
  db: Firestore,
  collection: Collection,
  runId: string,
  perCommit: number,
): Promise<void> {
  const query = buildEqualityQuery(collection, [['runId', '==', runId]]);
  for (const ids of chunk(await readAllIds(db, query), perCommit)) {
    await atomically(db, async work =>
      ids.forEach(id => work.remove(collection, id)),
    );
  }
}

export async function clearRun(
  server: Server,
  { id, runId, task }: IndexJob<Clearing>,
): Promise<void> {
  await Promise.all([
    deleteOfRun(server.db, docChunks, runId, 100),
    deleteOfRun(server.db, indexParts, runId, 5),
    task.fileKey && purgeUpload(server, task.fileKey),
  ]);
  await atomically(server.db, async work => work.remove(indexJobs, id));
}
