import { randomUUID } from 'node:crypto';
import {
  type CatalogueDraft,
  catalogueDrafts,
  catalogues,
  type CatalogueView,
  createEmptyDraft,
} from '@models/catalogues/Catalogue';
import { checkCatalogueSize } from '@models/catalogues/CatalogueLimits';
import { machineModels } from '@models/machines/MachineModel';
import { addReference } from '@server/machines/references';
import { discardUpload } from '@server/media/attachments';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';

export const listDraftReads = ({ modelId }: { modelId: string }): Read[] => [
  [catalogueDrafts, modelId],
];

export async function loadOrCreateDraft(
  context: Context,
  modelId: string,
): Promise<CatalogueDraft> {
  if (await context.work.get(catalogueDrafts, modelId)) {
    return loadInOrganization(context, catalogueDrafts, modelId);
  }
  await addReference(context, machineModels, modelId);
  return createEmptyDraft(context.caller.orgId, modelId);
}

/** Stores `draft` under a new revision. */
export function storeDraft({ work }: Context, draft: CatalogueDraft): void {
  checkCatalogueSize(draft, Buffer.byteLength(JSON.stringify(draft)));
  work.put(catalogueDrafts, { ...draft, revision: randomUUID() });
}

/** Discards the file of `view`, unless the draft or the published catalogue shows it after this commit. */
export async function discardUnusedView(
  context: Context,
  modelId: string,
  view: CatalogueView | null | undefined,
): Promise<void> {
  const key = view?.file.key;
  const holders = await Promise.all([
    context.work.get(catalogueDrafts, modelId),
    context.work.get(catalogues, modelId),
  ]);
  if (key && holders.every(holder => holder?.view?.file.key !== key)) {
    await discardUpload(context, key);
  }
}
