import type { Module } from '@models/accounts/Organization';
import { defineCollection } from '@models/common/Collection';
import { defineQuery, type Query } from '@models/common/Query';
import type { Machine } from '@models/machines/Machine';
import { nameKeyOf } from '@models/machines/Named';
import {
  readersAt,
  SOURCE_MODULES,
  type SourceCard,
  type SourceKind,
} from './Source';

/** How customers find a source. It names one model and one reader, so it reveals no others. */
export interface Listing
  extends Omit<SourceCard, 'kind' | 'modelIds' | 'readers'> {
  id: string;
  module: Module;
  modelId: string;
  reader: string;
  titleKey: string;
}

export const listings = defineCollection<Listing>('listings', {
  unindexed: ['preview', 'pdf'],
});

export const listingsByTitle = defineQuery(listings, {
  where: ['orgId', 'module', 'modelId', 'reader'],
  orderBy: 'titleKey',
});

/** What a machine's operators may list. */
export const listingsAt = (
  machine: Machine,
  kind: SourceKind,
): Query<Listing> =>
  listingsByTitle({
    orgId: machine.orgId,
    module: SOURCE_MODULES[kind],
    modelId: machine.modelId,
    reader: readersAt(machine),
  });

export function listingsOf(card: SourceCard): Listing[] {
  const { orgId, recordId, revision, title, preview, pdf } = card;
  return card.modelIds.flatMap(modelId =>
    card.readers.map(reader => ({
      id: `${recordId}_${modelId}_${reader}`,
      orgId,
      module: SOURCE_MODULES[card.kind],
      modelId,
      reader,
      recordId,
      revision,
      title,
      titleKey: nameKeyOf(title),
      preview,
      pdf,
    })),
  );
}
