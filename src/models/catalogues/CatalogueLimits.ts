import { Refusal } from '@models/common/Refusal';
import { checkFileSize, type StoredFile } from '@models/media/StoredFile';

export const CATALOGUE_LIMITS = {
  fileMegabytes: 50,
  /** Distinct parts and assemblies. */
  itemCount: 2000,
  /** Rows of the fully expanded tree. */
  nodeCount: 4000,
  /** Parts and assemblies, counting every repetition. */
  occurrenceCount: 20_000,
  depth: 32,
  /** A longer CAD name is truncated. */
  nameLength: 120,
  storedTriangleCount: 2_000_000,
  drawnTriangleCount: 10_000_000,
  hotspotsPerItem: 20,
  /** Of a draft as JSON, so that it fits a 1 MiB Firestore document. */
  draftBytes: 800_000,
} as const;

export const checkCadFileSize = (
  file: Pick<StoredFile, 'name' | 'size'>,
): void => checkFileSize(file, CATALOGUE_LIMITS.fileMegabytes);

export function checkCatalogueSize(
  { items, nodes }: Record<'items' | 'nodes', unknown[]>,
  byteCount = 0,
): void {
  const { itemCount, nodeCount, draftBytes } = CATALOGUE_LIMITS;
  if (
    items.length > itemCount ||
    nodes.length > nodeCount ||
    byteCount > draftBytes
  ) {
    throw new Refusal('catalogueTooLarge', { itemCount, nodeCount });
  }
}
