import {
  buildPublishedContent,
  type Catalogue,
  catalogueDrafts,
  catalogues,
} from '@models/catalogues/Catalogue';
import {
  deleteCatalogue,
  publishCatalogue,
  withdrawCatalogue,
} from '@models/catalogues/CatalogueOperations';
import { Refusal } from '@models/common/Refusal';
import { machineModels } from '@models/machines/MachineModel';
import {
  type Context,
  loadAtRevision,
  loadInOrganization,
} from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { removeConversion } from './cadJobs';
import { discardUnusedView } from './drafts';
import { retiredMatches } from './replaceView';

const reads = ({ modelId }: { modelId: string }): Read[] => [
  [catalogueDrafts, modelId],
  [catalogues, modelId],
  [machineModels, modelId],
];

/** A null `catalogue` withdraws the published one. */
async function setPublishedCatalogue(
  context: Context,
  modelId: string,
  catalogue: Catalogue | null,
): Promise<void> {
  const { work } = context;
  const model = await loadInOrganization(context, machineModels, modelId);
  const previous = await work.get(catalogues, modelId);
  if (catalogue) {
    work.put(catalogues, catalogue);
  } else {
    work.remove(catalogues, modelId);
  }
  work.put(machineModels, { ...model, catalogueId: catalogue?.id ?? null });
  await discardUnusedView(context, modelId, previous?.view);
}

export const publishingHandlers = [
  handle(publishCatalogue, {
    reads,
    async apply(context, payload) {
      const draft = await loadAtRevision(
        context,
        catalogueDrafts,
        payload.modelId,
        payload.revision,
      );
      const { id, orgId, modelId, revision } = draft;
      const content = buildPublishedContent(draft);
      if (content.items.length === 0) {
        throw new Refusal('catalogueEmpty');
      }
      context.work.put(catalogueDrafts, {
        ...draft,
        publishedRevision: revision,
      });
      await setPublishedCatalogue(context, modelId, {
        ...content,
        id,
        orgId,
        modelId,
        publishedAt: context.now,
      });
      return null;
    },
  }),

  handle(withdrawCatalogue, {
    reads,
    async apply(context, { modelId }) {
      const draft = await loadInOrganization(context, catalogueDrafts, modelId);
      context.work.put(catalogueDrafts, { ...draft, publishedRevision: null });
      await setPublishedCatalogue(context, modelId, null);
      return null;
    },
  }),

  handle(deleteCatalogue, {
    reads,
    async apply(context, payload) {
      const { modelId, view } = await loadAtRevision(
        context,
        catalogueDrafts,
        payload.modelId,
        payload.revision,
      );
      context.work.remove(catalogueDrafts, modelId);
      context.work.remove(retiredMatches, modelId);
      await removeConversion(context, modelId);
      await setPublishedCatalogue(context, modelId, null);
      await discardUnusedView(context, modelId, view);
      return null;
    },
  }),
];
