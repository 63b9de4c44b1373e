import { randomUUID } from 'node:crypto';
import { Refusal } from '@models/common/Refusal';
import {
  cardOf,
  documents,
  type ManualDocument,
} from '@models/manuals/Document';
import {
  addDocument,
  deleteDocument,
  dropReplacement,
  editDocument,
  replaceDocument,
  retryIndexing,
} from '@models/manuals/DocumentOperations';
import { attachUpload } from '@server/media/attachments';
import { uploads } from '@server/media/upload';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { checkedFields } from './documentFields';
import { discardRun, startRun } from './indexing/runs';
import { publishStored, withdrawSource } from './sources/publishing';
import { publishedSources } from './sources/records';

const reads = ({ documentId }: { documentId: string }): Read[] => [
  [documents, documentId],
  [publishedSources, documentId],
];

const loadDocument = (context: Context, id: string): Promise<ManualDocument> =>
  loadInOrganization(context, documents, id);

async function discardUnpublished(
  context: Context,
  { indexState, runId, fileKey }: ManualDocument,
): Promise<void> {
  if (indexState !== 'indexed') {
    await discardRun(context, runId, fileKey);
  }
}

export const documentCommands = [
  handle(addDocument, {
    reads: ({ fileKey }) => [[uploads, fileKey]],
    async apply(context, { fileKey, ...given }) {
      const id = randomUUID();
      const [fields, { file }] = await Promise.all([
        checkedFields(context, given),
        attachUpload(context, fileKey, documents, id),
      ]);
      context.work.put(documents, {
        id,
        orgId: context.caller.orgId,
        ...fields,
        ...startRun(context, id, file),
        published: null,
        superseded: [],
        createdAt: context.now,
      });
      return { documentId: id };
    },
  }),

  handle(editDocument, {
    reads,
    async apply(context, { documentId, ...given }) {
      const edited = {
        ...(await loadDocument(context, documentId)),
        ...(await checkedFields(context, given)),
      };
      const source = await context.work.get(publishedSources, documentId);
      if (source && edited.published) {
        await publishStored(
          context.work,
          cardOf(edited, edited.published),
          source.index,
        );
      }
      context.work.put(documents, edited);
      return null;
    },
  }),

  handle(replaceDocument, {
    reads: payload => [...reads(payload), [uploads, payload.fileKey]],
    async apply(context, { documentId, fileKey }) {
      const document = await loadDocument(context, documentId);
      const { file } = await attachUpload(
        context,
        fileKey,
        documents,
        documentId,
      );
      await discardUnpublished(context, document);
      context.work.put(documents, {
        ...document,
        ...startRun(context, documentId, file),
      });
      return null;
    },
  }),

  handle(retryIndexing, {
    reads,
    async apply(context, { documentId }) {
      const document = await loadDocument(context, documentId);
      if (document.indexState !== 'failed') {
        throw new Refusal('indexStateChanged');
      }
      const file = { key: document.fileKey, name: document.fileName };
      context.work.put(documents, {
        ...document,
        ...startRun(context, documentId, file),
      });
      return null;
    },
  }),

  handle(dropReplacement, {
    reads,
    async apply(context, { documentId }) {
      const document = await loadDocument(context, documentId);
      if (!document.published || document.indexState === 'indexed') {
        throw new Refusal('indexStateChanged');
      }
      await discardUnpublished(context, document);
      const { file, pages, runId } = document.published;
      context.work.put(documents, {
        ...document,
        fileKey: file.key,
        fileName: file.name,
        pages,
        pagesRead: pages,
        indexState: 'indexed',
        failure: null,
        runId,
      });
      return null;
    },
  }),

  handle(deleteDocument, {
    reads,
    async apply(context, { documentId }) {
      const document = await loadDocument(context, documentId);
      const { published } = document;
      await Promise.all([
        withdrawSource(context.work, documentId),
        discardUnpublished(context, document),
        published && discardRun(context, published.runId, published.file.key),
      ]);
      context.work.remove(documents, documentId);
      return null;
    },
  }),
];
