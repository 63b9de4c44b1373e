import { groupBy, isEqual } from 'es-toolkit';
import {
  type CatalogueContent,
  catalogueDrafts,
  catalogueDraftsByModel,
  type CatalogueItem,
  catalogues,
  copyPart,
  type ModelRecord,
  type PartCopy,
} from '@models/catalogues/Catalogue';
import { type Collection, defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { SECOND } from '@models/common/Time';
import { type Part, parts } from '@models/parts/Part';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';

/** A part whose number or name is outdated in the catalogues. `id` is the part's. */
interface RenamedPart {
  id: string;
  orgId: string;
  dueAt: number;
}

export const renamedParts = defineCollection<RenamedPart>('renamedParts');

export const renamedPartsByDueTime = defineQuery(renamedParts, {
  where: [],
  orderBy: 'dueAt',
  pageSize: 500,
});

/** Lets a command that read the old name commit its copy first. */
export const REFRESH_DELAY_MS = 30 * SECOND;

export function markPartRenamed(
  { work, now }: Attempt,
  { id, orgId }: Part,
): void {
  work.merge(renamedParts, id, { orgId, dueAt: now + REFRESH_DELAY_MS });
}

async function updateItems<Item extends CatalogueItem>(
  work: UnitOfWork,
  collection: Collection<ModelRecord & CatalogueContent<Item>>,
  modelId: string,
  updateItem: (item: Item) => Promise<Item>,
): Promise<void> {
  const record = await work.get(collection, modelId);
  const items = await Promise.all(record?.items.map(updateItem) ?? []);
  if (record && !isEqual(items, record.items)) {
    work.put(collection, { ...record, items });
  }
}

/** Keeps the draft's revision, because a rename is not an unpublished change. */
async function refreshModel(
  work: UnitOfWork,
  modelId: string,
  partIds: Set<string>,
): Promise<void> {
  async function refreshCopy(copy: PartCopy | null): Promise<PartCopy | null> {
    const part =
      copy && partIds.has(copy.id) && (await work.get(parts, copy.id));
    return part ? copyPart(part) : copy;
  }
  await updateItems(work, catalogueDrafts, modelId, async item => ({
    ...item,
    part: await refreshCopy(item.part),
    suggestion: await refreshCopy(item.suggestion),
  }));
  await updateItems(work, catalogues, modelId, async item => ({
    ...item,
    part: await refreshCopy(item.part),
  }));
}

async function refreshOrganization(
  { db }: Server,
  orgId: string,
  partIds: Set<string>,
): Promise<void> {
  for await (const drafts of readPages(db, catalogueDraftsByModel({ orgId }))) {
    for (const { modelId } of drafts) {
      await atomically(db, work => refreshModel(work, modelId, partIds));
    }
  }
}

/** Keeps the marks of parts that were renamed again meanwhile. */
async function removeMarks(
  work: UnitOfWork,
  marks: RenamedPart[],
): Promise<void> {
  await Promise.all(
    marks.map(async ({ id, dueAt }) => {
      if ((await work.get(renamedParts, id))?.dueAt === dueAt) {
        work.remove(renamedParts, id);
      }
    }),
  );
}

/** Works by pages, so that an import that renames many parts rewrites each catalogue only a few times. */
export async function sweepRenamedParts(server: Server): Promise<void> {
  const due = renamedPartsByDueTime({}, { to: server.now() });
  for await (const page of readPages(server.db, due)) {
    const byOrganization = groupBy(page, ({ orgId }) => orgId);
    for (const [orgId, marks] of Object.entries(byOrganization)) {
      const partIds = new Set(marks.map(({ id }) => id));
      await refreshOrganization(server, orgId, partIds);
    }
    await atomically(server.db, work => removeMarks(work, page));
  }
}
