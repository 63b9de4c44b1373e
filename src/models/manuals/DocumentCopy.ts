import type { Edition } from './Document';

/** A manual that is kept on this device. */
export interface DocumentCopy extends Edition {
  /** The highest revision that this device has heard of. */
  newestRevision: number;
}

export const MAX_COPIES = 100;
export const MAX_COPY_BYTES = 500 * 2 ** 20;

/** Puts a manual first, in place of its earlier copy. Those opened longest ago make room. */
export function withCopyOf(
  edition: Edition,
  copies: readonly DocumentCopy[],
): DocumentCopy[] {
  const { documentId, revision } = edition;
  const earlier = copies.find(copy => copy.documentId === documentId);
  const newestRevision = Math.max(revision, earlier?.newestRevision ?? 0);
  const newest =
    earlier && earlier.revision > revision
      ? earlier
      : { ...edition, newestRevision };
  let bytes = 0;
  return [newest, ...copies.filter(copy => copy !== earlier)]
    .slice(0, MAX_COPIES)
    .filter(({ file }) => (bytes += file.size) <= MAX_COPY_BYTES);
}

/** Applies the server's word on some documents: their current revision, or null for no access. */
export function reviewed(
  revisions: Record<string, number | null>,
  copies: readonly DocumentCopy[],
): DocumentCopy[] {
  return copies.flatMap(copy => {
    const revision = revisions[copy.documentId];
    return revision === null
      ? []
      : {
          ...copy,
          newestRevision: Math.max(copy.newestRevision, revision ?? 0),
        };
  });
}
