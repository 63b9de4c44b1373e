import { Refusal } from '@models/common/Refusal';
import { documents } from '@models/manuals/Document';
import { type Edition, findEdition } from '@models/manuals/DocumentOperations';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { Subject } from '@server/pipeline/subject';
import { documentCommands } from './documentCommands';
import { replaceLapsedJobs } from './indexing/runJob';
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

export const library: Subject = {
  handlers: [
    ...documentCommands,
    handle(findEdition, {
      reads: ({ documentId }) => [[publishedSources, documentId]],
      apply: (context, { documentId }) => loadEdition(context, documentId),
    }),
  ],
  sweeps: [replaceLapsedJobs],
  fileAccess: { [documents.name]: loadEdition },
};
