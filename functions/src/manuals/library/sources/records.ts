import { defineCollection } from '@models/common/Collection';
import type { SourceCard, SourceKind } from '@models/manuals/Source';

/** Where an index is kept: in parts of its own, or in a pack with other small ones. */
export type IndexAddress = {
  /** Names these very bytes, so an opened index never goes stale. */
  key: string;
} & ({ parts: number } | { packId: string });

/** A document or article that answers questions, under its record's id. */
export interface PublishedSource {
  id: string;
  orgId: string;
  card: SourceCard;
  index: IndexAddress;
}

export interface ManifestEntry {
  id: string;
  kind: SourceKind;
  title: string;
  readers: string[];
  index: IndexAddress;
}

/** Every source of one model, under the model's id. */
export interface Manifest {
  id: string;
  orgId: string;
  /** ManifestEntry[] as JSON: each question reads it, and Firestore decodes nested maps slowly. */
  entries: string;
}

export interface IndexPart {
  id: string;
  orgId: string;
  runId: string;
  bytes: Uint8Array;
}

export interface IndexPack {
  id: string;
  orgId: string;
  bytesByKey: Record<string, Uint8Array>;
}

/** What fits one Firestore document, with room for its other fields. */
export const RECORD_BYTES = 1_000_000;

export const publishedSources = defineCollection<PublishedSource>(
  'publishedSources',
  { unindexed: ['card', 'index'] },
);

export const manifests = defineCollection<Manifest>('indexManifests', {
  unindexed: ['entries'],
});

export const indexParts = defineCollection<IndexPart>('indexParts', {
  unindexed: ['bytes'],
});

export const indexPacks = defineCollection<IndexPack>('indexPacks', {
  unindexed: ['bytesByKey'],
});

export const indexPartId = (runId: string, part: number): string =>
  `${runId}_${part}`;

export const entriesIn = (manifest: Manifest | null): ManifestEntry[] =>
  manifest ? JSON.parse(manifest.entries) : [];
