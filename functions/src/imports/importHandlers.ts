import { randomUUID } from 'node:crypto';
import { checkImportFileSize } from '@models/imports/ImportLimits';
import {
  exportRejectedLines,
  previewImport,
  resumeImport,
  startImport,
  stopImport,
} from '@models/imports/ImportOperations';
import type { ImportKind } from '@models/imports/ImportOptions';
import { importRuns } from '@models/imports/ImportRun';
import { attachUpload } from '@server/media/attachments';
import { requireStockModule } from '@server/parts/saveParts';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { endImport, queueImportJob } from './importJobs';

async function requireKindEnabled(
  context: Context,
  kind: ImportKind,
): Promise<void> {
  if (kind === 'parts') {
    await requireStockModule(context);
  }
}

// The parsers are imported on demand, to keep them out of a cold start.
export const importHandlers = [
  handle(previewImport, {
    async apply(context, request) {
      await requireKindEnabled(context, request.kind);
      const { buildPreview } = await import('./buildPreview');
      return buildPreview(context, request);
    },
  }),

  handle(startImport, {
    async apply(context, { kind, fileKey, options }) {
      await requireKindEnabled(context, kind);
      const id = randomUUID();
      const { file } = await attachUpload(context, fileKey, importRuns, id);
      checkImportFileSize(file);
      queueImportJob(context, {
        id,
        orgId: context.caller.orgId,
        kind,
        file,
        options,
        userId: context.caller.id,
        createdAt: context.now,
        lineCount: null,
        counts: { added: 0, existing: 0, rejected: 0 },
        lostJobCount: 0,
      });
      return { importId: id };
    },
  }),

  handle(stopImport, {
    async apply(context, { importId }) {
      const run = await loadInOrganization(context, importRuns, importId);
      if (run.state === 'running') {
        endImport(context, run, 'stopped');
      }
      return null;
    },
  }),

  handle(resumeImport, {
    async apply(context, { importId }) {
      const run = await loadInOrganization(context, importRuns, importId);
      await requireKindEnabled(context, run.kind);
      if (run.state === 'stopped' || run.state === 'failed') {
        queueImportJob(context, {
          ...run,
          userId: context.caller.id,
          lostJobCount: 0,
        });
      }
      return null;
    },
  }),

  handle(exportRejectedLines, {
    async apply(context, request) {
      const { storeRejectedLines } = await import('./storeRejectedLines');
      return { file: await storeRejectedLines(context, request) };
    },
  }),
];
