import { Refusal } from '@models/common/Refusal';
import type { Edition } from '@models/manuals/Document';
import { findEdition, findRevisions } from '@models/manuals/DocumentOperations';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { FileAccess } from '@server/pipeline/subject';
import { publishedSources } from './sources/records';
import { loadReadableSource } from './sources/visibleSources';

async function loadEdition(
  context: Context,
  documentId: string,
): Promise<Edition> {
  const { revision, title, pdf } = await loadReadableSource(
    context,
    documentId,
  );
  if (!pdf) {
    throw new Refusal('notFound');
  }
  return { documentId, revision, title, ...pdf };
}

const readableRevision = (
  context: Context,
  documentId: string,
): Promise<number | null> =>
  loadEdition(context, documentId).then(
    ({ revision }) => revision,
    error => (error instanceof Refusal ? null : Promise.reject(error)),
  );

export const requirePublishedFile: FileAccess = async (
  context,
  documentId,
  key,
) => {
  if ((await loadEdition(context, documentId)).file.key !== key) {
    throw new Refusal('notFound');
  }
};

export const editionRequests = [
  handle(findEdition, {
    reads: ({ documentId }) => [[publishedSources, documentId]],
    apply: (context, { documentId }) => loadEdition(context, documentId),
  }),
  handle(findRevisions, {
    apply: async (context, { documentIds }) =>
      Object.fromEntries(
        await Promise.all(
          documentIds.map(async id => [
            id,
            await readableRevision(context, id),
          ]),
        ),
      ),
  }),
];
