import { createHash, randomUUID } from 'node:crypto';
import { differenceBy, omit, sumBy, union } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import { listings, listingsOf } from '@models/manuals/Listing';
import type { Passage } from '@models/manuals/Passage';
import { type SourceCard, sourceIdOf } from '@models/manuals/Source';
import { withdrawLapsedPins } from '@server/manuals/chat/pinWithdrawal';
import { requestVectors } from '@server/manuals/modelServer/vectorRecords';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import {
  entriesIn,
  type IndexAddress,
  indexPacks,
  type ManifestEntry,
  manifests,
  type PublishedSource,
  publishedSources,
  RECORD_BYTES,
} from './records';

/** However many articles an organisation has, a cold question reads this many packs at most. */
const PACKS_PER_ORGANIZATION = 16;

type Change = Record<'before' | 'after', PublishedSource | null>;

function entryOf({ card, index }: PublishedSource): ManifestEntry {
  const { kind, title, readers } = card;
  return { id: sourceIdOf(card), kind, title, readers, index };
}

async function updateManifest(
  work: UnitOfWork,
  { id, orgId }: { id: string; orgId: string },
  { before, after }: Change,
): Promise<void> {
  await work.get(manifests, id);
  const replacedId = before && sourceIdOf(before.card);
  const entries = JSON.stringify([
    ...entriesIn(work.current(manifests, id)).filter(
      entry => entry.id !== replacedId,
    ),
    ...(after?.card.modelIds.includes(id) ? [entryOf(after)] : []),
  ]);
  if (Buffer.byteLength(entries) > RECORD_BYTES) {
    throw new Refusal('libraryFull');
  }
  work.put(manifests, { id, orgId, entries });
}

async function updateListings(
  work: UnitOfWork,
  { before, after }: Change,
): Promise<void> {
  const were = before ? listingsOf(before.card) : [];
  const are = after ? listingsOf(after.card) : [];
  await Promise.all(were.map(({ id }) => work.get(listings, id)));
  differenceBy(were, are, ({ id }) => id).forEach(({ id }) =>
    work.remove(listings, id),
  );
  are.forEach(listing => work.put(listings, listing));
}

async function applyChange(
  work: UnitOfWork,
  orgId: string,
  change: Change,
): Promise<void> {
  const modelIds = union(
    change.before?.card.modelIds ?? [],
    change.after?.card.modelIds ?? [],
  );
  await Promise.all([
    ...modelIds.map(id => updateManifest(work, { id, orgId }, change)),
    updateListings(work, change),
    change.before &&
      withdrawLapsedPins(work, change.before.card, change.after?.card),
  ]);
}

function packIdOf({ orgId, recordId }: SourceCard): string {
  const spread = createHash('sha256').update(recordId).digest().readUInt8();
  return `${orgId}_${spread % PACKS_PER_ORGANIZATION}`;
}

/** Takes the source's earlier index out of its pack, and puts the new one in. */
async function updatePack(
  work: UnitOfWork,
  card: SourceCard,
  added: Record<string, Uint8Array>,
): Promise<void> {
  const id = packIdOf(card);
  const [before] = await Promise.all([
    work.get(publishedSources, card.recordId),
    work.get(indexPacks, id),
  ]);
  const held = work.current(indexPacks, id)?.bytesByKey ?? {};
  const bytesByKey: Record<string, Uint8Array> = {
    ...omit(held, before ? [before.index.key] : []),
    ...added,
  };
  const size = sumBy(
    Object.entries(bytesByKey),
    ([key, bytes]) => key.length + bytes.length,
  );
  if (size > RECORD_BYTES) {
    throw new Refusal('libraryFull');
  }
  work.put(indexPacks, { id, orgId: card.orgId, bytesByKey });
}

/** Publishes a source whose index is stored already, in place of its record's earlier one. */
export async function publishStored(
  work: UnitOfWork,
  card: SourceCard,
  index: IndexAddress,
): Promise<void> {
  const before = await work.get(publishedSources, card.recordId);
  const after = { id: card.recordId, orgId: card.orgId, card, index };
  await applyChange(work, card.orgId, { before, after });
  work.put(publishedSources, after);
  requestVectors(work, card.recordId);
}

/** Indexes a small source, such as an article, and publishes it in place of its earlier revision. */
export async function publishSource(
  work: UnitOfWork,
  card: SourceCard,
  passages: Passage[],
): Promise<void> {
  const { buildSegment } = await import('@server/manuals/engine');
  const key = randomUUID();
  await updatePack(work, card, { [key]: buildSegment(passages) });
  await publishStored(work, card, { key, packId: packIdOf(card) });
}

/** With this commit the record stops answering and leaves every list. It need not be published. */
export async function withdrawSource(
  work: UnitOfWork,
  recordId: string,
): Promise<void> {
  const before = await work.get(publishedSources, recordId);
  if (before) {
    await Promise.all([
      'packId' in before.index && updatePack(work, before.card, {}),
      applyChange(work, before.orgId, { before, after: null }),
    ]);
    work.remove(publishedSources, recordId);
    requestVectors(work, recordId);
  }
}
