import { cadConversions } from '@models/catalogues/CadConversion';
import { catalogueDrafts, catalogues } from '@models/catalogues/Catalogue';
import { checkCadFileSize } from '@models/catalogues/CatalogueLimits';
import {
  cancelConversion,
  convertCadFile,
  removeCatalogueView,
  setCataloguePicture,
} from '@models/catalogues/CatalogueOperations';
import { Refusal } from '@models/common/Refusal';
import { machineModels } from '@models/machines/MachineModel';
import { displayKind } from '@models/media/StoredFile';
import { addReference } from '@server/machines/references';
import { attachUpload } from '@server/media/attachments';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { FileAccess } from '@server/pipeline/subject';
import { requireModelAccess } from '@server/plans/modelAccess';
import { queueConversion, removeConversion } from './cadJobs';
import { listDraftReads, loadOrCreateDraft } from './drafts';
import { replaceView } from './replaceView';

/** Only admins may open a mesh or picture that is not published. */
export const requireViewAccess: FileAccess = async (context, modelId, key) => {
  await requireModelAccess(context, [modelId], 'parts');
  if (context.caller.role === 'admin') {
    return;
  }
  const catalogue = await loadInOrganization(context, catalogues, modelId);
  if (catalogue.view?.file.key !== key) {
    throw new Refusal('notFound');
  }
};

export const viewHandlers = [
  handle(convertCadFile, {
    async apply(context, { modelId, fileKey }) {
      await addReference(context, machineModels, modelId);
      await removeConversion(context, modelId);
      // `cadConversions` has no file access, so nobody can download the CAD file.
      const { file } = await attachUpload(
        context,
        fileKey,
        cadConversions,
        modelId,
      );
      checkCadFileSize(file);
      queueConversion(context, {
        id: modelId,
        orgId: context.caller.orgId,
        modelId,
        file,
        lostJobCount: 0,
      });
      return null;
    },
  }),

  handle(cancelConversion, {
    async apply(context, { modelId }) {
      await loadInOrganization(context, machineModels, modelId);
      await removeConversion(context, modelId);
      return null;
    },
  }),

  handle(setCataloguePicture, {
    reads: listDraftReads,
    async apply(context, { modelId, fileKey }) {
      const draft = await loadOrCreateDraft(context, modelId);
      const { file } = await attachUpload(
        context,
        fileKey,
        catalogues,
        modelId,
      );
      if (displayKind(file.contentType) !== 'image') {
        throw new Refusal('notAnImage', { name: file.name });
      }
      await removeConversion(context, modelId);
      await replaceView(context, draft, { kind: 'picture', file });
      return null;
    },
  }),

  handle(removeCatalogueView, {
    reads: listDraftReads,
    async apply(context, { modelId }) {
      const draft = await loadInOrganization(context, catalogueDrafts, modelId);
      await removeConversion(context, modelId);
      await replaceView(context, draft, null);
      return null;
    },
  }),
];
