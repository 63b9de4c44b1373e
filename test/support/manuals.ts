import { setTimeout } from 'node:timers/promises';
import { documents, type ManualDocument } from '@models/manuals/Document';
import {
  addDocument,
  type DocumentFields,
  replaceDocument,
} from '@models/manuals/DocumentOperations';
import { sourceIdOf } from '@models/manuals/Source';
import { indexJobs } from '@server/manuals/library/indexing/jobs';
import { runJob } from '@server/manuals/library/indexing/runJob';
import { storeFile } from '@server/media/attachments';
import type { Server } from '@server/server';
import { manualPdf, type PagePart } from '../../dev/sample/manualPdf';
import type { Workshop } from './workshop';

const POLL_INTERVAL_MS = 100;

type Library = Pick<Workshop, 'server' | 'admin' | 'modelId'>;

/** A file's bytes, or the pages to make a PDF of. */
type Content = Uint8Array | (string | PagePart[])[];

export const uploadPdf = async (
  { server, admin }: Library,
  content: Content,
  name = 'manual.pdf',
) =>
  storeFile(server, admin, {
    name,
    contentType: 'application/pdf',
    bytes: content instanceof Uint8Array ? content : await manualPdf(content),
  });

/** The document, once its newest file is indexed or has failed. */
export async function settled({ server }: Library, documentId: string) {
  const reference = server.db.doc(`${documents.name}/${documentId}`);
  // Polls, because a gRPC listener on the emulator can stall during concurrent writes.
  let snapshot = await reference.get();
  while (snapshot.get('indexState') === 'pending') {
    await setTimeout(POLL_INTERVAL_MS);
    snapshot = await reference.get();
  }
  return snapshot.data() as ManualDocument;
}

async function outcomeOf(workshop: Library, documentId: string) {
  const document = await settled(workshop, documentId);
  const revision = document.published?.number ?? 0;
  return {
    documentId,
    document,
    sourceId: sourceIdOf({ recordId: documentId, revision }),
  };
}

/** Adds a manual for the workshop's model, open to everyone, without waiting for its indexing. */
export async function submitManual(
  workshop: Library,
  content: Content,
  fields: Partial<DocumentFields> = {},
) {
  const { documentId } = await workshop.admin.run(addDocument, {
    title: 'Operating manual',
    modelIds: [workshop.modelId],
    audience: 'everyone',
    fileKey: await uploadPdf(workshop, content),
    ...fields,
  });
  return documentId;
}

/** Runs the queued jobs in a database without triggers. */
export async function runIndexJobs(server: Server) {
  const { docs } = await server.db.collection(indexJobs.name).get();
  await Promise.all(docs.map(({ id }) => runJob(server, id)));
}

/** Adds a manual and waits until the real trigger has indexed it. */
export const giveManual = async (
  workshop: Library,
  content: Content,
  fields?: Partial<DocumentFields>,
) => outcomeOf(workshop, await submitManual(workshop, content, fields));

export async function reviseManual(
  workshop: Library,
  documentId: string,
  content: Content,
) {
  const fileKey = await uploadPdf(workshop, content);
  await workshop.admin.run(replaceDocument, { documentId, fileKey });
  return outcomeOf(workshop, documentId);
}
